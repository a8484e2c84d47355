import type { MapAdapter } from '@/adapters/map/types';

import { isSimulated } from '../simulated-conditions';
import { MapLibreView } from './maplibre-view';

/** Draws the app's own layers and pins with MapLibre. It has no base map, so it stores no tiles. */
export const browserMap: MapAdapter = {
  requiresAccessToken: isSimulated('mapNeedsToken'),
  MapView: MapLibreView,
  downloadRegion: ({ name }) =>
    Promise.reject(new Error(`region ${name} cannot be downloaded in the browser preview`)),
  listRegions: () => Promise.resolve([]),
  deleteRegion: () => Promise.resolve(),
};
