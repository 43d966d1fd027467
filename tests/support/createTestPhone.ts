import { randomUUID } from 'node:crypto';

import type { Adapters } from '@adapters/Adapters';
import { createAppServices, type AppServices } from '@services/appServices';
import type { Kitchen } from '@services/Kitchen';
import { closeKitchen } from '@services/openKitchen';

import { registerCleanup } from './cleanups';
import {
  createTestAdapters,
  type TestAdapters,
  type TestDeviceOptions,
} from './createTestAdapters';
import { createUniqueEmail } from './emails';
import type { TestServer } from './startTestServer';

interface TestPhoneOptions extends Omit<TestDeviceOptions, 'apiUrl'> {
  /** Without it the phone is offline, in a kitchen that no server knows. */
  server?: TestServer;
  /** Phones with the same address share a kitchen. The default is a new address. */
  email?: string;
  overrides?: Partial<Adapters>;
}

export interface TestPhone {
  adapters: TestAdapters;
  device: TestAdapters['device'];
  services: AppServices;
  email: string;
  /** The kitchen that is signed in now; throws when there is none. */
  readonly kitchen: Kitchen;
  /** Closes the app without signing out. */
  close(): Promise<void>;
  /** Closes the app and returns it started again on the same storage and switches. */
  restart(options?: Pick<TestPhoneOptions, 'overrides' | 'switches'>): Promise<TestPhone>;
}

/** Starts the app's services, signed out unless `storage` holds a session. */
export async function launchTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const { server, email = createUniqueEmail(), overrides, storage, switches } = options;
  const adapters = await createTestAdapters(overrides, { apiUrl: server?.url, storage, switches });
  const { device } = adapters;
  const services = createAppServices(adapters);
  await services.session.start();

  let closure: Promise<void> | undefined;
  async function close() {
    const { kitchen } = services.session.store.getState();
    if (kitchen) await (closure ??= closeKitchen(kitchen));
  }
  registerCleanup(close);

  return {
    adapters,
    device,
    services,
    email,
    get kitchen() {
      const { kitchen } = services.session.store.getState();
      if (!kitchen) throw new Error(`the phone of ${email} is not signed in`);
      return kitchen;
    },
    close,
    async restart(changes = {}) {
      await close();
      return launchTestPhone({
        server,
        email,
        storage: device.storage,
        overrides: changes.overrides,
        switches: { ...device.switches.getState(), ...changes.switches },
      });
    },
  };
}

/** Starts the app's services and signs in. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const phone = await launchTestPhone(options);
  const { email, services } = phone;
  if (options.server) {
    await services.session.signInWithToken(await options.server.createSignInToken(email));
  } else {
    await services.session.signIn({ sessionToken: randomUUID(), kitchenId: randomUUID(), email });
  }
  return phone;
}
