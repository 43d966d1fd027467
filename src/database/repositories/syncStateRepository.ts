import { and, count, eq, isNotNull, isNull, sql } from 'drizzle-orm';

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
/** Leaves out the remakes that follow their dish's deletion, which have nothing to upload. */
const AWAITS_SERVER = and(IS_UNSYNCED, sql`deletion_state IS NOT 'withDish'`);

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

export function listUnsyncedRows(executor: Executor, kind: RecordKind): Promise<SyncRow[]> {
  return selectSyncRows(executor, kind).where(AWAITS_SERVER);
}

/** Groups the rows of `listUnsyncedRows` by the code of their failure, which is null without one. */
export function countUnsyncedRows(
  executor: Executor,
  kind: RecordKind
): Promise<{ errorCode: string | null; rowCount: number }[]> {
  const errorCode = sql<string | null>`iif(sync_state = 'error', sync_error_code, NULL)`;
  return executor
    .select({ errorCode, rowCount: count() })
    .from(TABLES[kind])
    .where(AWAITS_SERVER)
    .groupBy(errorCode);
}

/** Returns the ids of the visible records that wait for the cook's choice. */
export async function listConflictingIds(executor: Executor, kind: RecordKind): Promise<string[]> {
  const table = TABLES[kind];
  // A cross join fixes the order of the tables, so that the few conflicts are read first.
  const rows = await executor
    .select({ id: syncEntries.id })
    .from(syncEntries)
    .crossJoin(table)
    .where(
      and(
        isNotNull(syncEntries.conflict),
        eq(table.id, syncEntries.id),
        isNull(table.deletionState)
      )
    );
  return rows.map(row => row.id);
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
