import { createUniqueEmail } from '../../support/emails';
import type { Driver } from '../createDriver';
import { defineScenes } from '../Scene';

async function requestMail(driver: Driver, email = createUniqueEmail()) {
  await driver.fillField('Email', email);
  await driver.pressButtons('Email me a sign-in link');
}

export const signInScenes = defineScenes({
  signedOut: {
    'signIn-empty': async () => {},
    'signIn-invalid': driver => requestMail(driver, 'not an address'),
    async 'signIn-loading'(driver) {
      await driver.holdRequests('/auth');
      await requestMail(driver);
    },
    async 'signIn-offline'(driver) {
      await driver.setSwitches({ isOffline: true });
      await requestMail(driver);
    },
    async 'signIn-expiredLink'(driver) {
      await driver.deliverSignInLink('expired');
      await driver.waitForText('has expired');
    },
    async 'signIn-mailLimit'(driver) {
      const data = { email: createUniqueEmail() };
      for (let mailCount = 0; mailCount < 5; mailCount++) {
        await driver.page.request.post(`${driver.server.url}/auth/magic-link`, { data });
      }
      await requestMail(driver, data.email);
      await driver.waitForText('five emails');
    },
    async 'signIn-sent'(driver) {
      await requestMail(driver, `${'long'.repeat(15)}@kitchen.mail.example.com`);
      await driver.waitForText('Check your email');
    },
    async 'signIn-wrongCode'(driver) {
      await requestMail(driver);
      await driver.fillField('Code', 'AAAAAAAA');
      await driver.pressButtons('Sign in');
      await driver.waitForText('That code is wrong');
    },
  },
});
