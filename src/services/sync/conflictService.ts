import type { Executor } from '@database/Database';
import { listStoredDishes } from '@database/repositories/dishRepository';
import { listConflictingIds } from '@database/repositories/syncStateRepository';
import type { CalendarDate } from '@domain/calendarDates';
import type { Choices, Conflict } from '@domain/merge/conflicts';
import { reconcile, type LocalVersion, type Reconciliation } from '@domain/merge/reconcile';
import { isDeepEqual } from '@domain/merge/versions';

import type { KitchenContext } from '../Kitchen';
import { editLog } from '../log/editLog';
import { findLocalVersions, storeLocalVersions } from './localVersions';
import { DISH_TYPE, REMAKE_TYPE, type LogRecord, type RecordType } from './recordTypes';

/** A record that waits for the cook's choice, as it was when it was loaded. */
export interface ConflictingRecord {
  id: string;
  /** Changes whenever either version does. */
  versionKey: string;
  dishName: string;
  /** Null for a dish. */
  cookedOn: CalendarDate | null;
  /** Returns the conflicts that `choices` leaves unanswered. */
  listConflicts(choices: Choices): Conflict[];
  /** Does nothing when a version has changed since, because the cook has not seen that one. */
  resolve(choices: Choices): Promise<void>;
}

function mergeConflict<T extends LogRecord>(
  type: RecordType<T>,
  local: LocalVersion<T>,
  choices: Choices
): Reconciliation<T> | null {
  return local.entry.conflict && reconcile(local, local.entry.conflict, type.merge, choices);
}

/** Stores the merge if no conflict remains, and returns whether it did. The next upload sends it. */
async function storeMerge<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>,
  local: LocalVersion<T>,
  choices: Choices
): Promise<boolean> {
  const result = mergeConflict(type, local, choices);
  if (!result || result.conflicts.length > 0) {
    return false;
  }
  await storeLocalVersions(executor, type, [result], 'local');
  return true;
}

async function listConflictingVersions<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>
): Promise<LocalVersion<T>[]> {
  const ids = await listConflictingIds(executor, type.kind);
  return ids.length > 0 ? [...(await findLocalVersions(executor, type, ids)).values()] : [];
}

async function mergeSettledRecords<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>
): Promise<boolean> {
  let hasMerged = false;
  for (const local of await listConflictingVersions(executor, type)) {
    hasMerged = (await storeMerge(executor, type, local, {})) || hasMerged;
  }
  return hasMerged;
}

/** Merges the records whose conflicts a later edit has removed. Returns whether there were any. */
export async function mergeSettledConflicts(executor: Executor): Promise<boolean> {
  const hasMergedDishes = await mergeSettledRecords(executor, DISH_TYPE);
  return (await mergeSettledRecords(executor, REMAKE_TYPE)) || hasMergedDishes;
}

async function describeConflicts<T extends LogRecord>(
  executor: Executor,
  kitchen: KitchenContext,
  type: RecordType<T>
): Promise<ConflictingRecord[]> {
  const descriptions: ConflictingRecord[] = [];
  for (const local of await listConflictingVersions(executor, type)) {
    const record: LogRecord = local.record;
    const remake = 'dishId' in record ? record : null;
    const [dish] = await listStoredDishes(executor, [remake?.dishId ?? record.id]);
    descriptions.push({
      id: record.id,
      versionKey: JSON.stringify([record, local.entry.conflict?.revision]),
      dishName: dish?.name ?? '',
      cookedOn: remake?.cookedOn ?? null,
      listConflicts: choices => mergeConflict(type, local, choices)?.conflicts ?? [],
      resolve: choices =>
        editLog(kitchen, async transaction => {
          const current = (await findLocalVersions(transaction, type, [record.id])).get(record.id);
          if (isDeepEqual(current, local)) {
            await storeMerge(transaction, type, local, choices);
          }
        }),
    });
  }
  return descriptions;
}

export function loadConflictingRecords(kitchen: KitchenContext): Promise<ConflictingRecord[]> {
  return kitchen.database.read(async executor => {
    const records = [
      ...(await describeConflicts(executor, kitchen, DISH_TYPE)),
      ...(await describeConflicts(executor, kitchen, REMAKE_TYPE)),
    ];
    return records.filter(record => record.listConflicts({}).length > 0);
  });
}
