import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DownloadStatus, SyncStatus } from '@domain/syncPhase';

import type { KitchenContext } from '../Kitchen';

export interface MediaDownloads extends DownloadStatus {
  /** Files that rows name and that this phone does not have yet. */
  missingFileNames: ReadonlySet<string>;
}

export interface SyncService {
  statusStore: StoreApi<SyncStatus>;
  mediaStore: StoreApi<MediaDownloads>;
  /** Resolves when the file is on this phone; rejects with `photo_unavailable` when it cannot be. */
  downloadMediaFile(fileName: string): Promise<void>;
  /** Pulls and uploads now, failed records included. Never rejects: `statusStore` has the result. */
  synchronize(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createSyncService(_kitchen: KitchenContext): Promise<SyncService> {
  return Promise.resolve({
    statusStore: createStore<SyncStatus>(() => ({
      isSyncing: false,
      isFirstPullPending: false,
      unsyncedCount: 0,
      failedCount: 0,
      conflictCount: 0,
      errorCode: null,
      lastSyncedAt: null,
    })),
    mediaStore: createStore<MediaDownloads>(() => ({
      missingFileNames: new Set(),
      missingCount: 0,
      downloadedCount: 0,
      errorCode: null,
    })),
    downloadMediaFile: () => Promise.resolve(),
    synchronize: () => Promise.resolve(),
    start: () => undefined,
    stop: () => Promise.resolve(),
  });
}
