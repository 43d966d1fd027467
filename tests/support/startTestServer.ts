import { createDevServerClient } from '../../dev/devServerClient';
import { spawnDevServer } from '../../dev/spawnDevServer';
import { registerCleanup } from './cleanups';
import { createTemporaryDirectory } from './createTemporaryDirectory';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** To restart a server, stop it and pass its `port` and `dataDirectory`. */
export async function startTestServer(options: { port?: number; dataDirectory?: string } = {}) {
  const dataDirectory = options.dataDirectory ?? (await createTemporaryDirectory());
  const logLines: string[] = [];
  const server = await spawnDevServer(
    ['--bind-address', `127.0.0.1:${options.port ?? 0}`, '--data-directory', dataDirectory],
    line => logLines.push(line)
  ).catch(cause => {
    throw new Error(`${cause.message}; run "npm run server:build"\n${logLines.join('\n')}`);
  });
  const stop = () => server.stop('SIGKILL');
  registerCleanup(stop);

  return {
    ...createDevServerClient(server.url),
    url: server.url,
    port: Number(new URL(server.url).port),
    dataDirectory,
    logLines,
    stop,
  };
}
