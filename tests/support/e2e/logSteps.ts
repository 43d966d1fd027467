import type { Page } from 'playwright-core';

import { getPointIn } from './gestures';
import type { Phone } from './openPhone';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** From the Dishes tab; ends on the new dish's screen. */
export async function addDish({ page }: Phone, name: string) {
  await getButton(page, 'Add dish').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save dish').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

/** From a dish's screen; ends in Twin Frame. `photo` is a path or JPEG bytes. */
export async function logRemake(phone: Phone, photo: string | Buffer) {
  const { page } = phone;
  await getButton(page, 'New remake').click();
  await phone.choosePhoto(getButton(page, 'Library'), photo);
  await page.getByRole('img', { name: 'Chosen photo' }).waitFor();
  await getButton(page, /^Save (and compare|remake)$/).click();
  await getPane(page, 'Remake').waitFor();
}

export function getPane(page: Page, role: 'Reference' | 'Remake') {
  return page.getByRole('img', { name: new RegExp(`^${role}, Try`) });
}

export function getPinCanvas(page: Page) {
  return page.getByRole('img', { name: 'Remake photo' });
}

/** In the pin editor. `x` and `y` are fractions of the pane. */
export async function tapPinCanvas(page: Page, x: number, y: number) {
  const point = await getPointIn(getPinCanvas(page), x, y);
  await page.mouse.click(point.x, point.y);
}

/** In the pin editor, with a preset label. */
export async function addPin(page: Page, label: string, x: number, y: number) {
  await tapPinCanvas(page, x, y);
  await page.getByRole('radio', { name: label }).click();
  await getButton(page, 'Save pin').click();
  await getButton(page, 'Add pin').waitFor();
}
