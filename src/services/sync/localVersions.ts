import type { Executor } from '@database/Database';
import { addCleanupCandidates } from '@database/repositories/cleanupRepository';
import { findSyncEntries, upsertSyncEntries } from '@database/repositories/syncEntryRepository';
import { setSyncState } from '@database/repositories/syncStateRepository';
import { createSyncEntry, type LocalVersion, type ServerVersion } from '@domain/merge/reconcile';

import type { LogRecord, RecordType } from './recordTypes';

/** A record that was never sent is its own base: whatever the server gets will descend from it. */
export async function findLocalVersions<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>,
  ids: string[]
): Promise<Map<string, LocalVersion<T>>> {
  const records = await type.listStored(executor, ids);
  const entries = await findSyncEntries<T>(executor, ids);
  return new Map(
    records.map(record => [
      record.id,
      { record, entry: entries.get(record.id) ?? createSyncEntry({ record, revision: 0 }) },
    ])
  );
}

export async function storeLocalVersions<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>,
  versions: LocalVersion<T>[],
  syncState: 'local' | 'synced'
): Promise<void> {
  if (versions.length === 0) {
    return;
  }
  const records = versions.map(version => version.record);
  await type.upsert(executor, records);
  await upsertSyncEntries(
    executor,
    versions.map(version => version.entry)
  );
  await setSyncState(
    executor,
    type.kind,
    records.map(record => record.id),
    syncState
  );
}

/** A merge may drop a server version's files before any row has named them. */
export function addFilesAsCandidates<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>,
  versions: ServerVersion<T>[]
): Promise<void> {
  const files = versions.flatMap(version => type.listFiles(version.record));
  return addCleanupCandidates(
    executor,
    files.map(file => file.fileName)
  );
}
