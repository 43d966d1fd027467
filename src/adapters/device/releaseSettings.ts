import { z } from 'zod';

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL' })
    .transform(url => url.replace(/\/+$/, '')),
  EXPO_PUBLIC_OPERATOR_NAME: z.string({ error: 'is required' }).min(1, 'is required'),
  EXPO_PUBLIC_CONTACT_EMAIL: z.email({ error: 'must be an email address' }),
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
