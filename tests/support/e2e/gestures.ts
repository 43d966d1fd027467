import type { Locator, Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 10;
const LONG_PRESS_DURATION_MS = 900;

function interpolatePoint(from: Point, to: Point, progress: number) {
  return { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
}

/** Returns the page position at fractions `x` and `y` of the element, once it has stopped moving. */
export async function getPointIn(locator: Locator, x = 0.5, y = 0.5): Promise<Point> {
  const element = await locator.elementHandle();
  await element.waitForElementState('stable');
  const box = await element.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

export async function dragPointer(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: STEP_COUNT });
  await page.mouse.up();
}

export function longPress(page: Page, point: Point) {
  return page.mouse.click(point.x, point.y, { delay: LONG_PRESS_DURATION_MS });
}

/** Moves one finger along each path at once: two make a pinch or a twist. Needs `hasTouch`. */
export async function dragFingers(page: Page, paths: { from: Point; to: Point }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        ...interpolatePoint(from, to, step / STEP_COUNT),
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
