import type { Page } from 'playwright-core';

import { getSamplePhotoPath } from '../repositoryPaths';
import { getButton } from './logSteps';
import type { Phone } from './openPhone';

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** In the dish form or the remake form. */
export async function chooseLibraryPhoto(phone: Phone) {
  await phone.choosePhoto(getButton(phone.page, 'Library'), getSamplePhotoPath('pancakes-1'));
  await phone.page.getByRole('img', { name: 'Chosen photo' }).waitFor();
}
