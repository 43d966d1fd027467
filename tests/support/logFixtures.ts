import { randomUUID } from 'node:crypto';

import type { Pin } from '@domain/entities';
import type { KitchenContext } from '@services/Kitchen';
import { createDish } from '@services/log/dishService';
import {
  createRemake,
  updateRemake,
  type RemakeChanges,
  type RemakeInput,
} from '@services/log/remakeService';

/** Names files that do not exist, for tests that read no photo. */
export function buildPhoto() {
  const [fileName, thumbnailFileName] = [`${randomUUID()}.jpg`, `${randomUUID()}.jpg`];
  return { fileName, thumbnailFileName, width: 1920, height: 2560 };
}

export function buildPin(fields: Partial<Pin> = {}): Pin {
  const createdAt = '2027-01-05T19:00:00.000Z';
  return {
    id: randomUUID(),
    label: 'Crisp',
    x: 0.5,
    y: 0.5,
    note: null,
    voiceFileName: null,
    createdAt,
    ...fields,
  };
}

export function addDish(kitchen: KitchenContext, name = 'Margherita') {
  return createDish(kitchen, { name, coverPhoto: null });
}

export async function addRemake(
  kitchen: KitchenContext,
  dishId: string,
  fields: RemakeChanges = {}
) {
  const defaults: RemakeInput = {
    dishId,
    cookedOn: '2027-01-05',
    photo: fields.photo ?? buildPhoto(),
    pantryNote: '',
    methodNote: '',
    vsLastNote: '',
    referenceRemakeId: null,
  };
  const remake = await createRemake(kitchen, defaults);
  await updateRemake(kitchen, remake.id, () => fields);
  return { ...remake, ...fields };
}
