import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  getSyncPhase,
  type DownloadStatus,
  type SyncPhase,
  type SyncStatus,
} from '@domain/syncPhase';
import { loadBackupSummary, type BackupSummary } from '@services/sync/backupSummary';

import { useIsOnline } from './useIsOnline';
import { useKitchen } from './useKitchen';

/** Renders again only when the phase changes, not with each record or file. */
export function useSyncPhase(): SyncPhase {
  const { statusStore, mediaStore } = useKitchen().sync;
  const isOnline = useIsOnline();
  return useSyncExternalStore(
    listener => {
      const subscriptions = [statusStore.subscribe(listener), mediaStore.subscribe(listener)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    () => getSyncPhase(statusStore.getState(), mediaStore.getState(), isOnline)
  );
}

export function useSyncStatusLabel(): string {
  const { t } = useTranslation();
  return t(`sync.phases.${useSyncPhase()}`);
}

/** The number of dishes and remakes whose latest version is only on this phone. */
export function useUnsyncedCount(): number {
  return useStore(useKitchen().sync.statusStore, status => status.unsyncedCount);
}

/** True while a new phone's first pull runs, when an empty log does not mean an empty kitchen. */
export function useIsRestoring(): boolean {
  return useStore(
    useKitchen().sync.statusStore,
    status => status.isFirstPullPending && status.isSyncing && status.errorCode === null
  );
}

export function useSyncStatus(): SyncStatus {
  return useStore(useKitchen().sync.statusStore);
}

export function useDownloadStatus(): DownloadStatus {
  return useStore(useKitchen().sync.mediaStore);
}

export function useBackupSummary(): UseQueryResult<BackupSummary> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['log', 'backupSummary'],
    queryFn: () => loadBackupSummary(kitchen),
  });
}

export function useRunSync(): UseMutationResult<void, Error, void> {
  const { sync } = useKitchen();
  return useMutation({ mutationFn: () => sync.runSync() });
}
