import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// THIS_DEVICE_ONLY keeps items off other devices that restore a backup. AFTER_FIRST_UNLOCK keeps
// them readable by a request that is still running when the screen locks.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
