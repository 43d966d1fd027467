import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const DEV_SERVER_PATH = path.resolve(
  __dirname,
  '../server/target/debug/twinplate-dev-server'
);

export interface DevServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

const LISTENING_PATTERN = /listening on (http:\S+)/;

/** Starts the built dev server and resolves once it listens. `onOutput` receives each log line. */
export async function spawnDevServer(
  serverArguments: string[],
  onOutput: (line: string) => void
): Promise<DevServerProcess> {
  const child = spawn(DEV_SERVER_PATH, serverArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').finally(() => process.off('exit', killChild));

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        const listeningUrl = LISTENING_PATTERN.exec(line)?.[1];
        if (listeningUrl) resolve(listeningUrl);
        else onOutput(line);
      });
    }
    exit.then(([code]) => reject(new Error(`the dev server exited with code ${code}`)), reject);
  });

  return {
    url,
    async stop(signal = 'SIGINT') {
      child.kill(signal);
      await exit;
    },
  };
}
