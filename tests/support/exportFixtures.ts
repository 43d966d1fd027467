import { randomUUID } from 'node:crypto';

import { fetchLedgerPage } from '@services/coins/ledgerService';
import { requestCompletion } from '@services/exports/exportPayments';
import { finishExport, storeExport } from '@services/exports/exportPipeline';
import { createDish } from '@services/log/dishService';
import { createRemake, updateRemake } from '@services/log/remakeService';
import { importPhoto } from '@services/media/importMedia';

import { createJpeg, createTemporaryUri } from './images';

export function createPin(values = {}) {
  const createdAt = '2027-01-09T19:00:00.000Z';
  const defaults = { label: 'Crisp', x: 0.5, y: 0.5, note: null, voiceFileName: null };
  return { id: randomUUID(), createdAt, ...defaults, ...values };
}

/** Adds a dish with a remake for each item of `remakes`. Each compares with the one before it. */
export async function addDishWithRemakes(kitchen, name: string, remakes = [{}, {}]) {
  const dish = await createDish(kitchen, { name, coverPhoto: null });
  const remakeIds = [];
  for (const { jpeg, ratings, ...values } of remakes) {
    const referenceRemakeId = remakeIds.at(-1) ?? null;
    const { id } = await createRemake(kitchen, {
      dishId: dish.id,
      referenceRemakeId,
      cookedOn: '2027-01-09',
      photo: await importPhoto(kitchen, createTemporaryUri(jpeg ?? (await createJpeg()))),
      pantryNote: '',
      methodNote: '',
      vsLastNote: '',
    });
    const unrated = { blistering: null, gloss: null, color: null, height: null };
    const qualityRatings = ratings
      ? { ...unrated, ...ratings, comparedRemakeId: referenceRemakeId }
      : null;
    await updateRemake(kitchen, id, () => ({ qualityRatings, ...values }));
    remakeIds.push(id);
  }
  return { dishId: dish.id, remakeIds, remakeId: remakeIds.at(-1) };
}

export async function runExport(kitchen, request) {
  return finishExport(kitchen, (await storeExport(kitchen, request)).id);
}

/** Newest first. */
export async function fetchLedgerDeltas(kitchen) {
  return (await fetchLedgerPage(kitchen, null)).entries.map(entry => entry.delta);
}

/** Fails the phone's next request to `path`, before the server receives it or after it has answered. */
export function dropNextRequest(phone, path: string, dropped: 'request' | 'reply') {
  const { network } = phone.adapters;
  const { fetch } = network;
  network.fetch = async (request, init) => {
    if (new URL(request.url).pathname !== path) return fetch(request, init);
    network.fetch = fetch;
    if (dropped === 'reply') await fetch(request, init);
    throw new TypeError('Network request failed');
  };
}

/** Spends as another phone does, leaving no record on this one, and returns the export id. */
export async function spendWithoutRecord(kitchen, type: string) {
  const body = { exportId: randomUUID(), type, sourceId: randomUUID() };
  await kitchen.api.POST('/exports/spend', { body });
  return body.exportId;
}

/** Lowers the balance by the cost of each export type in `types`. */
export async function completeSpends(kitchen, types: string[]) {
  for (const type of types) {
    await requestCompletion(kitchen, await spendWithoutRecord(kitchen, type));
  }
}
