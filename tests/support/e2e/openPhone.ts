import type { BrowserContextOptions, Locator, Page } from 'playwright-core';

import type { Switches } from '../../../dev/switches/switchStore';
import { registerCleanup } from '../cleanups';
import { createUniqueEmail } from '../emails';
import type { TestServer } from '../startTestServer';
import { waitUntil } from '../waitUntil';
import { getEnvironment } from './environment';

interface PhoneOptions extends BrowserContextOptions {
  /** The default is the test file's own server. */
  server?: TestServer;
  isDevBarVisible?: boolean;
  /** Set it to false to meet the tracking prompt after the first remake. */
  isTrackingAnswered?: boolean;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

const ACTION_TIMEOUT_MS = 20_000;
// A running Metro may have to bundle first.
const LOAD_TIMEOUT_MS = 240_000;

const openPhoneClosers = new Set<() => Promise<void>>();

export async function closeOpenPhones() {
  await Promise.all([...openPhoneClosers].map(close => close()));
}

/** Waits until the app has read its stored session, and rejects early on an uncaught error. */
async function waitForLaunch(page: Page, pageErrors: Error[]) {
  const isLaunched = () =>
    ['signedIn', 'signedOut'].includes(
      window.previewTools?.services.session.store.getState().status
    );
  await waitUntil(async () => {
    if (pageErrors.length > 0) throw pageErrors[0];
    return page.evaluate(isLaunched);
  }, LOAD_TIMEOUT_MS);
}

/** Waits until the app has produced at least `count` files, and returns them all. */
async function waitForOutputFiles(page: Page, listName: string, count: number) {
  const readFiles = () =>
    page.evaluate(name => window.previewTools.systemUi.store.getState()[name], listName);
  await waitUntil(async () => (await readFiles()).length >= count, LOAD_TIMEOUT_MS / 4);
  const files = await readFiles();
  return Promise.all(files.map(async file => ({ ...file, bytes: await readUri(page, file.uri) })));
}

/** Reads a URI that only the page can resolve, such as an object URL. */
export async function readUri(page: Page, uri: string) {
  const bytes = await page.evaluate(
    async source => new Uint8Array(await (await fetch(source)).arrayBuffer()),
    uri
  );
  return Buffer.from(bytes);
}

/** Opens the preview on a new device, signed out. Closing it throws the page's uncaught errors. */
export async function openPhone(options: PhoneOptions = {}) {
  const environment = await getEnvironment();
  const {
    server = environment.server,
    isDevBarVisible = false,
    isTrackingAnswered = true,
    ...contextOptions
  } = options;
  const context = await environment.browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['microphone'],
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const page = await context.newPage();

  const pageErrors: Error[] = [];
  const consoleErrors: string[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));

  async function close() {
    if (!openPhoneClosers.delete(close)) return;
    await context.close();
    if (pageErrors.length > 0)
      throw new Error(`uncaught error in the page: ${pageErrors[0].stack}`);
  }
  openPhoneClosers.add(close);
  registerCleanup(close);

  const query = new URLSearchParams({
    apiUrl: server.url,
    printServiceUrl: environment.printService.url,
    devBar: isDevBarVisible ? 'visible' : 'hidden',
  });
  const url = `${environment.previewUrl}/?${query}`;
  await page.goto(url);
  await waitForLaunch(page, pageErrors);

  async function signIn(email = createUniqueEmail()) {
    await page.evaluate(address => window.previewTools.signIn(address), email);
    if (isTrackingAnswered) await page.evaluate(() => window.previewTools.declineTracking());
    return email;
  }

  return {
    page,
    server,
    url,
    consoleErrors,
    close,
    /** Restarts the app. Its database, files, session and switches persist. */
    async reload() {
      await page.goto(url);
      await waitForLaunch(page, pageErrors);
    },
    /** Signs in without the sign-in screen, and returns the address. */
    signIn,
    /** Signs in, fills the kitchen with the sample dishes, and returns the address. */
    async openSampleKitchen(email = createUniqueEmail()) {
      await signIn(email);
      await page.evaluate(address => window.previewTools.openSampleKitchen(address), email);
      return email;
    },
    /** Presses `button`, which opens the photo library, and picks a file path or JPEG bytes. */
    async choosePhoto(button: Locator, photo: string | Buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await chooser.setFiles(
        typeof photo === 'string'
          ? photo
          : { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo }
      );
    },
    setSwitches: (switches: Partial<Switches>) =>
      page.evaluate(values => window.previewTools.switches.setState(values), switches),
    deliverSignInLink: (token: string) =>
      page.evaluate(value => window.previewTools.openSignInLink(value), token),
    approvePendingPurchases: (approval: { isAppClosed?: boolean } = {}) =>
      page.evaluate(value => window.previewTools.billing.approvePendingPurchases(value), approval),
    replayLastPurchase: () => page.evaluate(() => window.previewTools.billing.replayLastPurchase()),
    waitForSharedFiles: (count = 1) => waitForOutputFiles(page, 'sharedFiles', count),
    waitForSavedPhotos: (count = 1) => waitForOutputFiles(page, 'savedPhotos', count),
    /** Closes the share sheet, the camera or the system settings. */
    closeSystemSheet: () =>
      page.evaluate(() => window.previewTools.systemUi.store.getState().sheet.close(null)),
  };
}
