import { getMediaPath } from '@services/kitchenPaths';

import { getTextField } from '../support/e2e/formSteps';
import { getButton } from '../support/e2e/logSteps';
import { openGeneratedLog } from '../support/e2e/openGeneratedLog';
import { openPhone } from '../support/e2e/openPhone';
import { scrollRemakeListTo } from '../support/e2e/scrollRemakeList';
import { getGeneratedPhoto } from '../support/generateLog';
import { waitUntil } from '../support/waitUntil';

const SCROLL_STEP = 1500;

async function openRemakeList(remakeCount: number, photoCount = 1) {
  const phone = await openPhone();
  const kitchenId = await openGeneratedLog(phone, { dishCount: 3, remakeCount, photoCount });
  await phone.page.getByRole('tab', { name: 'Remakes' }).click();
  return { page: phone.page, kitchenId };
}

it('leads from the empty shelf through a new dish to its first remake', async () => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn();
  await page.getByRole('tab', { name: 'Remakes' }).click();

  await getButton(page, 'Add a dish').click();
  await getTextField(page, 'Name').fill('Rye');
  await getButton(page, 'Save dish').click();

  expect(await page.getByText('· Try').innerText()).toBe('Rye · Try 1');
});

it('shows the notes of a remake after one tap', async () => {
  const { page } = await openRemakeList(1);

  await getButton(page, 'Notes of Loaf 0, Try 1').click();

  expect(await page.getByText('340 g water').innerText()).toContain('100 g starter');
});

it('opens the form of the dish that the cook picks', async () => {
  const { page } = await openRemakeList(1);

  await getButton(page, 'New remake').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Loaf 0' }).click();

  expect(await page.getByText('Loaf 0 · Try').innerText()).toBe('Loaf 0 · Try 2');
});

it('shows each row with its own thumbnail after 200 rows scroll quickly', async () => {
  const { page, kitchenId } = await openRemakeList(200, 200);
  await scrollRemakeListTo(page, 'Batch 0:', SCROLL_STEP);

  for (const index of [0, 1, 2, 3]) {
    const path = getMediaPath(kitchenId, getGeneratedPhoto(index).thumbnailFileName);
    const expectedUri = await page.evaluate(
      value => window.previewTools.services.adapters.files.getUri(value),
      path
    );
    const image = page
      .getByRole('button', { name: `Batch ${index}:` })
      .locator('img')
      .last();
    await waitUntil(async () => (await image.getAttribute('src')) === expectedUri);
    expect(await image.isVisible()).toBe(true);
  }
});

it('continues past 500 remakes with the next older one', async () => {
  const { page } = await openRemakeList(502);
  await scrollRemakeListTo(page, 'Show older remakes', SCROLL_STEP * 4);

  await getButton(page, 'Show older remakes').click();

  await page.getByText('Batch 1:').waitFor();
  expect(await page.getByText('Batch').count()).toBe(2);
});
