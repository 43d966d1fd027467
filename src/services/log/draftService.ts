import type { Executor } from '@database/Database';
import { findDish } from '@database/repositories/dishRepository';
import { deleteDraft, listDrafts, upsertDraft } from '@database/repositories/draftRepository';
import { findAttempt } from '@database/repositories/remakeRepository';
import { hasChangedFields, pickChangedFields } from '@domain/changedFields';
import type { Dish } from '@domain/entities';
import type { RemakeFormState, RemakeFormTarget, RemakeFormValues } from '@domain/remakeForm';

import type { KitchenContext } from '../Kitchen';

export interface DraftSummary {
  target: RemakeFormTarget;
  dishName: string;
}

/** Returns null when the dish, or the remake being edited, has been deleted. */
async function findTargetDish(executor: Executor, target: RemakeFormTarget): Promise<Dish | null> {
  const isRemakeDeleted = target.remakeId && !(await findAttempt(executor, target.remakeId));
  return isRemakeDeleted ? null : findDish(executor, target.dishId);
}

/** Lists the drafts that can be continued, the most recently edited first. */
export function loadDraftSummaries(kitchen: KitchenContext): Promise<DraftSummary[]> {
  return kitchen.database.read(async executor => {
    const summaries: DraftSummary[] = [];
    for (const { target } of await listDrafts(executor)) {
      const dish = await findTargetDish(executor, target);
      if (dish) {
        summaries.push({ target, dishName: dish.name });
      }
    }
    return summaries;
  });
}

/** Stores the form's values, or deletes the draft when they equal the initial ones. */
export function saveDraft(
  kitchen: KitchenContext,
  { target, remake, initialValues }: RemakeFormState,
  values: RemakeFormValues
): Promise<void> {
  // A new remake keeps every field: its date must not move when it is continued the next day.
  const draft = { target, values: remake ? pickChangedFields(initialValues, values) : values };
  const updatedAt = kitchen.adapters.getCurrentTime().toISOString();
  return kitchen.database.write(executor =>
    hasChangedFields(initialValues, values)
      ? upsertDraft(executor, draft, updatedAt)
      : deleteDraft(executor, target)
  );
}

/** Deletes the drafts of deleted dishes and remakes, which releases their photos. */
export function deleteOrphanedDrafts(kitchen: KitchenContext): Promise<void> {
  return kitchen.database.write(async executor => {
    for (const { target } of await listDrafts(executor)) {
      if (!(await findTargetDish(executor, target))) {
        await deleteDraft(executor, target);
      }
    }
  });
}
