import { openPhone, readUri } from '../support/e2e/openPhone';
import { readPdfPageTexts } from '../support/readPdf';

it('opens the sample kitchen from the dev bar at phone width', async () => {
  const { page } = await openPhone({ isDevBarVisible: true });

  await page.getByRole('button', { name: 'Open sample kitchen' }).click();

  await page.getByText('Margherita').first().waitFor({ timeout: 60_000 });
});

it('signs in from the latest mail in the panel beside a wide window’s app', async () => {
  const { page } = await openPhone();
  await page.setViewportSize({ width: 1280, height: 900 });
  const app = page.frameLocator('iframe');

  await app.getByRole('textbox', { name: 'Email' }).fill('wide@example.com');
  await app.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await page.getByRole('button', { name: 'Open link' }).click();

  await app.getByText('No dishes yet').waitFor();
});

it('keeps a switch across a reload', async () => {
  const phone = await openPhone({ isDevBarVisible: true });
  const openPanel = () => phone.page.getByRole('button', { name: 'Dev panel' }).click();
  const offlineSwitch = phone.page.getByRole('switch', { name: 'Offline' });
  await openPanel();
  await offlineSwitch.click();

  await phone.reload();
  await openPanel();

  expect(await offlineSwitch.isChecked()).toBe(true);
});

it('keeps a file across a reload', async () => {
  const phone = await openPhone();
  await phone.page.evaluate(() =>
    window.previewTools.services.adapters.files.writeBytes('a/b.bin', new Uint8Array([1, 2, 3]))
  );

  await phone.reload();
  const uri = await phone.page.evaluate(() =>
    window.previewTools.services.adapters.files.getUri('a/b.bin')
  );

  expect([...(await readUri(phone.page, uri))]).toEqual([1, 2, 3]);
});

it('prints a real PDF and offers it for download in the share sheet', async () => {
  const phone = await openPhone();
  await phone.page.evaluate(async () => {
    const { printer, files, shareSheet } = window.previewTools.services.adapters;
    const layout = { width: 595, height: 842, margin: 0 };
    await files.moveFromUri(await printer.printToPdf('<p>Charred leeks</p>', layout), 'sheet.pdf');
    void shareSheet.shareFile({ path: 'sheet.pdf', mimeType: 'application/pdf', title: 'Sheet' });
  });

  const [file] = await phone.waitForSharedFiles();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.page.getByRole('button', { name: 'Download' }).click(),
  ]);

  expect(readPdfPageTexts(file.bytes)[0]).toContain('Charred leeks');
  expect(download.suggestedFilename()).toBe('sheet.pdf');
});

it('has a glyph in CanvasKit for each script and for emoji', async () => {
  const { page } = await openPhone();

  const missingCodePoints = await page.evaluate(async text => {
    const graphics = await window.previewTools.services.adapters.loadGraphics();
    const paragraph = graphics.skia.ParagraphBuilder.Make({}, graphics.fontProvider)
      .pushStyle({ fontFamilies: ['Figtree', ...graphics.fallbackFontFamilies] })
      .addText(text)
      .build();
    paragraph.layout(1000);
    return paragraph.ref.unresolvedCodepoints();
  }, 'Crème Σπανακόπιτα Борщ Phở شكشوكة 麻婆豆腐 김치 🍕');

  expect(missingCodePoints).toEqual([]);
});
