import type { FileStore } from '@adapters/storage';

import { readBlobBase64, readBlobBytes, readBlobFromUri } from './blobs';

/** Where the files outlive the store: IndexedDB in the preview, a `Map` in tests. */
export interface BlobStorage {
  entries(): Promise<[string, Blob][]> | Iterable<[string, Blob]>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
}

/** URIs are object URLs, so they change at every start, as paths do after an iOS update. */
export async function createFakeFileStore(storage: BlobStorage): Promise<FileStore> {
  const blobs = new Map(await storage.entries());
  const uris = new Map<string, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`file "${path}" does not exist`);
    return blob;
  }

  function listPaths(directoryPath: string): string[] {
    return [...blobs.keys()].filter(path => path.startsWith(`${directoryPath}/`));
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await storage.set(path, blob);
    blobs.set(path, blob);
    uris.delete(path);
  }

  async function deleteFile(path: string): Promise<void> {
    await storage.delete(path);
    blobs.delete(path);
    uris.delete(path);
  }

  return {
    getUri(path) {
      const blob = blobs.get(path);
      // Like the URI of a missing file on a phone, this one fails to load.
      if (!blob) return `data:,${encodeURIComponent(path)}`;
      const uri = uris.get(path) ?? URL.createObjectURL(blob);
      uris.set(path, uri);
      return uri;
    },
    exists: async path => blobs.has(path),
    moveFromUri: async (sourceUri, path) => writeBlob(path, await readBlobFromUri(sourceUri)),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
    readBytes: async path => readBlobBytes(getBlob(path)),
    readBase64: async path => readBlobBase64(getBlob(path)),
    async createUploadBody(path) {
      const body = new FormData();
      body.append('file', getBlob(path), path.split('/').at(-1));
      return body;
    },
    listFileNames: async directoryPath =>
      listPaths(directoryPath)
        .map(path => path.slice(directoryPath.length + 1))
        .filter(name => !name.includes('/')),
    deleteFile,
    async deleteDirectory(directoryPath) {
      await Promise.all(listPaths(directoryPath).map(deleteFile));
    },
  };
}
