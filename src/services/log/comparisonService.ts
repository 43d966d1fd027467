import { findDish } from '@database/repositories/dishRepository';
import {
  findAttempt,
  listDishAttempts,
  type RemakeCursor,
} from '@database/repositories/remakeRepository';
import type { Attempt, Comparison } from '@domain/entities';

import type { KitchenContext } from '../Kitchen';

export const ATTEMPT_PAGE_SIZE = 20;

export function loadComparison(
  kitchen: KitchenContext,
  remakeId: string
): Promise<Comparison | null> {
  return kitchen.database.read(async executor => {
    const remake = await findAttempt(executor, remakeId);
    const dish = remake && (await findDish(executor, remake.dishId));
    if (!remake || !dish) {
      return null;
    }
    return { dish, remake, reference: await findAttempt(executor, remake.referenceRemakeId) };
  });
}

export function loadAttempt(
  kitchen: KitchenContext,
  remakeId: string | null
): Promise<Attempt | null> {
  return kitchen.database.read(executor => findAttempt(executor, remakeId));
}

/** Returns one page of a dish's attempts, newest first. */
export function loadAttemptPage(
  kitchen: KitchenContext,
  dishId: string,
  before: RemakeCursor | null
): Promise<Attempt[]> {
  return kitchen.database.read(executor =>
    listDishAttempts(executor, dishId, { before, limit: ATTEMPT_PAGE_SIZE })
  );
}

export async function loadPreviousAttempt(
  kitchen: KitchenContext,
  dishId: string,
  before: RemakeCursor
): Promise<Attempt | null> {
  const [previous] = await kitchen.database.read(executor =>
    listDishAttempts(executor, dishId, { before, limit: 1 })
  );
  return previous ?? null;
}
