import { Asset } from 'expo-asset';

import { addCalendarDays, toCalendarDate } from '@domain/calendarDates';
import type { Photo } from '@domain/entities';
import type { AppServices } from '@services/appServices';
import { createChangeEmitter } from '@services/changeEmitter';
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

type ImportedRemake = SampleRemake & { photo: Photo };

interface ImportedDish {
  name: string;
  remakes: ImportedRemake[];
}

const SAMPLE_DISHES = [pancakes, shakshuka, charredLeeks, sourdough, margherita];

async function importDishPhotos(kitchen: Kitchen, dish: SampleDish): Promise<ImportedDish> {
  const imports = dish.remakes.map(async sample => {
    const asset = await Asset.fromModule(sample.photoAsset).downloadAsync();
    return { ...sample, photo: await importPhoto(kitchen, asset.localUri ?? asset.uri) };
  });
  return { name: dish.name, remakes: await Promise.all(imports) };
}

async function addRemake(
  kitchen: Kitchen,
  sample: ImportedRemake,
  { dishId, referenceRemakeId }: { dishId: string; referenceRemakeId: string | null }
): Promise<string> {
  const { photo, pantryNote, methodNote, vsLastNote, ratings } = sample;
  const today = toCalendarDate(kitchen.adapters.getCurrentTime());
  const { id, createdAt } = await createRemake(kitchen, {
    dishId,
    referenceRemakeId,
    cookedOn: addCalendarDays(today, -sample.daysAgo),
    photo,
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

async function addDish(kitchen: Kitchen, { name, remakes }: ImportedDish): Promise<void> {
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

  // Another phone may have filled this kitchen already.
  await kitchen.sync.runSync();
  const dishes = await loadDishPage(kitchen, { searchText: '', sortOrder: 'name' }, 0);
  if (dishes.length > 0) return;

  const imports = SAMPLE_DISHES.map(dish => importDishPhotos(kitchen, dish));
  // The screens and sync hear of one change at the end, instead of one for each write.
  const mutedKitchen = { ...kitchen, changes: createChangeEmitter() };
  for (const dish of await Promise.all(imports)) await addDish(mutedKitchen, dish);
  kitchen.changes.emit({ topic: 'log', origin: 'local' });
}
