import { sql } from 'drizzle-orm';

import type { MediaFile } from '@domain/mediaFiles';

import type { Executor } from '../Database';
import { remoteFiles, type MediaState } from '../schema/sync';
import { buildUpsertAssignments, isInList, splitIntoBatches } from '../statements';

export type RemoteFile = typeof remoteFiles.$inferSelect;

export function listRemoteFilesByName(
  executor: Executor,
  fileNames: string[]
): Promise<RemoteFile[]> {
  return executor.select().from(remoteFiles).where(isInList(remoteFiles.fileName, fileNames));
}

export function listRemoteFilesByKey(
  executor: Executor,
  remoteKeys: string[]
): Promise<RemoteFile[]> {
  return executor.select().from(remoteFiles).where(isInList(remoteFiles.remoteKey, remoteKeys));
}

/** Returns the files that wait for their download, in the order that they were pulled. */
export function listMissingFiles(executor: Executor): Promise<MediaFile[]> {
  return executor
    .select({ fileName: remoteFiles.fileName, kind: remoteFiles.kind })
    .from(remoteFiles)
    .where(sql`state = 'missing'`)
    .orderBy(sql`rowid`);
}

export async function upsertRemoteFiles(executor: Executor, files: RemoteFile[]): Promise<void> {
  for (const batch of splitIntoBatches(files)) {
    await executor
      .insert(remoteFiles)
      .values(batch)
      .onConflictDoUpdate({
        target: remoteFiles.fileName,
        set: buildUpsertAssignments(batch[0] ?? {}),
      });
  }
}

export async function setMediaState(
  executor: Executor,
  fileNames: string[],
  state: MediaState
): Promise<void> {
  await executor
    .update(remoteFiles)
    .set({ state })
    .where(isInList(remoteFiles.fileName, fileNames));
}
