/** Failures that arise on the phone. Failures that the server reports are `ApiError`s. */
export type AppErrorCode =
  | 'network_unreachable'
  | 'storage_full'
  | 'photo_unreadable'
  | 'photo_unavailable'
  | 'record_not_found'
  | 'invalid_reference'
  | 'pin_limit_reached'
  | 'store_unavailable'
  | 'purchase_failed'
  | 'recording_failed'
  | 'render_failed';

/** An expected failure. The UI translates `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}
