import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './cleanups';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'twinplate-test-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
