import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { loadAccount } from '@services/accountService';

import { getButton } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { openTwinFrame } from '../support/e2e/openTwinFrame';
import { buildPin } from '../support/logFixtures';
import { waitUntil } from '../support/waitUntil';

const REMAKES = [{ pins: [buildPin()] }];

it('saves the pinned photo and leaves a balance of 5 unchanged', async () => {
  const phone = await openPhone();
  const { kitchen } = await openTwinFrame(phone, 'Rye', REMAKES);
  for (const type of ['remakeSheet', 'remakeSheet', 'chapterStrip', 'weekBoard'] as const) {
    const exportId = randomUUID();
    await kitchen.api.POST('/exports/spend', { body: { exportId, type, sourceId: randomUUID() } });
    await kitchen.api.POST('/exports/complete', { body: { exportId } });
  }

  await getButton(phone.page, 'Save').click();

  await phone.page.getByText('Saved to your photos').waitFor();
  expect(await phone.waitForSavedPhotos(1)).toHaveLength(1);
  expect((await loadAccount(kitchen)).coins).toBe(5);
});

it('saves the pinned photo offline', async () => {
  const phone = await openPhone();
  await openTwinFrame(phone, 'Rye', REMAKES);
  await waitUntil(() =>
    phone.page.evaluate(() => {
      const { kitchen } = window.previewTools.services.session.store.getState();
      return kitchen.sync.mediaStore.getState().missingFileNames.size === 0;
    })
  );
  await phone.setSwitches({ isOffline: true });

  await getButton(phone.page, 'Save').click();

  const [photo] = await phone.waitForSavedPhotos(1);
  expect(await sharp(photo.bytes).metadata()).toMatchObject({ width: 1080, height: 1440 });
});

it('links to Settings and saves nothing when the permission is denied', async () => {
  const phone = await openPhone();
  await openTwinFrame(phone, 'Rye', REMAKES);
  await phone.setSwitches({ deniedPermissions: ['savePhotos'] });

  await getButton(phone.page, 'Save').click();

  await phone.page.getByRole('button', { name: 'Open Settings' }).click();
  await phone.page.getByRole('dialog', { name: 'System settings' }).waitFor();
  expect(await phone.waitForSavedPhotos(0)).toEqual([]);
});
