import { loadDish, updateDish } from '@services/log/dishService';
import { loadConflictingRecords } from '@services/sync/conflictService';

import { addPin, editRemake, getRemake, importTestPhoto } from '../../support/logRecords';
import { startTestServer, type TestServer } from '../../support/startTestServer';
import {
  hashMediaFile,
  openSyncedPhones,
  readLog,
  syncPhonesInTurn,
} from '../../support/syncPhone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});

/** The server holds the method note `First`, and the second phone `Second`. */
async function createTextConflict() {
  const phones = await openSyncedPhones(server);
  const { first, second, remake } = phones;
  await editRemake(first.kitchen, remake.id, { methodNote: 'First' });
  await editRemake(second.kitchen, remake.id, { methodNote: 'Second' });
  await syncPhonesInTurn(first, second, first);
  return phones;
}

it('merges a pulled change into an unsynced remake', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await editRemake(first.kitchen, remake.id, { pantryNote: 'Rye' });
  const pin = await addPin(second.kitchen, remake.id);
  await syncPhonesInTurn(first, second, first);
  expect(await getRemake(first.kitchen, remake.id)).toMatchObject({
    pantryNote: 'Rye',
    pins: [pin],
  });
});

it('merges within one pass when another phone writes between the pull and the upload', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await editRemake(first.kitchen, remake.id, { pantryNote: 'Rye' });
  await editRemake(second.kitchen, remake.id, { vsLastNote: 'Taller' });
  second.interceptOnce('PUT /remakes', (_route, send) => first.runSync().then(send));
  await second.runSync();
  expect(await getRemake(second.kitchen, remake.id)).toMatchObject({
    pantryNote: 'Rye',
    vsLastNote: 'Taller',
    syncState: 'synced',
  });
});

it('keeps both texts until the cook chooses', async () => {
  const { first, second, remake } = await createTextConflict();
  expect((await getRemake(first.kitchen, remake.id)).methodNote).toBe('First');
  expect((await getRemake(second.kitchen, remake.id)).methodNote).toBe('Second');
  expect(second.getStatus()).toMatchObject({ conflictCount: 1, unsyncedCount: 1, errorCode: null });
});

it('keeps a conflict across a restart', async () => {
  const { second } = await createTextConflict();
  await second.restart();
  const [record] = await loadConflictingRecords(second.kitchen);
  expect(record.listConflicts({})).toMatchObject([{ local: 'Second', remote: 'First' }]);
});

it.each([
  ['local', 'Second'],
  ['remote', 'First'],
  ['both', 'Second\nFirst'],
] as const)('gives both phones the choice %s', async (choice, expectedNote) => {
  const { first, second, remake } = await createTextConflict();
  const [record] = await loadConflictingRecords(second.kitchen);
  await record.resolve({ methodNote: choice });
  await syncPhonesInTurn(second, first);
  expect((await getRemake(first.kitchen, remake.id)).methodNote).toBe(expectedNote);
  expect(await readLog(second.kitchen)).toEqual(await readLog(first.kitchen));
});

it('ignores a choice when a newer version has arrived since it was shown', async () => {
  const { first, second, remake } = await createTextConflict();
  const [shownRecord] = await loadConflictingRecords(second.kitchen);
  await editRemake(first.kitchen, remake.id, { methodNote: 'Third' });
  await syncPhonesInTurn(first, second);
  await shownRecord.resolve({ methodNote: 'local' });
  const [record] = await loadConflictingRecords(second.kitchen);
  expect(record.listConflicts({})).toMatchObject([{ remote: 'Third' }]);
});

it('drops a conflict when an edit makes the texts equal', async () => {
  const { second, remake } = await createTextConflict();
  await editRemake(second.kitchen, remake.id, { methodNote: 'First' });
  await second.runSync();
  expect(second.getStatus()).toMatchObject({ conflictCount: 0, unsyncedCount: 0 });
});

it('asks about a dish that both phones renamed', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await updateDish(first.kitchen, remake.dishId, { name: 'Marinara' });
  await updateDish(second.kitchen, remake.dishId, { name: 'Bianca' });
  await syncPhonesInTurn(first, second);
  const [record] = await loadConflictingRecords(second.kitchen);
  await record.resolve({ name: 'remote' });
  expect((await loadDish(second.kitchen, remake.dishId))?.name).toBe('Marinara');
});

it('keeps the other phone’s photo available across a clean-up while its conflict waits', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  const photo = await importTestPhoto(first.kitchen);
  await editRemake(first.kitchen, remake.id, { photo });
  await addPin(second.kitchen, remake.id);
  await syncPhonesInTurn(first, second);
  const [record] = await loadConflictingRecords(second.kitchen);
  const [conflict] = record.listConflicts({});
  if (conflict.type !== 'photo') throw new Error(`unexpected conflict type ${conflict.type}`);
  const { fileName } = conflict.remote.photo;
  await second.kitchen.sync.downloadMediaFile(fileName);

  await second.restart();
  second.device.setSwitches({ isOffline: true });

  const expectedHash = await hashMediaFile(first.kitchen, photo.fileName);
  expect(await hashMediaFile(second.kitchen, fileName)).toBe(expectedHash);
});
