import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { upsertDishes } from '@database/repositories/dishRepository';
import { upsertRemakes } from '@database/repositories/remakeRepository';
import { addCalendarDays } from '@domain/calendarDates';
import type { Dish, Remake } from '@domain/entities';
import { DEFAULT_ALIGNMENT, FULL_CROP } from '@domain/geometry';
import type { KitchenContext } from '@services/Kitchen';

import { buildPin } from './logFixtures';

export interface LogSize {
  dishCount: number;
  remakeCount: number;
  /** Remakes share this many photos, in turn. */
  photoCount: number;
}

const LAST_DATE = '2025-12-31';
const REMAKES_PER_DAY = 3;
/** Every tenth remake belongs to the first dish, so that one dish has a very long timeline. */
const FIRST_DISH_INTERVAL = 10;
const PIN_LABELS = ['Crisp', 'Juicy', 'Toasted', 'Blistered', 'Glossy', 'Tender', 'Chewy'];

export function getGeneratedPhoto(photoIndex: number) {
  const [fileName, thumbnailFileName] = [`photo-${photoIndex}.jpg`, `thumbnail-${photoIndex}.jpg`];
  return { fileName, thumbnailFileName, width: 1920, height: 2560 };
}

function buildDish(dishIndex: number): Dish {
  const createdAt = new Date(Date.UTC(2015, 0, 1 + dishIndex)).toISOString();
  return {
    id: randomUUID(),
    name: `Loaf ${dishIndex}`,
    coverPhoto: null,
    referenceRemakeId: null,
    bestRemakeId: null,
    createdAt,
    updatedAt: createdAt,
  };
}

function buildRemakes(dishes: Dish[], { remakeCount, photoCount }: LogSize): Remake[] {
  const latestIdsByDishId = new Map<string, string>();
  return Array.from({ length: remakeCount }, (_, index) => {
    const dishIndex = index % FIRST_DISH_INTERVAL === 0 ? 0 : 1 + (index % (dishes.length - 1));
    const dishId = dishes[dishIndex].id;
    const id = randomUUID();
    const referenceRemakeId = latestIdsByDishId.get(dishId) ?? null;
    latestIdsByDishId.set(dishId, id);
    const daysAgo = Math.floor((remakeCount - 1 - index) / REMAKES_PER_DAY);
    const cookedOn = addCalendarDays(LAST_DATE, -daysAgo);
    const createdAt = new Date(Date.parse(cookedOn) + index).toISOString();
    return {
      id,
      dishId,
      referenceRemakeId,
      cookedOn,
      photo: getGeneratedPhoto(index % photoCount),
      pantryNote: `450 g bread flour, 50 g whole wheat\n${340 + (index % 40)} g water\n100 g starter, 10 g salt`,
      methodNote: `${4 + (index % 3)} h bulk, overnight cold proof\nDeep score\n245 °C, lid off after 20 min`,
      vsLastNote: `Batch ${index}: better color, and the ears stood up.`,
      crop: FULL_CROP,
      alignment: DEFAULT_ALIGNMENT,
      qualityRatings: null,
      pins: [0.3, 0.5, 0.7].map((y, pinIndex) => {
        const label = PIN_LABELS[(index + pinIndex) % PIN_LABELS.length];
        return buildPin({ label, y, note: 'Blade held at a low angle', createdAt });
      }),
      createdAt,
      updatedAt: createdAt,
    };
  });
}

/** Stores a log that counts as synced, without its photo files. Remakes are oldest first. */
export async function generateLog(kitchen: KitchenContext, size: LogSize) {
  const dishes = Array.from({ length: size.dishCount }, (_, index) => buildDish(index));
  const remakes = buildRemakes(dishes, size);
  await kitchen.database.write(async executor => {
    await upsertDishes(executor, dishes);
    await upsertRemakes(executor, remakes);
    await executor.run(sql`UPDATE dishes SET sync_state = 'synced'`);
    await executor.run(sql`UPDATE remakes SET sync_state = 'synced'`);
  });
  return { dishes, remakes };
}
