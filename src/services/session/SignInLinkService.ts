import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@adapters/Adapters';
import type { Unsubscribe } from '@adapters/network';

import { requestCredentials, revokeCredentials, type Credentials } from './credentialRequests';
import type { SessionService, SessionState } from './SessionService';

export type SignInLinkState =
  | { status: 'idle' | 'verifying' }
  | { status: 'failed'; error: unknown; token: string }
  | { status: 'otherAccount'; credentials: Credentials };

export interface SignInLinkService {
  store: StoreApi<SignInLinkState>;
  /** Handles the launch URL and later ones. */
  listen(): Unsubscribe;
  redeemToken(token: string): Promise<void>;
  /** Accepts the `otherAccount` state's link. */
  switchAccount(): Promise<void>;
  dismissLink(): void;
}

export function createSignInLinkService(
  adapters: Adapters,
  session: SessionService
): SignInLinkService {
  const store = createStore<SignInLinkState>(() => ({ status: 'idle' }));

  async function redeemToken(token: string): Promise<void> {
    store.setState({ status: 'verifying' }, true);
    try {
      // A link can arrive during startup, before the stored session is open.
      await session.start();
      const credentials = await requestCredentials(adapters, { token });
      const { kitchen } = session.store.getState();
      if (kitchen && kitchen.id !== credentials.kitchenId) {
        store.setState({ status: 'otherAccount', credentials }, true);
        return;
      }
      await session.signIn(credentials);
      store.setState({ status: 'idle' }, true);
    } catch (error) {
      store.setState({ status: 'failed', error, token }, true);
    }
  }

  async function switchAccount(): Promise<void> {
    const state = store.getState();
    if (state.status === 'otherAccount') {
      store.setState({ status: 'idle' }, true);
      await session.signIn(state.credentials);
    }
  }

  function dismissLink(): void {
    const state = store.getState();
    if (state.status === 'otherAccount') {
      void revokeCredentials(adapters, state.credentials);
    }
    store.setState({ status: 'idle' }, true);
  }

  async function handleUrl(url: string | null): Promise<void> {
    const token = new URLSearchParams(url?.split('?')[1]).get('token');
    if (token && store.getState().status !== 'verifying') {
      dismissLink();
      await redeemToken(token);
    }
  }

  function dismissFailureIfSignedIn(): void {
    if (store.getState().status === 'failed' && session.store.getState().kitchen) {
      dismissLink();
    }
  }

  function handleSessionChange({ status }: SessionState): void {
    dismissFailureIfSignedIn();
    // The session that the question protected has ended.
    if (status === 'signedOut') {
      switchAccount().catch(adapters.crashReporter.captureError);
    }
  }

  async function handleLaunchUrl(): Promise<void> {
    await handleUrl(await adapters.links.getInitialUrl());
    // Android delivers a used launch URL again when it restores the app; that is no failure.
    dismissFailureIfSignedIn();
  }

  return {
    store,
    redeemToken,
    switchAccount,
    dismissLink,
    listen() {
      handleLaunchUrl().catch(adapters.crashReporter.captureError);
      const subscriptions = [
        adapters.links.subscribe(url => void handleUrl(url)),
        session.store.subscribe(handleSessionChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
