import { requestRefund } from '@services/exports/exportPayments';

import { createTestPhone } from '../support/createTestPhone';
import { openPhone } from '../support/e2e/openPhone';
import { spendWithoutRecord } from '../support/exportFixtures';
import { waitUntil } from '../support/waitUntil';

async function showCoinBalance({ page }) {
  await page.getByRole('tab', { name: 'Me' }).click();
  await page
    .getByRole('button', { name: /^Coin pot/ })
    .first()
    .click();
  await page.getByRole('list', { name: 'History' }).waitFor();
}

async function openCoinBalance(switches = {}) {
  const phone = await openPhone();
  await phone.setSwitches(switches);
  await phone.signIn();
  await showCoinBalance(phone);
  return { phone, page: phone.page };
}

function getPackButton(page) {
  return page.getByRole('button', { name: /^Coins: 70, / });
}

function getEntries(page) {
  return page.getByRole('list', { name: 'History' }).getByRole('listitem');
}

/** The Me screen, under the Coin pot, shows the same text. */
function waitForBalance(page, coinCount: number) {
  return page.getByText(`${coinCount} coins`, { exact: true }).last().waitFor();
}

it('shows a new kitchen 61 coins with one grant entry', async () => {
  const { page } = await openCoinBalance();

  await waitForBalance(page, 61);

  expect(await getEntries(page).allTextContents()).toEqual(['Welcome coinsToday+61']);
});

it('credits a pack once when its transaction is replayed', async () => {
  const { phone, page } = await openCoinBalance();
  await getPackButton(page).click();
  await waitForBalance(page, 131);

  await Promise.all([page.waitForResponse('**/purchases/verify'), phone.replayLastPurchase()]);

  await phone.reload();
  await Promise.all([page.waitForResponse('**/coins'), showCoinBalance(phone)]);
  await waitForBalance(page, 131);
  expect(await getEntries(page).count()).toBe(2);
});

it('shows "Pending" and adds no coins while a purchase waits for approval', async () => {
  const { page } = await openCoinBalance({ purchaseOutcome: 'pending' });

  await getPackButton(page).click();

  await page.getByRole('button', { name: 'Coins: 70, Pending' }).waitFor();
  await waitForBalance(page, 61);
});

it('credits an approved purchase at launch without opening the Coin pot', async () => {
  const { phone, page } = await openCoinBalance({ purchaseOutcome: 'pending' });
  await getPackButton(page).click();
  await page.getByRole('button', { name: 'Coins: 70, Pending' }).waitFor();
  await phone.approvePendingPurchases({ isAppClosed: true });

  await phone.reload();

  await page.getByText('70 coins added').waitFor();
});

it.each([
  ['cancel', 'Purchase cancelled'],
  ['fail', 'The purchase didn’t go through'],
])('explains a purchase with the outcome %s', async (purchaseOutcome, expectedMessage) => {
  const { page } = await openCoinBalance({ purchaseOutcome });

  await getPackButton(page).click();

  await page.getByRole('alert').filter({ hasText: expectedMessage }).waitFor();
});

it('disables the packs while the store is unavailable', async () => {
  const { page } = await openCoinBalance({ purchaseOutcome: 'unavailable' });

  await page.getByText('The store isn’t available').waitFor();

  expect(await getPackButton(page).isDisabled()).toBe(true);
});

it('shows the last known balance after an offline launch', async () => {
  const { phone, page } = await openCoinBalance();
  await phone.setSwitches({ isOffline: true });

  await phone.reload();
  await showCoinBalance(phone);

  await page.getByText('Your last known balance').waitFor();
  await waitForBalance(page, 61);
});

it('loads earlier pages of the history', async () => {
  const phone = await openPhone();
  const { kitchen, email } = await createTestPhone({ server: phone.server });
  for (let index = 0; index < 26; index++) {
    await requestRefund(kitchen, await spendWithoutRecord(kitchen, 'pair'));
  }
  await phone.signIn(email);
  await showCoinBalance(phone);

  await phone.page.getByRole('button', { name: 'Show earlier' }).click();

  await waitUntil(async () => (await getEntries(phone.page).count()) === 53);
});
