import { and, eq, sql } from 'drizzle-orm';

import type { SyncState } from '@domain/entities';

import type { Executor } from '../Database';
import { dishes, remakes } from '../schema/log';
import { syncEntries } from '../schema/sync';
import type { DeletionState } from '../schema/syncColumns';
import { isInList } from '../statements';

const TABLES = { dish: dishes, remake: remakes };
export type RecordKind = keyof typeof TABLES;

export interface SyncRow {
  id: string;
  syncState: SyncState;
  syncErrorCode: string | null;
  deletionState: DeletionState | null;
  /** Null before the record's first upload. */
  revision: number | null;
  hasConflict: boolean;
}

/** Spelled as in the partial indexes, which SQLite uses only for the same literal. */
const IS_UNSYNCED = sql`sync_state <> 'synced'`;

function selectSyncRows(executor: Executor, kind: RecordKind) {
  const table = TABLES[kind];
  return executor
    .select({
      id: table.id,
      syncState: table.syncState,
      syncErrorCode: table.syncErrorCode,
      deletionState: table.deletionState,
      revision: syncEntries.revision,
      hasConflict: sql`conflict IS NOT NULL`.mapWith(Boolean),
    })
    .from(table)
    .leftJoin(syncEntries, eq(syncEntries.id, table.id));
}

export async function findSyncRows(
  executor: Executor,
  kind: RecordKind,
  ids: string[]
): Promise<Map<string, SyncRow>> {
  const rows = await selectSyncRows(executor, kind).where(isInList(TABLES[kind].id, ids));
  return new Map(rows.map(row => [row.id, row]));
}

/** Leaves out the remakes that follow their dish's deletion, which have nothing to upload. */
export function listUnsyncedRows(executor: Executor, kind: RecordKind): Promise<SyncRow[]> {
  return selectSyncRows(executor, kind).where(
    and(IS_UNSYNCED, sql`deletion_state IS NOT 'withDish'`)
  );
}

export async function setSyncState(
  executor: Executor,
  kind: RecordKind,
  ids: string[],
  syncState: Exclude<SyncState, 'error'>
): Promise<void> {
  const table = TABLES[kind];
  await executor.update(table).set({ syncState }).where(isInList(table.id, ids));
}

export async function markRowsFailed(
  executor: Executor,
  kind: RecordKind,
  ids: string[],
  syncErrorCode: string
): Promise<void> {
  const table = TABLES[kind];
  await executor
    .update(table)
    .set({ syncState: 'error', syncErrorCode })
    .where(isInList(table.id, ids));
}

/** For the uploads that the end of the last run interrupted. */
export async function resetSyncingRows(executor: Executor): Promise<void> {
  for (const table of Object.values(TABLES)) {
    await executor
      .update(table)
      .set({ syncState: 'local' })
      .where(and(IS_UNSYNCED, eq(table.syncState, 'syncing')));
  }
}
