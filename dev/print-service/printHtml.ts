import { launchChromium } from './launchChromium';

const POINTS_PER_INCH = 72;

/** Returns a PDF. `pageSize` is in points. The page runs no script and loads nothing remote. */
export async function printHtml(
  html: string,
  pageSize: { width: number; height: number }
): Promise<Uint8Array> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', route => route.abort());
    await page.setContent(html);
    return await page.pdf({
      width: `${pageSize.width / POINTS_PER_INCH}in`,
      height: `${pageSize.height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
