import { deleteDish, loadDish } from '@services/log/dishService';
import { deleteRemake, undoRemakeDeletion } from '@services/log/remakeService';
import { dismissNotices, loadNotices } from '@services/sync/noticeService';

import {
  addRemakeWithPhoto,
  deleteRemakePermanently,
  editRemake,
  getRemake,
  listDishes,
  listRemakes,
} from '../../support/logRecords';
import { startTestServer, type TestServer } from '../../support/startTestServer';
import { loseReply, openSyncedPhones, readLog, syncPhonesInTurn } from '../../support/syncPhone';

const EMPTY_LOG = { dishes: [], remakes: [] };
const DAY_MS = 86_400_000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});

it('keeps a dish deleted when a phone that edited it reconnects 100 days later', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await deleteDish(first.kitchen, remake.dishId);
  await first.runSync();
  second.device.currentTime = new Date(Date.now() + 100 * DAY_MS);
  await editRemake(second.kitchen, remake.id, { methodNote: 'Edited much later' });
  await syncPhonesInTurn(second, first);
  expect([await readLog(first.kitchen), await readLog(second.kitchen)]).toEqual([
    EMPTY_LOG,
    EMPTY_LOG,
  ]);
});

it('lets a remake’s deletion beat an edit that reached the server first', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await editRemake(second.kitchen, remake.id, { methodNote: 'Edited' });
  await deleteRemakePermanently(first.kitchen, remake.id);
  await syncPhonesInTurn(second, first, second);
  expect(await listRemakes(second.kitchen)).toEqual([]);
});

it('does not sync a deletion that can still be undone', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await deleteRemake(first.kitchen, remake.id);
  await syncPhonesInTurn(first, second);
  expect(await listRemakes(second.kitchen)).toHaveLength(1);
});

it('brings back the other phone’s edit with a deletion that is undone', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  await deleteRemake(first.kitchen, remake.id);
  await editRemake(second.kitchen, remake.id, { methodNote: 'Edited' });
  await syncPhonesInTurn(second, first);
  await undoRemakeDeletion(first.kitchen, remake.id);
  expect((await getRemake(first.kitchen, remake.id)).methodNote).toBe('Edited');
});

it('deletes on the server a remake whose upload got no reply', async () => {
  const { first, second, remake } = await openSyncedPhones(server);
  const { id } = await addRemakeWithPhoto(first.kitchen, { dishId: remake.dishId });
  first.interceptOnce('PUT /remakes', loseReply);
  await first.runSync();
  await deleteRemakePermanently(first.kitchen, id);
  await syncPhonesInTurn(first, second);
  expect(await listRemakes(second.kitchen)).toMatchObject([{ id: remake.id }]);
});

it('removes a deleted dish’s files at the next launch', async () => {
  const { first, remake } = await openSyncedPhones(server);
  await first.restart();
  await deleteDish(first.kitchen, remake.dishId);
  await first.runSync();
  await first.restart();
  await first.runSync();
  expect(first.device.storage.files.size).toBe(0);
});

describe('a dish deleted while another phone adds a remake', () => {
  async function deleteDishAndAddRemake() {
    const phones = await openSyncedPhones(server);
    const { dishId, id: referenceRemakeId } = phones.remake;
    await deleteDish(phones.first.kitchen, dishId);
    const added = await addRemakeWithPhoto(phones.second.kitchen, { dishId, referenceRemakeId });
    return { ...phones, dishId, added };
  }

  it('comes back whole when the remake reached the server first', async () => {
    const { first, second } = await deleteDishAndAddRemake();
    await syncPhonesInTurn(second, first, second);
    expect(await listRemakes(first.kitchen)).toHaveLength(2);
    expect(await readLog(first.kitchen)).toEqual(await readLog(second.kitchen));
  });

  it('comes back when the remake arrives between the pull and the deletion', async () => {
    const { first, second, dishId } = await deleteDishAndAddRemake();
    first.interceptOnce('DELETE /dishes', (_route, send) => second.runSync().then(send));
    await first.runSync();
    expect(await loadDish(first.kitchen, dishId)).not.toBeNull();
  });

  it('says why it came back, until that is dismissed', async () => {
    const { first, second, dishId } = await deleteDishAndAddRemake();
    await syncPhonesInTurn(second, first);
    await first.restart();
    expect(await loadNotices(first.kitchen)).toEqual([
      { type: 'deletionRefused', dishId, dishName: 'Margherita' },
    ]);
    await dismissNotices(first.kitchen, dishId);
    expect(await loadNotices(first.kitchen)).toEqual([]);
  });

  it('can be deleted again after it came back', async () => {
    const { first, second, dishId } = await deleteDishAndAddRemake();
    await syncPhonesInTurn(second, first);
    await deleteDish(first.kitchen, dishId);
    await syncPhonesInTurn(first, second);
    expect(await readLog(second.kitchen)).toEqual(EMPTY_LOG);
  });

  it('leaves an offline phone’s remake under a new dish of the same name, without a reference', async () => {
    const { first, second, dishId, added } = await deleteDishAndAddRemake();
    await syncPhonesInTurn(first, second, first);
    const [newDish, ...otherDishes] = await listDishes(first.kitchen);
    expect([newDish.name, newDish.id === dishId, otherDishes]).toEqual(['Margherita', false, []]);
    expect(await listRemakes(first.kitchen)).toMatchObject([
      { id: added.id, dishId: newDish.id, referenceRemakeId: null },
    ]);
  });

  it('recovers the remake when the deletion arrives during its upload', async () => {
    const { first, second, added } = await deleteDishAndAddRemake();
    second.interceptOnce('PUT /remakes', (_route, send) => first.runSync().then(send));
    await second.runSync();
    expect(await listRemakes(second.kitchen)).toMatchObject([
      { id: added.id, syncState: 'synced' },
    ]);
  });

  it('tells the cook about the recovered remake', async () => {
    const { first, second } = await deleteDishAndAddRemake();
    await syncPhonesInTurn(first, second);
    expect(await loadNotices(second.kitchen)).toMatchObject([{ type: 'remakesRecovered' }]);
  });
});
