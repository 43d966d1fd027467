import type { Choices, Conflict, MergeResult } from './conflicts';
import { isDeepEqual, type Versions } from './versions';

export interface ServerVersion<T> {
  record: T;
  revision: number;
}

/** What this phone knows about the server's copy of one record. */
export interface SyncEntry<T> {
  /** The revision of `base`; 0 until the server has confirmed the record. */
  revision: number;
  base: T;
  /** The last upload, until its reply arrives. */
  sent: T | null;
  /** Set when a restore took `base` from the server, so that later versions may not include it. */
  isBaseLost: boolean;
  /** A newer version that waits for the cook's choice. */
  conflict: ServerVersion<T> | null;
}

export interface LocalVersion<T> {
  record: T;
  entry: SyncEntry<T>;
}

export interface Reconciliation<T> extends LocalVersion<T> {
  /** True when the server holds `record`, so that nothing is left to upload. */
  isSynced: boolean;
  conflicts: Conflict[];
}

export type MergeRecord<T> = (versions: Versions<T>, choices: Choices) => MergeResult<T>;

export function createSyncEntry<T>({ record, revision }: ServerVersion<T>): SyncEntry<T> {
  return { revision, base: record, sent: null, isBaseLost: false, conflict: null };
}

/** A file that is uploaded a second time reaches other phones under a new name. */
function isEqualExceptFileNames(left: unknown, right: unknown): boolean {
  const omitFileNames = (record: unknown): unknown =>
    JSON.parse(
      JSON.stringify(record, (key, value: unknown) => (/fileName$/i.test(key) ? null : value))
    );
  return isDeepEqual(omitFileNames(left), omitFileNames(right));
}

function getVersions<T>({ record, entry }: LocalVersion<T>, remote: T): Versions<T> {
  const isBaseAncestor = !entry.isBaseLost || isEqualExceptFileNames(entry.base, remote);
  return {
    base: isBaseAncestor ? entry.base : undefined,
    sent: entry.sent ?? undefined,
    local: record,
    remote,
  };
}

/** Decides what an unsynced record becomes when the server's version arrives. */
export function reconcile<T>(
  local: LocalVersion<T>,
  remote: ServerVersion<T>,
  mergeRecord: MergeRecord<T>,
  choices: Choices = {}
): Reconciliation<T> {
  const entry = createSyncEntry(remote);

  // The server has nothing new: it holds the base itself or, after a restore, an older version.
  if (remote.revision <= local.entry.revision) {
    const sent = remote.revision === local.entry.revision ? local.entry.sent : null;
    const isSynced = sent === null && isDeepEqual(local.record, remote.record);
    return { record: local.record, entry: { ...entry, sent }, isSynced, conflicts: [] };
  }

  const { merged, conflicts } = mergeRecord(getVersions(local, remote.record), choices);
  if (conflicts.length > 0) {
    const waitingEntry = { ...local.entry, conflict: remote };
    return { record: local.record, entry: waitingEntry, isSynced: false, conflicts };
  }
  return { record: merged, entry, isSynced: isDeepEqual(merged, remote.record), conflicts };
}
