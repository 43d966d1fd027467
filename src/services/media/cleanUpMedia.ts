import {
  collectUnnamedFiles,
  removeCleanupCandidates,
} from '@database/repositories/cleanupRepository';
import { setMediaState } from '@database/repositories/remoteFileRepository';

import type { KitchenContext } from '../Kitchen';
import { getMediaPath } from '../kitchenPaths';

/**
 * Deletes the files that no row, draft or conflict names at the time of the call. Call it only
 * while opening the kitchen: later, a form or the pin editor's undo history can hold such a file.
 */
export async function cleanUpMedia({ id, adapters, database }: KitchenContext): Promise<void> {
  const fileNames = await database.write(async executor => {
    const unnamedFileNames = await collectUnnamedFiles(executor);
    await setMediaState(executor, unnamedFileNames, 'removed');
    return unnamedFileNames;
  });
  for (const fileName of fileNames) {
    await adapters.files.deleteFile(getMediaPath(id, fileName));
  }
  await database.write(executor => removeCleanupCandidates(executor, fileNames));
}
