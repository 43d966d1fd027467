/** What sync is doing, as counts of dishes and remakes. */
export interface SyncStatus {
  isSyncing: boolean;
  /** True until this phone has pulled the kitchen's rows once. */
  isFirstPullPending: boolean;
  /** Includes the failed and the conflicting records. */
  unsyncedCount: number;
  conflictCount: number;
  /** The code of the failure that the cook should hear about first. */
  errorCode: string | null;
  lastSyncedAt: string | null;
}

export interface DownloadStatus {
  missingCount: number;
  /** Since `missingCount` was last 0. */
  downloadedCount: number;
  errorCode: string | null;
}

export type SyncPhase =
  'conflict' | 'offline' | 'quotaExceeded' | 'failed' | 'restoring' | 'uploading' | 'upToDate';

/** Reduces the status to the one thing to show, most urgent first. */
export function getSyncPhase(
  status: SyncStatus,
  downloads: DownloadStatus,
  isOnline: boolean
): SyncPhase {
  if (status.conflictCount > 0) {
    return 'conflict';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (status.errorCode === 'media_quota_exceeded') {
    return 'quotaExceeded';
  }
  if (status.errorCode !== null || downloads.errorCode !== null) {
    return 'failed';
  }
  if (status.isFirstPullPending || downloads.missingCount > 0) {
    return 'restoring';
  }
  return status.unsyncedCount > 0 ? 'uploading' : 'upToDate';
}
