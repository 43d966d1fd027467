import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Kitchen } from '@services/Kitchen';
import { loadSnapshotImageUri } from '@services/plaza/snapshotImageCache';
import type { Snapshot } from '@services/plaza/storedPages';

import { useKitchen } from './useKitchen';

function createImageQuery(kitchen: Kitchen, snapshot: Snapshot) {
  return queryOptions({
    // A post's image never changes, so no change topic invalidates it.
    queryKey: ['snapshotImage', snapshot.id],
    queryFn: () => loadSnapshotImageUri(kitchen, snapshot),
    // The file cache may evict an image that is not on screen, so its URI is not kept.
    gcTime: 0,
  });
}

export function useSnapshotImageUri(snapshot: Snapshot): UseQueryResult<string> {
  return useQuery(createImageQuery(useKitchen(), snapshot));
}

/** Downloads the images one at a time, so that those on screen get the bandwidth first. */
export function useSnapshotImagePrefetch(snapshots: Snapshot[] | undefined): void {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();

  useEffect(() => {
    const controller = new AbortController();
    async function prefetchImages(): Promise<void> {
      for (const snapshot of snapshots ?? []) {
        if (!controller.signal.aborted) {
          await queryClient.prefetchQuery(createImageQuery(kitchen, snapshot));
        }
      }
    }
    void prefetchImages();
    return () => controller.abort();
  }, [kitchen, queryClient, snapshots]);
}
