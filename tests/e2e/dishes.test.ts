import { chooseLibraryPhoto, getTextField } from '../support/e2e/formSteps';
import { addDish, getButton } from '../support/e2e/logSteps';
import { openGeneratedLog } from '../support/e2e/openGeneratedLog';
import { openPhone } from '../support/e2e/openPhone';

/** "Loaf 0" has the first remake, and "Loaf 1" the other three. */
async function openSmallLog() {
  const phone = await openPhone();
  await openGeneratedLog(phone, { dishCount: 2, remakeCount: 4, photoCount: 1 });
  return phone;
}

it('shows an added dish as a card with 0 remakes', async () => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn();
  await page.getByRole('heading', { name: 'No dishes yet' }).waitFor();

  await getButton(page, 'Add dish').click();
  await getTextField(page, 'Name').fill('Charred leeks');
  await getButton(page, 'Save dish').click();

  const card = page.getByRole('button', { name: 'Charred leeks' });
  expect(await card.innerText()).toContain('0 remakes');
});

it('shows the cover of an edited dish on its card', async () => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn();
  await addDish(phone, 'Pancakes');

  await getButton(page, 'Edit dish').click();
  await chooseLibraryPhoto(phone);
  await getButton(page, 'Save dish').click();
  await getButton(page, 'Back').click();

  const cover = page.getByRole('button', { name: 'Pancakes' }).locator('img');
  expect(await cover.evaluate(image => image.decode().then(() => image.naturalHeight))).toBe(720);
});

it('asks before it discards a typed dish name', async () => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn();
  await getButton(page, 'Add dish').click();
  await getTextField(page, 'Name').fill('Focaccia');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  expect(await getTextField(page, 'Name').inputValue()).toBe('Focaccia');
});

it('opens the form with a name that changed since the form was last open', async () => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn();
  await addDish(phone, 'Pancakes');
  await getButton(page, 'Edit dish').click();
  await getTextField(page, 'Name').waitFor();
  await getButton(page, 'Close').click();
  await page.evaluate(async () => {
    const { kitchen } = window.previewTools.services.session.store.getState();
    await kitchen.database.write(executor => executor.run("UPDATE dishes SET name = 'Crêpes'"));
    kitchen.changes.emit({ topic: 'log', origin: 'remote' });
  });
  await page.getByRole('heading', { name: 'Crêpes' }).waitFor();

  await getButton(page, 'Edit dish').click();

  expect(await getTextField(page, 'Name').inputValue()).toBe('Crêpes');
});

it('states how many remakes go with a dish before it deletes the dish', async () => {
  const { page } = await openSmallLog();
  await page.getByRole('button', { name: 'Loaf 1' }).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete dish').click();
  const dialog = page.getByRole('dialog', { name: 'Delete “Loaf 1”?' });

  expect(await dialog.innerText()).toContain('3 remakes');

  await dialog.getByRole('button', { name: 'Delete dish' }).click();
  await page.getByRole('button', { name: 'Loaf 0' }).waitFor();
  await page.getByRole('button', { name: 'Loaf 1' }).waitFor({ state: 'hidden' });
});

it('puts a deleted remake back in the timeline on Undo', async () => {
  const { page } = await openSmallLog();
  await page.getByRole('button', { name: 'Loaf 1' }).click();
  await getButton(page, 'Actions for Try 3').click();
  await getButton(page, 'Delete remake').click();
  await page.getByText('2 remakes since').waitFor();

  await getButton(page, 'Undo').click();

  await getButton(page, 'Actions for Try 3').waitFor();
  expect(await page.getByText('remakes since').innerText()).toMatch(/^3 /);
});

it('shows which try and which note matched a search', async () => {
  const { page } = await openSmallLog();

  await page.getByRole('searchbox').fill('342');

  await page.getByRole('button', { name: 'Loaf 0' }).waitFor({ state: 'hidden' });
  const card = page.getByRole('button', { name: 'Loaf 1' });
  expect(await card.innerText()).toContain('Try 2 · 342 g water');
});
