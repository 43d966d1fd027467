import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Dish, Remake } from '@domain/entities';

import type { Executor } from '../Database';
import { dishes, remakes } from '../schema/log';
import type { DeletionState } from '../schema/syncColumns';
import { updateDishSummaries, upsertDishes } from './dishRepository';
import { upsertRemakes } from './remakeRepository';

/** Every edit made on this phone goes through this file, which marks the row for upload. */
const UNSYNCED = { syncState: 'local' } as const;

export async function storeEditedDish(executor: Executor, dish: Dish): Promise<void> {
  await upsertDishes(executor, [dish]);
  await executor.update(dishes).set(UNSYNCED).where(eq(dishes.id, dish.id));
}

export async function storeEditedRemake(executor: Executor, remake: Remake): Promise<void> {
  await upsertRemakes(executor, [remake]);
  await executor.update(remakes).set(UNSYNCED).where(eq(remakes.id, remake.id));
}

export async function markDishDeleted(executor: Executor, dishId: string): Promise<void> {
  await executor
    .update(dishes)
    .set({ ...UNSYNCED, deletionState: 'confirmed' })
    .where(eq(dishes.id, dishId));
  await executor
    .update(remakes)
    .set({ deletionState: 'withDish' })
    .where(and(eq(remakes.dishId, dishId), isNull(remakes.deletionState)));
  // Undo must not show a remake whose dish is gone.
  await executor
    .update(remakes)
    .set({ deletionState: 'confirmed' })
    .where(and(eq(remakes.dishId, dishId), eq(remakes.deletionState, 'undoable')));
}

/** Moves a remake between deletion states, where null is visible. Other states are left alone. */
export async function changeRemakeDeletionState(
  executor: Executor,
  remakeId: string,
  { from, to }: Record<'from' | 'to', DeletionState | null>
): Promise<void> {
  const rows = await executor
    .update(remakes)
    .set({ ...UNSYNCED, deletionState: to })
    .where(and(eq(remakes.id, remakeId), sql`${remakes.deletionState} IS ${from}`))
    .returning({ dishId: remakes.dishId });
  await updateDishSummaries(
    executor,
    rows.map(row => row.dishId)
  );
}

export async function confirmUndoableDeletions(executor: Executor): Promise<void> {
  await executor
    .update(remakes)
    .set({ ...UNSYNCED, deletionState: 'confirmed' })
    .where(eq(remakes.deletionState, 'undoable'));
}
