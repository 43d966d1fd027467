import { getButton } from '../support/e2e/logSteps';
import type { Phone } from '../support/e2e/openPhone';
import { waitForStablePage } from '../support/e2e/waitForStablePage';

export type Driver = ReturnType<typeof createDriver>;

/** `loading` leaves the screens' database reads pending, and `error` rejects them. */
type ReadFault = 'loading' | 'error' | null;

const BUSY_SELECTOR = '[role=progressbar][aria-label=Loading], [aria-busy=true]';

const DEFAULT_SWITCHES = {
  isOffline: false,
  isStorageFull: false,
  isPrinterFailing: false,
  deniedPermissions: [],
  purchaseOutcome: 'succeed',
};

/**
 * Runs in the page. Mounts the screens again with an empty query cache, which is much faster than
 * a reload, and hands them a database that obeys `window.readFault`. Sync keeps the real one.
 */
async function remountScreens() {
  const { store } = window.previewTools.services.session;
  const kitchen = (window.originalKitchen ??= store.getState().kitchen);
  store.setState({ status: 'signedOut', kitchen: null, reason: null }, true);
  await new Promise(requestAnimationFrame);

  const database = { ...kitchen.database };
  database.read = job => {
    if (window.readFault === 'loading') return new Promise(() => {});
    if (window.readFault === 'error') return Promise.reject(new Error('injected read failure'));
    return kitchen.database.read(job);
  };
  store.setState({ status: 'signedIn', kitchen: { ...kitchen, database } }, true);
}

/** The steps that scenes are written in. */
export function createDriver(phone: Phone, isSignedIn: boolean) {
  const { page, server } = phone;
  const restartApp = () => (isSignedIn ? page.evaluate(remountScreens) : phone.reload());

  async function waitUntilLoaded() {
    await waitForStablePage(page);
    await page
      .locator(BUSY_SELECTOR)
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden' });
  }

  async function setReadFault(readFault: ReadFault) {
    // Reads that the current screen has started must not meet the fault.
    if (readFault) await waitUntilLoaded();
    await page.evaluate(value => void (window.readFault = value), readFault);
  }

  /** Presses the first button with each name, in order. */
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await getButton(page, name).first().click();
  }

  return {
    ...phone,
    restartApp,
    waitUntilLoaded,
    setReadFault,
    pressButtons,
    async openTab(name: string, ...buttonNames: (string | RegExp)[]) {
      await page.getByRole('tab', { name, exact: true }).click();
      await pressButtons(...buttonNames);
    },
    selectRadio: (name: string) => page.getByRole('radio', { name }).first().click(),
    fillField: (name: string, text: string) =>
      page.getByRole('textbox', { name, exact: true }).fill(text),
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Unlike the server's timeout fault, it uses none of the browser's few connections. */
    holdRequests: (pathPrefix: string) =>
      page.route(
        url => url.href.startsWith(server.url + pathPrefix),
        () => {}
      ),
    async resetApp() {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await server.setFault('none');
      await phone.setSwitches(DEFAULT_SWITCHES);
      await setReadFault(null);
      await page.evaluate(() => window.previewTools.services.signInLinks.dismissLink());
      await restartApp();
    },
  };
}
