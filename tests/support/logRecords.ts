import { randomInt } from 'node:crypto';

import { listAttempts } from '@database/repositories/remakeRepository';
import { dishes } from '@database/schema/log';
import type { Pin } from '@domain/entities';
import type { KitchenContext } from '@services/Kitchen';
import { getMediaPath } from '@services/kitchenPaths';
import { loadAttempt } from '@services/log/comparisonService';
import { loadDish } from '@services/log/dishService';
import {
  confirmRemakeDeletion,
  createRemake,
  deleteRemake,
  updateRemake,
  type RemakeChanges,
  type RemakeInput,
} from '@services/log/remakeService';
import { importPhoto, importVoiceNote } from '@services/media/importMedia';

import { createJpeg, createTemporaryUri } from './images';
import { addDish, buildPin } from './logFixtures';

/** Imports a small photo whose bytes differ from those of every other. */
export async function importTestPhoto(kitchen: KitchenContext) {
  const colors = [0, 1, 2, 3].map(() => `rgb(${randomInt(256)},${randomInt(256)},128)`);
  return importPhoto(
    kitchen,
    createTemporaryUri(await createJpeg({ width: 30, height: 40, colors }))
  );
}

/** Imports bytes that begin as an M4A file does. */
export function importTestVoiceNote(kitchen: KitchenContext) {
  const bytes = Buffer.from(`\0\0\0\x20ftypM4A ${kitchen.adapters.createId()}`);
  return importVoiceNote(kitchen, createTemporaryUri(bytes));
}

/** Without a `dishId`, also adds a dish. */
export async function addRemakeWithPhoto(
  kitchen: KitchenContext,
  input: Partial<RemakeInput> = {}
) {
  return createRemake(kitchen, {
    cookedOn: '2027-01-09',
    pantryNote: '',
    methodNote: '',
    vsLastNote: '',
    referenceRemakeId: null,
    ...input,
    dishId: input.dishId ?? (await addDish(kitchen)).id,
    photo: input.photo ?? (await importTestPhoto(kitchen)),
  });
}

/** Adds a dish with a remake for each item of `remakes`. Each compares with the one before it. */
export async function addDishWithRemakes(kitchen, name: string, remakes = [{}, {}]) {
  const { id: dishId } = await addDish(kitchen, name);
  const remakeIds = [];
  for (const { jpeg, ratings, ...values } of remakes) {
    const referenceRemakeId = remakeIds.at(-1) ?? null;
    const photo = await importPhoto(kitchen, createTemporaryUri(jpeg ?? (await createJpeg())));
    const { id } = await addRemakeWithPhoto(kitchen, { dishId, referenceRemakeId, photo });
    const unrated = { blistering: null, gloss: null, color: null, height: null };
    const qualityRatings = ratings
      ? { ...unrated, ...ratings, comparedRemakeId: referenceRemakeId }
      : null;
    await editRemake(kitchen, id, { qualityRatings, ...values });
    remakeIds.push(id);
  }
  return { dishId, remakeIds, remakeId: remakeIds.at(-1) };
}

export function editRemake(kitchen: KitchenContext, remakeId: string, changes: RemakeChanges) {
  return updateRemake(kitchen, remakeId, () => changes);
}

export async function addPin(kitchen: KitchenContext, remakeId: string, fields: Partial<Pin> = {}) {
  const pin = buildPin({ x: 0.25, ...fields });
  await updateRemake(kitchen, remakeId, ({ pins }) => ({ pins: [...pins, pin] }));
  return pin;
}

/** Deletes the remake and lets the Undo snackbar expire. */
export async function deleteRemakePermanently(kitchen: KitchenContext, remakeId: string) {
  await deleteRemake(kitchen, remakeId);
  await confirmRemakeDeletion(kitchen, remakeId);
}

export async function getRemake(kitchen: KitchenContext, remakeId: string) {
  const remake = await loadAttempt(kitchen, remakeId);
  if (!remake) throw new Error(`remake ${remakeId} is not visible`);
  return remake;
}

export function listRemakes(kitchen: KitchenContext) {
  return kitchen.database.read(executor => listAttempts(executor, {}));
}

export async function listDishes(kitchen: KitchenContext) {
  const rows = await kitchen.database.read(executor =>
    executor.select({ id: dishes.id }).from(dishes).orderBy(dishes.id)
  );
  const records = await Promise.all(rows.map(({ id }) => loadDish(kitchen, id)));
  return records.filter(dish => dish !== null);
}

export function hasMediaFile(kitchen: KitchenContext, fileName: string) {
  return kitchen.adapters.files.exists(getMediaPath(kitchen.id, fileName));
}
