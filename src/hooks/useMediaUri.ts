import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getMediaPath } from '@services/kitchenPaths';

import { useKitchen } from './useKitchen';

/** Returns null until the file is on this phone, and has it downloaded ahead of the others. */
export function useMediaUri(fileName: string | null): string | null {
  const { id, sync, adapters } = useKitchen();
  const isMissing = useStore(
    sync.mediaStore,
    downloads => fileName !== null && downloads.missingFileNames.has(fileName)
  );
  // A dependency of the effect, so that the file goes first again when the downloads are retried.
  const hasFailure = useStore(
    sync.mediaStore,
    downloads => isMissing && downloads.errorCode !== null
  );

  useEffect(() => {
    if (fileName !== null && isMissing) {
      // A failed download stays in sync's queue, and the Backup screen reports it.
      void Promise.allSettled([sync.downloadMediaFile(fileName)]);
    }
  }, [sync, fileName, isMissing, hasFailure]);

  return fileName === null || isMissing ? null : adapters.files.getUri(getMediaPath(id, fileName));
}
