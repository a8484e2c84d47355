import * as SecureStore from 'expo-secure-store';

import type { SecureStoreAdapter } from './types';

// The default, WHEN_UNLOCKED, makes a read throw when a notification starts the app on a locked
// iOS device. THIS_DEVICE_ONLY keeps the session token out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStore: SecureStoreAdapter = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
