import { AppError } from '@domain/AppError';

// The native modules have no error code for a full disk; they pass on the system's description.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space|Code=640/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PATTERN.test(error.message);
}

export function toPhotoError(cause: unknown): AppError {
  return isStorageFullError(cause)
    ? new AppError('storage_full', 'no disk space for the photo', { cause })
    : new AppError('photo_unreadable', 'the file could not be decoded as an image', { cause });
}
