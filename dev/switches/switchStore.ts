import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@adapters/storage';
import type { Permission } from '@adapters/system';

export type PurchaseOutcome = 'succeed' | 'pending' | 'cancel' | 'fail' | 'unavailable';

/** Device conditions that the dev panel and the tests simulate. */
export interface Switches {
  isOffline: boolean;
  isStorageFull: boolean;
  isPrinterFailing: boolean;
  deniedPermissions: Permission[];
  purchaseOutcome: PurchaseOutcome;
}

export type SwitchStore = StoreApi<Switches>;

const STORAGE_KEY = 'dev.switches';

export function createSwitchStore(initialSwitches?: Partial<Switches>): SwitchStore {
  return createStore<Switches>(() => ({
    isOffline: false,
    isStorageFull: false,
    isPrinterFailing: false,
    deniedPermissions: [],
    purchaseOutcome: 'succeed',
    ...initialSwitches,
  }));
}

/** Returns a store that starts from, and saves every change to, `storage`. */
export async function loadSwitchStore(storage: KeyValueStore): Promise<SwitchStore> {
  const savedJson = await storage.get(STORAGE_KEY);
  const store = createSwitchStore(JSON.parse(savedJson ?? '{}') as Partial<Switches>);
  store.subscribe(switches => void storage.set(STORAGE_KEY, JSON.stringify(switches)));
  return store;
}
