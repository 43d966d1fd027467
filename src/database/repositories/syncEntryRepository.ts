import { sql } from 'drizzle-orm';

import type { SyncEntry } from '@domain/merge/reconcile';

import type { Executor } from '../Database';
import { dishes, remakes } from '../schema/log';
import { syncEntries } from '../schema/sync';
import { buildUpsertAssignments, isInList, splitIntoBatches } from '../statements';

/** The ids must all be those of records of type `T`. */
export async function findSyncEntries<T>(
  executor: Executor,
  recordIds: string[]
): Promise<Map<string, SyncEntry<T>>> {
  const rows = await executor.select().from(syncEntries).where(isInList(syncEntries.id, recordIds));
  return new Map(rows.map(({ id, ...entry }) => [id, entry as SyncEntry<T>]));
}

export async function upsertSyncEntries(
  executor: Executor,
  entries: SyncEntry<{ id: string }>[]
): Promise<void> {
  for (const batch of splitIntoBatches(entries.map(entry => ({ id: entry.base.id, ...entry })))) {
    await executor
      .insert(syncEntries)
      .values(batch)
      .onConflictDoUpdate({ target: syncEntries.id, set: buildUpsertAssignments(batch[0] ?? {}) });
  }
}

/**
 * Prepares for a server that was restored to `restoredRevision`. Every record counts as unsynced
 * until a pull shows that the server holds it, so that what the server lacks is uploaded again.
 */
export async function resetForRestoredServer(
  executor: Executor,
  restoredRevision: number
): Promise<void> {
  await executor
    .update(syncEntries)
    .set({ conflict: null, isBaseLost: sql`is_base_lost OR revision > ${restoredRevision}` });
  await executor.update(dishes).set({ syncState: 'local' });
  await executor.update(remakes).set({ syncState: 'local' });
}
