import { and, eq, sql } from 'drizzle-orm';

import type { Dish } from '@domain/entities';

import type { Executor } from '../Database';
import { dishes, remakes } from '../schema/log';
import { syncEntries, tombstones } from '../schema/sync';
import { isInList } from '../statements';
import { addDishFilesAsCandidates, addRemakeFilesAsCandidates } from './cleanupRepository';
import { updateDishSummaries } from './dishRepository';
import { listDishIdsOfRemakes } from './remakeRepository';

async function addTombstones(executor: Executor, ids: string[]): Promise<void> {
  await executor.delete(syncEntries).where(isInList(syncEntries.id, ids));
  await executor.run(
    sql`INSERT OR IGNORE INTO ${tombstones} SELECT value FROM json_each(${JSON.stringify(ids)})`
  );
}

/** Applies deletions that the server has recorded. Returns whether this phone had any of the rows. */
export async function removeRemakes(executor: Executor, remakeIds: string[]): Promise<boolean> {
  const dishIds = await listDishIdsOfRemakes(executor, remakeIds);
  await addRemakeFilesAsCandidates(executor, remakeIds);
  await executor.delete(remakes).where(isInList(remakes.id, remakeIds));
  await addTombstones(executor, remakeIds);
  await updateDishSummaries(executor, dishIds);
  return dishIds.length > 0;
}

/** Like `removeRemakes`, for dishes and the remakes that they still have. */
export async function removeDishes(executor: Executor, dishIds: string[]): Promise<boolean> {
  const remakeRows = await executor
    .select({ id: remakes.id })
    .from(remakes)
    .where(isInList(remakes.dishId, dishIds));
  await removeRemakes(
    executor,
    remakeRows.map(row => row.id)
  );
  await addDishFilesAsCandidates(executor, dishIds);
  const removedRows = await executor
    .delete(dishes)
    .where(isInList(dishes.id, dishIds))
    .returning({ id: dishes.id });
  await addTombstones(executor, dishIds);
  return removedRows.length > 0;
}

/** Returns the ids of the dish's remakes whose deletion the cook has not confirmed. */
export async function listSurvivingRemakeIds(
  executor: Executor,
  dishId: string
): Promise<string[]> {
  const rows = await executor
    .select({ id: remakes.id })
    .from(remakes)
    .where(
      and(eq(remakes.dishId, dishId), sql`(deletion_state IS NULL OR deletion_state = 'undoable')`)
    );
  return rows.map(row => row.id);
}

/** Deletes again those of the pulled records that have a tombstone: a restored server holds them. */
export async function repeatDeletions(executor: Executor, recordIds: string[]): Promise<void> {
  const rows = await executor
    .delete(tombstones)
    .where(isInList(tombstones.id, recordIds))
    .returning();
  if (rows.length === 0) {
    return;
  }
  const ids = rows.map(row => row.id);
  for (const table of [dishes, remakes]) {
    await executor
      .update(table)
      .set({ syncState: 'local', deletionState: 'confirmed' })
      .where(isInList(table.id, ids));
  }
  await updateDishSummaries(executor, await listDishIdsOfRemakes(executor, ids));
}

/**
 * Cancels the pending deletion of each of these dishes that has a visible remake, which can only
 * be one that was pulled after the deletion. Returns those dishes.
 */
export async function cancelDeletionsWithUnseenRemakes(
  executor: Executor,
  dishIds: string[]
): Promise<Pick<Dish, 'id' | 'name'>[]> {
  const hasVisibleRemake = sql`EXISTS (SELECT 1 FROM remakes WHERE dish_id = dishes.id AND remakes.deletion_state IS NULL)`;
  const rows = await executor
    .update(dishes)
    .set({ syncState: 'local', deletionState: null })
    .where(
      and(isInList(dishes.id, dishIds), eq(dishes.deletionState, 'confirmed'), hasVisibleRemake)
    )
    .returning({ id: dishes.id, name: dishes.name });
  for (const { id } of rows) {
    await executor
      .update(remakes)
      .set({ deletionState: null })
      .where(and(eq(remakes.dishId, id), eq(remakes.deletionState, 'withDish')));
    await updateDishSummaries(executor, [id]);
  }
  return rows;
}
