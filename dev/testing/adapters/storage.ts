import type { StorageAdapter } from '@/adapters/storage/types';

export interface TestStorage extends StorageAdapter {
  /** While true, `set` throws and `remove` does nothing, as with MMKV on a full disk. */
  isFull: boolean;
}

export function createTestStorage(): TestStorage {
  const values = new Map<string, string>();
  const storage: TestStorage = {
    isFull: false,
    getString: (key) => values.get(key),
    set(key, value) {
      if (storage.isFull) throw new Error(`Failed to set value for key "${key}"`);
      values.set(key, value);
    },
    remove(key) {
      if (!storage.isFull) values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
  };
  return storage;
}
