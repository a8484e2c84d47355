import type { FilesAdapter } from '@/adapters/files/types';
import type { ApiClient } from '@/api/client';

import type { ServerClock } from './clock/server-clock';
import type { Connection } from './connection/connection';
import { createEntryCache, type EntryCache } from './incidents/entry-cache';
import { createEntryWriter, type EntryWriter } from './incidents/entry-writer';
import { createIncidentDownloader, type IncidentDownloader } from './incidents/incident-downloader';
import { createIncidentLogs, type IncidentLogs } from './incidents/incident-logs';
import { createWriteAccess, type WriteAccess } from './incidents/write-access';
import { type PhotoService, startPhotoService } from './photos/photo-service';
import { runUploader } from './queue/uploader';
import { createWriteQueue, type WriteQueue } from './queue/write-queue';
import { createWriteReview, type WriteReview } from './queue/write-review';
import {
  type CachedResource,
  openCachedResource,
  type ResourceDefinition,
} from './resources/cached-resource';
import {
  createSettingsResource,
  SETTINGS_RESOURCE,
  type SettingsResource,
} from './resources/settings-resource';
import type { Session } from './session/session-storage';
import type { VersionedStorage } from './storage/versioned-storage';
import { startSyncLoop, type SyncLoop } from './sync/sync-loop';
import { createSyncPosition } from './sync/sync-position';

/** The services of one signed-in session. Their stored data outlives it. */
export interface DepartmentServices {
  cache: EntryCache;
  downloader: IncidentDownloader;
  incidents: IncidentLogs;
  photos: PhotoService;
  queue: WriteQueue;
  resources: { open<Data>(definition: ResourceDefinition<Data>): CachedResource<Data> };
  review: WriteReview;
  settings: SettingsResource;
  /** Scoped to this server and department. */
  storage: VersionedStorage;
  sync: SyncLoop;
  writeAccess: WriteAccess;
  writer: EntryWriter;
  getSession(): Session;
  /** Aborts at sign-out. */
  signal: AbortSignal;
}

interface DepartmentDependencies {
  client: ApiClient;
  clock: ServerClock;
  connection: Connection;
  filesAdapter: FilesAdapter;
  storage: VersionedStorage;
  createId: () => string;
  getDeviceTime: () => number;
  getSession: () => Session;
}

/** Loads the department's queue and cache, then uploads and syncs until `signal` aborts. */
export function createDepartmentServices(
  dependencies: DepartmentDependencies,
  signal: AbortSignal,
): DepartmentServices {
  const { client, clock, connection, storage, createId, getSession } = dependencies;

  const queue = createWriteQueue(storage.createScope('queue'), createId);
  const cache = createEntryCache(storage.createScope('incidents'));
  const syncPosition = createSyncPosition(storage.createScope('sync'), cache);
  const incidents = createIncidentLogs(cache, queue, clock);
  const review = createWriteReview(queue, incidents);
  const downloader = createIncidentDownloader(client, cache, incidents);
  const commonDependencies = {
    ...dependencies,
    queue,
    cache,
    syncPosition,
    incidents,
    review,
    downloader,
    getMember: () => getSession().member,
  };

  const { department } = getSession();
  const writer = createEntryWriter(commonDependencies);
  const photoStorage = storage.createScope('photos');
  const photos = startPhotoService(
    { ...commonDependencies, writer, departmentId: department.id, storage: photoStorage },
    signal,
  );
  const sync = startSyncLoop(
    { ...commonDependencies, onRestoreDetected: photos.requeueUploads },
    signal,
  );
  const resourceDependencies = {
    client,
    connection,
    sync,
    storage: storage.createScope('resources'),
  };
  const resources: DepartmentServices['resources'] = {
    open: (definition) => openCachedResource(definition, resourceDependencies, signal),
  };
  const settings = createSettingsResource(resources.open(SETTINGS_RESOURCE), queue, department);
  void runUploader(
    { ...commonDependencies, onRequestAccepted: settings.applyAcceptedRequest },
    signal,
  );

  return {
    cache,
    downloader,
    incidents,
    photos,
    queue,
    resources,
    review,
    settings,
    storage,
    sync,
    writeAccess: createWriteAccess(connection, incidents, signal),
    writer,
    getSession,
    signal,
  };
}
