import { randomUUID } from 'node:crypto';

import { unwrapResponse } from '@api/ApiClient';
import type { Change } from '@services/changeEmitter';

import { createTestPhone } from '../../support/createTestPhone';
import { addDish } from '../../support/logFixtures';
import { listDishes } from '../../support/logRecords';
import { startTestServer, type TestServer } from '../../support/startTestServer';
import { dropRequest, openSyncPhone, type SyncPhone } from '../../support/syncPhone';
import { waitUntil } from '../../support/waitUntil';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => jest.useRealTimers());

const waitUntilSynced = (phone: SyncPhone) =>
  waitUntil(() => phone.getStatus().lastSyncedAt && phone.getStatus().unsyncedCount === 0);

/** A started phone with an unsynced dish, whose first pass has failed, and which gets no hints. */
async function startFailingPhone() {
  const phone = await openSyncPhone(server);
  phone.kitchen.adapters.network.openSocket = () => ({ send() {}, close() {} });
  await addDish(phone.kitchen);
  phone.intercept('', dropRequest);
  phone.kitchen.sync.start();
  await phone.runSync();
  return phone;
}

/** Resolves once the phone has received a hint, which proves that its socket is subscribed. */
async function startListeningPhone(email?: string) {
  const phone = await openSyncPhone(server, email);
  const { network } = phone.kitchen.adapters;
  const { openSocket } = network;
  let hintCount = 0;
  network.openSocket = (url, listeners) =>
    openSocket(url, {
      ...listeners,
      onMessage(text) {
        hintCount++;
        listeners.onMessage(text);
      },
    });
  phone.kitchen.sync.start();
  await waitUntil(async () => {
    const params = { path: { id: randomUUID() } };
    await phone.kitchen.api.DELETE('/remakes/{id}', { params });
    return hintCount > 0;
  });
  return phone;
}

it('retries after 30 s, then after 2 min, then every 10 min', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance', 'queueMicrotask'] });
  const phone = await startFailingPhone();
  for (const delayMs of [30_000, 120_000, 600_000, 600_000]) {
    phone.routes.length = 0;
    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(phone.routes).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.routes).toEqual(['GET /sync']);
  }
});

it('retries at once when the app returns to the foreground', async () => {
  const phone = await startFailingPhone();
  phone.stopIntercepting();
  phone.device.enterForeground();
  await waitUntilSynced(phone);
  expect(phone.getStatus().errorCode).toBeNull();
});

it('retries at once on reconnect', async () => {
  const phone = await startFailingPhone();
  phone.device.setSwitches({ isOffline: true });
  phone.stopIntercepting();
  phone.device.setSwitches({ isOffline: false });
  await waitUntilSynced(phone);
  expect(phone.getStatus().errorCode).toBeNull();
});

it('uploads a new edit without retrying a failed record early', async () => {
  const phone = await startFailingPhone();
  phone.stopIntercepting();
  phone.routes.length = 0;
  const { id } = await addDish(phone.kitchen, 'Focaccia');
  await waitUntil(() => phone.getStatus().lastSyncedAt && !phone.getStatus().isSyncing);
  expect(phone.routes).toEqual(['GET /sync', `PUT /dishes/${id}`]);
});

it('counts an offline edit as unsynced', async () => {
  const { kitchen } = await createTestPhone();
  await addDish(kitchen);
  await waitUntil(() => kitchen.sync.statusStore.getState().unsyncedCount > 0);
  expect(kitchen.sync.statusStore.getState()).toMatchObject({ unsyncedCount: 1, errorCode: null });
});

it('receives another phone’s edit through a hint', async () => {
  const phone = await startListeningPhone();
  const other = await openSyncPhone(server, phone.email);
  const dish = await addDish(other.kitchen);
  await other.runSync();
  await waitUntil(async () => (await listDishes(phone.kitchen)).length > 0);
  expect(await listDishes(phone.kitchen)).toEqual([dish]);
});

it('emits the topics coins and account when another phone spends', async () => {
  const phone = await startListeningPhone();
  const changes: Change[] = [];
  phone.kitchen.changes.subscribe(change => changes.push(change));
  const other = await openSyncPhone(server, phone.email);
  const body = { exportId: randomUUID(), type: 'pair', sourceId: randomUUID() } as const;
  await unwrapResponse(other.kitchen.api.POST('/exports/spend', { body }));
  await waitUntil(() => changes.length > 0);
  expect(changes.map(change => change.topic)).toEqual(['coins', 'account']);
});

it('reconnects its socket after the server restarts', async () => {
  const phone = await startListeningPhone();
  await server.stop();
  server = await startTestServer(server);
  const other = await openSyncPhone(server, phone.email);
  const dish = await addDish(other.kitchen);
  await other.runSync();
  await waitUntil(async () => (await listDishes(phone.kitchen)).length > 0);
  expect(await listDishes(phone.kitchen)).toEqual([dish]);
});
