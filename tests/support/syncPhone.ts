import { createHash } from 'node:crypto';

import { createApiClient } from '@api/ApiClient';
import type { Kitchen } from '@services/Kitchen';
import { getMediaPath } from '@services/kitchenPaths';
import { closeKitchen, openKitchen } from '@services/openKitchen';
import { requestCredentials } from '@services/session/credentialRequests';

import { registerCleanup } from './cleanups';
import { createTestAdapters } from './createTestAdapters';
import { createUniqueEmail } from './emails';
import { addRemakeWithPhoto, listDishes, listRemakes } from './logRecords';
import type { TestServer } from './startTestServer';

/** `route` is the method and path, such as `PUT /remakes/<id>`. `send` performs the request. */
export type Interceptor = (route: string, send: () => Promise<Response>) => Promise<Response>;

const passThrough: Interceptor = (_route, send) => send();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('request dropped'));

export const loseReply: Interceptor = async (_route, send) => {
  await (await send()).arrayBuffer();
  throw new TypeError('reply lost');
};

export const neverReply: Interceptor = () => new Promise(() => {});

export function replyWithError(status: number, code: string): Interceptor {
  return async () => Response.json({ code, message: 'injected by the test' }, { status });
}

export type SyncPhone = Awaited<ReturnType<typeof openSyncPhone>>;

/** A signed-in phone that syncs only on `runSync()`, so that a test decides the order of events. */
export async function openSyncPhone(server: TestServer, email = createUniqueEmail()) {
  const adapters = await createTestAdapters({}, { apiUrl: server.url });
  const token = await server.createSignInToken(email);
  const { sessionToken, kitchenId } = await requestCredentials(adapters, { token });

  const sendRequest = adapters.network.fetch;
  let interceptRequest = passThrough;
  adapters.network.fetch = (input, init) => {
    const { method, url } = input as Request;
    const route = `${method} ${new URL(url).pathname}`;
    phone.routes.push(route);
    return interceptRequest(route, () => sendRequest(input, init));
  };
  const api = createApiClient(adapters, { sessionToken });
  const account = { id: kitchenId, email, sessionToken, adapters, api };

  const phone = {
    email,
    device: adapters.device,
    kitchen: await openKitchen(account),
    /** The requests so far. */
    routes: [] as string[],
    runSync: () => phone.kitchen.sync.runSync(),
    getStatus: () => phone.kitchen.sync.statusStore.getState(),
    /** Applies `interceptor` to the routes that start with `routePrefix`, until the next call. */
    intercept(routePrefix: string, interceptor: Interceptor) {
      interceptRequest = (route, send) =>
        route.startsWith(routePrefix) ? interceptor(route, send) : send();
    },
    /** Like `intercept`, for the first such request only. */
    interceptOnce(routePrefix: string, interceptor: Interceptor) {
      phone.intercept(routePrefix, (route, send) => {
        phone.stopIntercepting();
        return interceptor(route, send);
      });
    },
    stopIntercepting: () => void (interceptRequest = passThrough),
    async restart() {
      await closeKitchen(phone.kitchen);
      phone.kitchen = await openKitchen(account);
    },
  };
  registerCleanup(() => closeKitchen(phone.kitchen));
  return phone;
}

export async function syncPhonesInTurn(...phones: SyncPhone[]) {
  for (const phone of phones) await phone.runSync();
}

/** Two phones of one kitchen that both hold `remake`. */
export async function openSyncedPhones(server: TestServer) {
  const first = await openSyncPhone(server);
  const second = await openSyncPhone(server, first.email);
  const remake = await addRemakeWithPhoto(first.kitchen, { methodNote: 'Bake for 8 minutes' });
  await syncPhonesInTurn(first, second);
  return { first, second, remake };
}

export async function hashMediaFile(kitchen: Kitchen, fileName: string) {
  await kitchen.sync.downloadMediaFile(fileName);
  const bytes = await kitchen.adapters.files.readBytes(getMediaPath(kitchen.id, fileName));
  return createHash('sha256').update(bytes).digest('hex');
}

async function replaceFileNames(kitchen: Kitchen, value: unknown, key = ''): Promise<unknown> {
  if (typeof value === 'string' && /fileName$/i.test(key)) return hashMediaFile(kitchen, value);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return Promise.all(value.map(item => replaceFileNames(kitchen, item)));
  const entries = Object.entries(value).map(async ([childKey, child]) => [
    childKey,
    await replaceFileNames(kitchen, child, childKey),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** The visible log in a form that compares across phones: each file name becomes its content's hash. */
export async function readLog(kitchen: Kitchen) {
  const log = { dishes: await listDishes(kitchen), remakes: await listRemakes(kitchen) };
  return (await replaceFileNames(kitchen, log)) as typeof log;
}
