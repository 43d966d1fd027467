import {
  deleteExportRow,
  listExports,
  upsertExport,
} from '@database/repositories/exportRepository';
import { isPdfExport, type ExportRecord } from '@domain/exports';

import type { KitchenContext } from '../Kitchen';
import { getKitchenDirectory } from '../kitchenPaths';

function getExportDirectory(kitchenId: string, exportId: string): string {
  return `${getKitchenDirectory(kitchenId)}/exports/${exportId}`;
}

export function getExportPath(kitchenId: string, record: ExportRecord): string {
  return `${getExportDirectory(kitchenId, record.id)}/${record.fileName}`;
}

export function getExportThumbnailPath(kitchenId: string, exportId: string): string {
  return `${getExportDirectory(kitchenId, exportId)}/thumbnail.jpg`;
}

export function loadExports(kitchen: KitchenContext): Promise<ExportRecord[]> {
  return kitchen.database.read(listExports);
}

export async function saveExport(kitchen: KitchenContext, record: ExportRecord): Promise<void> {
  await kitchen.database.write(executor => upsertExport(executor, record));
  kitchen.changes.emit({ topic: 'exports', origin: 'local' });
}

/** The files go first, so that an interruption leaves a row to delete again, not unnamed files. */
export async function deleteExport(kitchen: KitchenContext, exportId: string): Promise<void> {
  await kitchen.adapters.files.deleteDirectory(getExportDirectory(kitchen.id, exportId));
  await kitchen.database.write(executor => deleteExportRow(executor, exportId));
  kitchen.changes.emit({ topic: 'exports', origin: 'local' });
}

/** Only a completed export leaves the app, because any other can still be refunded. */
export async function shareExport(kitchen: KitchenContext, record: ExportRecord): Promise<void> {
  if (record.status !== 'completed') {
    throw new Error(`export ${record.id} has status ${record.status}, expected completed`);
  }
  await kitchen.adapters.shareSheet.shareFile({
    path: getExportPath(kitchen.id, record),
    mimeType: isPdfExport(record.request.type) ? 'application/pdf' : 'image/jpeg',
    title: record.title,
  });
}
