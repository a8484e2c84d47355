import { Directory, File, Paths } from 'expo-file-system';

import type { FilesAdapter } from './types';

// The system may purge `Paths.cache`, which would lose photos that wait for upload.
function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

function findFile(name: string): File | null {
  const file = new File(openDirectory(), name);
  return file.exists ? file : null;
}

export const nativeFiles: FilesAdapter = {
  async write(name, bytes) {
    const file = new File(openDirectory(), name);
    file.create({ overwrite: true });
    file.write(bytes);
    // On a nearly full disk, Android can write part of the bytes and report no error.
    if (file.size !== bytes.length) {
      throw new Error(`${name} holds ${file.size} bytes after writing ${bytes.length}`);
    }
  },
  read: async (name) => findFile(name)?.bytes() ?? null,
  getUri: async (name) => findFile(name)?.uri ?? null,
  remove: async (name) => findFile(name)?.delete(),
  listNames: async () =>
    openDirectory()
      .list()
      .map((file) => file.name),
};
