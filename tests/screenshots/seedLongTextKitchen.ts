import { readFile } from 'node:fs/promises';

import { toCalendarDate } from '@domain/calendarDates';
import { MAX_PIN_COUNT } from '@domain/pins';
import { TEXT_LIMITS } from '@domain/text';
import { PLAZA_COMPOSITE_OPTIONS, renderCompositeJpeg } from '@services/imageService';
import type { Kitchen } from '@services/Kitchen';
import { loadComparison } from '@services/log/comparisonService';
import { importPhoto } from '@services/media/importMedia';
import { publishPost } from '@services/plaza/postingService';

import { createTemporaryUri } from '../support/images';
import { addDish } from '../support/logFixtures';
import { addPin, addRemakeWithPhoto } from '../support/logRecords';
import { getSamplePhotoPath } from '../support/repositoryPaths';
import type { TestServer } from '../support/startTestServer';
import { openSyncPhone } from '../support/syncPhone';

export const LONG_EMAIL =
  'a.cook.with.an.unusually.long.address.and.no.spaces@kitchen.mail.example.com';

/** Repeats or cuts `text` to exactly the field's limit. */
export function fillToLimit(text: string, field: keyof typeof TEXT_LIMITS) {
  return `${''.padEnd(TEXT_LIMITS[field] - 1, `${text} `)}.`;
}

async function addLongRemake(
  kitchen: Kitchen,
  dishId: string,
  attemptNumber: number,
  referenceRemakeId: string | null
) {
  const photoBytes = await readFile(getSamplePhotoPath(`margherita-${attemptNumber}`));
  const remake = await addRemakeWithPhoto(kitchen, {
    dishId,
    referenceRemakeId,
    cookedOn: toCalendarDate(new Date()),
    photo: await importPhoto(kitchen, createTemporaryUri(photoBytes)),
    pantryNote: fillToLimit(
      `${attemptNumber}00 g wholemeal flour, warm water, salt.`,
      'remakeNote'
    ),
    methodNote: fillToLimit(`Fold ${attemptNumber} times, then rest it overnight.`, 'remakeNote'),
    vsLastNote: fillToLimit('Much more color on the rim, and a juicier center.', 'remakeNote'),
  });
  for (let index = 0; index < MAX_PIN_COUNT; index++) {
    await addPin(kitchen, remake.id, {
      label: fillToLimit(`Wonderfully warm ${index + 1}`, 'pinLabel'),
      note: fillToLimit('The last forty seconds under the broiler did this.', 'pinNote'),
      x: 0.05 + (index % 3) * 0.45,
      y: 0.05 + Math.floor(index / 3) * 0.28 + attemptNumber * 0.02,
    });
  }
  return remake;
}

/** Uploads a dish with two remakes and a Plaza post, every text at its limit. Returns the address. */
export async function seedLongTextKitchen(server: TestServer) {
  const { kitchen, runSync } = await openSyncPhone(server, LONG_EMAIL);
  // One unbroken word of the widest letter.
  await addDish(kitchen, 'W'.repeat(TEXT_LIMITS.dishName));
  const dish = await addDish(
    kitchen,
    fillToLimit('Wood-fired Margherita with buffalo mozzarella and warm honey', 'dishName')
  );
  const reference = await addLongRemake(kitchen, dish.id, 1, null);
  const remake = await addLongRemake(kitchen, dish.id, 2, reference.id);
  await runSync();

  const comparison = await loadComparison(kitchen, remake.id);
  await publishPost(kitchen, {
    comparison,
    caption: fillToLimit('Two whole days in the fridge made all the difference.', 'caption'),
    jpegBytes: await renderCompositeJpeg(kitchen, comparison, PLAZA_COMPOSITE_OPTIONS),
  });
  return LONG_EMAIL;
}
