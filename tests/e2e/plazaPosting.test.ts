import { loadAccount } from '@services/accountService';
import { publishPost } from '@services/plaza/postingService';
import { reportSnapshot } from '@services/plaza/snapshotActions';

import { createTestPhone } from '../support/createTestPhone';
import { getButton } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { openTwinFrame } from '../support/e2e/openTwinFrame';
import { createPost } from '../support/plazaFixtures';

async function openPostSheet(dishName: string, remakes?: object[]) {
  const phone = await openPhone();
  const { kitchen } = await openTwinFrame(phone, dishName, remakes);
  await getButton(phone.page, 'Post to Plaza').click();
  return { phone, page: phone.page, kitchen };
}

async function submitFirstPost(page, caption: string) {
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await getButton(page, 'Post').click();
  await getButton(page, 'Accept and post').click();
}

async function openLocker(page) {
  await page.getByRole('tab', { name: 'Me' }).click();
  await getButton(page, /^Plaza locker/).click();
}

async function setUpOwnPost(dishName: string) {
  const phone = await openPhone();
  const { kitchen, email } = await createTestPhone({ server: phone.server });
  const snapshot = await publishPost(kitchen, await createPost(kitchen, { dishName }));
  await phone.signIn(email);
  return { phone, page: phone.page, snapshot };
}

it('shows a post in the locker, and in another cook’s feed without chat or follow controls', async () => {
  const { page } = await openPostSheet('Chicken breast');

  await submitFirstPost(page, 'Pork butt, shiitake risotto');

  await getButton(page, 'View').click();
  await page.getByRole('article').filter({ hasText: 'Your post' }).waitFor();
  await openLocker(page);
  await page.getByRole('button', { name: 'Delete the post of Chicken breast' }).waitFor();

  const viewer = await openPhone();
  await viewer.signIn();
  await viewer.page.getByRole('tab', { name: 'Plaza' }).click();
  const card = viewer.page.getByRole('article', { name: 'Chicken breast' });
  await card.getByText('Pork butt, shiitake risotto').waitFor();
  const controlLabels = await card
    .locator('button, a, input, textarea, [role=button]')
    .evaluateAll(controls => controls.map(control => control.getAttribute('aria-label')));
  expect(controlLabels).toEqual(['Enlarge Chicken breast', 'More actions for Chicken breast']);
});

it('explains that a post needs two tries', async () => {
  const { page } = await openPostSheet('Rye', [{}]);

  const sheet = page.getByRole('dialog', { name: 'A post needs two tries' });

  expect(await sheet.innerText()).toContain('Pick a reference');
});

it('names a refused word and posts once it is removed', async () => {
  const { page, kitchen } = await openPostSheet('Rye');
  await submitFirstPost(page, 'This one is shit');
  await page.getByText('“shit” isn’t allowed on the Plaza').waitFor();

  await page.getByRole('textbox', { name: 'Caption' }).fill('This one is flat');
  await getButton(page, 'Post').click();

  await page.getByText('Posted to Plaza').waitFor();
  expect((await loadAccount(kitchen)).snapshotCount).toBe(1);
});

it('keeps the caption when the sheet is closed while offline', async () => {
  const { phone, page } = await openPostSheet('Rye');
  const captionField = page.getByRole('textbox', { name: 'Caption' });
  await captionField.fill('Half typed');
  await phone.setSwitches({ isOffline: true });
  await page.getByText('Posting needs a connection').waitFor();

  await getButton(page, 'Close').click();
  await captionField.waitFor({ state: 'hidden' });
  await getButton(page, 'Post to Plaza').click();

  expect(await captionField.inputValue()).toBe('Half typed');
});

it('marks a post in the locker that three reports have hidden', async () => {
  const { phone, page, snapshot } = await setUpOwnPost('Reported rye');
  for (const reason of ['spam', 'offensive', 'other'] as const) {
    const reporter = await createTestPhone({ server: phone.server });
    await reportSnapshot(reporter.kitchen, snapshot.id, reason);
  }

  await openLocker(page);

  expect(await page.getByRole('article', { name: 'Reported rye' }).innerText()).toContain('Hidden');
});

it('deletes a post from the locker', async () => {
  const { page } = await setUpOwnPost('Deleted rye');
  await openLocker(page);

  await getButton(page, 'Delete the post of Deleted rye').click();
  await getButton(page, 'Delete').click();

  await page.getByRole('heading', { name: 'No posts yet' }).waitFor();
  expect(await page.getByRole('article').count()).toBe(0);
});
