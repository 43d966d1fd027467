import {
  createCoordinateJpeg,
  getDistance,
  PANE_SAMPLE_POINTS,
  readPhotoPoint,
} from '../support/coordinatePhoto';
import { dragFingers, dragPointer, getPointIn } from '../support/e2e/gestures';
import { getButton, getPane } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { openTwinFrame } from '../support/e2e/openTwinFrame';
import { decodeImage } from '../support/images';
import { waitUntil } from '../support/waitUntil';

const REFERENCE_BLUE = 0;
const REMAKE_BLUE = 255;

/** Opens two photos whose colors tell which photo, and which point of it, a pixel shows. */
async function openCoordinatePhotos() {
  const phone = await openPhone({ hasTouch: true });
  await openTwinFrame(phone, 'Margherita', [
    { jpeg: await createCoordinateJpeg({ width: 600, height: 800 }, REFERENCE_BLUE) },
    { jpeg: await createCoordinateJpeg({ width: 900, height: 1200 }, REMAKE_BLUE) },
  ]);
  await waitForPhotos(phone.page);
  return phone.page;
}

async function capturePane(page, role) {
  return decodeImage(await getPane(page, role).first().screenshot());
}

function waitForPhotos(page) {
  return waitUntil(async () => {
    const panes = [await capturePane(page, 'Reference'), await capturePane(page, 'Remake')];
    return panes.every(pane => readPhotoPoint(pane, { x: 0.8, y: 0.8 }).x > 0.3);
  });
}

async function readRegion(page, role) {
  const pane = await capturePane(page, role);
  return PANE_SAMPLE_POINTS.map(point => readPhotoPoint(pane, point));
}

function getRegionDifference(first, second) {
  return Math.max(...first.map((point, index) => getDistance(point, second[index])));
}

function getRegionWidth(region) {
  return (region.at(-1).x - region[0].x) / (PANE_SAMPLE_POINTS.at(-1).x - PANE_SAMPLE_POINTS[0].x);
}

async function readShownPhoto(page, x) {
  const [, , blue] = (await capturePane(page, 'Remake')).getColorAt(x, 0.3);
  return blue > 128 ? 'remake' : 'reference';
}

async function spreadFingers(page, locator) {
  const { x, y } = await getPointIn(locator);
  await dragFingers(page, [
    { from: { x, y: y - 30 }, to: { x, y: y - 110 } },
    { from: { x, y: y + 30 }, to: { x, y: y + 110 } },
  ]);
}

it('shows the identical region in both panes after the crop is adjusted', async () => {
  const page = await openCoordinatePhotos();

  await getButton(page, 'Crop').click();
  await getButton(page, 'Increase Zoom').click({ clickCount: 4 });
  const cropArea = await getPointIn(page.getByRole('img', { name: 'Crop area' }));
  await dragPointer(page, cropArea, { x: cropArea.x + 120, y: cropArea.y + 120 });
  await getButton(page, 'Use this crop').click();
  await getButton(page, 'Pins').waitFor();

  const bottomRightQuarter = PANE_SAMPLE_POINTS.map(({ x, y }) => ({
    x: 0.5 + x / 2,
    y: 0.5 + y / 2,
  }));
  await waitUntil(async () => getRegionWidth(await readRegion(page, 'Remake')) < 0.9);
  expect(getRegionDifference(await readRegion(page, 'Reference'), bottomRightQuarter)).toBeLessThan(
    0.02
  );
  expect(getRegionDifference(await readRegion(page, 'Remake'), bottomRightQuarter)).toBeLessThan(
    0.02
  );
});

it('zooms both panes together on a pinch', async () => {
  const page = await openCoordinatePhotos();

  await spreadFingers(page, getPane(page, 'Remake'));
  await getButton(page, 'Reset zoom').waitFor();

  const remakeRegion = await readRegion(page, 'Remake');
  expect(getRegionWidth(remakeRegion)).toBeLessThan(0.7);
  expect(getRegionDifference(await readRegion(page, 'Reference'), remakeRegion)).toBeLessThan(0.02);
});

it('keeps the point between the fingers in place while lining up', async () => {
  const page = await openCoordinatePhotos();
  await getButton(page, 'Line up').click();

  await spreadFingers(page, page.getByRole('img', { name: 'Remake over the reference' }));
  await getButton(page, 'Use this line-up').click();

  await waitUntil(async () => getRegionWidth(await readRegion(page, 'Remake')) < 0.7);
  const center = { x: 0.5, y: 0.5 };
  expect(
    getDistance(readPhotoPoint(await capturePane(page, 'Remake'), center), center)
  ).toBeLessThan(0.04);
});

it('uncovers the reference as the wipe divider is dragged', async () => {
  const page = await openCoordinatePhotos();
  await page.getByRole('radio', { name: 'Wipe' }).click();
  await waitUntil(async () => (await readShownPhoto(page, 0.7)) === 'remake');
  const divider = await getPointIn(page.getByRole('slider', { name: 'Wipe divider' }));

  await dragPointer(page, divider, { x: divider.x + 130, y: divider.y });

  expect([await readShownPhoto(page, 0.7), await readShownPhoto(page, 0.95)]).toEqual([
    'reference',
    'remake',
  ]);
});

it('shows the reference only while the photo is held in Flip', async () => {
  const page = await openCoordinatePhotos();
  await page.getByRole('radio', { name: 'Flip' }).click();
  const { x, y } = await getPointIn(getPane(page, 'Remake'));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await waitUntil(async () => (await readShownPhoto(page, 0.5)) === 'reference');
  await page.mouse.up();

  await expect(waitUntil(async () => (await readShownPhoto(page, 0.5)) === 'remake')).resolves.toBe(
    true
  );
});
