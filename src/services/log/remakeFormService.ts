import type { Executor } from '@database/Database';
import { findDish } from '@database/repositories/dishRepository';
import { deleteDraft, findDraft } from '@database/repositories/draftRepository';
import { findAttempt, listDishAttempts } from '@database/repositories/remakeRepository';
import { toCalendarDate, type CalendarDate } from '@domain/calendarDates';
import { hasChangedFields, pickChangedFields } from '@domain/changedFields';
import type { Attempt, Dish } from '@domain/entities';
import { DEFAULT_ALIGNMENT } from '@domain/geometry';
import {
  createInitialValues,
  getLastNightDate,
  getRemakeValues,
  getUnsavedRemakeCursor,
  type RemakeFormState,
  type RemakeFormTarget,
  type RemakeFormValues,
  type ValidRemakeFormValues,
} from '@domain/remakeForm';

import type { KitchenContext } from '../Kitchen';
import { editLog } from './editLog';
import { insertRemake, updateRemake, type RemakeInput } from './remakeService';

/** Returns the dish's reference, or else the attempt before a remake added on `cookedOn`. */
async function findDefaultReference(
  executor: Executor,
  dish: Dish,
  cookedOn: CalendarDate
): Promise<Attempt | null> {
  const before = getUnsavedRemakeCursor(cookedOn);
  const [previous = null] = await listDishAttempts(executor, dish.id, { before, limit: 1 });
  return (await findAttempt(executor, dish.referenceRemakeId)) ?? previous;
}

export function loadDefaultReference(
  kitchen: KitchenContext,
  dish: Dish,
  cookedOn: CalendarDate
): Promise<Attempt | null> {
  return kitchen.database.read(executor => findDefaultReference(executor, dish, cookedOn));
}

/** A new remake's reference is the current default, unless the cook chose one that still exists. */
async function refreshDraftReference(
  executor: Executor,
  dish: Dish,
  values: RemakeFormValues
): Promise<RemakeFormValues> {
  const { cookedOn, referenceRemakeId, isReferenceChosen } = values;
  const isDeleted = referenceRemakeId !== null && !(await findAttempt(executor, referenceRemakeId));
  if (isReferenceChosen && !isDeleted) {
    return values;
  }
  const reference = await findDefaultReference(executor, dish, cookedOn);
  return { ...values, referenceRemakeId: reference?.id ?? null, isReferenceChosen: false };
}

/** Returns null when the dish, or the remake to edit, no longer exists. */
export function loadRemakeFormState(
  kitchen: KitchenContext,
  target: RemakeFormTarget
): Promise<RemakeFormState | null> {
  const now = kitchen.adapters.getCurrentTime();
  const today = toCalendarDate(now);
  return kitchen.database.read(async executor => {
    const dish = await findDish(executor, target.dishId);
    const remake = await findAttempt(executor, target.remakeId ?? null);
    if (!dish || (target.remakeId && !remake)) {
      return null;
    }
    const newestAttempts = await listDishAttempts(executor, dish.id, { limit: 2 });
    const initialValues = remake
      ? getRemakeValues(remake)
      : createInitialValues(today, await findDefaultReference(executor, dish, today));
    const draftValues = (await findDraft(executor, target))?.values ?? null;
    return {
      target,
      dish,
      remake,
      hasOtherAttempts: newestAttempts.some(attempt => attempt.id !== remake?.id),
      initialValues,
      draftValues:
        draftValues && !remake
          ? await refreshDraftReference(executor, dish, { ...initialValues, ...draftValues })
          : draftValues,
      lastNightDate: remake ? null : getLastNightDate(now),
    };
  });
}

/** Writes only the fields that the cook changed, so that changes synced meanwhile stay. */
async function saveEdit(
  kitchen: KitchenContext,
  remake: Attempt,
  fields: Omit<RemakeInput, 'dishId'>,
  keepsPins: boolean
): Promise<void> {
  const changes = pickChangedFields(remake, fields);
  if (hasChangedFields(remake, fields)) {
    await updateRemake(kitchen, remake.id, () => ({
      ...changes,
      ...(changes.photo && { alignment: DEFAULT_ALIGNMENT }),
      ...(changes.photo && !keepsPins && { pins: [] }),
    }));
  }
}

/** Stores the remake, deletes its draft and returns its id. */
export async function saveRemakeForm(
  kitchen: KitchenContext,
  { target, remake }: RemakeFormState,
  values: ValidRemakeFormValues
): Promise<string> {
  const { cookedOn, photo, referenceRemakeId, pantryNote, methodNote, vsLastNote } = values;
  const fields = { cookedOn, photo, referenceRemakeId, pantryNote, methodNote, vsLastNote };
  if (remake) {
    await saveEdit(kitchen, remake, fields, values.keepsPins ?? true);
    await kitchen.database.write(executor => deleteDraft(executor, target));
    return remake.id;
  }
  // One transaction, because a draft that outlived its remake would be saved a second time.
  return editLog(kitchen, async (executor, createdAt) => {
    const id = kitchen.adapters.createId();
    await insertRemake(executor, { ...fields, dishId: target.dishId, id, createdAt });
    await deleteDraft(executor, target);
    return id;
  });
}
