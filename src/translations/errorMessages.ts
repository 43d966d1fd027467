import { errors } from './en/errors';
import { i18n } from './i18n';

function isTranslatedCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && code in errors;
}

/** Translates the `code` of an `AppError` or `ApiError`; any other error gets a general message. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return i18n.t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}
