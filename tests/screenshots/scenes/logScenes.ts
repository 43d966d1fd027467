import type { Driver } from '../createDriver';
import { defineScenes } from '../Scene';
import { defineReadFaultScenes, LONG_DISH, SAMPLE_DISH } from './sharedSteps';

const openRemakeForm = (driver: Driver) => driver.pressButtons(SAMPLE_DISH, 'New remake');

async function searchDishes(driver: Driver, searchText: string, expectedText: string) {
  await driver.page.getByRole('searchbox').fill(searchText);
  await driver.waitForText(expectedText);
}

export const logScenes = defineScenes({
  empty: {
    'dishes-empty': async () => {},
    'dishForm-empty': driver => driver.pressButtons('Add dish'),
    'dishForm-invalid': driver => driver.pressButtons('Add dish', 'Save dish'),
    async 'dishForm-denied'(driver) {
      await driver.setSwitches({ deniedPermissions: ['camera'] });
      await driver.pressButtons('Add dish', 'Camera');
    },
    'remakes-empty': driver => driver.openTab('Remakes'),
  },
  sample: {
    'dishes-full': async () => {},
    ...defineReadFaultScenes('dishes', driver => driver.restartApp()),
    'dishes-offline': driver => driver.setSwitches({ isOffline: true }),
    'dishes-search': driver => searchDishes(driver, 'crisp', 'Crisp'),
    'dishes-noMatch': driver => searchDishes(driver, 'soufflé', 'Nothing found'),
    'dishes-sort': driver => driver.pressButtons(/^Sort dishes/),
    'dishDetail-full': driver => driver.pressButtons(/^Country sourdough/),
    ...defineReadFaultScenes('dishDetail', driver => driver.pressButtons(SAMPLE_DISH)),
    'dishDetail-menu': driver => driver.pressButtons(SAMPLE_DISH, 'Actions for Try 4'),
    'remakes-full': driver => driver.openTab('Remakes'),
    ...defineReadFaultScenes('remakes', driver => driver.openTab('Remakes')),
    'remakes-dishPicker': driver => driver.openTab('Remakes', 'New remake'),
    'remakeForm-empty': openRemakeForm,
    ...defineReadFaultScenes(
      'remakeForm',
      driver => driver.pressButtons('New remake'),
      driver => driver.pressButtons(SAMPLE_DISH)
    ),
    'remakeForm-invalid': driver =>
      driver.pressButtons(SAMPLE_DISH, 'New remake', 'Save and compare'),
    'remakeForm-reference': driver =>
      driver.pressButtons(SAMPLE_DISH, 'New remake', /^Reference, /),
    'remakeForm-overlayCamera': driver =>
      driver.pressButtons(SAMPLE_DISH, 'New remake', 'Match last shot'),
    async 'remakeForm-denied'(driver) {
      await driver.setSwitches({ deniedPermissions: ['camera'] });
      await openRemakeForm(driver);
      await driver.pressButtons('Camera');
    },
  },
  longText: {
    'dishes-longText': async () => {},
    'dishForm-longText': driver => driver.pressButtons(LONG_DISH, 'Edit dish'),
    'dishDetail-longText': driver => driver.pressButtons(LONG_DISH),
    'dishDetail-empty': driver => driver.pressButtons(/^WWW/),
    'dishDetail-delete': driver => driver.pressButtons(LONG_DISH, 'More actions', 'Delete dish'),
    'remakes-longText': driver => driver.openTab('Remakes'),
    'remakeForm-longText': driver =>
      driver.pressButtons(LONG_DISH, 'Actions for Try 2', 'Edit remake'),
  },
});
