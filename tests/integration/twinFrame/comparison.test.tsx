import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_ALIGNMENT, FULL_CROP, mapPhotoToFrame } from '@domain/geometry';
import { loadDish } from '@services/log/dishService';

import { buildPhoto, buildPin } from '../../support/logFixtures';
import { openEditor, pressControl, renderTwinFrame } from '../../support/renderTwinFrame';

async function pressRepeatedly(name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressControl(name);
}

it('asks for a reference on a first remake', async () => {
  await renderTwinFrame([{}]);

  expect(screen.getByRole('button', { name: /Pick a reference/ })).toBeOnTheScreen();
});

it('disables the ghost toggle when the reference has no pins', async () => {
  await renderTwinFrame();

  expect(screen.getByRole('switch', { name: 'Ghosts' })).toBeDisabled();
});

it('hides ghost pins when their toggle is turned off', async () => {
  await renderTwinFrame([{ pins: [buildPin()] }, {}]);
  screen.getByRole('button', { name: 'Crisp ghost pin' });

  await pressControl('Ghosts', 'switch');

  expect(screen.queryByRole('button', { name: 'Crisp ghost pin' })).toBeNull();
});

it('counts the pins outside the crop', async () => {
  const pins = [buildPin({ x: 0.1, y: 0.1 }), buildPin({ x: 0.9 }), buildPin({ y: 0.9 })];

  await renderTwinFrame([{}, { pins, crop: { x: 0, y: 0, w: 0.6, h: 0.6 } }]);

  expect(screen.getByText('2 more outside this crop')).toBeOnTheScreen();
});

it('changes the reference from the filmstrip', async () => {
  await renderTwinFrame([{}, {}, {}]);

  await pressControl(/^Change reference/);
  await pressControl(/^Try 1/, 'radio');

  expect(await screen.findByRole('img', { name: 'Reference, Try 1' })).toBeOnTheScreen();
});

it('stores a rating with the remake that it compares with', async () => {
  const { loadRemake, remakeIds } = await renderTwinFrame();

  await pressControl('Color: Rate');
  await pressControl('Darker', 'radio');
  await screen.findByRole('button', { name: 'Color: Darker' });

  expect((await loadRemake()).qualityRatings).toMatchObject({
    color: 'more',
    comparedRemakeId: remakeIds[0],
  });
});

it('names the rated try after the reference changes', async () => {
  await renderTwinFrame([{}, {}, {}]);
  await pressControl('Height: Rate');
  await pressControl('Taller', 'radio');

  await pressControl(/^Change reference/);
  await pressControl(/^Try 1/, 'radio');

  expect(await screen.findByText('Rated against Try 2.')).toBeOnTheScreen();
});

it('reads out what changed in the method', async () => {
  await renderTwinFrame([{ methodNote: '24 h ferment' }, { methodNote: '48 h ferment' }]);

  expect(screen.getByLabelText('removed: 24, added: 48, h ferment')).toBeOnTheScreen();
});

it('marks the remake as the best try', async () => {
  const { phone, dish, remakeIds } = await renderTwinFrame();

  await pressControl('Best try', 'switch');
  await screen.findByRole('switch', { name: 'Best try', checked: true });

  expect((await loadDish(phone.kitchen, dish.id)).bestRemakeId).toBe(remakeIds[1]);
});

it('moves the wipe divider by an accessibility action', async () => {
  await renderTwinFrame();
  await pressControl('Wipe', 'radio');
  const divider = screen.getByRole('adjustable', { name: 'Wipe divider' });

  await fireEvent(divider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(divider).toHaveAccessibilityValue({ now: 60 });
});

it('flips to the reference without holding', async () => {
  await renderTwinFrame();
  await pressControl('Flip', 'radio');

  await pressControl('Show the reference', 'switch');

  expect(screen.getByRole('img', { name: /, Try/ })).toHaveAccessibleName('Reference, Try 1');
});

it('stores nothing when the crop editor is closed', async () => {
  const { loadRemake } = await renderTwinFrame();
  await openEditor('Crop', 'Use this crop');

  await pressControl('Increase Zoom');
  await pressControl('Close');

  expect((await loadRemake()).crop).toEqual(FULL_CROP);
});

it('lines up a scaled, turned and moved photo to within 1% of the frame by step buttons', async () => {
  const photo = { ...buildPhoto(), width: 600, height: 400 };
  const [cosine, sine] = [Math.cos((7 * Math.PI) / 180), Math.sin((7 * Math.PI) / 180)];
  // The remake is the reference scaled by 1.15, turned 7° clockwise and moved (30, −20) px.
  function transformPoint(point) {
    const [x, y] = [(point.x - 0.5) * 600, (point.y - 0.5) * 400];
    return {
      x: 0.5 + (1.15 * (x * cosine - y * sine) + 30) / 600,
      y: 0.5 + (1.15 * (x * sine + y * cosine) - 20) / 400,
    };
  }
  const { loadRemake } = await renderTwinFrame([{ photo }, { photo }]);
  await openEditor('Line up', 'Use this line-up');

  await pressRepeatedly('Decrease Size', 14);
  await pressControl('Turn', 'radio');
  await pressRepeatedly('Decrease Turn', 14);
  await pressControl('Sideways', 'radio');
  await pressRepeatedly('Decrease Sideways', 12);
  await pressControl('Up, down', 'radio');
  await pressRepeatedly('Increase Up, down', 8);
  await pressControl('Use this line-up');
  await waitFor(async () => expect((await loadRemake()).alignment).not.toEqual(DEFAULT_ALIGNMENT));

  const remake = await loadRemake();
  for (const corner of [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ]) {
    const expected = mapPhotoToFrame(corner, { photo, alignment: DEFAULT_ALIGNMENT });
    const actual = mapPhotoToFrame(transformPoint(corner), remake);
    expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(0.01);
  }
});
