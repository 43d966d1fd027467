import { dragPointer, getPointIn, longPress } from '../support/e2e/gestures';
import { addPin, getButton, getPinCanvas, tapPinCanvas } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { openTwinFrame } from '../support/e2e/openTwinFrame';
import { buildPin } from '../support/logFixtures';

async function openPinEditor({ pins = [], referencePins = [] } = {}) {
  const phone = await openPhone();
  await openTwinFrame(phone, 'Margherita', [{ pins: referencePins }, { pins }]);
  await getButton(phone.page, 'Pins').click();
  await getPinCanvas(phone.page).waitFor();
  return phone;
}

async function expectPinAt(page, label, x, y) {
  const expected = await getPointIn(getPinCanvas(page), x, y);
  const actual = await getPointIn(getButton(page, `${label} pin`));
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(12);
}

it('shows a faint ghost of the reference’s pin', async () => {
  const { page } = await openPinEditor({ referencePins: [buildPin({ label: 'Crisp' })] });

  const ghost = getButton(page, 'Crisp ghost pin');

  expect(await ghost.evaluate(element => getComputedStyle(element).opacity)).toBe('0.35');
});

it('adopts a ghost as an editable copy', async () => {
  const { page } = await openPinEditor({ referencePins: [buildPin({ x: 0.3, y: 0.4 })] });

  await getButton(page, 'Crisp ghost pin').click();
  await getButton(page, 'Adopt').click();
  await longPress(page, await getPointIn(getButton(page, 'Crisp pin')));
  await page.getByRole('radio', { name: 'Toasted' }).click();
  await getButton(page, 'Save pin').click();
  await getButton(page, 'Edit Toasted').waitFor();

  await expectPinAt(page, 'Toasted', 0.3, 0.4);
});

it('explains the limit and creates no thirteenth pin', async () => {
  const pins = Array.from({ length: 12 }, (_, index) =>
    buildPin({ x: 0.1, y: 0.05 + index * 0.05 })
  );
  const { page } = await openPinEditor({ pins });

  await tapPinCanvas(page, 0.8, 0.8);

  await page.getByText('A remake holds up to 12 pins').waitFor();
  expect(await getButton(page, / pin$/).filter({ hasNotText: 'Add pin' }).count()).toBe(12);
});

it('drops a pin where the photo is tapped', async () => {
  const { page } = await openPinEditor();

  await addPin(page, 'Juicy', 0.7, 0.3);

  await expectPinAt(page, 'Juicy', 0.7, 0.3);
});

it('stores a dragged pin’s position', async () => {
  const { page } = await openPinEditor({ pins: [buildPin()] });

  const destination = await getPointIn(getPinCanvas(page), 0.35, 0.6);
  await dragPointer(page, await getPointIn(getButton(page, 'Crisp pin')), destination);
  await getButton(page, 'Undo').click({ trial: true });
  await getButton(page, 'Done').click();
  await getButton(page, 'Pins').click();

  await expectPinAt(page, 'Crisp', 0.35, 0.6);
});

it('records a voice note that plays back', async () => {
  const { page } = await openPinEditor({ pins: [buildPin()] });
  await getButton(page, 'Edit Crisp').click();

  await getButton(page, 'Record voice note').click();
  await page.getByRole('timer').getByText(/^2\d$/).waitFor();
  await getButton(page, 'Stop and keep').click();
  await getButton(page, 'Delete voice note').waitFor();
  await getButton(page, 'Save pin').click();
  await getButton(page, 'Edit Crisp').waitFor();
  await getButton(page, 'Play voice note').click();

  await expect(getButton(page, 'Pause voice note').waitFor()).resolves.toBeUndefined();
});
