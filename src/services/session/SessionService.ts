import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@adapters/Adapters';
import type { Unsubscribe } from '@adapters/network';
import { createApiClient, unwrapResponse } from '@api/ApiClient';
import { createJobQueue } from '@domain/jobQueue';

import type { Kitchen } from '../Kitchen';
import { closeKitchen, deleteKitchenData, openKitchen } from '../openKitchen';
import { applyTrackingConsent, watchTrackingConsent } from '../trackingConsentService';
import { requestCredentials, revokeCredentials, type Credentials } from './credentialRequests';

export type SignOutReason = 'requested' | 'sessionExpired' | 'accountDeleted';

export type SessionState =
  | { status: 'loading'; kitchen: null }
  | { status: 'signedOut'; kitchen: null; reason: SignOutReason | null }
  | { status: 'signedIn'; kitchen: Kitchen };

export interface SessionService {
  store: StoreApi<SessionState>;
  /** Opens the kitchen of the stored credentials, if any, without the network. */
  start(): Promise<void>;
  /** Replaces the current session. Another kitchen's data stays on the phone. */
  signIn(credentials: Credentials): Promise<void>;
  signInWithToken(token: string): Promise<void>;
  /** Keeps the kitchen's data, unsynced work included, for its next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

const CREDENTIALS_KEY = 'credentials';

export function createSessionService(adapters: Adapters): SessionService {
  const store = createStore<SessionState>(() => ({ status: 'loading', kitchen: null }));
  // Transitions run one at a time, so that one kitchen closes before the next opens.
  const enqueueTransition = createJobQueue();
  let stopWatchingConsent: Unsubscribe | undefined;

  async function openSession({ sessionToken, kitchenId, email }: Credentials): Promise<void> {
    const api = createApiClient(adapters, {
      sessionToken,
      onUnauthorized(error) {
        const reason = error.code === 'account_deleted' ? 'accountDeleted' : 'sessionExpired';
        endSession(sessionToken, reason).catch(adapters.crashReporter.captureError);
      },
    });
    const kitchen = await openKitchen({
      id: kitchenId,
      email,
      sessionToken,
      adapters,
      api,
    });
    await applyTrackingConsent(kitchen).catch(adapters.crashReporter.captureError);
    store.setState({ status: 'signedIn', kitchen }, true);
    stopWatchingConsent = watchTrackingConsent(kitchen);
    kitchen.sync.start();
  }

  async function closeSession(kitchen: Kitchen, reason: SignOutReason | null): Promise<void> {
    store.setState({ status: 'signedOut', kitchen: null, reason }, true);
    stopWatchingConsent?.();
    await closeKitchen(kitchen);
  }

  /** Does nothing when `sessionToken` is no longer current, as with a late 401. */
  function endSession(sessionToken: string, reason: SignOutReason): Promise<void> {
    return enqueueTransition(async () => {
      const { kitchen } = store.getState();
      if (kitchen?.sessionToken !== sessionToken) {
        return;
      }
      if (reason === 'accountDeleted') {
        await closeSession(kitchen, reason);
        await deleteKitchenData(adapters, kitchen.id);
        // Last, so that an interrupted deletion meets the 401 again at the next launch.
        await adapters.secureStore.delete(CREDENTIALS_KEY);
      } else {
        // First, so that the session has ended for good when the sign-in screen appears.
        await adapters.secureStore.delete(CREDENTIALS_KEY);
        await closeSession(kitchen, reason);
      }
    });
  }

  function signIn(credentials: Credentials): Promise<void> {
    return enqueueTransition(async () => {
      await adapters.secureStore.set(CREDENTIALS_KEY, JSON.stringify(credentials));
      const { kitchen: previous } = store.getState();
      if (previous) {
        await closeSession(previous, null);
        void revokeCredentials(adapters, previous);
      }
      await openSession(credentials);
    });
  }

  return {
    store,
    signIn,
    signInWithToken: async token => signIn(await requestCredentials(adapters, { token })),

    start: () =>
      enqueueTransition(async () => {
        if (store.getState().status !== 'loading') {
          return;
        }
        const stored = await adapters.secureStore.get(CREDENTIALS_KEY);
        if (stored) {
          await openSession(JSON.parse(stored) as Credentials);
        } else {
          store.setState({ status: 'signedOut', kitchen: null, reason: null }, true);
        }
      }),

    async signOut() {
      const { kitchen } = store.getState();
      if (kitchen) {
        await endSession(kitchen.sessionToken, 'requested');
        void revokeCredentials(adapters, kitchen);
      }
    },

    async deleteAccount() {
      const { kitchen } = store.getState();
      if (kitchen) {
        await unwrapResponse(kitchen.api.DELETE('/account'));
        await endSession(kitchen.sessionToken, 'accountDeleted');
      }
    },
  };
}
