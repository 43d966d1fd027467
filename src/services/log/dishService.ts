import { findFirstAttempt } from '@database/repositories/dishListRepository';
import { findDish } from '@database/repositories/dishRepository';
import {
  markDishDeleted,
  storeEditedDish,
  storeEditedRemake,
} from '@database/repositories/localEditRepository';
import { listDishAttempts } from '@database/repositories/remakeRepository';
import { hasChangedFields, pickChangedFields } from '@domain/changedFields';
import type { DishOverview } from '@domain/dishList';
import type { Dish } from '@domain/entities';

import type { KitchenContext } from '../Kitchen';
import { editLog } from './editLog';
import { requireDish } from './requireRecord';

export type DishInput = Pick<Dish, 'name' | 'coverPhoto'>;

export function loadDish(kitchen: KitchenContext, dishId: string): Promise<Dish | null> {
  return kitchen.database.read(executor => findDish(executor, dishId));
}

export function loadDishOverview(
  kitchen: KitchenContext,
  dishId: string
): Promise<DishOverview | null> {
  return kitchen.database.read(async executor => {
    const dish = await findDish(executor, dishId);
    if (!dish) {
      return null;
    }
    const [latestAttempt = null] = await listDishAttempts(executor, dishId, { limit: 1 });
    return {
      dish,
      remakeCount: latestAttempt?.attemptNumber ?? 0,
      firstAttempt: await findFirstAttempt(executor, dishId),
      latestAttempt,
    };
  });
}

export function createDish(kitchen: KitchenContext, input: DishInput): Promise<Dish> {
  return editLog(kitchen, async (executor, timestamp) => {
    const dish: Dish = {
      ...input,
      id: kitchen.adapters.createId(),
      referenceRemakeId: null,
      bestRemakeId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    await storeEditedDish(executor, dish);
    return dish;
  });
}

export function updateDish(
  kitchen: KitchenContext,
  dishId: string,
  changes: Partial<DishInput & Pick<Dish, 'bestRemakeId'>>
): Promise<void> {
  return editLog(kitchen, async (executor, updatedAt) => {
    const dish = await requireDish(executor, dishId);
    await storeEditedDish(executor, { ...dish, ...changes, updatedAt });
  });
}

/** Stores only the fields that differ from `initialDish`, so that changes synced meanwhile stay. */
export async function saveDishForm(
  kitchen: KitchenContext,
  initialDish: Dish | null,
  input: DishInput
): Promise<string> {
  if (!initialDish) {
    return (await createDish(kitchen, input)).id;
  }
  if (hasChangedFields(initialDish, input)) {
    await updateDish(kitchen, initialDish.id, pickChangedFields(initialDish, input));
  }
  return initialDish.id;
}

/** New remakes default to the dish's reference, and the newest remake compares with it at once. */
export function setDishReference(
  kitchen: KitchenContext,
  dishId: string,
  referenceRemakeId: string | null
): Promise<void> {
  return editLog(kitchen, async (executor, updatedAt) => {
    const dish = await requireDish(executor, dishId);
    await storeEditedDish(executor, { ...dish, referenceRemakeId, updatedAt });

    const [newest] = await listDishAttempts(executor, dishId, { limit: 1 });
    if (referenceRemakeId !== null && newest && newest.id !== referenceRemakeId) {
      await storeEditedRemake(executor, { ...newest, referenceRemakeId, updatedAt });
    }
  });
}

export function deleteDish(kitchen: KitchenContext, dishId: string): Promise<void> {
  return editLog(kitchen, executor => markDishDeleted(executor, dishId));
}
