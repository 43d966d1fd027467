import { drafts } from '@database/schema/drafts';
import type { Kitchen } from '@services/Kitchen';
import { getMediaPath } from '@services/kitchenPaths';
import { createDish, updateDish } from '@services/log/dishService';

import { createTestPhone, type TestPhone } from '../../support/createTestPhone';
import { readUriBytes } from '../../support/images';
import {
  addPin,
  addRemakeWithPhoto,
  editRemake,
  getRemake,
  hasMediaFile,
  importTestPhoto,
  importTestVoiceNote,
} from '../../support/logRecords';

/** The clean-up starts at launch, and `stop` waits for it. */
async function restartAndCleanUp(phone: TestPhone) {
  const restartedPhone = await phone.restart();
  await restartedPhone.kitchen.sync.stop();
  return restartedPhone;
}

async function saveDraftWithPhoto(kitchen: Kitchen) {
  const { fileName, thumbnailFileName } = await importTestPhoto(kitchen);
  const draft = { key: 'form', values: {}, updatedAt: '', photoFileName: fileName };
  await kitchen.database.write(executor =>
    executor.insert(drafts).values({ ...draft, thumbnailFileName })
  );
  return fileName;
}

it('keeps the files that remakes, pins and covers name', async () => {
  const phone = await createTestPhone();
  const remake = await addRemakeWithPhoto(phone.kitchen);
  await addPin(phone.kitchen, remake.id, {
    voiceFileName: await importTestVoiceNote(phone.kitchen),
  });
  await createDish(phone.kitchen, {
    name: 'Rye',
    coverPhoto: await importTestPhoto(phone.kitchen),
  });
  await restartAndCleanUp(phone);
  expect(phone.device.storage.files.size).toBe(5);
});

it('removes a photo that was imported and never saved', async () => {
  const phone = await createTestPhone();
  await importTestPhoto(phone.kitchen);
  await restartAndCleanUp(phone);
  expect(phone.device.storage.files.size).toBe(0);
});

it('keeps a photo that is imported while the clean-up runs', async () => {
  const phone = await (await createTestPhone()).restart();
  const photo = await importTestPhoto(phone.kitchen);
  await phone.kitchen.sync.stop();
  expect(await hasMediaFile(phone.kitchen, photo.fileName)).toBe(true);
});

it('removes a photo that was replaced in a later run', async () => {
  const phone = await createTestPhone();
  const remake = await addRemakeWithPhoto(phone.kitchen);
  const laterPhone = await phone.restart();
  const photo = await importTestPhoto(laterPhone.kitchen);
  await editRemake(laterPhone.kitchen, remake.id, { photo });
  const { kitchen } = await restartAndCleanUp(laterPhone);
  expect([...phone.device.storage.files.keys()]).toEqual([
    getMediaPath(kitchen.id, photo.fileName),
    getMediaPath(kitchen.id, photo.thumbnailFileName),
  ]);
});

it('removes the voice note of a pin that was deleted in a later run', async () => {
  const phone = await createTestPhone();
  const remake = await addRemakeWithPhoto(phone.kitchen);
  const voiceFileName = await importTestVoiceNote(phone.kitchen);
  await addPin(phone.kitchen, remake.id, { voiceFileName });
  const laterPhone = await phone.restart();
  await editRemake(laterPhone.kitchen, remake.id, { pins: [] });
  const { kitchen } = await restartAndCleanUp(laterPhone);
  expect(await hasMediaFile(kitchen, voiceFileName)).toBe(false);
});

it('keeps a former cover that a remake also names', async () => {
  const phone = await createTestPhone();
  const { dishId, photo } = await addRemakeWithPhoto(phone.kitchen);
  await updateDish(phone.kitchen, dishId, { coverPhoto: photo });
  await updateDish(phone.kitchen, dishId, { coverPhoto: null });
  const { kitchen } = await restartAndCleanUp(phone);
  expect(await hasMediaFile(kitchen, photo.fileName)).toBe(true);
});

it('keeps a draft’s photo', async () => {
  const phone = await createTestPhone();
  await saveDraftWithPhoto(phone.kitchen);
  await restartAndCleanUp(phone);
  expect(phone.device.storage.files.size).toBe(2);
});

it('removes the photo of a draft that was discarded in a later run', async () => {
  const phone = await createTestPhone();
  await saveDraftWithPhoto(phone.kitchen);
  const laterPhone = await phone.restart();
  await laterPhone.kitchen.database.write(executor => executor.delete(drafts));
  await restartAndCleanUp(laterPhone);
  expect(phone.device.storage.files.size).toBe(0);
});

it('loads every photo and voice note after the documents directory has moved', async () => {
  const phone = await createTestPhone();
  const { id } = await addRemakeWithPhoto(phone.kitchen);
  await addPin(phone.kitchen, id, { voiceFileName: await importTestVoiceNote(phone.kitchen) });
  async function listUris(kitchen: Kitchen) {
    const { photo, pins } = await getRemake(kitchen, id);
    return [photo.fileName, photo.thumbnailFileName, pins[0].voiceFileName!].map(fileName =>
      kitchen.adapters.files.getUri(getMediaPath(kitchen.id, fileName))
    );
  }
  const oldUris = await listUris(phone.kitchen);
  const expectedBytes = await Promise.all(oldUris.map(readUriBytes));

  oldUris.forEach(uri => URL.revokeObjectURL(uri));
  const newUris = await listUris((await restartAndCleanUp(phone)).kitchen);

  expect(await Promise.all(newUris.map(readUriBytes))).toEqual(expectedBytes);
});

it('opens the log when the clean-up cannot write to the database', async () => {
  const phone = await createTestPhone();
  const { id } = await addRemakeWithPhoto(phone.kitchen);
  const { sqlEngine } = phone.adapters;
  async function openReadOnly(databaseName: string) {
    const connection = await sqlEngine.open(databaseName);
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA query_only = ON');
    return connection;
  }
  const overrides = { sqlEngine: { ...sqlEngine, open: openReadOnly } };
  const { kitchen, device } = await phone.restart({ overrides });
  expect((await getRemake(kitchen, id)).id).toBe(id);
  expect(device.capturedErrors).not.toEqual([]);
});
