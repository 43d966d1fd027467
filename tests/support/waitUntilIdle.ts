import { act } from '@testing-library/react-native';

/** Longer than sync's delay between two notifications of the screens. */
const IDLE_INTERVAL_MS = 500;

/** Stops sync, and waits until the screens' queries cause no more calls of `onRender`. */
export async function waitUntilIdle({ phone: { kitchen }, onRender }) {
  await act(() => kitchen.sync.stop());
  do {
    onRender.mockClear();
    await act(async () => {
      await kitchen.database.read(async () => undefined);
      await new Promise(resolve => setTimeout(resolve, IDLE_INTERVAL_MS));
    });
  } while (onRender.mock.calls.length > 0);
}
