import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KitchenContext } from '../Kitchen';

export interface MediaDownloads {
  /** Files that rows name and that this phone does not have yet. */
  missingFileNames: ReadonlySet<string>;
}

export interface SyncService {
  mediaStore: StoreApi<MediaDownloads>;
  /** Resolves when the file is on this phone; rejects with `photo_unavailable` when it cannot be. */
  downloadMediaFile(fileName: string): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createSyncService(_kitchen: KitchenContext): Promise<SyncService> {
  return Promise.resolve({
    mediaStore: createStore<MediaDownloads>(() => ({ missingFileNames: new Set() })),
    downloadMediaFile: () => Promise.resolve(),
    start: () => undefined,
    stop: () => Promise.resolve(),
  });
}
