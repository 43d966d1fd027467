import type { Page } from 'playwright-core';

import { getSamplePhotoPath } from '../repositoryPaths';
import type { Phone } from './openPhone';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Starts and ends on the Dishes shelf. */
export async function addDish(page: Page, name: string) {
  await getButton(page, 'Add dish').click();
  await getTextField(page, 'Name').fill(name);
  await getButton(page, 'Save dish').click();
  await page.getByRole('button', { name }).waitFor();
}

/** `photo` is a file path or JPEG bytes. */
export async function chooseLibraryPhoto(
  phone: Phone,
  photo: string | Buffer = getSamplePhotoPath('pancakes-1')
) {
  await phone.choosePhoto(getButton(phone.page, 'Library'), photo);
  await phone.page.getByRole('img', { name: 'Chosen photo' }).waitFor();
}

export function waitForTwinFrame(page: Page) {
  return getButton(page, 'Line up').waitFor();
}
