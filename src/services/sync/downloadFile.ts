import { isFileNamed } from '@database/repositories/cleanupRepository';
import { listRemoteFilesByName, setMediaState } from '@database/repositories/remoteFileRepository';
import { AppError } from '@domain/AppError';

import type { KitchenContext } from '../Kitchen';
import { getMediaPath } from '../kitchenPaths';
import { sendRequest } from './SyncContext';
import { hasErrorCode } from './syncErrors';

/** Resolves when the file is stored, or turns out to be no longer needed. */
export async function downloadFile(
  { id, adapters, api, database }: KitchenContext,
  signal: AbortSignal,
  fileName: string
): Promise<void> {
  const [file] = await database.read(executor => listRemoteFilesByName(executor, [fileName]));
  if (!file) {
    throw new AppError('photo_unavailable', `file ${fileName} has no remote key`);
  }
  try {
    const params = { path: { key: file.remoteKey } };
    const bytes = await sendRequest(signal, options =>
      api.GET('/media/{key}', { ...options, params, parseAs: 'arrayBuffer' })
    );
    await adapters.files.writeBytes(getMediaPath(id, fileName), new Uint8Array(bytes));
    await database.write(executor => setMediaState(executor, [fileName], 'stored'));
  } catch (error) {
    // The server removes the files that no record names; such a file is not needed here either.
    const isObsolete =
      hasErrorCode(error, 'not_found') &&
      !(await database.read(executor => isFileNamed(executor, fileName)));
    if (!isObsolete) {
      throw error;
    }
    await database.write(executor => setMediaState(executor, [fileName], 'removed'));
  }
}
