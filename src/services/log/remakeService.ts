import type { Executor } from '@database/Database';
import {
  changeRemakeDeletionState,
  storeEditedRemake,
} from '@database/repositories/localEditRepository';
import { findAttempt } from '@database/repositories/remakeRepository';
import { AppError } from '@domain/AppError';
import type { Attempt, Remake } from '@domain/entities';
import { DEFAULT_ALIGNMENT, FULL_CROP } from '@domain/geometry';
import { MAX_PIN_COUNT } from '@domain/pins';

import type { KitchenContext } from '../Kitchen';
import { editLog } from './editLog';
import { requireAttempt, requireDish } from './requireRecord';

export type RemakeInput = Pick<
  Remake,
  'dishId' | 'cookedOn' | 'photo' | 'pantryNote' | 'methodNote' | 'vsLastNote' | 'referenceRemakeId'
>;

export type RemakeChanges = Partial<Omit<Remake, 'id' | 'dishId' | 'createdAt' | 'updatedAt'>>;

/** A missing or deleted reference is allowed, and reads as none. */
async function validateRemake(executor: Executor, remake: Remake): Promise<void> {
  if (remake.pins.length > MAX_PIN_COUNT) {
    throw new AppError(
      'pin_limit_reached',
      `pin count ${remake.pins.length} exceeds ${MAX_PIN_COUNT}`
    );
  }
  const reference = await findAttempt(executor, remake.referenceRemakeId);
  if (reference && (reference.id === remake.id || reference.dishId !== remake.dishId)) {
    throw new AppError(
      'invalid_reference',
      `referenceRemakeId ${reference.id} is not another remake of dish ${remake.dishId}`
    );
  }
}

/** Runs inside `editLog`, for a caller whose transaction holds more than the remake. */
export async function insertRemake(
  executor: Executor,
  input: RemakeInput & Pick<Remake, 'id' | 'createdAt'>
): Promise<Remake> {
  await requireDish(executor, input.dishId);
  const remake: Remake = {
    ...input,
    crop: FULL_CROP,
    alignment: DEFAULT_ALIGNMENT,
    qualityRatings: null,
    pins: [],
    updatedAt: input.createdAt,
  };
  await validateRemake(executor, remake);
  await storeEditedRemake(executor, remake);
  return remake;
}

export function createRemake(kitchen: KitchenContext, input: RemakeInput): Promise<Remake> {
  return editLog(kitchen, (executor, createdAt) =>
    insertRemake(executor, { ...input, id: kitchen.adapters.createId(), createdAt })
  );
}

/**
 * `getChanges` receives the stored remake inside the transaction, so that an edit never
 * overwrites a change that sync applied after the screen read the remake.
 */
export function updateRemake(
  kitchen: KitchenContext,
  remakeId: string,
  getChanges: (current: Remake) => RemakeChanges
): Promise<Attempt> {
  return editLog(kitchen, async (executor, updatedAt) => {
    const current = await requireAttempt(executor, remakeId);
    const remake = { ...current, ...getChanges(current), updatedAt };
    await validateRemake(executor, remake);
    await storeEditedRemake(executor, remake);
    return remake;
  });
}

/** Hides the remake. The deletion syncs only after `confirmRemakeDeletion` or the next launch. */
export function deleteRemake(kitchen: KitchenContext, remakeId: string): Promise<void> {
  return editLog(kitchen, executor =>
    changeRemakeDeletionState(executor, remakeId, { from: null, to: 'undoable' })
  );
}

export function undoRemakeDeletion(kitchen: KitchenContext, remakeId: string): Promise<void> {
  return editLog(kitchen, executor =>
    changeRemakeDeletionState(executor, remakeId, { from: 'undoable', to: null })
  );
}

export function confirmRemakeDeletion(kitchen: KitchenContext, remakeId: string): Promise<void> {
  return editLog(kitchen, executor =>
    changeRemakeDeletionState(executor, remakeId, { from: 'undoable', to: 'confirmed' })
  );
}
