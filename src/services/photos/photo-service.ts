import type { FilesAdapter } from '@/adapters/files/types';
import type { ApiClient } from '@/api/client';
import { getResponseBytes } from '@/api/download';
import { getPermanentError } from '@/api/errors';
import { getPhotoImage, uploadPhotoImage } from '@/api/generated/sdk.gen';
import type { LogEntry } from '@/api/generated/types.gen';
import { addPhoto, type AddPhotoInput } from '@/domain/photos/photos';
import { waitForEvent } from '@/lib/async';

import type { Connection } from '../connection/connection';
import { runRetryLoop } from '../connection/retry-loop';
import type { EntryCache } from '../incidents/entry-cache';
import type { EntryWriter } from '../incidents/entry-writer';
import type { IncidentLogs } from '../incidents/incident-logs';
import type { WriteQueue } from '../queue/write-queue';
import type { VersionedStorage } from '../storage/versioned-storage';
import { createPhotoFiles, type PhotoFiles, type PhotoReference } from './photo-files';

const TRANSFER_TIMEOUT_MS = 120_000;

/** Stores, uploads and downloads photo images. Uploads run apart from the log and never delay it. */
export interface PhotoService {
  files: PhotoFiles;
  /** Stores the image, then writes its entry. @throws When either was not stored. */
  add(
    incidentId: string,
    photo: Omit<AddPhotoInput, 'photoId'>,
    jpeg: Uint8Array,
  ): Promise<LogEntry | null>;
  /** Downloads the image unless the device has it. Resolves to null while the server has none. */
  loadUri(reference: PhotoReference, signal?: AbortSignal): Promise<string | null>;
  /** Queues this device's own images again, after a database restore. */
  requeueUploads(): void;
}

interface PhotoDependencies {
  cache: EntryCache;
  client: ApiClient;
  connection: Connection;
  departmentId: string;
  filesAdapter: FilesAdapter;
  incidents: IncidentLogs;
  queue: WriteQueue;
  storage: VersionedStorage;
  writer: EntryWriter;
  createId: () => string;
}

export function startPhotoService(
  dependencies: PhotoDependencies,
  signal: AbortSignal,
): PhotoService {
  const { cache, client, connection, incidents, queue, writer, createId } = dependencies;
  const files = createPhotoFiles({
    ...dependencies,
    adapter: dependencies.filesAdapter,
    findIncidentId: (photoId) =>
      cache.listIncidentIds().find((id) => incidents.loadState(id)?.records.photo.has(photoId)),
  });
  /** Photos whose image is stored and whose entry is not yet. */
  const addingIds = new Set<string>();
  let lastDownload: Promise<void> = Promise.resolve();

  async function findUri(photoId: string): Promise<string | null> {
    return files.store.getState().files.has(photoId) ? files.getUri(photoId) : null;
  }

  async function downloadImage(path: PhotoReference, loadSignal?: AbortSignal): Promise<void> {
    try {
      const options = { client, path, signal: loadSignal, timeout: TRANSFER_TIMEOUT_MS };
      const response = await getPhotoImage({ ...options, responseType: 'arraybuffer' });
      const bytes = getResponseBytes(response);
      await files.save(path.photoId, { incidentId: path.incidentId, status: 'downloaded' }, bytes);
    } catch (error) {
      if (getPermanentError(error)?.status !== 404) throw error;
    }
  }

  async function uploadImage(path: PhotoReference, stepSignal: AbortSignal): Promise<void> {
    const bytes = await files.read(path.photoId);
    if (!bytes) return files.remove(path.photoId);
    try {
      // React Native cannot build a Blob from bytes, and its XMLHttpRequest sends an ArrayBuffer.
      const body = Uint8Array.from(bytes).buffer as unknown as Blob;
      await uploadPhotoImage({
        client,
        path,
        body,
        signal: stepSignal,
        timeout: TRANSFER_TIMEOUT_MS,
      });
      files.setStatus(path.photoId, 'uploaded');
    } catch (error) {
      const permanentError = getPermanentError(error);
      if (!permanentError) throw error;
      const isIncidentDeleted = permanentError.status === 404 && !cache.getSummary(path.incidentId);
      if (isIncidentDeleted) return files.remove(path.photoId);
      files.setStatus(path.photoId, 'refused');
    }
  }

  /** Uploads one image whose entry the server has, or removes one that nothing shows any more. */
  async function runStep(stepSignal: AbortSignal): Promise<void> {
    for (const [photoId, { incidentId, status }] of files.store.getState().files) {
      if (queue.has(photoId) || addingIds.has(photoId)) continue;
      if (status === 'pending') return uploadImage({ incidentId, photoId }, stepSignal);
      // A refused image exists nowhere else, so it outlives its incident's cached log.
      if (status !== 'refused' && !cache.getSummary(incidentId)) return files.remove(photoId);
    }
    const sources = [files.store, queue.store, incidents.store].map((store) => store.subscribe);
    return waitForEvent(sources, stepSignal);
  }

  void runRetryLoop(runStep, connection, signal);

  return {
    files,
    async add(incidentId, photo, jpeg) {
      const photoId = createId();
      addingIds.add(photoId);
      try {
        await files.save(photoId, { incidentId, status: 'pending' }, jpeg);
        return writer.runCommand(incidentId, addPhoto, { ...photo, photoId });
      } finally {
        addingIds.delete(photoId);
        if (!queue.has(photoId)) await files.remove(photoId);
      }
    },
    async loadUri(reference, loadSignal) {
      const uri = await findUri(reference.photoId);
      if (uri) return uri;
      // A phone opens about five connections to a host, and a grid of photos would take them all.
      const download = lastDownload.then(() => downloadImage(reference, loadSignal));
      lastDownload = download.catch(() => undefined);
      await download;
      return findUri(reference.photoId);
    },
    requeueUploads() {
      for (const [photoId, { status }] of files.store.getState().files) {
        if (status !== 'downloaded') files.setStatus(photoId, 'pending');
      }
    },
  };
}
