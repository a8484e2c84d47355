import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBoundsAround } from '@/lib/geo/distance';
import type { Bounds, Position } from '@/lib/geo/position';
import type { FeatureStoreContext } from '@/stores/feature-store-context';

const DISTRICT_REGION_NAME = 'district';
const INCIDENT_REGION_PREFIX = 'incident ';
const RECENT_REGIONS_KEY = 'recentTileRegions';

/** These keep a device under Mapbox's limit of 750 tile packs. */
const DISTRICT_MAX_ZOOM = 14;
const INCIDENT_MAX_ZOOM = 16;
const INCIDENT_RADIUS_METERS = 1_500;
const MAX_INCIDENT_REGION_COUNT = 4;

export interface TileState {
  districtStatus: 'absent' | 'downloading' | 'stored' | 'failed';
  /** From 0 to 1 while downloading. */
  districtProgress: number;
  downloadDistrict: (bounds: Bounds) => Promise<void>;
  deleteDistrict: () => Promise<void>;
  /** Best effort: after a failure, the next call for the same area tries again. */
  cacheIncidentArea: (position: Position) => Promise<void>;
}

/** Base map tiles stored for offline use. Without a Mapbox token there are none. */
export function createTileStore({
  adapters: { map },
  departmentServices,
}: FeatureStoreContext): StoreApi<TileState> {
  const { storage, getSession } = departmentServices;
  const pendingRegionNames = new Set<string>();

  async function isRegionStored(accessToken: string, name: string): Promise<boolean> {
    const regions = await map.listRegions(accessToken);
    return regions.some((region) => region.name === name && region.isComplete);
  }

  async function deleteOldIncidentRegions(accessToken: string, currentName: string): Promise<void> {
    const previousNames = storage.read(RECENT_REGIONS_KEY, z.array(z.string())) ?? [];
    const recentNames = [...new Set([currentName, ...previousNames])].slice(
      0,
      MAX_INCIDENT_REGION_COUNT,
    );
    storage.tryWrite(RECENT_REGIONS_KEY, recentNames);
    for (const { name } of await map.listRegions(accessToken)) {
      if (name.startsWith(INCIDENT_REGION_PREFIX) && !recentNames.includes(name))
        await map.deleteRegion(name);
    }
  }

  async function cacheIncidentArea(position: Position): Promise<void> {
    const accessToken = getSession().mapboxAccessToken;
    // Rounding to about 1 km lets nearby incidents, and a moved pin, share one region.
    const center = { lat: Number(position.lat.toFixed(2)), lon: Number(position.lon.toFixed(2)) };
    const name = `${INCIDENT_REGION_PREFIX}${center.lat},${center.lon}`;
    if (!accessToken || pendingRegionNames.has(name)) return;

    pendingRegionNames.add(name);
    try {
      await deleteOldIncidentRegions(accessToken, name);
      if (await isRegionStored(accessToken, name)) return;
      const bounds = getBoundsAround(center, INCIDENT_RADIUS_METERS);
      await map.downloadRegion({ accessToken, name, bounds, maxZoom: INCIDENT_MAX_ZOOM });
    } catch {
      // The map works without tiles, so a commander is not interrupted.
    } finally {
      pendingRegionNames.delete(name);
    }
  }

  const store = createStore<TileState>((set, get) => ({
    districtStatus: 'absent',
    districtProgress: 0,
    cacheIncidentArea,
    async downloadDistrict(bounds) {
      const accessToken = getSession().mapboxAccessToken;
      if (!accessToken || get().districtStatus === 'downloading') return;
      set({ districtStatus: 'downloading', districtProgress: 0 });
      try {
        await map.downloadRegion({
          accessToken,
          name: DISTRICT_REGION_NAME,
          bounds,
          maxZoom: DISTRICT_MAX_ZOOM,
          onProgress: (districtProgress) => set({ districtProgress }),
        });
        set({ districtStatus: 'stored' });
      } catch {
        set({ districtStatus: 'failed' });
      }
    },
    async deleteDistrict() {
      await map.deleteRegion(DISTRICT_REGION_NAME);
      set({ districtStatus: 'absent' });
    },
  }));

  async function restoreDistrictStatus(): Promise<void> {
    const accessToken = getSession().mapboxAccessToken;
    if (!accessToken) return;
    const isStored = await isRegionStored(accessToken, DISTRICT_REGION_NAME).catch(() => false);
    if (isStored) store.setState({ districtStatus: 'stored' });
  }

  void restoreDistrictStatus();
  return store;
}
