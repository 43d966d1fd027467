import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { registerCleanup } from '../support/cleanups';
import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';
import { createExpoEnvironment, EXPO_CLI_PATH } from '../support/runExpo';
import { waitUntil } from '../support/waitUntil';

const START_TIMEOUT_MS = 60_000;
const BUNDLE_TIMEOUT_MS = 600_000;

let metroUrl: string;

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

beforeAll(async () => {
  const port = await findFreePort();
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', '--localhost', '--port', String(port)],
    { cwd: REPOSITORY_DIRECTORY, env: createExpoEnvironment(), stdio: 'ignore' }
  );
  registerCleanup(() => metro.kill());
  metroUrl = `http://localhost:${port}`;
  await waitUntil(() => fetch(`${metroUrl}/status`).catch(() => null), START_TIMEOUT_MS);
});

async function fetchBundle(url: URL) {
  url.searchParams.delete('transform.bytecode');
  const response = await fetch(url);
  const body = await response.text();
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${body}`);
  return body;
}

// The requests that a development build makes: the manifest, the entry, and its phone branch.
it.each(['ios', 'android'])(
  'serves a development build on %s the app with the device adapters',
  async platform => {
    const manifestResponse = await fetch(metroUrl, {
      headers: { 'expo-platform': platform, Accept: 'application/expo+json' },
    });
    const { launchAsset } = await manifestResponse.json();
    const entryBundle = await fetchBundle(new URL(launchAsset.url));
    const [phoneBundlePath] = /\/dev\/phone\/loadRootComponent\.bundle[^"]+/.exec(entryBundle);

    const phoneBundle = await fetchBundle(new URL(phoneBundlePath, metroUrl));

    expect(phoneBundle.includes('src/adapters/device/createDeviceAdapters.ts')).toBe(true);
  },
  BUNDLE_TIMEOUT_MS
);
