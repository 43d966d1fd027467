import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../repositoryPaths';
import { runExpo } from '../runExpo';

const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');

const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.jpg': 'image/jpeg',
  '.wasm': 'application/wasm',
};

async function serveDirectory(directory: string) {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const file = path.join(directory, pathname === '/' ? 'index.html' : decodeURI(pathname));
    const contentType = CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream';
    try {
      const body = await readFile(file);
      response.writeHead(200, { 'Content-Type': contentType }).end(body);
    } catch {
      response.writeHead(404).end();
    }
  });
  // Unreferenced, so that the server ends with the process.
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Exports the dev entry and serves it, unless `PREVIEW_URL` names a running preview. */
export async function ensurePreviewIsServed() {
  if (process.env.PREVIEW_URL) return;
  await runExpo(['export', '--platform', 'web', '--no-minify'], { directory: DEV_DIRECTORY });
  process.env.PREVIEW_URL = await serveDirectory(path.join(DEV_DIRECTORY, 'dist'));
}
