import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

import type { KeyValueStore } from '../storage';

// A session stays on its phone: a backup restored to another phone signs in again.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: KeyValueStore = {
  get: key => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  delete: key => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export const preferenceStore: KeyValueStore = {
  get: key => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
  delete: key => Storage.removeItem(key),
};
