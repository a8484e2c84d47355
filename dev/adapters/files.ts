/// <reference lib="dom.asynciterable" />
import type { FilesAdapter } from '@/adapters/files/types';

const objectUrls = new Map<string, string>();

/** Files live in the browser's origin private file system, which persists across reloads. */
function openDirectory(): Promise<FileSystemDirectoryHandle> {
  return navigator.storage.getDirectory();
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function findFile(name: string): Promise<File | null> {
  const handle = await (await openDirectory()).getFileHandle(name).catch(ignoreNotFound);
  return handle?.getFile() ?? null;
}

function revokeObjectUrl(name: string): void {
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}

export const browserFiles: FilesAdapter = {
  async write(name, bytes) {
    const handle = await (await openDirectory()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
    revokeObjectUrl(name);
  },
  async read(name) {
    const file = await findFile(name);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  async getUri(name) {
    const file = await findFile(name);
    if (!file) return null;
    const url = objectUrls.get(name) ?? URL.createObjectURL(file);
    objectUrls.set(name, url);
    return url;
  },
  async remove(name) {
    await (await openDirectory()).removeEntry(name).catch(ignoreNotFound);
    revokeObjectUrl(name);
  },
  async listNames() {
    const names: string[] = [];
    for await (const name of (await openDirectory()).keys()) names.push(name);
    return names;
  },
};
