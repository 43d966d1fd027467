import { unwrapResponse } from '@api/ApiClient';
import { AppError } from '@domain/AppError';
import type { MediaFile } from '@domain/mediaFiles';

import type { KitchenContext } from '../Kitchen';

/** What the steps of a sync pass need besides the kitchen. */
export interface SyncContext extends KitchenContext {
  /** Aborted when the sync service stops. */
  signal: AbortSignal;
  /** Call after each write. `isLogChanged` tells whether the screens must read the log again. */
  reportProgress(isLogChanged: boolean): void;
  /** Call as soon as rows that name these files are stored. */
  reportMissingFiles(files: MediaFile[]): void;
}

/** Like `unwrapResponse`, but rejects as soon as `signal` aborts, even if the request goes on. */
export function sendRequest<T>(
  signal: AbortSignal,
  send: (options: { signal: AbortSignal }) => Promise<{ data?: T }>
): Promise<T> {
  return new Promise((resolve, reject) => {
    // `AbortSignal.any` keeps a listener on its sources, so each request gets a short-lived one.
    const controller = new AbortController();
    const abort = (): void => {
      controller.abort();
      reject(new AppError('network_unreachable', 'request was abandoned because sync stopped'));
    };
    if (signal.aborted) {
      abort();
      return;
    }
    signal.addEventListener('abort', abort);
    unwrapResponse(send({ signal: controller.signal }))
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abort));
  });
}
