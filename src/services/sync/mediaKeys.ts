import type { ApiSchemas } from '@api/ApiClient';
import type { Executor } from '@database/Database';
import {
  listRemoteFilesByKey,
  upsertRemoteFiles,
  type RemoteFile,
} from '@database/repositories/remoteFileRepository';
import { buildMediaFileName, type MediaKind } from '@domain/mediaFiles';

/** Translates between file names and remote keys. Both functions throw for an unknown file. */
export interface MediaKeys {
  getRemoteKey(fileName: string): string;
  getFileName(remoteKey: string): string;
}

function createLookup(entries: [string, string][]): (key: string) => string {
  const values = new Map(entries);
  return key => {
    const value = values.get(key);
    if (value === undefined) {
      throw new Error(`media file ${key} is not among the ${values.size} known files`);
    }
    return value;
  };
}

export function createMediaKeys(files: RemoteFile[]): MediaKeys {
  return {
    getRemoteKey: createLookup(files.map(file => [file.fileName, file.remoteKey])),
    getFileName: createLookup(files.map(file => [file.remoteKey, file.fileName])),
  };
}

function listPageKeys({ dishes, remakes }: ApiSchemas['SyncPage']): Map<string, MediaKind> {
  const kindsByKey = new Map<string, MediaKind>();
  const addKey = (remoteKey: string | null, kind: MediaKind): void => {
    if (remoteKey !== null) {
      kindsByKey.set(remoteKey, kind);
    }
  };
  for (const remake of remakes) {
    addKey(remake.photoRemoteKey, 'photo');
    addKey(remake.thumbnailRemoteKey, 'thumbnail');
    remake.pins.forEach(pin => addKey(pin.voiceRemoteKey, 'voiceNote'));
  }
  for (const dish of dishes) {
    addKey(dish.coverPhotoRemoteKey, 'photo');
    addKey(dish.coverThumbnailRemoteKey, 'thumbnail');
  }
  return kindsByKey;
}

/** Gives each of the page's keys a file name, and marks the files that this phone lacks as missing. */
export async function registerPageFiles(
  executor: Executor,
  page: ApiSchemas['SyncPage']
): Promise<{ keys: MediaKeys; missingFiles: RemoteFile[] }> {
  const kindsByKey = listPageKeys(page);
  const knownFiles = await listRemoteFilesByKey(executor, [...kindsByKey.keys()]);
  knownFiles.forEach(file => kindsByKey.delete(file.remoteKey));

  const missingFiles = [
    ...knownFiles.filter(file => file.state === 'removed'),
    ...[...kindsByKey].map(([remoteKey, kind]) => ({
      remoteKey,
      kind,
      fileName: buildMediaFileName(remoteKey, kind),
    })),
  ].map((file): RemoteFile => ({ ...file, state: 'missing' }));
  await upsertRemoteFiles(executor, missingFiles);
  return { keys: createMediaKeys([...knownFiles, ...missingFiles]), missingFiles };
}
