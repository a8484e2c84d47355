import type { SecureStoreAdapter } from '@/adapters/secure-store/types';

const KEY_PREFIX = 'bugle.secure.';

export const browserSecureStore: SecureStoreAdapter = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
