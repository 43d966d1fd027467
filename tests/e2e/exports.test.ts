import { toCalendarDate } from '@domain/calendarDates';

import { createTestPhone } from '../support/createTestPhone';
import { getButton } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { openTwinFrame } from '../support/e2e/openTwinFrame';
import { completeSpends, fetchLedgerDeltas, spendWithoutRecord } from '../support/exportFixtures';
import { addDishWithRemakes } from '../support/logRecords';
import { readPdfPageTexts } from '../support/readPdf';

function pressButton(page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

/** Opens the sheet of an export of Margherita's latest remake. `kitchen` is a second phone's. */
async function openExportSheet(exportName: string, remakes?: object[]) {
  const phone = await openPhone();
  const { kitchen } = await openTwinFrame(phone, 'Margherita', remakes);
  await pressButton(phone.page, 'Export');
  await pressButton(phone.page, new RegExp(`^${exportName}`));
  return { phone, page: phone.page, kitchen };
}

async function openFromAccountTab(phone, rowName: RegExp) {
  await phone.reload();
  await phone.page.getByRole('tab', { name: 'Me' }).click();
  await pressButton(phone.page, rowName);
}

async function interruptPairExport({ page, server }) {
  await server.setFault('serverError', '/exports/complete');
  await pressButton(page, 'Export for 11 coins');
  await page
    .getByText('This export was interrupted')
    .waitFor()
    .finally(() => server.setFault('none'));
}

it('charges 17 of 61 coins for a Remake Sheet and opens the PDF in the share sheet', async () => {
  const { phone, page } = await openExportSheet('Remake Sheet');

  await pressButton(page, 'Export for 17 coins');

  const [file] = await phone.waitForSharedFiles();
  expect(file).toMatchObject({ name: 'Margherita – Try 2.pdf', mimeType: 'application/pdf' });
  expect(readPdfPageTexts(file.bytes)[0]).toContain('Margherita');
  await openFromAccountTab(phone, /^Coin pot/);
  await page.getByText('44 coins', { exact: true }).last().waitFor();
  await page
    .getByRole('listitem')
    .filter({ hasText: /Remake Sheet.*Margherita.*−17/ })
    .waitFor();
});

it('says "Not enough coins" for a Week board sheet and keeps a balance of 8', async () => {
  const phone = await openPhone();
  const { page } = phone;
  const { kitchen, email } = await createTestPhone({ server: phone.server });
  await addDishWithRemakes(kitchen, 'Margherita', [{ cookedOn: toCalendarDate(new Date()) }]);
  await kitchen.sync.runSync();
  await completeSpends(kitchen, ['remakeSheet', ...Array(4).fill('weekBoard')]);
  await phone.signIn(email);
  await page.getByRole('tab', { name: 'Me' }).click();

  await pressButton(page, /^Export week sheet/);

  await page.getByText('Not enough coins').waitFor();
  await pressButton(page.getByRole('dialog'), 'Coin pot');
  await page.getByRole('heading', { name: 'History' }).waitFor();
  await page.getByText('8 coins', { exact: true }).last().waitFor();
});

it('says "Not enough coins" when the server refuses a spend that the balance seemed to cover', async () => {
  const { phone, page } = await openExportSheet('Twin Frame pair');
  await phone.server.setFault('paymentRequired', '/exports/spend');

  await pressButton(page, 'Export for 11 coins');

  await page
    .getByText('Not enough coins')
    .waitFor()
    .finally(() => phone.server.setFault('none'));
});

it('disables an export while offline', async () => {
  const { phone, page } = await openExportSheet('Twin Frame pair');

  await phone.setSwitches({ isOffline: true });

  await page.getByText('Exports need a connection').waitFor();
  expect(await page.getByRole('button', { name: 'Export for 11 coins' }).isDisabled()).toBe(true);
});

it('explains that a pair needs two tries', async () => {
  const { page } = await openExportSheet('Twin Frame pair', [{}]);

  await page.getByRole('heading', { name: 'A pair needs two tries' }).waitFor();

  expect(await page.getByRole('button', { name: /^Export for/ }).count()).toBe(0);
});

it('says that the coins are back after a failed generation', async () => {
  const { phone, page, kitchen } = await openExportSheet('Remake Sheet');
  await phone.setSwitches({ isPrinterFailing: true });

  await pressButton(page, 'Export for 17 coins');

  await page.getByText('your 17 coins are back').waitFor();
  expect(await fetchLedgerDeltas(kitchen)).toEqual([17, -17, 61]);
});

it('finishes an interrupted export at the next launch', async () => {
  const { phone, page, kitchen } = await openExportSheet('Twin Frame pair');
  await interruptPairExport(phone);

  await phone.reload();

  await page.getByText('Your Twin Frame pair is ready').waitFor();
  expect(await fetchLedgerDeltas(kitchen)).toEqual([-11, 61]);
});

it('offers to finish a paid export when its sheet is reopened with too few coins', async () => {
  const { phone, page, kitchen } = await openExportSheet('Twin Frame pair');
  await completeSpends(kitchen, ['remakeSheet', 'remakeSheet', 'chapterStrip']);
  await interruptPairExport(phone);
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await pressButton(page, 'Export');
  await pressButton(page, /^Twin Frame pair/);
  await pressButton(page, 'Try again');
  await phone.waitForSharedFiles();

  expect(await fetchLedgerDeltas(kitchen)).toEqual([-11, -13, -17, -17, 61]);
});

it('shares a finished export again from My exports while offline', async () => {
  const { phone, page } = await openExportSheet('Twin Frame pair');
  await pressButton(page, 'Export for 11 coins');
  const [original] = await phone.waitForSharedFiles();
  await phone.setSwitches({ isOffline: true });
  await openFromAccountTab(phone, /^My exports/);

  await pressButton(page, /^Share Margherita, Twin Frame pair/);

  const [copy] = await phone.waitForSharedFiles();
  expect(copy.bytes.equals(original.bytes)).toBe(true);
});

it('refuses a ninth try in a Chapter strip', async () => {
  const phone = await openPhone();
  const { page } = phone;
  const remakes = Array.from({ length: 9 }, (_, day) => ({ cookedOn: `2026-12-0${day + 1}` }));
  await openTwinFrame(phone, 'Sourdough', remakes);
  await pressButton(page, 'Back');
  await pressButton(page, /^Chapter strip/);
  await page.getByRole('checkbox', { name: /^Try 4/ }).hover();
  await page.mouse.wheel(1000, 0);
  const oldest = page.getByRole('checkbox', { name: /^Try 1 / });

  await oldest.click();

  await page.getByText('A strip holds 8 tries').waitFor();
  expect(await oldest.isChecked()).toBe(false);
});

it('offers at launch to refund a spend that the phone has no record of', async () => {
  const phone = await openPhone();
  const { kitchen, email } = await createTestPhone({ server: phone.server });
  await spendWithoutRecord(kitchen, 'chapterStrip');
  await phone.signIn(email);

  await pressButton(phone.page, 'Return 13 coins');

  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  expect(await fetchLedgerDeltas(kitchen)).toEqual([13, -13, 61]);
});
