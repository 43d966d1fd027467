import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Dish } from '@domain/entities';
import { normalizeSearchText } from '@domain/text';

import type { Executor } from '../Database';
import { dishes } from '../schema/log';
import { buildUpsertAssignments, isInList, splitIntoBatches } from '../statements';
import { addDishFilesAsCandidates } from './cleanupRepository';

export function mapDishRow(row: typeof dishes.$inferSelect): Dish {
  const { coverFileName: fileName, coverThumbnailFileName: thumbnailFileName } = row;
  return {
    id: row.id,
    name: row.name,
    coverPhoto: fileName && thumbnailFileName ? { fileName, thumbnailFileName } : null,
    referenceRemakeId: row.referenceRemakeId,
    bestRemakeId: row.bestRemakeId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export async function findDish(executor: Executor, dishId: string): Promise<Dish | null> {
  const row = await executor
    .select()
    .from(dishes)
    .where(and(eq(dishes.id, dishId), isNull(dishes.deletionState)))
    .get();
  return row ? mapDishRow(row) : null;
}

export async function countDishesAndRemakes(
  executor: Executor
): Promise<Record<'dishCount' | 'remakeCount', number>> {
  const [counts] = await executor
    .select({ dishCount: count(), remakeCount: sql<number>`total(${dishes.remakeCount})` })
    .from(dishes)
    .where(isNull(dishes.deletionState));
  return counts ?? { dishCount: 0, remakeCount: 0 };
}

/** Includes dishes whose deletion has not been synced. */
export async function listStoredDishes(executor: Executor, dishIds: string[]): Promise<Dish[]> {
  const rows = await executor.select().from(dishes).where(isInList(dishes.id, dishIds));
  return rows.map(mapDishRow);
}

/** Inserts or overwrites the dishes' content. Sync columns keep their values. */
export async function upsertDishes(executor: Executor, records: Dish[]): Promise<void> {
  const rows = records.map(({ coverPhoto, ...dish }) => ({
    ...dish,
    searchName: normalizeSearchText(dish.name),
    coverFileName: coverPhoto?.fileName ?? null,
    coverThumbnailFileName: coverPhoto?.thumbnailFileName ?? null,
  }));
  for (const batch of splitIntoBatches(rows)) {
    await addDishFilesAsCandidates(
      executor,
      batch.map(row => row.id)
    );
    await executor
      .insert(dishes)
      .values(batch)
      .onConflictDoUpdate({ target: dishes.id, set: buildUpsertAssignments(batch[0] ?? {}) });
  }
}

/** Must follow every write that adds, dates, hides or removes a remake of these dishes. */
export async function updateDishSummaries(executor: Executor, dishIds: string[]): Promise<void> {
  const visibleRemakes = sql`remakes WHERE dish_id = dishes.id AND deletion_state IS NULL`;
  const newestFirst = sql`ORDER BY cooked_on DESC, created_at DESC, id DESC`;
  for (const batch of splitIntoBatches([...new Set(dishIds)])) {
    await executor
      .update(dishes)
      .set({
        remakeCount: sql`(SELECT count(*) FROM ${visibleRemakes})`,
        latestRemakeId: sql`(SELECT id FROM ${visibleRemakes} ${newestFirst} LIMIT 1)`,
        lastCookedOn: sql`(SELECT max(cooked_on) FROM ${visibleRemakes})`,
      })
      .where(inArray(dishes.id, batch));
  }
}
