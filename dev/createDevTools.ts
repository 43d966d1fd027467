import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@adapters/Adapters';
import { createAppServices, type AppServices } from '@services/appServices';
import { setTrackingConsent } from '@services/trackingConsentService';

import { createDevServerClient, type DevServerClient } from './devServerClient';
import { addSamplePosts } from './sample-kitchen/addSamplePosts';
import { fillSampleKitchen } from './sample-kitchen/fillSampleKitchen';
import { createFakeBilling, type FakeBilling } from './stand-ins/createFakeBilling';
import { applySwitches } from './switches/applySwitches';
import { loadSwitchStore, type SwitchStore } from './switches/switchStore';

const SAMPLE_EMAIL = 'sample@example.com';

/** The running app, and what the dev panel and the end-to-end tests do to it. */
export interface DevTools {
  services: AppServices;
  switches: SwitchStore;
  billing: FakeBilling;
  devServer: DevServerClient;
  /** How many sign-in mails the app has requested since it started. */
  mailRequestCount: StoreApi<number>;
  signIn(email: string): Promise<void>;
  openSampleKitchen(email?: string): Promise<void>;
  /** Answers the tracking prompt before it appears. */
  declineTracking(): Promise<void>;
  /** Opens the app as the button on the mail's landing page does. */
  openSignInLink(token: string): void;
}

export async function createDevTools(
  adapters: Omit<Adapters, 'billing'>,
  deliverUrl: (url: string) => void
): Promise<DevTools> {
  const switches = await loadSwitchStore(adapters.preferenceStore);
  const billing = await createFakeBilling(adapters.preferenceStore, switches, adapters.createId);
  const devServer = createDevServerClient(adapters.configuration.apiUrl);
  const mailRequestCount = createStore<number>(() => 0);

  const fetchAndCountMail: typeof fetch = async (input, init) => {
    const response = await adapters.network.fetch(input, init);
    if (response.url.endsWith('/auth/magic-link')) mailRequestCount.setState(count => count + 1);
    return response;
  };
  const network = { ...adapters.network, fetch: fetchAndCountMail };
  const services = createAppServices(applySwitches({ ...adapters, billing, network }, switches));

  async function signIn(email: string): Promise<void> {
    await services.session.signInWithToken(await devServer.createSignInToken(email));
  }

  return {
    services,
    switches,
    billing,
    devServer,
    mailRequestCount,
    signIn,
    async openSampleKitchen(email = SAMPLE_EMAIL) {
      if (services.session.store.getState().kitchen?.email !== email) await signIn(email);
      await fillSampleKitchen(services);
      // Only for the default address, so that an end-to-end test starts with an empty Plaza.
      const { kitchen } = services.session.store.getState();
      if (kitchen && email === SAMPLE_EMAIL) {
        addSamplePosts(kitchen).catch(adapters.crashReporter.captureError);
      }
    },
    async declineTracking() {
      const { kitchen } = services.session.store.getState();
      if (kitchen) await setTrackingConsent(kitchen, 'denied');
    },
    openSignInLink: token => deliverUrl(`twinplate://sign-in?token=${encodeURIComponent(token)}`),
  };
}
