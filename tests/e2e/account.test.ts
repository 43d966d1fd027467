import { toCalendarDate } from '@domain/calendarDates';
import { blockSnapshotAuthor } from '@services/plaza/snapshotActions';

import { addDish, getButton } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { addRemakeWithPhoto } from '../support/logRecords';
import { publishAsOtherCooks } from '../support/plazaFixtures';
import { seedServerKitchen } from '../support/seedServerKitchen';
import { openSyncPhone } from '../support/syncPhone';
import { waitUntil } from '../support/waitUntil';

async function openAccountRow(page, name) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await getButton(page, name).click();
}

function countKitchenFiles(page, kitchenId) {
  return page.evaluate(async id => {
    const { files } = window.previewTools.services.adapters;
    return (await files.listFileNames(`kitchens/${id}/media`)).length;
  }, kitchenId);
}

describe('the week board', () => {
  /** Opens Me on Wednesday 13 January 2027, with remakes on 8 and 9 January. */
  async function openWeekBoard() {
    const phone = await openPhone();
    await phone.signIn(await seedServerKitchen(phone.server, 2));
    await phone.page.evaluate(() => {
      window.previewTools.services.adapters.getCurrentTime = () => new Date(2027, 0, 13);
    });
    await phone.page.getByRole('tab', { name: 'Me', exact: true }).click();
    return phone;
  }

  it('opens on the current week and does not page past it', async () => {
    const { page } = await openWeekBoard();

    await page.getByText('11 – 17 January').waitFor();

    expect(await getButton(page, 'Next week').isDisabled()).toBe(true);
  });

  it('opens the remake of a day in an earlier week', async () => {
    const { page } = await openWeekBoard();
    await getButton(page, 'Previous week').click();

    await getButton(page, 'Sat 9 Jan, Dish 1').click();

    await page.getByRole('img', { name: 'Remake, Try 2' }).waitFor();
  });

  it('lists the remakes of a day that has several', async () => {
    const { page, server, signIn } = await openPhone();
    const { kitchen, email, runSync } = await openSyncPhone(server);
    const cookedOn = toCalendarDate(new Date());
    const { dishId } = await addRemakeWithPhoto(kitchen, { cookedOn });
    await addRemakeWithPhoto(kitchen, { dishId, cookedOn });
    await runSync();
    await signIn(email);
    await page.getByRole('tab', { name: 'Me', exact: true }).click();

    await getButton(page, /Margherita \+1$/).click();
    await getButton(page.getByRole('dialog'), /Try 1/).click();

    await page.getByRole('img', { name: 'Remake, Try 1' }).waitFor();
  });
});

describe('Settings', () => {
  it('keeps the chosen theme over the system’s after a restart', async () => {
    const { page, signIn, reload } = await openPhone({ colorScheme: 'light' });
    await signIn();
    await openAccountRow(page, 'Settings');

    await page.getByRole('radio', { name: 'Dark' }).click();
    await reload();

    const heading = page.getByRole('heading', { name: 'Dishes', exact: true });
    expect(await heading.evaluate(element => getComputedStyle(element).color)).toBe(
      'rgb(243, 239, 232)'
    );
  });

  it('brings a hidden cook’s posts back to the Plaza', async () => {
    const { page, server, signIn } = await openPhone();
    const [snapshot] = await publishAsOtherCooks(server, ['Open crumb.'], 'Rye');
    const { kitchen, email } = await openSyncPhone(server);
    await blockSnapshotAuthor(kitchen, snapshot.id);
    await signIn(email);
    await openAccountRow(page, 'Settings');

    await getButton(page, 'Hidden cooks, 1 cook').click();
    await getButton(page, 'Show their posts').click();

    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Plaza' }).click();
    await page.getByRole('article', { name: 'Rye' }).waitFor();
  });

  it('warns about unsynced work before signing out', async () => {
    const phone = await openPhone();
    const { page } = phone;
    await phone.signIn();
    await phone.setSwitches({ isOffline: true });
    await addDish(phone, 'Charred leeks');
    await getButton(page, 'Back').click();
    await openAccountRow(page, 'Settings');

    await getButton(page, 'Sign out').click();

    await page.getByText('1 change isn’t backed up yet').waitFor();
    await getButton(page, 'Sign out anyway').click();
    await getButton(page, 'Email me a sign-in link').waitFor();
  });

  it('does not offer to delete the account while offline', async () => {
    const { page, signIn, setSwitches } = await openPhone();
    await signIn();
    await setSwitches({ isOffline: true });
    await openAccountRow(page, 'Settings');

    await getButton(page, 'Delete account').click();

    await page.getByText('Deleting your account needs a connection.').waitFor();
    expect(await getButton(page, 'Delete everything').isDisabled()).toBe(true);
  });

  it('clears both phones when the account is deleted on one', async () => {
    const [phone, otherPhone] = await Promise.all([openPhone(), openPhone()]);
    const email = await seedServerKitchen(phone.server, 1);
    await Promise.all([phone.signIn(email), otherPhone.signIn(email)]);
    const kitchenId = await phone.page.evaluate(
      () => window.previewTools.services.session.store.getState().kitchen.id
    );
    for (const { page } of [phone, otherPhone])
      await waitUntil(() => countKitchenFiles(page, kitchenId));
    await openAccountRow(phone.page, 'Settings');
    await getButton(phone.page, 'Delete account').click();
    await phone.page.getByText('You will lose your 61 coins.').waitFor();

    await getButton(phone.page, 'Delete everything').click();

    for (const { page } of [phone, otherPhone]) {
      await page.getByText('Your account and everything in it has been deleted.').waitFor();
      await waitUntil(async () => (await countKitchenFiles(page, kitchenId)) === 0);
    }
  });
});

describe('Legal', () => {
  it('opens the Privacy Policy offline', async () => {
    const { page, signIn, setSwitches } = await openPhone();
    await signIn();
    await setSwitches({ isOffline: true });
    await openAccountRow(page, 'Legal');

    await page.getByRole('button', { name: /^Privacy Policy/ }).click();

    await page.getByRole('heading', { name: 'What we keep' }).waitFor();
  });

  it('shows a font’s licence', async () => {
    const { page, signIn } = await openPhone();
    await signIn();
    await openAccountRow(page, 'Legal');
    await page.getByRole('button', { name: /^Open-source licences/ }).click();

    await page.getByRole('button', { name: /^Lora/ }).click();

    await page.getByRole('dialog', { name: 'Lora' }).getByText('SIL OPEN FONT LICENSE').waitFor();
  });
});
