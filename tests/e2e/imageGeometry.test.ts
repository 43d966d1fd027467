import {
  createTransformedRemakes,
  decodeCompositePane,
  findPinDot,
  getDistance,
  PANE_SAMPLE_POINTS,
  readPhotoPoint,
  readPhotoPointUnderDot,
} from '../support/coordinatePhoto';
import { getButton, getPane } from '../support/e2e/logSteps';
import { openPhone, readUri } from '../support/e2e/openPhone';
import { openTwinFrame } from '../support/e2e/openTwinFrame';
import { buildPin } from '../support/logFixtures';
import { decodeImage } from '../support/images';
import { waitUntil } from '../support/waitUntil';

/** Of the photo's size. JPEG rounding moves a coordinate by up to 3 of 255 levels. */
const POSITION_TOLERANCE = 0.02;

/** Takes the screenshot once the pane shows its photo, which is blue where the background is not. */
async function capturePane({ page }, role: 'Reference' | 'Remake') {
  let pane;
  await waitUntil(async () => {
    pane = await decodeImage(await getPane(page, role).screenshot());
    const [, , blue] = pane.getColorAt(0.15, 0.2);
    return [160, 255].some(photoBlue => Math.abs(blue - photoBlue) < 6);
  });
  return pane;
}

function getLargestDifference(firstPane, secondPane) {
  const distances = PANE_SAMPLE_POINTS.map(point =>
    getDistance(readPhotoPoint(firstPane, point), readPhotoPoint(secondPane, point))
  );
  return Math.max(...distances);
}

it('shows the same regions in the composite’s panes as on screen', async () => {
  const phone = await openPhone();
  const { page } = phone;
  await openTwinFrame(phone, 'Rye', await createTransformedRemakes());
  const screenReference = await capturePane(phone, 'Reference');
  const screenRemake = await capturePane(phone, 'Remake');

  await getButton(page, 'Post to Plaza').click();

  const preview = page.getByRole('img', { name: /^Preview of Rye/ }).locator('img');
  const composite = await readUri(page, await preview.getAttribute('src'));
  const differences = [
    getLargestDifference(screenReference, await decodeCompositePane(composite, 'reference')),
    getLargestDifference(screenRemake, await decodeCompositePane(composite, 'remake')),
  ];
  expect(Math.max(...differences)).toBeLessThan(POSITION_TOLERANCE);
});

it('keeps a pin on the same point of the food in the saved photo as on screen', async () => {
  const phone = await openPhone();
  const pin = buildPin({ x: 0.42, y: 0.47 });
  await openTwinFrame(phone, 'Rye', await createTransformedRemakes([pin]));
  const screenPane = await capturePane(phone, 'Remake');

  await getButton(phone.page, 'Save').click();

  const [{ bytes }] = await phone.waitForSavedPhotos(1);
  const [screenPoint, savedPoint] = [screenPane, await decodeImage(bytes)].map(image =>
    readPhotoPointUnderDot(image, findPinDot(image))
  );
  expect(getDistance(savedPoint, screenPoint)).toBeLessThan(POSITION_TOLERANCE);
  expect(getDistance(savedPoint, pin)).toBeLessThan(POSITION_TOLERANCE);
});
