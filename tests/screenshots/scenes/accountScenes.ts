import type { Kitchen } from '@services/Kitchen';

import { addRemakeWithPhoto, editRemake, listRemakes } from '../../support/logRecords';
import { openSyncPhone } from '../../support/syncPhone';
import type { Driver } from '../createDriver';
import { defineScenes } from '../Scene';
import { fillToLimit, LONG_EMAIL } from '../seedLongTextKitchen';
import { defineNetworkFaultScenes, defineReadFaultScenes, LONG_DISH } from './sharedSteps';

const openAccount = (driver: Driver) => driver.openTab('Me');
const openSettings = (driver: Driver) => driver.openTab('Me', 'Settings');
const openBackup = (driver: Driver) => driver.openTab('Me', /^Backup, /);

async function makeUnsyncedChange(driver: Driver) {
  await driver.pressButtons(LONG_DISH, 'Actions for Try 2', /best/, 'Back');
}

async function editOnOtherPhone(driver: Driver, edit: (kitchen: Kitchen) => Promise<unknown>) {
  const { kitchen, runSync } = await openSyncPhone(driver.server, LONG_EMAIL);
  await runSync();
  await edit(kitchen);
  await runSync();
}

export const accountScenes = defineScenes({
  empty: {
    'account-empty': openAccount,
    ...defineReadFaultScenes('account', openAccount),
    'settings-full': openSettings,
    ...defineNetworkFaultScenes('settings', '/account', openSettings),
    'settings-tracking': driver => driver.openTab('Me', 'Settings', /^Tracking/),
    'deleteAccount-full': driver => driver.openTab('Me', 'Settings', 'Delete account'),
    async 'deleteAccount-offline'(driver) {
      await driver.setSwitches({ isOffline: true });
      await driver.openTab('Me', 'Settings', 'Delete account');
    },
    async 'deleteAccount-error'(driver) {
      await driver.server.setFault('serverError', '/account');
      await driver.openTab('Me', 'Settings', 'Delete account', 'Delete everything');
      await driver.page.getByRole('dialog').getByRole('alert').waitFor();
    },
    'legal-index': driver => driver.openTab('Me', 'Legal'),
    'legal-document': driver => driver.openTab('Me', 'Legal', /^Privacy Policy/),
    'legal-licenses': driver => driver.openTab('Me', 'Legal', /^Open-source/),
    'legal-licenseText': driver => driver.openTab('Me', 'Legal', /^Open-source/, /^Lora/),
    'backup-empty': openBackup,
    ...defineReadFaultScenes('backup', openBackup),
  },
  sample: {
    'account-full': openAccount,
    async 'account-offline'(driver) {
      await driver.setSwitches({ isOffline: true });
      await openAccount(driver);
    },
    'backup-full': openBackup,
  },
  longText: {
    'account-longText': driver => driver.openTab('Me', / \+1$/),
    'settings-longText': openSettings,
    async 'accountSwitch-longText'(driver) {
      await driver.deliverSignInLink(await driver.server.createSignInToken('another@example.com'));
      await driver.waitForText('Switch account?');
    },
    async 'backup-offline'(driver) {
      await driver.setSwitches({ isOffline: true });
      await makeUnsyncedChange(driver);
      await openBackup(driver);
    },
    async 'backup-failed'(driver) {
      await driver.server.setFault('serverError', '/dishes');
      await makeUnsyncedChange(driver);
      await openBackup(driver);
      await driver.waitForText('Didn’t finish');
    },
    async 'signOut-unsynced'(driver) {
      await driver.setSwitches({ isOffline: true });
      await makeUnsyncedChange(driver);
      await driver.openTab('Me', 'Settings', 'Sign out');
    },
    async 'backup-restoring'(driver) {
      // An earlier scene's failure would otherwise keep sync waiting for its retry.
      await driver.page.evaluate(() => window.originalKitchen.sync.runSync());
      await driver.holdRequests('/media');
      await editOnOtherPhone(driver, kitchen =>
        addRemakeWithPhoto(kitchen, { cookedOn: '2020-01-01' })
      );
      await openBackup(driver);
      await driver.waitForText('Restoring');
    },
    // Last, because the conflict stays open.
    async 'backup-conflict'(driver) {
      await driver.setSwitches({ isOffline: true });
      await driver.pressButtons(LONG_DISH, 'Actions for Try 2', 'Edit remake');
      await driver.fillField('Method', fillToLimit('Fold it twice, and bake.', 'remakeNote'));
      await driver.pressButtons('Save changes');
      await editOnOtherPhone(driver, async kitchen => {
        const [latest] = await listRemakes(kitchen);
        await editRemake(kitchen, latest.id, { methodNote: 'No folds. Rest it overnight.' });
      });
      await driver.setSwitches({ isOffline: false });
      await driver.waitForText('Which method note?');
    },
  },
});
