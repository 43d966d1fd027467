import type { Adapters } from '@adapters/Adapters';
import { openDatabase } from '@database/Database';
import { confirmUndoableDeletions } from '@database/repositories/localEditRepository';
import { resetSyncingRows } from '@database/repositories/syncStateRepository';

import { createChangeEmitter } from './changeEmitter';
import type { Kitchen, KitchenContext } from './Kitchen';
import { getDatabaseName, getKitchenDirectory } from './kitchenPaths';
import { deleteMediaFiles, markUnnamedFilesRemoved } from './media/cleanUpMedia';
import { createSyncService } from './sync/SyncService';

/** Opens the kitchen's own database. Makes no request, so the app starts offline. */
export async function openKitchen(
  account: Omit<KitchenContext, 'database' | 'changes'>
): Promise<Kitchen> {
  const connection = await account.adapters.sqlEngine.open(getDatabaseName(account.id));
  const database = await openDatabase(connection);
  const unnamedFileNames = await database.write(async executor => {
    // Neither the Undo snackbar nor an upload survived the last run.
    await confirmUndoableDeletions(executor);
    await resetSyncingRows(executor);
    return markUnnamedFilesRemoved(executor);
  });

  const context: KitchenContext = { ...account, database, changes: createChangeEmitter() };
  const mediaCleanup = deleteMediaFiles(context, unnamedFileNames).catch(
    account.adapters.crashReporter.captureError
  );
  return { ...context, sync: await createSyncService(context, mediaCleanup) };
}

export async function closeKitchen(kitchen: Kitchen): Promise<void> {
  await kitchen.sync.stop();
  await kitchen.database.close();
}

/** The kitchen must be closed. */
export async function deleteKitchenData(adapters: Adapters, kitchenId: string): Promise<void> {
  await adapters.sqlEngine.delete(getDatabaseName(kitchenId));
  await adapters.files.deleteDirectory(getKitchenDirectory(kitchenId));
}
