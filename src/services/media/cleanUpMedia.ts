import type { Executor } from '@database/Database';
import {
  collectUnnamedFiles,
  removeCleanupCandidates,
} from '@database/repositories/cleanupRepository';
import { setMediaState } from '@database/repositories/remoteFileRepository';

import type { KitchenContext } from '../Kitchen';
import { getMediaPath } from '../kitchenPaths';

/**
 * Returns the files to delete. Call it only while opening the kitchen: later, a form or the pin
 * editor's undo history can hold a file that no row names.
 */
export async function markUnnamedFilesRemoved(executor: Executor): Promise<string[]> {
  const fileNames = await collectUnnamedFiles(executor);
  await setMediaState(executor, fileNames, 'removed');
  return fileNames;
}

/** Must end before the first pull, which may name one of the files again and download it. */
export async function deleteMediaFiles(
  { id, adapters, database }: KitchenContext,
  fileNames: string[]
): Promise<void> {
  for (const fileName of fileNames) {
    await adapters.files.deleteFile(getMediaPath(id, fileName));
  }
  await database.write(executor => removeCleanupCandidates(executor, fileNames));
}
