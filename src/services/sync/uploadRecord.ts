import type { Executor } from '@database/Database';
import { upsertSyncEntries } from '@database/repositories/syncEntryRepository';
import { findSyncRows, setSyncState } from '@database/repositories/syncStateRepository';
import { createSyncEntry, type ServerVersion } from '@domain/merge/reconcile';
import { isDeepEqual } from '@domain/merge/versions';

import { findLocalVersions, storeLocalVersions } from './localVersions';
import type { LogRecord, RecordType } from './recordTypes';
import type { SyncContext } from './SyncContext';
import { hasErrorCode } from './syncErrors';
import type { MediaUploader } from './uploadMedia';

/** Returns the record to send with its base revision, or null when it must not be sent now. */
async function beginUpload<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>,
  id: string
): Promise<ServerVersion<T> | null> {
  const row = (await findSyncRows(executor, type.kind, [id])).get(id);
  const local = (await findLocalVersions(executor, type, [id])).get(id);
  if (!local || row?.deletionState !== null || row.syncState === 'synced' || row.hasConflict) {
    return null;
  }
  // Stored before the request, so that a pull recognizes this upload if its reply is lost.
  await upsertSyncEntries(executor, [{ ...local.entry, sent: local.record }]);
  await setSyncState(executor, type.kind, [id], 'syncing');
  return { record: local.record, revision: local.entry.revision };
}

async function finishUpload<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>,
  reply: ServerVersion<T>
): Promise<void> {
  const { id } = reply.record;
  const entry = createSyncEntry(reply);
  const row = (await findSyncRows(executor, type.kind, [id])).get(id);
  // An edit during the upload has set the state back to `local`, and goes up next.
  if (row?.syncState === 'syncing') {
    await storeLocalVersions(executor, type, [{ record: reply.record, entry }], 'synced');
  } else {
    await upsertSyncEntries(executor, [entry]);
  }
}

/** Uploads the record's media, then the record. */
export async function uploadRecord<T extends LogRecord>(
  context: SyncContext,
  type: RecordType<T>,
  id: string,
  media: MediaUploader
): Promise<void> {
  const write = await context.database.write(executor => beginUpload(executor, type, id));
  if (!write) {
    return;
  }
  const files = type.listFiles(write.record);
  const reply = await type
    .upload(context, write, await media.uploadNewFiles(files))
    .catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'media_not_found')) {
        throw error;
      }
      return type.upload(context, write, await media.uploadFilesAgain(files));
    });
  await context.database.write(executor => finishUpload(executor, type, reply));
  // The server trims text, so the stored record can differ from the sent one.
  context.reportProgress(!isDeepEqual(reply.record, write.record));
}
