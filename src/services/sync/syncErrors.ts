import { ApiError } from '@api/ApiError';
import { AppError } from '@domain/AppError';

import type { KitchenContext } from '../Kitchen';

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the failure may affect every request, and not only the one that met it. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError
    ? [401, 408, 429].includes(error.status) || error.status >= 500
    : error instanceof AppError && error.code === 'network_unreachable';
}

/** Returns the code to show for `error`, and sends a crash report when it is unexpected. */
export function reportFailure({ adapters }: KitchenContext, error: unknown): string {
  if (error instanceof ApiError || error instanceof AppError) {
    return error.code ?? 'unknown';
  }
  adapters.crashReporter.captureError(error);
  return 'unknown';
}
