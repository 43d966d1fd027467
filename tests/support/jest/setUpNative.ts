import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from 'react';

import { runCleanups } from '../cleanups';

// The preset stubs `fetch` and its classes; the tests call a real server with Node's.
for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// The preset resolves these packages to their browser builds.
jest.mock('canvaskit-wasm/bin/full/canvaskit', () =>
  globalThis.requireInNode('canvaskit-wasm/bin/full/canvaskit')
);
jest.mock('playwright-core', () => globalThis.requireInNode('playwright-core'));
jest.mock('sharp', () => globalThis.requireInNode('sharp'));
jest.mock('sql.js', () => globalThis.requireInNode('sql.js'));
jest.mock('ws', () => globalThis.requireInNode('ws'));

require('react-native-reanimated').setUpTests();
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// expo-audio throws at import without its native module; voice notes are tested end to end.
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));

// FlashList measures native views, which have no size here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// TanStack Query keeps unused results for minutes, on timers that would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Query results arrive between a test's own steps. Outside `waitFor`, React expects them in `act`.
notifyManager.setNotifyFunction(notify =>
  globalThis.IS_REACT_ACT_ENVIRONMENT ? act(() => void notify()) : notify()
);

afterAll(runCleanups);
