import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '@domain/AppError';

import type { FileStore } from '../storage';
import { isStorageFullError } from './fileErrors';

const getFile = (path: string): File => new File(Paths.document, path);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The cache and the documents directory share a volume, so the move is an atomic rename. */
async function moveToPath(getSource: () => File, path: string): Promise<void> {
  try {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await getSource().move(destination, { overwrite: true });
  } catch (cause) {
    throw isStorageFullError(cause)
      ? new AppError('storage_full', `no disk space to write "${path}"`, { cause })
      : cause;
  }
}

function writeTemporaryFile(bytes: Uint8Array): File {
  const file = new File(Paths.cache, randomUUID());
  try {
    file.write(bytes);
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
  return file;
}

export const fileStore: FileStore = {
  getUri: path => getFile(path).uri,
  exists: async path => getFile(path).exists,
  moveFromUri: (sourceUri, path) => moveToPath(() => new File(sourceUri), path),
  writeBytes: (path, bytes) => moveToPath(() => writeTemporaryFile(bytes), path),
  readBytes: async path => getFile(path).bytes(),
  readBase64: async path => getFile(path).base64(),
  async createUploadBody(path) {
    const body = new FormData();
    body.append('file', getFile(path));
    return body;
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter(entry => entry instanceof File).map(file => file.name);
  },
  deleteFile: async path => deleteIfPresent(getFile(path)),
  deleteDirectory: async path => deleteIfPresent(new Directory(Paths.document, path)),
};
