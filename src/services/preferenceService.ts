import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@adapters/storage';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Choices that belong to the phone, whichever kitchen is signed in. */
export interface Preferences {
  theme: ThemePreference;
}

export interface PreferenceService {
  store: StoreApi<Preferences>;
  load(): Promise<void>;
  update(changes: Partial<Preferences>): Promise<void>;
}

const STORAGE_KEY = 'preferences';

export function createPreferenceService(storage: KeyValueStore): PreferenceService {
  const store = createStore<Preferences>(() => ({ theme: 'system' }));
  return {
    store,
    async load() {
      store.setState(JSON.parse((await storage.get(STORAGE_KEY)) ?? '{}') as Partial<Preferences>);
    },
    async update(changes) {
      store.setState(changes);
      await storage.set(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
