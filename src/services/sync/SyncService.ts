import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@adapters/network';
import type { SyncStatus } from '@domain/syncPhase';

import type { KitchenContext } from '../Kitchen';
import { createLiveUpdates } from './liveUpdates';
import { createMediaDownloader, type MediaDownloads } from './mediaDownloader';
import { createPassScheduler } from './passScheduler';
import { createRetryTimer, RETRY_DELAYS_MS } from './retryTimer';
import { runPass } from './runPass';
import { createStatusTracker } from './statusTracker';
import type { SyncContext } from './SyncContext';
import { reportFailure } from './syncErrors';

export interface SyncService {
  statusStore: StoreApi<SyncStatus>;
  mediaStore: StoreApi<MediaDownloads>;
  /** Resolves when the file is on this phone; rejects with `photo_unavailable` when it cannot be. */
  downloadMediaFile(fileName: string): Promise<void>;
  /** Pulls and uploads now, failed records included. Never rejects: `statusStore` has the result. */
  runSync(): Promise<void>;
  /** From now on, syncs after each edit, hint, reconnection and return to the foreground. */
  start(): void;
  /** Abandons the open requests, and resolves when sync no longer uses the database or the files. */
  stop(): Promise<void>;
}

/** Passes wait for `mediaCleanup`, because a pull may name a file again that it is deleting. */
export async function createSyncService(
  kitchen: KitchenContext,
  mediaCleanup: Promise<void>
): Promise<SyncService> {
  const { network, lifecycle, crashReporter } = kitchen.adapters;
  const abortController = new AbortController();
  const { signal } = abortController;
  const status = await createStatusTracker(kitchen);
  const downloader = await createMediaDownloader(kitchen, signal);
  const passes = createPassScheduler(runTrackedPass);
  const retryTimer = createRetryTimer(RETRY_DELAYS_MS, () => void runSync());
  const liveUpdates = createLiveUpdates(kitchen, {
    onConnect: () => void runSync(),
    onLogHint: () => passes.runSoon(),
  });
  const context: SyncContext = {
    ...kitchen,
    signal,
    reportProgress: isLogChanged => status.scheduleRefresh(isLogChanged),
    reportMissingFiles: files => downloader.addMissingFiles(files),
  };
  let subscriptions: Unsubscribe[] = [];

  async function runTrackedPass(isRetry: boolean): Promise<void> {
    if (signal.aborted || !network.connectivity.isOnline()) {
      return;
    }
    status.store.setState({ isSyncing: true });
    if (isRetry) {
      downloader.clearFailure();
    }
    try {
      await mediaCleanup;
      await status.finishPass(await runPass(context, isRetry));
    } catch (error) {
      // The database failed, as it does on a full disk, so no row could record the failure.
      status.store.setState({ errorCode: reportFailure(kitchen, error) });
    }
    status.store.setState({ isSyncing: false });
    if (status.store.getState().errorCode === null) {
      retryTimer.reset();
    } else {
      retryTimer.schedule();
    }
    downloader.resumeDownloads();
  }

  function runSync(): Promise<void> {
    return passes.runNow({ isRetry: true });
  }

  function reconnectAndSync(): void {
    liveUpdates.reopenSocket();
    void runSync();
  }

  function handleLocalEdit(): void {
    status.refreshStatus().catch(crashReporter.captureError);
    passes.runSoon();
  }

  return {
    statusStore: status.store,
    mediaStore: downloader.store,
    downloadMediaFile: fileName => downloader.requestFile(fileName),
    runSync,

    start() {
      subscriptions = [
        kitchen.changes.subscribe(({ topic, origin }) => {
          if (topic === 'log' && origin === 'local') {
            handleLocalEdit();
          }
        }),
        network.connectivity.subscribe(reconnectAndSync),
        lifecycle.onForeground(reconnectAndSync),
      ];
      reconnectAndSync();
    },

    async stop() {
      abortController.abort();
      subscriptions.forEach(unsubscribe => unsubscribe());
      liveUpdates.closeSocket();
      await Promise.all([mediaCleanup, passes.drain(), downloader.drain()]);
      retryTimer.reset();
      status.cancelRefresh();
    },
  };
}
