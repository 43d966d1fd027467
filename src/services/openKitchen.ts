import type { Adapters } from '@adapters/Adapters';
import { openDatabase } from '@database/Database';
import { confirmUndoableDeletions } from '@database/repositories/localEditRepository';

import { createChangeEmitter } from './changeEmitter';
import type { Kitchen, KitchenContext } from './Kitchen';
import { getDatabaseName, getKitchenDirectory } from './kitchenPaths';
import { createSyncService } from './sync/SyncService';

/** Opens the kitchen's own database. Makes no request, so the app starts offline. */
export async function openKitchen(
  account: Omit<KitchenContext, 'database' | 'changes'>
): Promise<Kitchen> {
  const connection = await account.adapters.sqlEngine.open(getDatabaseName(account.id));
  const database = await openDatabase(connection);
  // The Undo snackbar did not survive the last run.
  await database.write(confirmUndoableDeletions);

  const context: KitchenContext = { ...account, database, changes: createChangeEmitter() };
  return { ...context, sync: await createSyncService(context) };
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
