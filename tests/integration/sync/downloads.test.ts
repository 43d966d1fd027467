import { getMediaPath } from '@services/kitchenPaths';

import {
  addPin,
  addRemakeWithPhoto,
  deleteRemakePermanently,
  hasMediaFile,
  importTestVoiceNote,
  listRemakes,
} from '../../support/logRecords';
import { seedServerKitchen } from '../../support/seedServerKitchen';
import { startTestServer, type TestServer } from '../../support/startTestServer';
import {
  dropRequest,
  neverReply,
  openSyncPhone,
  replyWithError,
  type SyncPhone,
} from '../../support/syncPhone';
import { waitUntil } from '../../support/waitUntil';

const REMAKE_COUNT = 5;
const FILE_COUNT = REMAKE_COUNT * 2 + 1;

let server: TestServer;
let email: string;
beforeAll(async () => {
  server = await startTestServer();
  const phone = await openSyncPhone(server);
  for (let index = 0; index < REMAKE_COUNT; index++) {
    const { id } = await addRemakeWithPhoto(phone.kitchen);
    if (index === 0) {
      await addPin(phone.kitchen, id, { voiceFileName: await importTestVoiceNote(phone.kitchen) });
    }
  }
  await phone.runSync();
  email = phone.email;
});

const getDownloads = (phone: SyncPhone) => phone.kitchen.sync.mediaStore.getState();
const waitForDownloads = (phone: SyncPhone) => waitUntil(() => !getDownloads(phone).missingCount);

it('shows a new phone its rows before any file has arrived', async () => {
  const phone = await openSyncPhone(server, email);
  phone.intercept('GET /media', neverReply);
  await phone.runSync();
  expect(await listRemakes(phone.kitchen)).toHaveLength(REMAKE_COUNT);
  expect(getDownloads(phone)).toMatchObject({ missingCount: FILE_COUNT, downloadedCount: 0 });
});

it('downloads every thumbnail before the photos and voice notes', async () => {
  const phone = await openSyncPhone(server, email);
  await phone.runSync();
  await waitForDownloads(phone);
  const thumbnailRoutes = (await listRemakes(phone.kitchen)).map(
    ({ photo }) => `GET /media/${photo.thumbnailFileName.replace('.jpg', '')}`
  );
  expect(phone.routes).toHaveLength(1 + FILE_COUNT);
  expect(phone.routes.slice(1, 1 + REMAKE_COUNT).sort()).toEqual(thumbnailRoutes.sort());
});

it('continues the downloads after a restart', async () => {
  const phone = await openSyncPhone(server, email);
  phone.intercept('GET /media', neverReply);
  await phone.runSync();
  await phone.restart();
  phone.stopIntercepting();
  await phone.runSync();
  await waitForDownloads(phone);
  expect(phone.device.storage.files.size).toBe(FILE_COUNT);
});

it('downloads the other files when one fails', async () => {
  const phone = await openSyncPhone(server, email);
  phone.interceptOnce('GET /media', replyWithError(500, 'internal_error'));
  await phone.runSync();
  await waitUntil(() => getDownloads(phone).missingCount === 1);
  expect(getDownloads(phone).errorCode).toBe('internal_error');
});

it('reports a full disk, and finishes at a launch with free space', async () => {
  const phone = await openSyncPhone(server, email);
  phone.device.setSwitches({ isStorageFull: true });
  await phone.runSync();
  await waitUntil(() => getDownloads(phone).errorCode === 'storage_full');
  await phone.restart();
  phone.device.setSwitches({ isStorageFull: false });
  await phone.runSync();
  await waitForDownloads(phone);
  expect(getDownloads(phone).errorCode).toBeNull();
});

it('rejects the request for a file that cannot be downloaded', async () => {
  const phone = await openSyncPhone(server, email);
  phone.intercept('GET /media', dropRequest);
  await phone.runSync();
  const [{ photo }] = await listRemakes(phone.kitchen);
  await expect(phone.kitchen.sync.downloadMediaFile(photo.fileName)).rejects.toMatchObject({
    code: 'photo_unavailable',
  });
});

it('downloads a requested file again when it has disappeared from the phone', async () => {
  const phone = await openSyncPhone(server, email);
  await phone.runSync();
  await waitForDownloads(phone);
  const { kitchen } = phone;
  const [{ photo }] = await listRemakes(kitchen);
  await kitchen.adapters.files.deleteFile(getMediaPath(kitchen.id, photo.fileName));
  await kitchen.sync.downloadMediaFile(photo.fileName);
  expect(await hasMediaFile(kitchen, photo.fileName)).toBe(true);
});

describe('a kitchen of more than one page', () => {
  const LARGE_REMAKE_COUNT = 520;
  let largeEmail: string;
  beforeAll(async () => {
    largeEmail = await seedServerKitchen(server, LARGE_REMAKE_COUNT);
  });

  async function openRestoredPhone() {
    const phone = await openSyncPhone(server, largeEmail);
    phone.intercept('GET /media', neverReply);
    const listener = jest.fn();
    phone.kitchen.changes.subscribe(listener);
    await phone.runSync();
    return { phone, listener };
  }

  it('is restored with at most one notification of the screens a page', async () => {
    const { phone, listener } = await openRestoredPhone();
    expect(await listRemakes(phone.kitchen)).toHaveLength(LARGE_REMAKE_COUNT);
    expect([1, 2]).toContain(listener.mock.calls.length);
  });

  it('is opened and synced without a scan of the log', async () => {
    const { phone } = await openRestoredPhone();
    const { sqlEngine } = phone.kitchen.adapters;
    const openConnection = sqlEngine.open;
    const planSteps = new Set<string>();
    sqlEngine.open = async databaseName => {
      const connection = await openConnection(databaseName);
      return {
        ...connection,
        async query(sql, parameters) {
          const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
          plan.forEach(step => planSteps.add(String(step[3])));
          return connection.query(sql, parameters);
        },
      };
    };
    const otherPhone = (await openRestoredPhone()).phone;
    const [edited, deleted] = await listRemakes(otherPhone.kitchen);
    await addPin(otherPhone.kitchen, edited.id);
    await deleteRemakePermanently(otherPhone.kitchen, deleted.id);
    await otherPhone.runSync();

    await phone.restart();
    await addPin(phone.kitchen, edited.id);
    await phone.runSync();

    const scans = [...planSteps].filter(step =>
      /^SCAN (dishes|remakes|pins|sync_entries|remote_files|tombstones)\b/.test(step)
    );
    const partialIndexPattern = /INDEX \w+_(unsynced|with_conflict|missing)$/;
    expect(scans.filter(step => !partialIndexPattern.test(step))).toEqual([]);
    expect(phone.getStatus().unsyncedCount).toBe(0);
  });
});
