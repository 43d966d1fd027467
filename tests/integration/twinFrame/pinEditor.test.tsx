import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateRemake } from '@services/log/remakeService';

import { buildPhoto, buildPin } from '../../support/logFixtures';
import { openEditor, pressControl, renderTwinFrame } from '../../support/renderTwinFrame';

async function renderPinEditor(remakes = [{}, {}], phoneOptions = {}) {
  const twinFrame = await renderTwinFrame(remakes, phoneOptions);
  await openEditor('Pins', 'Done');
  const expectStoredPins = (expectedPins: object[]) =>
    waitFor(async () => expect((await twinFrame.loadRemake()).pins).toMatchObject(expectedPins));
  return { ...twinFrame, expectStoredPins };
}

async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function typeCustomLabel(text: string) {
  await pressControl('Your own', 'radio');
  await fireEvent.changeText(screen.getByPlaceholderText(/^Lacy/), text);
}

it('adds a pin with a custom label and a stove note', async () => {
  const { expectStoredPins } = await renderPinEditor();

  await pressControl('Add pin');
  await typeCustomLabel(' Jammy ');
  await typeText('Stove note', 'Six minutes');
  await pressControl('Save pin');

  await expectStoredPins([{ label: 'Jammy', note: 'Six minutes', x: 0.5, y: 0.5 }]);
});

it('offers a custom label that was used before', async () => {
  await renderPinEditor([{ pins: [buildPin({ label: 'Lacy' })] }, {}]);

  await pressControl('Add pin');

  expect(await screen.findByRole('radio', { name: 'Lacy' })).toBeOnTheScreen();
});

it('moves a pin with the arrow buttons', async () => {
  const { expectStoredPins } = await renderPinEditor([{}, { pins: [buildPin()] }]);

  await pressControl('Edit Crisp');
  await pressControl('Move pin', 'switch');
  await pressControl('Move right');
  await pressControl('Save pin');

  await expectStoredPins([{ x: expect.closeTo(0.53), y: expect.closeTo(0.5) }]);
});

it('keeps a change that was synced while the pin’s form was open', async () => {
  const pin = buildPin();
  const { phone, remakeIds, expectStoredPins } = await renderPinEditor([{}, { pins: [pin] }]);
  await pressControl('Edit Crisp');
  await updateRemake(phone.kitchen, remakeIds[1], () => ({ pins: [{ ...pin, note: 'Synced' }] }));

  await pressControl('Juicy', 'radio');
  await pressControl('Save pin');

  await expectStoredPins([{ label: 'Juicy', note: 'Synced' }]);
});

it('moves a pin from outside the crop by one step', async () => {
  const crop = { x: 0, y: 0, w: 0.5, h: 0.5 };
  const { expectStoredPins } = await renderPinEditor([{}, { pins: [buildPin({ x: 0.9 })], crop }]);

  await pressControl('Edit Crisp');
  await pressControl('Move pin', 'switch');
  await pressControl('Move left');
  await pressControl('Save pin');

  await expectStoredPins([{ x: expect.closeTo(0.87) }]);
});

it('shows an overlong note that the arrows had covered when the editor is left', async () => {
  await renderPinEditor([{}, { pins: [buildPin()] }]);
  await pressControl('Edit Crisp');
  await typeText('Stove note', 'a'.repeat(141));
  await pressControl('Move pin', 'switch');

  await pressControl('Done');

  expect(await screen.findByText('141 / 140')).toBeOnTheScreen();
});

it('saves the open pin when the editor is left', async () => {
  const { expectStoredPins } = await renderPinEditor();

  await pressControl('Add pin');
  await pressControl('Juicy', 'radio');
  await pressControl('Done');

  await expectStoredPins([{ label: 'Juicy' }]);
});

it('stays open and asks for a label when a pin has only a note', async () => {
  await renderPinEditor();

  await pressControl('Add pin');
  await typeText('Stove note', 'Six minutes');
  await pressControl('Done');

  expect(await screen.findByText('Choose a label, or type your own.')).toBeOnTheScreen();
});

it('shows a counter for an overlong label without cutting it', async () => {
  await renderPinEditor();

  await pressControl('Add pin');
  await typeCustomLabel('a'.repeat(23));

  expect(screen.getByText('23 / 20')).toBeOnTheScreen();
});

it('restores a deleted pin at its index on undo', async () => {
  const pins = [buildPin({ label: 'Crisp' }), buildPin({ label: 'Pale' })];
  const { expectStoredPins } = await renderPinEditor([{}, { pins }]);
  await pressControl('Edit Crisp');
  await pressControl('Delete');
  await screen.findByRole('button', { name: 'Undo', disabled: false });
  await expectStoredPins([pins[1]]);

  await pressControl('Undo');

  await expectStoredPins(pins);
});

it('lists a ghost from outside the photo and adopts it at the edge', async () => {
  const landscapePhoto = { ...buildPhoto(), width: 2560, height: 1920 };
  const { expectStoredPins } = await renderPinEditor([
    { pins: [buildPin({ y: 0.02 })] },
    { photo: landscapePhoto },
  ]);
  screen.getByText('Outside this photo');

  await pressControl('Adopt Crisp');

  await expectStoredPins([{ label: 'Crisp', y: 0 }]);
});

it('shows a pin from outside the crop on request', async () => {
  await renderPinEditor([
    {},
    { pins: [buildPin({ x: 0.9 })], crop: { x: 0, y: 0, w: 0.5, h: 0.5 } },
  ]);

  await pressControl(/1 more outside this crop/);

  expect(screen.getByRole('button', { name: 'Crisp pin' })).toBeOnTheScreen();
});

it('plays a haptic when a pin is dropped', async () => {
  const { phone } = await renderPinEditor();

  await pressControl('Add pin');

  await waitFor(() => expect(phone.device.hapticCount).toBe(1));
});

it('does not ask for the microphone before its control is tapped', async () => {
  const { phone } = await renderPinEditor();

  await pressControl('Add pin');
  await screen.findByRole('button', { name: 'Record voice note' });

  expect(phone.device.requestedPermissions).toEqual([]);
});

it('offers Settings when the microphone is denied', async () => {
  await renderPinEditor([{}, {}], { switches: { deniedPermissions: ['microphone'] } });

  await pressControl('Add pin');
  await pressControl('Record voice note');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
