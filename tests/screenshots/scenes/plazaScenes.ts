import type { Driver } from '../createDriver';
import { defineScenes } from '../Scene';
import { fillToLimit } from '../seedLongTextKitchen';
import { defineNetworkFaultScenes, LONG_DISH, openTwinFrame, SAMPLE_DISH } from './sharedSteps';

const openPlaza = (driver: Driver) => driver.openTab('Plaza');
const openLocker = (driver: Driver) => driver.openTab('Me', /^Plaza locker/);

async function openPostSheet(driver: Driver, dishName = SAMPLE_DISH) {
  await openTwinFrame(driver, dishName, 'Post to Plaza');
  await driver.page.getByRole('img', { name: /^Preview of/ }).waitFor();
}

export const plazaScenes = defineScenes({
  // The faults come first, because a page that has loaded once is shown from the cache.
  empty: {
    ...defineNetworkFaultScenes('plaza', '/plaza', openPlaza),
    'plaza-empty': openPlaza,
    ...defineNetworkFaultScenes('plazaLocker', '/account/snapshots', openLocker),
    'plazaLocker-empty': openLocker,
  },
  sample: {
    'plaza-full': openPlaza,
    async 'plaza-offlineCached'(driver) {
      await driver.setSwitches({ isOffline: true });
      await openPlaza(driver);
    },
    'plaza-menu': driver => driver.openTab('Plaza', /^More actions for/),
    'plaza-report': driver => driver.openTab('Plaza', /^More actions for/, /^Report/),
    async 'plaza-viewer'(driver) {
      await openPlaza(driver);
      await driver.waitUntilLoaded();
      await driver.pressButtons(/^Enlarge/);
    },
    'plazaLocker-full': openLocker,
    'postSheet-full': driver => openPostSheet(driver),
    async 'postSheet-offline'(driver) {
      await driver.setSwitches({ isOffline: true });
      await openPostSheet(driver);
    },
    async 'postSheet-rules'(driver) {
      await openPostSheet(driver);
      await driver.pressButtons('Post');
    },
  },
  longText: {
    'plaza-longText': openPlaza,
    'plazaLocker-longText': openLocker,
    async 'postSheet-longText'(driver) {
      await openPostSheet(driver, LONG_DISH);
      await driver.fillField(
        'Caption',
        fillToLimit('A hotter oven and a thinner base.', 'caption')
      );
    },
  },
});
