import {
  listRemoteFilesByName,
  upsertRemoteFiles,
  type RemoteFile,
} from '@database/repositories/remoteFileRepository';
import { AppError } from '@domain/AppError';
import type { MediaFile } from '@domain/mediaFiles';

import { getMediaPath } from '../kitchenPaths';
import { createMediaKeys, type MediaKeys } from './mediaKeys';
import { sendRequest, type SyncContext } from './SyncContext';
import { hasErrorCode } from './syncErrors';

export interface MediaUploader {
  /** Uploads the files that have no remote key. */
  uploadNewFiles(files: MediaFile[]): Promise<MediaKeys>;
  /** Uploads the files that this phone holds under new keys, because the server lost one of them. */
  uploadFilesAgain(files: MediaFile[]): Promise<MediaKeys>;
}

async function uploadFile(context: SyncContext, file: MediaFile): Promise<RemoteFile> {
  const { id, adapters, api, database, signal } = context;
  const path = getMediaPath(id, file.fileName);
  if (!(await adapters.files.exists(path))) {
    throw new AppError('photo_unavailable', `file ${file.fileName} is not on this phone`);
  }
  const form = await adapters.files.createUploadBody(path);
  const { key } = await sendRequest(signal, options =>
    api.POST('/media', { ...options, body: { file: file.fileName }, bodySerializer: () => form })
  );
  const remoteFile: RemoteFile = { ...file, remoteKey: key, state: 'stored' };
  await database.write(executor => upsertRemoteFiles(executor, [remoteFile]));
  return remoteFile;
}

/** Lives for one pass: once the quota is exceeded, it fails later files without sending them. */
export function createMediaUploader(context: SyncContext): MediaUploader {
  let quotaError: Error | null = null;

  async function uploadWithinQuota(file: MediaFile): Promise<RemoteFile> {
    if (quotaError) {
      throw quotaError;
    }
    try {
      return await uploadFile(context, file);
    } catch (error) {
      quotaError = hasErrorCode(error, 'media_quota_exceeded') ? (error as Error) : null;
      throw error;
    }
  }

  async function uploadFiles(
    files: MediaFile[],
    canReuseKey: (file: RemoteFile) => boolean
  ): Promise<MediaKeys> {
    const fileNames = files.map(file => file.fileName);
    const knownFiles = await context.database.read(executor =>
      listRemoteFilesByName(executor, fileNames)
    );
    const remoteFiles = knownFiles.filter(canReuseKey);
    for (const file of files) {
      if (!remoteFiles.some(({ fileName }) => fileName === file.fileName)) {
        remoteFiles.push(await uploadWithinQuota(file));
      }
    }
    return createMediaKeys(remoteFiles);
  }

  return {
    uploadNewFiles: files => uploadFiles(files, () => true),
    uploadFilesAgain: files => uploadFiles(files, file => file.state !== 'stored'),
  };
}
