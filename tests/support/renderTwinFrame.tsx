import { fireEvent, screen } from '@testing-library/react-native';

import { loadAttempt } from '@services/log/comparisonService';
import { ghostPinStore } from '@stores/ghostPinStore';

import { createTestPhone } from './createTestPhone';
import { addDish, addRemake } from './logFixtures';
import { renderApp } from './renderApp';

const VIEW_SIZE = { x: 0, y: 0, width: 390, height: 620 };

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Reports a size to every view that measures itself, since nothing is laid out in Jest. */
async function layOutViews() {
  const views = screen.container.queryAll(
    view => view.props.onLayout && !view.props['aria-hidden']
  );
  for (const view of views) {
    await fireEvent(view, 'layout', { nativeEvent: { layout: VIEW_SIZE }, persist() {} });
  }
}

/** Presses a tool of Twin Frame and waits for the editor that has the button `expectedButtonName`. */
export async function openEditor(toolName: string, expectedButtonName: string) {
  await pressControl(toolName);
  await screen.findByRole('button', { name: expectedButtonName });
  await layOutViews();
}

/** Logs one remake for each item of `remakes`, each compared with the one before, and opens the last. */
export async function renderTwinFrame(remakes = [{}, {}], phoneOptions = {}) {
  ghostPinStore.setState(ghostPinStore.getInitialState());
  const phone = await createTestPhone(phoneOptions);
  const dish = await addDish(phone.kitchen);
  const remakeIds = [];
  for (const [index, fields] of remakes.entries()) {
    const defaults = {
      cookedOn: `2027-01-0${index + 1}`,
      referenceRemakeId: remakeIds.at(-1) ?? null,
    };
    remakeIds.push((await addRemake(phone.kitchen, dish.id, { ...defaults, ...fields })).id);
  }

  const onRender = jest.fn();
  await renderApp(phone, onRender);
  await pressControl(/^Margherita/);
  await pressControl(/open the latest try in Twin Frame/);
  await screen.findByRole('button', { name: 'Post to Plaza' });
  await layOutViews();
  return {
    phone,
    dish,
    remakeIds,
    onRender,
    loadRemake: () => loadAttempt(phone.kitchen, remakeIds.at(-1)),
  };
}
