import { isAxiosError } from 'axios';
import type { FeatureCollection } from 'geojson';
import { createStore } from 'zustand/vanilla';

import { getResponseBytes } from '@/api/download';
import { getPreplanFile } from '@/api/generated/sdk.gen';
import type { Preplan, PreplanList } from '@/api/generated/types.gen';
import { waitForEvent } from '@/lib/async';
import type { ReadonlyStore } from '@/lib/readonly-store';
import { runRetryLoop } from '@/services/connection/retry-loop';
import type { CachedResource } from '@/services/resources/cached-resource';
import type { FeatureStoreContext } from '@/stores/feature-store-context';

const DOWNLOAD_TIMEOUT_MS = 300_000;

/** The files that this device holds, by `fileId`. */
export interface PreplanFileState {
  planUris: Record<string, string>;
  overlayCollections: Record<string, FeatureCollection>;
}

/** Keeps a copy of every building plan and overlay on the device, and removes stale copies. */
export function createPreplanFileStore(
  { adapters: { files }, services, departmentServices, signal }: FeatureStoreContext,
  preplans: CachedResource<PreplanList>,
): ReadonlyStore<PreplanFileState> {
  const store = createStore<PreplanFileState>(() => ({ planUris: {}, overlayCollections: {} }));
  const namePrefix = `preplan-${departmentServices.getSession().department.id}-`;
  let syncedList: PreplanList | undefined;

  function getFileName({ fileId, kind }: Preplan): string {
    return `${namePrefix}${fileId}.${kind === 'plan' ? 'pdf' : 'geojson'}`;
  }

  function isLoaded({ fileId }: Preplan): boolean {
    const { planUris, overlayCollections } = store.getState();
    return fileId in planUris || fileId in overlayCollections;
  }

  async function loadStoredFile(preplan: Preplan): Promise<void> {
    const { fileId } = preplan;
    if (preplan.kind === 'plan') {
      const uri = await files.getUri(getFileName(preplan));
      if (uri) store.setState(({ planUris }) => ({ planUris: { ...planUris, [fileId]: uri } }));
      return;
    }
    const bytes = await files.read(getFileName(preplan));
    if (!bytes) return;
    // The server validated this GeoJSON when it was uploaded.
    const collection: FeatureCollection = JSON.parse(new TextDecoder().decode(bytes));
    store.setState((state) => ({
      overlayCollections: { ...state.overlayCollections, [fileId]: collection },
    }));
  }

  async function downloadFile(preplan: Preplan, stepSignal: AbortSignal): Promise<void> {
    const response = await getPreplanFile({
      client: services.apiClient,
      path: { preplanId: preplan.id },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      signal: stepSignal,
    });
    await files.write(getFileName(preplan), getResponseBytes(response));
    await loadStoredFile(preplan);
  }

  async function removeStaleFiles(listedPreplans: Preplan[]): Promise<void> {
    const listedNames = new Set(listedPreplans.map(getFileName));
    for (const name of await files.listNames()) {
      if (name.startsWith(namePrefix) && !listedNames.has(name)) await files.remove(name);
    }
  }

  async function syncFiles(stepSignal: AbortSignal): Promise<void> {
    const list = preplans.store.getState().data;
    if (!list || list === syncedList) return waitForEvent([preplans.store.subscribe], stepSignal);

    // Overlays come first: they are small, and they are the map when there are no tiles.
    const listedPreplans = (['overlay', 'plan'] as const).flatMap((kind) =>
      list.preplans.filter((preplan) => preplan.kind === kind),
    );
    for (const preplan of listedPreplans.filter((item) => !isLoaded(item))) {
      // A copy that cannot be read stays unloaded, and is downloaded again below.
      await loadStoredFile(preplan).catch(() => undefined);
    }
    await removeStaleFiles(listedPreplans);
    for (const preplan of listedPreplans.filter((item) => !isLoaded(item))) {
      await downloadFile(preplan, stepSignal).catch((error: unknown) => {
        // Only a failed request is retried. Downloading again would not help a full disk.
        if (isAxiosError(error)) throw error;
      });
    }
    syncedList = list;
  }

  void runRetryLoop(syncFiles, services.connection, signal);
  return store;
}
