import type { FilesAdapter } from '@/adapters/files/types';

export interface TestFiles extends FilesAdapter {
  /** While true, `write` rejects as it does on a full disk. */
  isFull: boolean;
}

export function createTestFiles(): TestFiles {
  const contents = new Map<string, Uint8Array>();
  const files: TestFiles = {
    isFull: false,
    async write(name, bytes) {
      if (files.isFull) throw new Error(`No space left on device for "${name}"`);
      contents.set(name, bytes);
    },
    read: async (name) => contents.get(name) ?? null,
    getUri: async (name) => (contents.has(name) ? `file:///documents/${name}` : null),
    remove: async (name) => void contents.delete(name),
    listNames: async () => [...contents.keys()],
  };
  return files;
}
