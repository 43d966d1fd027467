import { randomUUID } from 'node:crypto';

import { fetchLedgerPage } from '@services/coins/ledgerService';
import { requestCompletion } from '@services/exports/exportPayments';
import { finishExport, storeExport } from '@services/exports/exportPipeline';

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
