import { createStore, type StoreApi } from 'zustand/vanilla';

import { listMissingFiles } from '@database/repositories/remoteFileRepository';
import { AppError } from '@domain/AppError';
import type { MediaFile, MediaKind } from '@domain/mediaFiles';
import type { DownloadStatus } from '@domain/syncPhase';

import type { KitchenContext } from '../Kitchen';
import { getMediaPath } from '../kitchenPaths';
import { downloadFile } from './downloadFile';
import { createDownloadQueue } from './downloadQueue';
import { createRetryTimer, RETRY_DELAYS_MS } from './retryTimer';
import { reportFailure } from './syncErrors';

/** Failures that the remaining files would meet too. */
const BLOCKING_ERROR_CODES = [
  'network_unreachable',
  'rate_limited',
  'storage_full',
  'unauthorized',
];

export interface MediaDownloads extends DownloadStatus {
  /** Files that rows name and that this phone lacks. Changed in place, so read it in a selector. */
  missingFileNames: Pick<ReadonlySet<string>, 'has'>;
}

export interface MediaDownloader {
  store: StoreApi<MediaDownloads>;
  addMissingFiles(files: MediaFile[]): void;
  /** Starts the background downloads, unless a failure still waits for its retry. */
  resumeDownloads(): void;
  clearFailure(): void;
  /** Downloads the file ahead of the others. */
  requestFile(fileName: string): Promise<void>;
  /** Call after aborting the signal. */
  drain(): Promise<void>;
}

export async function createMediaDownloader(
  kitchen: KitchenContext,
  signal: AbortSignal
): Promise<MediaDownloader> {
  const missingFiles = new Map<string, MediaKind>();
  const store = createStore<MediaDownloads>(() => ({
    missingFileNames: missingFiles,
    missingCount: 0,
    downloadedCount: 0,
    errorCode: null,
  }));
  const queue = createDownloadQueue(downloadQueuedFile);
  const retryTimer = createRetryTimer(RETRY_DELAYS_MS, () => {
    clearFailure();
    resumeDownloads();
  });

  function addMissingFiles(files: MediaFile[]): void {
    if (files.length > 0) {
      files.forEach(file => missingFiles.set(file.fileName, file.kind));
      store.setState({ missingCount: missingFiles.size });
    }
  }

  function recordSuccess(fileName: string): void {
    missingFiles.delete(fileName);
    if (missingFiles.size === 0) {
      retryTimer.reset();
      store.setState({ missingCount: 0, downloadedCount: 0, errorCode: null });
    } else {
      const downloadedCount = store.getState().downloadedCount + 1;
      store.setState({ missingCount: missingFiles.size, downloadedCount });
    }
  }

  function recordFailure(error: unknown): void {
    const errorCode = reportFailure(kitchen, error);
    if (BLOCKING_ERROR_CODES.includes(errorCode)) {
      queue.setBackgroundFiles([]);
    }
    if (missingFiles.size === 0) {
      return;
    }
    // A large restore is expected to meet the rate limit, and simply continues after a pause.
    if (errorCode === 'rate_limited') {
      retryTimer.reset();
    } else {
      store.setState({ errorCode });
    }
    retryTimer.schedule();
  }

  async function downloadQueuedFile(fileName: string): Promise<void> {
    try {
      await downloadFile(kitchen, signal, fileName);
      recordSuccess(fileName);
    } catch (error) {
      recordFailure(error);
      throw error;
    }
  }

  function clearFailure(): void {
    store.setState({ errorCode: null });
  }

  function resumeDownloads(): void {
    if (store.getState().errorCode !== null) {
      return;
    }
    const newestFirst = [...missingFiles].reverse();
    const thumbnails = newestFirst.filter(([, kind]) => kind === 'thumbnail');
    const otherFiles = newestFirst.filter(([, kind]) => kind !== 'thumbnail');
    queue.setBackgroundFiles([...thumbnails, ...otherFiles].map(([fileName]) => fileName));
  }

  async function requestFile(fileName: string): Promise<void> {
    const path = getMediaPath(kitchen.id, fileName);
    if (!missingFiles.has(fileName) && (await kitchen.adapters.files.exists(path))) {
      return;
    }
    try {
      await queue.request(fileName);
    } catch (error) {
      throw error instanceof AppError && error.code === 'storage_full'
        ? error
        : new AppError('photo_unavailable', `file ${fileName} was not downloaded`, {
            cause: error,
          });
    }
  }

  addMissingFiles(await kitchen.database.read(listMissingFiles));
  return {
    store,
    addMissingFiles,
    resumeDownloads,
    clearFailure,
    requestFile,
    async drain() {
      await queue.close();
      retryTimer.reset();
    },
  };
}
