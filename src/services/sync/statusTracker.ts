import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Executor } from '@database/Database';
import { readSetting } from '@database/repositories/settingRepository';
import { countUnsyncedRows, listConflictingIds } from '@database/repositories/syncStateRepository';
import type { SyncStatus } from '@domain/syncPhase';

import type { KitchenContext } from '../Kitchen';
import { SYNC_CURSOR } from './syncSettings';

/** During a long pass, the status and the screens update at most this often. */
const REFRESH_INTERVAL_MS = 400;

export interface StatusTracker {
  store: StoreApi<SyncStatus>;
  scheduleRefresh(isLogChanged: boolean): void;
  /** Refreshes now, instead of the scheduled time. */
  refreshStatus(): Promise<void>;
  /** `errorCode` is that of a pass that failed as a whole. */
  finishPass(errorCode: string | null): Promise<void>;
  cancelRefresh(): void;
}

async function readStatus(executor: Executor): Promise<Omit<SyncStatus, 'isSyncing'>> {
  const { completedAt } = await readSetting(executor, SYNC_CURSOR);
  const groups = [
    ...(await countUnsyncedRows(executor, 'dish')),
    ...(await countUnsyncedRows(executor, 'remake')),
  ];
  const conflictingIds = [
    ...(await listConflictingIds(executor, 'dish')),
    ...(await listConflictingIds(executor, 'remake')),
  ];
  const errorCodes = groups.flatMap(group => group.errorCode ?? []);
  return {
    isFirstPullPending: completedAt === null,
    unsyncedCount: groups.reduce((total, group) => total + group.rowCount, 0),
    conflictCount: conflictingIds.length,
    errorCode: errorCodes.find(code => code === 'media_quota_exceeded') ?? errorCodes[0] ?? null,
    lastSyncedAt: completedAt,
  };
}

export async function createStatusTracker(kitchen: KitchenContext): Promise<StatusTracker> {
  const initialStatus = await kitchen.database.read(readStatus);
  const store = createStore<SyncStatus>(() => ({ ...initialStatus, isSyncing: false }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasUnreportedChange = false;
  let passErrorCode: string | null = null;

  function cancelRefresh(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function refreshStatus(): Promise<void> {
    cancelRefresh();
    if (hasUnreportedChange) {
      hasUnreportedChange = false;
      kitchen.changes.emit({ topic: 'log', origin: 'remote' });
    }
    const status = await kitchen.database.read(readStatus);
    store.setState({ ...status, errorCode: passErrorCode ?? status.errorCode });
  }

  return {
    store,
    refreshStatus,
    cancelRefresh,
    scheduleRefresh(isLogChanged) {
      hasUnreportedChange ||= isLogChanged;
      timer ??= setTimeout(() => {
        refreshStatus().catch(kitchen.adapters.crashReporter.captureError);
      }, REFRESH_INTERVAL_MS);
    },
    finishPass(errorCode) {
      passErrorCode = errorCode;
      return refreshStatus();
    },
  };
}
