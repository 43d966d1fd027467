import type { Driver } from '../createDriver';
import type { Scene } from '../Scene';

type Step = Scene['open'];

export const SAMPLE_DISH = /^Margherita/;
export const LONG_DISH = /^Wood-fired/;

export function openTwinFrame(
  driver: Driver,
  dishName = SAMPLE_DISH,
  ...buttonNames: (string | RegExp)[]
) {
  return driver.pressButtons(dishName, /open the latest try/i, ...buttonNames);
}

/** The `loading` and `error` scenes of a screen that reads the phone's database. */
export function defineReadFaultScenes(screen: string, openScreen: Step, openParentScreen?: Step) {
  const defineScene = (readFault: 'loading' | 'error') => async (driver: Driver) => {
    await openParentScreen?.(driver);
    await driver.setReadFault(readFault);
    await openScreen(driver);
  };
  return {
    [`${screen}-loading`]: defineScene('loading'),
    [`${screen}-error`]: defineScene('error'),
  };
}

/** The `loading`, `error` and `offline` scenes of a screen that reads the server. */
export function defineNetworkFaultScenes(screen: string, pathPrefix: string, openScreen: Step) {
  const defineScene = (setFault: Step) => async (driver: Driver) => {
    await setFault(driver);
    await driver.restartApp();
    await openScreen(driver);
  };
  return {
    [`${screen}-loading`]: defineScene(driver => driver.holdRequests(pathPrefix)),
    [`${screen}-error`]: defineScene(driver => driver.server.setFault('serverError', pathPrefix)),
    [`${screen}-offline`]: defineScene(driver => driver.setSwitches({ isOffline: true })),
  };
}
