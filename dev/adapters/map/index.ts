import type { MapAdapter, TileRegionRequest } from '@/adapters/map/types';

import { isSimulated } from '../simulated-conditions';
import { MapLibreView } from './maplibre-view';

const STALLED_PROGRESS = 0.4;

function downloadRegion({ name, onProgress }: TileRegionRequest): Promise<void> {
  if (isSimulated('tileDownloadStalls')) return new Promise(() => onProgress?.(STALLED_PROGRESS));
  return Promise.reject(new Error(`region ${name} cannot be downloaded in the browser preview`));
}

/** Draws the app's own layers and pins with MapLibre. It has no base map, so it stores no tiles. */
export const browserMap: MapAdapter = {
  requiresAccessToken: isSimulated('mapNeedsToken'),
  MapView: MapLibreView,
  downloadRegion,
  listRegions: () => Promise.resolve([]),
  deleteRegion: () => Promise.resolve(),
};
