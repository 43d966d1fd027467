import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@adapters/Adapters';
import type { Unsubscribe } from '@adapters/network';

import { requestCredentials, revokeCredentials, type Credentials } from './credentialRequests';
import type { SessionService } from './SessionService';

export type SignInLinkState =
  | { status: 'idle' | 'verifying' }
  | { status: 'failed'; error: unknown; token: string }
  | { status: 'otherAccount'; credentials: Credentials };

export interface SignInLinkService {
  store: StoreApi<SignInLinkState>;
  /** Handles the launch URL and later ones. The session must have started. */
  listen(): Unsubscribe;
  redeemToken(token: string): Promise<void>;
  /** Accepts the `otherAccount` state's link. */
  switchAccount(): Promise<void>;
  dismiss(): void;
}

export function createSignInLinkService(
  adapters: Adapters,
  session: SessionService
): SignInLinkService {
  const store = createStore<SignInLinkState>(() => ({ status: 'idle' }));

  async function redeemToken(token: string): Promise<void> {
    store.setState({ status: 'verifying' }, true);
    try {
      const credentials = await requestCredentials(adapters, { token });
      const { kitchen } = session.store.getState();
      if (kitchen && kitchen.id !== credentials.kitchenId) {
        store.setState({ status: 'otherAccount', credentials }, true);
        return;
      }
      await session.signIn(credentials);
      store.setState({ status: 'idle' }, true);
    } catch (error) {
      // Android delivers a used launch URL again when it restores the app; that is no failure.
      const isSignedIn = session.store.getState().status === 'signedIn';
      store.setState(isSignedIn ? { status: 'idle' } : { status: 'failed', error, token }, true);
    }
  }

  function handleUrl(url: string | null): void {
    const token = url && new URL(url).searchParams.get('token');
    if (token && store.getState().status !== 'verifying') {
      void redeemToken(token);
    }
  }

  return {
    store,
    redeemToken,

    listen() {
      adapters.links.getInitialUrl().then(handleUrl).catch(adapters.crashReporter.captureError);
      return adapters.links.subscribe(handleUrl);
    },

    async switchAccount() {
      const state = store.getState();
      if (state.status === 'otherAccount') {
        store.setState({ status: 'idle' }, true);
        await session.signIn(state.credentials);
      }
    },

    dismiss() {
      const state = store.getState();
      if (state.status === 'otherAccount') {
        void revokeCredentials(adapters, state.credentials);
      }
      store.setState({ status: 'idle' }, true);
    },
  };
}
