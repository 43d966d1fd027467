import { findAxeViolations } from '../support/e2e/findAxeViolations';
import { waitForStablePage } from '../support/e2e/waitForStablePage';
import type { Driver } from './createDriver';
import type { Scene } from './Scene';

export const HEIGHTS_BY_WIDTH = { 320: 568, 390: 844, 820: 1180 };

export interface CaptureOptions {
  widths: number[];
  themes: ('light' | 'dark')[];
}

export interface Screenshot {
  sceneName: string;
  /** `<width>-<theme>`. */
  variant: string;
  bytes: Buffer;
}

/** Opens the scene once, then resizes and recolors it. axe-core runs at the first width only. */
export async function captureScene(
  driver: Driver,
  scene: Scene,
  { widths, themes }: CaptureOptions
) {
  const { page } = driver;
  const resizePage = (width: number) =>
    page.setViewportSize({ width, height: HEIGHTS_BY_WIDTH[width] });
  await resizePage(widths[0]);
  await driver.resetApp();
  await scene.open(driver);
  if (!scene.name.endsWith('-loading')) await driver.waitUntilLoaded();

  const screenshots: Screenshot[] = [];
  const violations = new Set<string>();
  for (const width of widths) {
    await resizePage(width);
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await waitForStablePage(page);
      const bytes = await page.screenshot({ type: 'jpeg', quality: 90 });
      screenshots.push({ sceneName: scene.name, variant: `${width}-${colorScheme}`, bytes });
      if (width === widths[0]) {
        (await findAxeViolations(page)).forEach(violation => violations.add(violation));
      }
    }
  }
  return { screenshots, violations: [...violations] };
}
