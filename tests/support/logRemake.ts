import { randomUUID } from 'node:crypto';

import type { Kitchen } from '@services/Kitchen';
import { createDish } from '@services/log/dishService';
import { createRemake } from '@services/log/remakeService';
import { importPhoto } from '@services/media/importMedia';

import { createJpeg, createTemporaryUri } from './images';

/** Adds a new dish with one remake, photo files included. */
export async function logRemake(
  kitchen: Kitchen,
  { name = randomUUID(), cookedOn = '2027-01-05' } = {}
) {
  const dish = await createDish(kitchen, { name, coverPhoto: null });
  const photoUri = await createTemporaryUri(await createJpeg({ width: 30, height: 40 }));
  return createRemake(kitchen, {
    dishId: dish.id,
    cookedOn,
    photo: await importPhoto(kitchen, photoUri),
    pantryNote: '',
    methodNote: '',
    vsLastNote: '',
    referenceRemakeId: null,
  });
}
