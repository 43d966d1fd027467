import type { Executor } from '@database/Database';
import { countDishesAndRemakes, findDish } from '@database/repositories/dishRepository';
import { findAttemptsById } from '@database/repositories/remakeRepository';
import {
  listUnsyncedRows,
  type RecordKind,
  type SyncRow,
} from '@database/repositories/syncStateRepository';
import type { Attempt, Dish } from '@domain/entities';

import type { KitchenContext } from '../Kitchen';

const MAX_LISTED_FAILURE_COUNT = 10;

export interface FailedRecord {
  dish: Dish;
  /** Null when the dish itself failed. */
  remake: Attempt | null;
  errorCode: string | null;
}

export interface BackupSummary {
  dishCount: number;
  remakeCount: number;
  /** The first few of each kind. */
  failedRecords: FailedRecord[];
}

async function listFailedRows(executor: Executor, kind: RecordKind): Promise<SyncRow[]> {
  const rows = await listUnsyncedRows(executor, kind);
  return rows
    .filter(row => row.syncState === 'error' && !row.deletionState)
    .slice(0, MAX_LISTED_FAILURE_COUNT);
}

async function listFailedRecords(executor: Executor): Promise<FailedRecord[]> {
  const remakeRows = await listFailedRows(executor, 'remake');
  const remakes = await findAttemptsById(
    executor,
    remakeRows.map(row => row.id)
  );
  const records: FailedRecord[] = [];
  for (const row of [...(await listFailedRows(executor, 'dish')), ...remakeRows]) {
    const remake = remakes.get(row.id) ?? null;
    const dish = await findDish(executor, remake?.dishId ?? row.id);
    if (dish) {
      records.push({ dish, remake, errorCode: row.syncErrorCode });
    }
  }
  return records;
}

export function loadBackupSummary(kitchen: KitchenContext): Promise<BackupSummary> {
  return kitchen.database.read(async executor => ({
    ...(await countDishesAndRemakes(executor)),
    failedRecords: await listFailedRecords(executor),
  }));
}
