import { openPhone, type Phone } from '../support/e2e/openPhone';
import { startTestServer } from '../support/startTestServer';
import { createDriver } from './createDriver';
import type { KitchenName } from './Scene';
import { seedLongTextKitchen } from './seedLongTextKitchen';

const SETUP_TIMEOUT_MS = 180_000;

function waitForBackup(page: Phone['page']) {
  return page
    .getByRole('button', { name: 'Backup: Up to date' })
    .waitFor({ timeout: SETUP_TIMEOUT_MS });
}

const KITCHEN_SETUPS: Record<KitchenName, (phone: Phone) => Promise<unknown>> = {
  signedOut: async () => {},
  empty: phone => phone.signIn(),
  async sample({ page, openSampleKitchen }) {
    // This address also gets the sample posts, of which the shakshuka is the last.
    await openSampleKitchen('sample@example.com');
    await waitForBackup(page);
    await page.getByRole('tab', { name: 'Plaza' }).click();
    await page.getByRole('article', { name: 'Shakshuka' }).waitFor({ timeout: SETUP_TIMEOUT_MS });
  },
  async longText({ page, server, signIn }) {
    await signIn(await seedLongTextKitchen(server));
    await waitForBackup(page);
  },
};

/** Opens a phone on its own server, so that one kitchen's posts stay out of another's Plaza. */
export async function openKitchenDriver(kitchenName: KitchenName, deviceScaleFactor = 1) {
  const server = await startTestServer();
  const phone = await openPhone({ server, deviceScaleFactor, reducedMotion: 'reduce' });
  await KITCHEN_SETUPS[kitchenName](phone);
  return createDriver(phone, kitchenName !== 'signedOut');
}
