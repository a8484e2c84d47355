import type { SecureStoreAdapter } from '@/adapters/secure-store/types';

export interface TestSecureStore extends SecureStoreAdapter {
  /** While true, every call rejects as the iOS keychain does on a locked device. */
  isLocked: boolean;
}

export function createTestSecureStore(): TestSecureStore {
  const items = new Map<string, string>();

  function openItems(): Map<string, string> {
    if (secureStore.isLocked) throw new Error('User interaction is not allowed');
    return items;
  }

  const secureStore: TestSecureStore = {
    isLocked: false,
    getItem: async (key) => openItems().get(key) ?? null,
    setItem: async (key, value) => void openItems().set(key, value),
    deleteItem: async (key) => void openItems().delete(key),
  };
  return secureStore;
}
