import type { Driver } from '../createDriver';
import { defineScenes } from '../Scene';
import {
  defineNetworkFaultScenes,
  defineReadFaultScenes,
  LONG_DISH,
  openTwinFrame,
  SAMPLE_DISH,
} from './sharedSteps';

const openCoinBalance = (driver: Driver) => driver.openTab('Me', /^Coin pot/);
const openExportList = (driver: Driver) => driver.openTab('Me', /^My exports/);

function waitForPreview(driver: Driver) {
  return driver.page.getByRole('img', { name: /^Preview of/ }).waitFor();
}

async function openExportSheet(driver: Driver, dishName: RegExp, exportName: RegExp) {
  await openTwinFrame(driver, dishName, 'Export', exportName);
  await waitForPreview(driver);
}

/** Runs in the page. Spends coins, as another phone would, until no export is affordable. */
async function spendCoins() {
  const { api, adapters, changes } = window.originalKitchen;
  while ((await api.GET('/coins')).data.balance >= 9) {
    const exportId = adapters.createId();
    await api.POST('/exports/spend', {
      body: { exportId, type: 'weekBoard', sourceId: '2027-W01' },
    });
    await api.POST('/exports/complete', { body: { exportId } });
  }
  changes.emit({ topic: 'coins', origin: 'remote' });
}

export const coinScenes = defineScenes({
  empty: {
    'coinBalance-full': openCoinBalance,
    ...defineNetworkFaultScenes('coinBalance', '/coins', openCoinBalance),
    async 'coinBalance-storeUnavailable'(driver) {
      await driver.setSwitches({ purchaseOutcome: 'unavailable' });
      await openCoinBalance(driver);
    },
    async 'coinBalance-pending'(driver) {
      await driver.setSwitches({ purchaseOutcome: 'pending' });
      await driver.openTab('Me', /^Coin pot/, /125/);
      await driver.waitForText('Pending');
    },
    'exportList-empty': openExportList,
    ...defineReadFaultScenes('exportList', openExportList),
    'exportSheet-empty': driver => driver.openTab('Me', /^Export week sheet/),
  },
  sample: {
    'exportSheet-pair': driver => openExportSheet(driver, SAMPLE_DISH, /^Twin Frame pair/),
    'exportSheet-remakeSheet': driver => openExportSheet(driver, SAMPLE_DISH, /^Remake Sheet/),
    async 'exportSheet-chapterStrip'(driver) {
      await driver.pressButtons(SAMPLE_DISH, /^Chapter strip/);
      await waitForPreview(driver);
    },
    'exportSheet-weekBoard': driver => driver.openTab('Me', /^Export week sheet/),
    async 'exportSheet-offline'(driver) {
      await driver.setSwitches({ isOffline: true });
      await openExportSheet(driver, SAMPLE_DISH, /^Twin Frame pair/);
    },
  },
  longText: {
    'exportSheet-longText': driver => openExportSheet(driver, LONG_DISH, /^Remake Sheet/),
    async 'exportList-longText'(driver) {
      await openExportSheet(driver, LONG_DISH, /^Twin Frame pair/);
      await driver.pressButtons(/^Export for/);
      await driver.waitForSharedFiles();
      await driver.closeSystemSheet();
      await driver.restartApp();
      await openExportList(driver);
    },
    async 'exportSheet-lowBalance'(driver) {
      await driver.page.evaluate(spendCoins);
      await driver.openTab('Me', /^Export week sheet/);
      await driver.waitForText('Not enough coins');
    },
    async 'coinBalance-longText'(driver) {
      await openCoinBalance(driver);
      await driver.page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    },
  },
});
