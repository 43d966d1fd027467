import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startPrintService } from '../dev/print-service/startPrintService';
import { DEV_SERVER_PATH, spawnDevServer } from '../dev/spawnDevServer';

const DATA_DIRECTORY = path.resolve('dev/.data');

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
    'api-port': { type: 'string', default: '8082' },
    'skip-build': { type: 'boolean', default: false },
  },
});

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(item => item?.family === 'IPv4' && !item.internal);
  if (!lanInterface) throw new Error('--phone needs a network interface with an IPv4 address');
  return lanInterface.address;
}

function buildServer(): void {
  console.log(
    existsSync(DEV_SERVER_PATH)
      ? 'Checking that the server build is current…'
      : 'Waiting for the first Rust build of the server, about 4 minutes. The preview starts after it.'
  );
  const { status } = spawnSync('npm', ['run', '--silent', 'server:build'], { stdio: 'inherit' });
  if (status !== 0) throw new Error('the server did not build; it needs Rust (https://rustup.rs)');
}

function printInstructions(previewUrl: string, apiUrl: string): void {
  const phoneInstruction = options.phone
    ? 'open the development build on the same Wi-Fi and scan the QR code below'
    : 'install a development build, then run "npm run dev -- --phone" (docs/development.md)';
  console.log(`
  Preview  ${previewUrl}
  API      ${apiUrl}, with its data in dev/.data
  Phone    ${phoneInstruction}

  Ctrl-C stops everything.
`);
}

async function runDevEnvironment(): Promise<number> {
  const host = options.phone ? findLanAddress() : '127.0.0.1';
  const previewUrl = `http://localhost:${options.port}`;
  const apiAddress = `${host}:${options['api-port']}`;
  const apiUrl = `http://${apiAddress}`;

  if (!options['skip-build']) buildServer();
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const server = await spawnDevServer(
    [
      `--bind-address=${apiAddress}`,
      `--public-url=${apiUrl}`,
      `--data-directory=${DATA_DIRECTORY}`,
      `--app-link-url=${options.phone ? 'twinplate://sign-in' : previewUrl}`,
    ],
    line => console.log(`[server] ${line}`)
  );
  const printService = await startPrintService();
  printInstructions(previewUrl, apiUrl);

  const expoArguments = ['start', 'dev', '--dev-client', '--port', options.port];
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, options.phone ? '--lan' : '--localhost'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_PRINT_SERVICE_URL: printService.url,
      },
    }
  );
  // On a terminal Expo reads Ctrl-C as a key and exits; elsewhere the signal arrives here.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  printService.stop();
  await server.stop();
  return exitCode ?? 0;
}

runDevEnvironment().then(
  exitCode => process.exit(exitCode),
  (error: Error) => {
    console.error(`npm run dev: ${error.message}`);
    process.exit(1);
  }
);
