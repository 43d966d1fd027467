import { unwrapResponse, type ApiSchemas } from '@api/ApiClient';
import { ApiError } from '@api/ApiError';
import type { ExportRecord } from '@domain/exports';

import type { KitchenContext } from '../Kitchen';
import { loadExports } from './exportRecords';

/** The server applies each of these requests once per export id, so any of them can be repeated. */

export type SpentExport = ApiSchemas['SpentExport'];

/** Returns the id of the ledger entry. */
export async function requestSpend(kitchen: KitchenContext, record: ExportRecord): Promise<string> {
  const body = { exportId: record.id, type: record.request.type, sourceId: record.sourceId };
  try {
    return (await unwrapResponse(kitchen.api.POST('/exports/spend', { body }))).coinEntryId;
  } finally {
    // A refusal or a lost reply also means that the balance on screen may be out of date.
    kitchen.changes.emit({ topic: 'coins', origin: 'local' });
  }
}

export async function requestCompletion(kitchen: KitchenContext, exportId: string): Promise<void> {
  await unwrapResponse(kitchen.api.POST('/exports/complete', { body: { exportId } }));
}

/** Returns false when the export was completed first, and so stays paid for. */
export async function requestRefund(kitchen: KitchenContext, exportId: string): Promise<boolean> {
  try {
    await unwrapResponse(kitchen.api.POST('/exports/refund', { body: { exportId } }));
  } catch (error) {
    if (error instanceof ApiError && error.code === 'export_completed') {
      return false;
    }
    throw error;
  }
  kitchen.changes.emit({ topic: 'coins', origin: 'local' });
  return true;
}

/** Lists the open spends that this phone cannot finish, as after a reinstall or a lost phone. */
export async function listUnrecordedSpends(kitchen: KitchenContext): Promise<SpentExport[]> {
  const { items: spends } = await unwrapResponse(
    kitchen.api.GET('/exports', { params: { query: { status: 'spent' } } })
  );
  // Read second: a record precedes its spend, so an export that starts meanwhile is not listed.
  const recordedIds = new Set((await loadExports(kitchen)).map(record => record.id));
  return spends.filter(spend => !recordedIds.has(spend.exportId));
}

export async function refundSpends(kitchen: KitchenContext, spends: SpentExport[]): Promise<void> {
  for (const { exportId } of spends) {
    await requestRefund(kitchen, exportId);
  }
}
