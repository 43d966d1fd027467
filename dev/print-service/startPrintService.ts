import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { z } from 'zod/v3';

import { printHtml } from './printHtml';

export interface PrintService {
  url: string;
  stop(): void;
}

const printRequestSchema = z.object({
  html: z.string(),
  pageSize: z.object({ width: z.number().positive(), height: z.number().positive() }),
});

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  response.setHeader('Access-Control-Allow-Origin', '*');
  try {
    const { html, pageSize } = printRequestSchema.parse(await json(request));
    const pdf = await printHtml(html, pageSize);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Prints for the browser preview, on loopback: a page cannot turn HTML into a PDF file itself. */
export async function startPrintService(): Promise<PrintService> {
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
