import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { FilesAdapter } from '@/adapters/files/types';
import type { ReadonlyStore } from '@/lib/readonly-store';

import { StorageWriteError, type VersionedStorage } from '../storage/versioned-storage';

const photoFileSchema = z.object({
  incidentId: z.string(),
  /** `downloaded` is another device's photo; the rest are upload states of this device's own. */
  status: z.enum(['pending', 'uploaded', 'refused', 'downloaded']),
});

export type PhotoFile = z.infer<typeof photoFileSchema>;

export interface PhotoReference {
  incidentId: string;
  photoId: string;
}

/** The photo images on this device, and an index of them by photo id. */
export interface PhotoFiles {
  store: ReadonlyStore<{ files: ReadonlyMap<string, PhotoFile> }>;
  /** @throws {StorageWriteError} When the image or its index entry was not stored. */
  save(photoId: string, file: PhotoFile, bytes: Uint8Array): Promise<void>;
  setStatus(photoId: string, status: PhotoFile['status']): void;
  read(photoId: string): Promise<Uint8Array | null>;
  getUri(photoId: string): Promise<string | null>;
  remove(photoId: string): Promise<void>;
}

interface PhotoFilesDependencies {
  adapter: FilesAdapter;
  departmentId: string;
  storage: VersionedStorage;
  /** Rebuilds an index entry that is corrupt. */
  findIncidentId: (photoId: string) => string | undefined;
}

export function createPhotoFiles({
  adapter,
  departmentId,
  storage,
  findIncidentId,
}: PhotoFilesDependencies): PhotoFiles {
  const getFileName = (photoId: string): string => `photo-${departmentId}-${photoId}.jpg`;

  function readIndexEntry(photoId: string): [string, PhotoFile] {
    const file = storage.read(photoId, photoFileSchema);
    // Uploading is idempotent, so `pending` is the safe guess.
    return [photoId, file ?? { incidentId: findIncidentId(photoId) ?? '', status: 'pending' }];
  }

  const store = createStore(() => ({ files: new Map(storage.listKeys().map(readIndexEntry)) }));

  function setFile(photoId: string, file: PhotoFile | undefined): void {
    const files = new Map(store.getState().files);
    if (file) files.set(photoId, file);
    else files.delete(photoId);
    store.setState({ files });
  }

  return {
    store,
    async save(photoId, file, bytes) {
      const fileName = getFileName(photoId);
      try {
        await adapter.write(fileName, bytes);
        storage.write(photoId, file);
      } catch (cause) {
        await adapter.remove(fileName);
        throw new StorageWriteError(`Could not store ${bytes.length} bytes in ${fileName}`, {
          cause,
        });
      }
      setFile(photoId, file);
    },
    setStatus(photoId, status) {
      const file = store.getState().files.get(photoId);
      if (!file) return;
      storage.tryWrite(photoId, { ...file, status });
      setFile(photoId, { ...file, status });
    },
    read: (photoId) => adapter.read(getFileName(photoId)),
    getUri: (photoId) => adapter.getUri(getFileName(photoId)),
    async remove(photoId) {
      await adapter.remove(getFileName(photoId));
      storage.remove(photoId);
      setFile(photoId, undefined);
    },
  };
}
