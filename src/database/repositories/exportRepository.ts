import { desc, eq, ne } from 'drizzle-orm';

import type { ExportRecord } from '@domain/exports';

import type { Executor } from '../Database';
import { exportRecords } from '../schema/exports';

/** Newest first. */
export function listExports(executor: Executor): Promise<ExportRecord[]> {
  return executor.select().from(exportRecords).orderBy(desc(exportRecords.createdAt));
}

export function listUnfinishedExports(executor: Executor): Promise<ExportRecord[]> {
  return executor.select().from(exportRecords).where(ne(exportRecords.status, 'completed'));
}

export async function findExport(
  executor: Executor,
  exportId: string
): Promise<ExportRecord | null> {
  const row = await executor
    .select()
    .from(exportRecords)
    .where(eq(exportRecords.id, exportId))
    .get();
  return row ?? null;
}

export async function findExportTitle(
  executor: Executor,
  sourceId: string
): Promise<string | null> {
  const row = await executor
    .select({ title: exportRecords.title })
    .from(exportRecords)
    .where(eq(exportRecords.sourceId, sourceId))
    .limit(1)
    .get();
  return row?.title ?? null;
}

export async function upsertExport(executor: Executor, record: ExportRecord): Promise<void> {
  await executor
    .insert(exportRecords)
    .values(record)
    .onConflictDoUpdate({ target: exportRecords.id, set: record });
}

export async function deleteExportRow(executor: Executor, exportId: string): Promise<void> {
  await executor.delete(exportRecords).where(eq(exportRecords.id, exportId));
}
