import type { Page } from 'playwright-core';

import { deleteDish } from '@services/log/dishService';

import {
  addDish,
  addPin,
  getButton,
  getPane,
  logRemake,
  tapPinCanvas,
} from '../support/e2e/logSteps';
import { openPhone, type Phone } from '../support/e2e/openPhone';
import { addRemakeWithPhoto, editRemake, getRemake } from '../support/logRecords';
import { getSamplePhotoPath } from '../support/repositoryPaths';
import { openSyncPhone } from '../support/syncPhone';
import { waitUntil } from '../support/waitUntil';

function waitForBackupStatus(page: Page, status: string) {
  return getButton(page, `Backup: ${status}`).waitFor();
}

async function openRemake(page: Page, dishName: string, attemptNumber: number) {
  await getButton(page, new RegExp(`^${dishName}`)).click();
  await getButton(page, new RegExp(`^Try ${attemptNumber}`)).click();
  await getPane(page, 'Remake').waitFor();
}

/** In Twin Frame: presses a slider's button in one of the editors, and saves. */
async function adjustInEditor(page: Page, tool: string, sliderButton: string, saveButton: string) {
  await getButton(page, tool).click();
  await getButton(page, sliderButton).click({ clickCount: 3 });
  await getButton(page, saveButton).click();
  await getPane(page, 'Remake').waitFor();
}

/** In the pin editor. */
async function addPinWithVoiceNote(page: Page, label: string) {
  await tapPinCanvas(page, 0.6, 0.6);
  await page.getByRole('radio', { name: label }).click();
  await getButton(page, 'Record voice note').click();
  await page.getByText('28', { exact: true }).waitFor();
  await getButton(page, 'Stop and keep').click();
  await getButton(page, 'Play voice note').waitFor();
  await getButton(page, 'Save pin').click();
  await getButton(page, 'Add pin').waitFor();
}

/** The SHA-256 hashes of the files on the phone. */
function hashMediaFiles({ page }: Phone) {
  return page.evaluate(async () => {
    const { adapters, session } = window.previewTools.services;
    const directory = `kitchens/${session.store.getState().kitchen.id}/media`;
    const hashes = [];
    for (const fileName of await adapters.files.listFileNames(directory)) {
      const bytes = await adapters.files.readBytes(`${directory}/${fileName}`);
      hashes.push(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join());
    }
    return hashes.sort();
  });
}

/** A phone in the browser, and another of the same kitchen that the test drives directly. */
async function openPhonesWithRemake() {
  const phone = await openPhone();
  const other = await openSyncPhone(phone.server);
  const remake = await addRemakeWithPhoto(other.kitchen, { methodNote: 'Bake for 8 minutes' });
  await other.runSync();
  await phone.signIn(other.email);
  await waitForBackupStatus(phone.page, 'Up to date');
  return { phone, page: phone.page, other, remake };
}

async function editMethodNote(page: Page, note: string) {
  await getButton(page, 'Edit notes').click();
  await page.getByRole('textbox', { name: 'Method' }).fill(note);
  await getButton(page, 'Save changes').click();
  await getPane(page, 'Remake').waitFor();
}

it('shows a second phone what the first logged offline, then an edit live', async () => {
  const first = await openPhone();
  const email = await first.signIn();
  await first.setSwitches({ isOffline: true });
  await addDish(first, 'Margherita');
  await logRemake(first, getSamplePhotoPath('margherita-1'));
  await getButton(first.page, 'Back').click();
  await logRemake(first, getSamplePhotoPath('margherita-2'));
  await adjustInEditor(first.page, 'Crop', 'Increase Zoom', 'Use this crop');
  await adjustInEditor(first.page, 'Line up', 'Increase Size', 'Use this line-up');
  await getButton(first.page, 'Pins').click();
  await addPin(first.page, 'Crisp', 0.3, 0.3);
  await addPinWithVoiceNote(first.page, 'Juicy');
  await first.reload();
  await waitForBackupStatus(first.page, 'Offline');

  await first.setSwitches({ isOffline: false });
  await waitForBackupStatus(first.page, 'Up to date');
  const second = await openPhone();
  await second.signIn(email);
  await waitForBackupStatus(second.page, 'Up to date');

  const expectedHashes = await hashMediaFiles(first);
  expect(expectedHashes).toHaveLength(5);
  expect(await hashMediaFiles(second)).toEqual(expectedHashes);
  await openRemake(first.page, 'Margherita', 2);
  await openRemake(second.page, 'Margherita', 2);
  await second.page.getByText('Juicy').filter({ visible: true }).first().waitFor();
  // Equal pixels show the same photos, crop, alignment and pin positions.
  await waitUntil(async () => {
    const [left, right] = await Promise.all(
      [first, second].map(({ page }) => getPane(page, 'Remake').screenshot())
    );
    return left.equals(right);
  });

  await editMethodNote(first.page, 'Steel on the top rack');
  await second.page.getByText('Steel on the top rack').filter({ visible: true }).first().waitFor();
}, 240_000);

it('shows both versions of a note and keeps the chosen one on both phones', async () => {
  const { phone, page, other, remake } = await openPhonesWithRemake();
  await phone.setSwitches({ isOffline: true });
  await openRemake(page, 'Margherita', 1);
  await editMethodNote(page, 'Bake for 9 minutes');
  await editRemake(other.kitchen, remake.id, { methodNote: 'Bake for 6 minutes' });
  await other.runSync();
  await phone.setSwitches({ isOffline: false });

  const dialog = page.getByRole('dialog', { name: 'Which method note?' });
  await dialog.getByRole('radio', { name: 'Other phone Bake for 6 minutes' }).waitFor();
  await dialog.getByRole('radio', { name: 'This phone Bake for 9 minutes' }).click();
  await getButton(page, 'Keep this').click();

  await dialog.waitFor({ state: 'hidden' });
  await waitUntil(async () => {
    await other.runSync();
    return (await getRemake(other.kitchen, remake.id)).methodNote === 'Bake for 9 minutes';
  });
});

it('marks a remake whose upload failed, until Retry succeeds', async () => {
  const { page } = await openPhonesWithRemake();
  await page.route('**/remakes/*', route => route.abort());
  await openRemake(page, 'Margherita', 1);
  await editMethodNote(page, 'Bake for 9 minutes');
  await getButton(page, 'Back').click();
  const mark = getButton(page, 'Not backed up. Retry');
  await mark.waitFor();

  await page.unrouteAll();
  await mark.click();

  await mark.waitFor({ state: 'hidden' });
});

it('says that a remake was kept when its dish was deleted on another phone', async () => {
  const { phone, page, other, remake } = await openPhonesWithRemake();
  await phone.setSwitches({ isOffline: true });
  await getButton(page, /^Margherita/).click();
  await logRemake(phone, getSamplePhotoPath('margherita-2'));
  await deleteDish(other.kitchen, remake.dishId);
  await other.runSync();
  await phone.setSwitches({ isOffline: false });

  await page.getByRole('dialog', { name: 'Your remakes are safe' }).waitFor();
  await getButton(page, 'Open dish').click();

  await page.getByText(/^1 remake, on/).waitFor();
});

it('shows the progress of a restore on the Backup screen', async () => {
  const phone = await openPhone();
  const { page } = phone;
  const other = await openSyncPhone(phone.server);
  await addRemakeWithPhoto(other.kitchen);
  await other.runSync();
  let allowDownloads = () => {};
  const downloadsAllowed = new Promise<void>(resolve => (allowDownloads = resolve));
  await page.route('**/media/*', route => downloadsAllowed.then(() => route.continue()));
  await phone.signIn(other.email);

  await getButton(page, 'Backup: Restoring').click();
  await page.getByText('0 of 2 files').waitFor();
  allowDownloads();

  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
});
