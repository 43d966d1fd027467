import { Asset } from 'expo-asset';

import { addCalendarDays, toCalendarDate } from '@domain/calendarDates';
import type { AppServices } from '@services/appServices';
import type { Kitchen } from '@services/Kitchen';
import { loadDishPage } from '@services/log/dishListService';
import { createDish, setDishReference, updateDish } from '@services/log/dishService';
import { createRemake, updateRemake } from '@services/log/remakeService';
import { importPhoto } from '@services/media/importMedia';

import { charredLeeks } from './dishes/charredLeeks';
import { margherita } from './dishes/margherita';
import { pancakes } from './dishes/pancakes';
import { shakshuka } from './dishes/shakshuka';
import { sourdough } from './dishes/sourdough';
import type { SampleDish, SampleRemake } from './SampleDish';

async function addRemake(
  kitchen: Kitchen,
  sample: SampleRemake,
  { dishId, referenceRemakeId }: { dishId: string; referenceRemakeId: string | null }
): Promise<string> {
  const { pantryNote, methodNote, vsLastNote, ratings } = sample;
  const asset = await Asset.fromModule(sample.photoAsset).downloadAsync();
  const today = toCalendarDate(kitchen.adapters.getCurrentTime());
  const { id, createdAt } = await createRemake(kitchen, {
    dishId,
    referenceRemakeId,
    cookedOn: addCalendarDays(today, -sample.daysAgo),
    photo: await importPhoto(kitchen, asset.localUri ?? asset.uri),
    pantryNote,
    methodNote,
    vsLastNote,
  });
  await updateRemake(kitchen, id, () => ({
    pins: sample.pins.map(pin => ({
      id: kitchen.adapters.createId(),
      note: null,
      voiceFileName: null,
      createdAt,
      ...pin,
    })),
    qualityRatings:
      ratings && referenceRemakeId ? { ...ratings, comparedRemakeId: referenceRemakeId } : null,
  }));
  return id;
}

async function addDish(kitchen: Kitchen, { name, remakes }: SampleDish): Promise<void> {
  const { id: dishId } = await createDish(kitchen, { name, coverPhoto: null });
  let referenceRemakeId: string | null = null;
  for (const sample of remakes) {
    const remakeId: string = await addRemake(kitchen, sample, { dishId, referenceRemakeId });
    if (sample.isBest) await updateDish(kitchen, dishId, { bestRemakeId: remakeId });
    if (sample.isDishReference) await setDishReference(kitchen, dishId, remakeId);
    referenceRemakeId = remakeId;
  }
}

/** Fills the signed-in kitchen through the app's services. Does nothing when it has dishes. */
export async function fillSampleKitchen(services: AppServices): Promise<void> {
  const { kitchen } = services.session.store.getState();
  if (!kitchen) throw new Error('fillSampleKitchen requires a signed-in kitchen');

  const dishes = await loadDishPage(kitchen, { searchText: '', sortOrder: 'name' }, 0);
  if (dishes.length > 0) return;

  for (const dish of [pancakes, shakshuka, charredLeeks, sourdough, margherita]) {
    await addDish(kitchen, dish);
  }
}
