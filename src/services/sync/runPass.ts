import type { Executor } from '@database/Database';
import {
  listUnsyncedRows,
  markRowsFailed,
  resetSyncingRows,
} from '@database/repositories/syncStateRepository';

import { pullChanges } from './pullChanges';
import { isPushable, pushChanges } from './pushChanges';
import type { SyncContext } from './SyncContext';
import { reportFailure } from './syncErrors';

/** Another round is needed only when another phone writes between this one's pull and push. */
const MAX_ROUND_COUNT = 4;

/** Returns whether any row was not marked yet. */
async function markWaitingRowsFailed(executor: Executor, errorCode: string): Promise<boolean> {
  let hasNewFailure = false;
  for (const kind of ['dish', 'remake'] as const) {
    const rows = (await listUnsyncedRows(executor, kind)).filter(isPushable);
    const ids = rows.map(row => row.id);
    await markRowsFailed(executor, kind, ids, errorCode);
    hasNewFailure ||= rows.some(row => row.syncState !== 'error');
  }
  return hasNewFailure;
}

/** Pulls, then pushes. Returns the error code when the pass as a whole failed, and otherwise null. */
export async function runPass(context: SyncContext, isRetry: boolean): Promise<string | null> {
  const { adapters, database, signal } = context;
  try {
    let isCurrent = false;
    for (let round = 1; !isCurrent; round++) {
      await pullChanges(context);
      isCurrent = await pushChanges(context, {
        includesFailed: isRetry && round === 1,
        isLastRound: round === MAX_ROUND_COUNT,
      });
    }
    return null;
  } catch (error) {
    if (signal.aborted || !adapters.network.connectivity.isOnline()) {
      await database.write(resetSyncingRows);
      return null;
    }
    const errorCode = reportFailure(context, error);
    context.reportProgress(
      await database.write(executor => markWaitingRowsFailed(executor, errorCode))
    );
    return errorCode;
  }
}
