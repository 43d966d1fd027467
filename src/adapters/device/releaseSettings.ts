import { z } from 'zod/v3';

const requiredText = z.string({ message: 'is required' });

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: requiredText
    .url('must be a URL')
    .startsWith('https://', 'must be an https:// URL')
    .transform(url => url.replace(/\/+$/, '')),
  EXPO_PUBLIC_OPERATOR_NAME: requiredText.min(1, 'is required'),
  EXPO_PUBLIC_CONTACT_EMAIL: requiredText.email('must be an email address'),
  EXPO_PUBLIC_SENTRY_DSN: z.string().optional(),
});

type ReleaseSettings = z.output<typeof releaseSettingsSchema>;

/** Throws an error that names each missing or invalid variable. */
export function parseReleaseSettings(variables: Record<string, unknown>): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`invalid release settings: ${problems.join('; ')}`);
  }
  return result.data;
}
