import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { deleteDish } from '@services/log/dishService';
import { loadConflictingRecords } from '@services/sync/conflictService';

import { DEV_SERVER_PATH } from '../../../dev/spawnDevServer';
import { addRemakeWithPhoto, editRemake, getRemake, listRemakes } from '../../support/logRecords';
import { startTestServer } from '../../support/startTestServer';
import {
  dropRequest,
  openSyncedPhones,
  openSyncPhone,
  readLog,
  syncPhonesInTurn,
} from '../../support/syncPhone';

/** Two synced phones, and a server whose backup holds their one remake. */
async function backUpKitchen() {
  const server = await startTestServer();
  const phones = await openSyncedPhones(server);
  const backupDirectory = path.join(server.dataDirectory, 'backup');
  const runCommand = (command: string) =>
    promisify(execFile)(DEV_SERVER_PATH, [
      ...['--data-directory', server.dataDirectory],
      ...[command, backupDirectory],
    ]);
  await runCommand('backup');
  return {
    ...phones,
    async restoreBackup() {
      await server.stop();
      await runCommand('restore');
      await startTestServer(server);
    },
    async readServerLog() {
      const newPhone = await openSyncPhone(server, phones.first.email);
      await newPhone.runSync();
      return readLog(newPhone.kitchen);
    },
  };
}

it('uploads again the dishes, remakes, edits and photos that a restored server lacks', async () => {
  const { first, remake, restoreBackup, readServerLog } = await backUpKitchen();
  await editRemake(first.kitchen, remake.id, { methodNote: 'After the backup' });
  await addRemakeWithPhoto(first.kitchen);
  await first.runSync();
  const expectedLog = await readLog(first.kitchen);

  await restoreBackup();
  await first.runSync();

  expect(await readLog(first.kitchen)).toEqual(expectedLog);
  expect(await readServerLog()).toEqual(expectedLog);
});

it('uploads nothing that the backup holds', async () => {
  const { first, restoreBackup } = await backUpKitchen();
  await restoreBackup();
  first.routes.length = 0;
  await first.runSync();
  expect(new Set(first.routes)).toEqual(new Set(['GET /sync']));
  expect(first.getStatus()).toMatchObject({ unsyncedCount: 0, errorCode: null });
});

it('deletes again a dish that was deleted after the backup', async () => {
  const { first, remake, restoreBackup, readServerLog } = await backUpKitchen();
  await deleteDish(first.kitchen, remake.dishId);
  await first.runSync();
  await restoreBackup();
  await first.runSync();
  expect(await readServerLog()).toEqual({ dishes: [], remakes: [] });
});

it('continues after a restart in the middle of the new epoch’s first pull', async () => {
  const { first, remake, restoreBackup, readServerLog } = await backUpKitchen();
  await editRemake(first.kitchen, remake.id, { methodNote: 'After the backup' });
  await first.runSync();
  await restoreBackup();
  first.interceptOnce('GET /sync', (_route, send) => {
    first.interceptOnce('GET /sync', dropRequest);
    return send();
  });
  await first.runSync();
  await first.restart();
  await first.runSync();
  expect((await readServerLog()).remakes).toMatchObject([{ methodNote: 'After the backup' }]);
});

it('asks nothing when two phones hold the same lost remake', async () => {
  const { first, second, restoreBackup } = await backUpKitchen();
  await addRemakeWithPhoto(first.kitchen);
  await syncPhonesInTurn(first, second);
  await restoreBackup();
  await syncPhonesInTurn(first, second, first);
  expect(await listRemakes(second.kitchen)).toHaveLength(2);
  expect(await readLog(second.kitchen)).toEqual(await readLog(first.kitchen));
});

it('takes an edit made after the restore on a version that the backup holds', async () => {
  const { first, second, remake, restoreBackup } = await backUpKitchen();
  await restoreBackup();
  await editRemake(second.kitchen, remake.id, { methodNote: 'After the restore' });
  await syncPhonesInTurn(second, first);
  expect((await getRemake(first.kitchen, remake.id)).methodNote).toBe('After the restore');
});

it('asks before a version written after the restore replaces text that the server lost', async () => {
  const { first, second, remake, restoreBackup } = await backUpKitchen();
  await editRemake(first.kitchen, remake.id, { methodNote: 'Lost with the restore' });
  await first.runSync();
  await restoreBackup();
  await editRemake(second.kitchen, remake.id, { cookedOn: '2027-01-01' });
  await syncPhonesInTurn(second, first);
  const [record] = await loadConflictingRecords(first.kitchen);
  expect(record.listConflicts({})).toMatchObject([{ local: 'Lost with the restore' }]);
});
