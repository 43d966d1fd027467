import type { KeyValueStore } from '@adapters/storage';

export function createFakeKeyValueStore(storage: Storage, keyPrefix: string): KeyValueStore {
  return {
    get: async key => storage.getItem(keyPrefix + key),
    set: async (key, value) => storage.setItem(keyPrefix + key, value),
    delete: async key => storage.removeItem(keyPrefix + key),
  };
}
