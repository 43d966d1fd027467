import { ApiError } from '@api/ApiError';
import { removeDishes, removeRemakes } from '@database/repositories/deletionRepository';
import { readSetting } from '@database/repositories/settingRepository';
import {
  listUnsyncedRows,
  markRowsFailed,
  setSyncState,
  type RecordKind,
  type SyncRow,
} from '@database/repositories/syncStateRepository';

import { mergeSettledConflicts } from './conflictService';
import { DISH_TYPE, REMAKE_TYPE } from './recordTypes';
import { sendRequest, type SyncContext } from './SyncContext';
import { isConnectionError, reportFailure } from './syncErrors';
import { SYNC_CURSOR } from './syncSettings';
import { createMediaUploader } from './uploadMedia';
import { uploadRecord } from './uploadRecord';

export interface PushOptions {
  /** Otherwise a record in the state `error` waits for its retry. */
  includesFailed: boolean;
  /** Counts a write that the server finds outdated as a failure. */
  isLastRound: boolean;
}

interface PushStep {
  kind: RecordKind;
  isDue(row: SyncRow): boolean;
  push(id: string): Promise<void>;
}

const isDeleted = (row: SyncRow): boolean => row.deletionState === 'confirmed';
const isEdited = (row: SyncRow): boolean => row.deletionState === null && !row.hasConflict;

/** False for a row that waits for the cook: for a choice, or for the Undo snackbar to leave. */
export function isPushable(row: SyncRow): boolean {
  return isDeleted(row) || isEdited(row);
}

async function deleteRemake({ api, database, signal }: SyncContext, id: string): Promise<void> {
  await sendRequest(signal, options =>
    api.DELETE('/remakes/{id}', { ...options, params: { path: { id } } })
  );
  await database.write(executor => removeRemakes(executor, [id]));
}

/** The pull has checked the remakes up to the cursor, and the server checks the later ones. */
async function deleteDish({ api, database, signal }: SyncContext, id: string): Promise<void> {
  const { revision: since } = await database.read(executor => readSetting(executor, SYNC_CURSOR));
  await sendRequest(signal, options =>
    api.DELETE('/dishes/{id}', { ...options, params: { path: { id }, query: { since } } })
  );
  await database.write(executor => removeDishes(executor, [id]));
}

/** A pull then brings what the server holds instead: a newer version, a deletion or a remake. */
function isOutdatedWrite(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 409 || error.status === 410);
}

/** Returns false when the write is outdated. Rejects only when no other record can succeed. */
async function pushRow(
  context: SyncContext,
  step: PushStep,
  row: SyncRow,
  { isLastRound }: PushOptions
): Promise<boolean> {
  const { database } = context;
  try {
    await step.push(row.id);
    context.reportProgress(row.syncState === 'error');
    return true;
  } catch (error) {
    if (isOutdatedWrite(error) && !isLastRound) {
      await database.write(executor => setSyncState(executor, step.kind, [row.id], 'local'));
      context.reportProgress(row.syncState === 'error');
      return false;
    }
    if (isConnectionError(error)) {
      await checkConnection(context);
    }
    const errorCode = reportFailure(context, error);
    await database.write(executor => markRowsFailed(executor, step.kind, [row.id], errorCode));
    context.reportProgress(true);
    return true;
  }
}

/** Rejects unless the server answers, which tells an outage from one record's failure. */
async function checkConnection({ api, signal }: SyncContext): Promise<void> {
  await sendRequest(signal, options => api.GET('/account', options));
}

/** Returns whether the server took every write as current; if not, pull and push again. */
export async function pushChanges(context: SyncContext, options: PushOptions): Promise<boolean> {
  const { database } = context;
  context.reportProgress(await database.write(mergeSettledConflicts));

  const media = createMediaUploader(context);
  const steps: PushStep[] = [
    { kind: 'remake', isDue: isDeleted, push: id => deleteRemake(context, id) },
    { kind: 'dish', isDue: isDeleted, push: id => deleteDish(context, id) },
    { kind: 'dish', isDue: isEdited, push: id => uploadRecord(context, DISH_TYPE, id, media) },
    { kind: 'remake', isDue: isEdited, push: id => uploadRecord(context, REMAKE_TYPE, id, media) },
  ];
  // Listed together, so that no remake is sent before a dish that was added meanwhile.
  const rows = await database.read(async executor => ({
    dish: await listUnsyncedRows(executor, 'dish'),
    remake: await listUnsyncedRows(executor, 'remake'),
  }));

  let isCurrent = true;
  for (const step of steps) {
    for (const row of rows[step.kind]) {
      if (step.isDue(row) && (row.syncState !== 'error' || options.includesFailed)) {
        isCurrent = (await pushRow(context, step, row, options)) && isCurrent;
      }
    }
  }
  return isCurrent;
}
