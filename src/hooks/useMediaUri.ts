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

  useEffect(() => {
    if (fileName !== null && isMissing) {
      // A failed download stays in sync's queue, and the Backup screen reports it.
      void Promise.allSettled([sync.downloadMediaFile(fileName)]);
    }
  }, [sync, fileName, isMissing]);

  return fileName === null || isMissing ? null : adapters.files.getUri(getMediaPath(id, fileName));
}
