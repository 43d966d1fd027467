import type { Adapters } from '@adapters/Adapters';
import { openDatabase, type Executor } from '@database/Database';
import { confirmUndoableDeletions } from '@database/repositories/localEditRepository';
import { resetSyncingRows } from '@database/repositories/syncStateRepository';

import { createChangeEmitter } from './changeEmitter';
import type { Kitchen, KitchenContext } from './Kitchen';
import { getDatabaseName, getKitchenDirectory } from './kitchenPaths';
import { cleanUpMedia } from './media/cleanUpMedia';
import { createSyncService } from './sync/SyncService';

/** Neither the Undo snackbar nor an upload survives the end of a run. */
async function endInterruptedWork(executor: Executor): Promise<void> {
  await confirmUndoableDeletions(executor);
  await resetSyncingRows(executor);
}

/** Opens the kitchen's own database. Makes no request, so the app starts offline. */
export async function openKitchen(
  account: Omit<KitchenContext, 'database' | 'changes'>
): Promise<Kitchen> {
  const connection = await account.adapters.sqlEngine.open(getDatabaseName(account.id));
  const database = await openDatabase(connection);
  const context: KitchenContext = { ...account, database, changes: createChangeEmitter() };

  // A failure here, as on a full disk, must not hide the log; the next launch repeats these steps.
  const { captureError } = account.adapters.crashReporter;
  await database.write(endInterruptedWork).catch(captureError);
  const mediaCleanup = cleanUpMedia(context).catch(captureError);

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
