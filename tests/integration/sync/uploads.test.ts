import { randomUUID } from 'node:crypto';

import { remoteFiles } from '@database/schema/sync';
import { createDish } from '@services/log/dishService';

import { addDish } from '../../support/logFixtures';
import {
  addPin,
  addRemakeWithPhoto,
  editRemake,
  getRemake,
  importTestPhoto,
  importTestVoiceNote,
  listRemakes,
} from '../../support/logRecords';
import { startTestServer, type TestServer } from '../../support/startTestServer';
import {
  dropRequest,
  loseReply,
  neverReply,
  openSyncedPhones,
  openSyncPhone,
  readLog,
  replyWithError,
  syncPhonesInTurn,
} from '../../support/syncPhone';
import { waitUntil } from '../../support/waitUntil';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});

it('gives a second phone every field, photo and voice note', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  const { kitchen } = first;
  await createDish(kitchen, { name: '麻婆豆腐', coverPhoto: await importTestPhoto(kitchen) });
  const { id } = await addRemakeWithPhoto(kitchen, {
    dishId: remake.dishId,
    referenceRemakeId: remake.id,
  });
  await addPin(kitchen, id, { note: 'rim', voiceFileName: await importTestVoiceNote(kitchen) });
  await editRemake(kitchen, id, {
    crop: { x: 0.1, y: 1 / 3, w: 0.5, h: 0.5 },
    alignment: { offsetX: -0.1, offsetY: 0.2, scale: 1.5, rotationRadians: Math.PI / 7 },
    qualityRatings: {
      comparedRemakeId: remake.id,
      blistering: 'more',
      gloss: null,
      color: 'same',
      height: 'less',
    },
  });
  const expectedRemake = { ...(await getRemake(kitchen, id)), syncState: 'synced' };

  await syncPhonesInTurn(first, second);

  expect(await getRemake(kitchen, id)).toEqual(expectedRemake);
  expect(await readLog(second.kitchen)).toEqual(await readLog(kitchen));
});

it('uploads a dish, then a remake’s media, then the remake', async () => {
  const phone = await openSyncPhone(server);
  const remake = await addRemakeWithPhoto(phone.kitchen);
  await phone.runSync();
  expect(phone.routes).toEqual([
    'GET /sync',
    `PUT /dishes/${remake.dishId}`,
    'POST /media',
    'POST /media',
    `PUT /remakes/${remake.id}`,
  ]);
});

it('sends only the edited remake, without its media', async () => {
  const { first, remake } = await openSyncedPhones(server);
  await editRemake(first.kitchen, remake.id, { vsLastNote: 'Darker' });
  first.routes.length = 0;
  await first.runSync();
  expect(first.routes).toEqual(['GET /sync', `PUT /remakes/${remake.id}`]);
});

it('moves a remake through the states local, syncing and synced', async () => {
  const phone = await openSyncPhone(server);
  const { id } = await addRemakeWithPhoto(phone.kitchen);
  const states: string[] = [];
  const recordState = async () => void states.push((await getRemake(phone.kitchen, id)).syncState);
  phone.intercept('PUT /remakes', (_route, send) => recordState().then(send));
  await recordState();
  await phone.runSync();
  await recordState();
  expect(states).toEqual(['local', 'syncing', 'synced']);
});

it('keeps an edit made while its remake uploads', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await editRemake(first.kitchen, remake.id, { methodNote: 'Before' });
  first.interceptOnce('PUT /remakes', async (_route, send) => {
    await editRemake(first.kitchen, remake.id, { methodNote: 'During' });
    return send();
  });
  await syncPhonesInTurn(first, first, second);
  expect((await getRemake(second.kitchen, remake.id)).methodNote).toBe('During');
});

it('does not tell the screens about the upload and return of its own edit', async () => {
  const { first, remake } = await openSyncedPhones(server);
  await editRemake(first.kitchen, remake.id, { methodNote: 'Bake longer' });
  const listener = jest.fn();
  first.kitchen.changes.subscribe(listener);
  await syncPhonesInTurn(first, first);
  expect(listener).not.toHaveBeenCalled();
});

describe('a lost reply', () => {
  it('creates one remake, without a conflict with its next edit', async () => {
    const { first, second, remake } = await openSyncedPhones(server);
    const { id } = await addRemakeWithPhoto(first.kitchen, {
      dishId: remake.dishId,
      methodNote: 'One',
    });
    first.interceptOnce('PUT /remakes', loseReply);
    await first.runSync();
    await editRemake(first.kitchen, id, { methodNote: 'Two' });
    await syncPhonesInTurn(first, second);
    expect(await listRemakes(second.kitchen)).toMatchObject([
      { methodNote: 'Two' },
      { id: remake.id },
    ]);
  });

  it('does not undo a later edit that restores the old text', async () => {
    const { first, second, remake } = await openSyncedPhones(server);
    await editRemake(first.kitchen, remake.id, { methodNote: 'Mistake' });
    first.interceptOnce('PUT /remakes', loseReply);
    await first.runSync();
    await editRemake(first.kitchen, remake.id, { methodNote: remake.methodNote });
    await syncPhonesInTurn(first, second);
    expect((await getRemake(second.kitchen, remake.id)).methodNote).toBe(remake.methodNote);
  });
});

describe('a failure', () => {
  it('marks the waiting remakes when the server cannot be reached', async () => {
    const phone = await openSyncPhone(server);
    const { id } = await addRemakeWithPhoto(phone.kitchen);
    phone.intercept('', dropRequest);
    await phone.runSync();
    expect((await getRemake(phone.kitchen, id)).syncState).toBe('error');
    expect(phone.getStatus()).toMatchObject({ errorCode: 'network_unreachable', unsyncedCount: 2 });
  });

  it('is cleared by Retry', async () => {
    const phone = await openSyncPhone(server);
    await addRemakeWithPhoto(phone.kitchen);
    phone.interceptOnce('POST /media', replyWithError(500, 'internal_error'));
    await syncPhonesInTurn(phone, phone);
    expect(phone.getStatus()).toMatchObject({ errorCode: null, unsyncedCount: 0 });
  });

  it('is not reported when the phone goes offline during an upload', async () => {
    const phone = await openSyncPhone(server);
    const { id } = await addRemakeWithPhoto(phone.kitchen);
    phone.intercept('POST /media', (_route, send) => {
      phone.device.setSwitches({ isOffline: true });
      return send();
    });
    await phone.runSync();
    expect((await getRemake(phone.kitchen, id)).syncState).toBe('local');
  });

  it.each([
    ['is refused', replyWithError(422, 'invalid_value')],
    ['gets a server error', replyWithError(500, 'internal_error')],
    ['gets no reply', dropRequest],
  ])('does not block other remakes when one %s', async (_name, interceptor) => {
    const phone = await openSyncPhone(server);
    const failing = await addRemakeWithPhoto(phone.kitchen);
    const other = await addRemakeWithPhoto(phone.kitchen);
    phone.intercept(`PUT /remakes/${failing.id}`, interceptor);
    await phone.runSync();
    expect((await getRemake(phone.kitchen, failing.id)).syncState).toBe('error');
    expect((await getRemake(phone.kitchen, other.id)).syncState).toBe('synced');
  });

  it('sends no further photos in a pass once the quota is full, but still sends text', async () => {
    const { first, remake } = await openSyncedPhones(server);
    await addRemakeWithPhoto(first.kitchen);
    await addRemakeWithPhoto(first.kitchen);
    await editRemake(first.kitchen, remake.id, { methodNote: 'Text only' });
    first.routes.length = 0;
    first.intercept('POST /media', replyWithError(413, 'media_quota_exceeded'));
    await first.runSync();
    expect(first.routes.filter(route => route === 'POST /media')).toHaveLength(1);
    expect(first.getStatus()).toMatchObject({
      errorCode: 'media_quota_exceeded',
      unsyncedCount: 2,
    });
  });
});

it('uploads a file again when the server does not know its key', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  const photo = await importTestPhoto(first.kitchen);
  await first.kitchen.database.write(executor =>
    executor
      .insert(remoteFiles)
      .values({ fileName: photo.fileName, remoteKey: randomUUID(), kind: 'photo', state: 'stored' })
  );
  await editRemake(first.kitchen, remake.id, { photo });
  await syncPhonesInTurn(first, second);
  expect(await readLog(second.kitchen)).toEqual(await readLog(first.kitchen));
});

describe('stopping', () => {
  it.each(['GET /sync', 'POST /media', 'PUT /remakes'])(
    'abandons a hanging %s, and the next launch finishes the upload',
    async routePrefix => {
      const phone = await openSyncPhone(server);
      await addRemakeWithPhoto(phone.kitchen);
      phone.interceptOnce(routePrefix, neverReply);
      void phone.runSync();
      await waitUntil(() => phone.routes.some(route => route.startsWith(routePrefix)));

      await phone.restart();
      expect(phone.getStatus()).toMatchObject({ errorCode: null });
      await phone.runSync();

      expect(phone.getStatus()).toMatchObject({ unsyncedCount: 0 });
    }
  );

  it('makes no request afterwards', async () => {
    const phone = await openSyncPhone(server);
    await addDish(phone.kitchen);
    await phone.kitchen.sync.stop();
    await phone.runSync();
    expect(phone.routes).toEqual([]);
  });
});
