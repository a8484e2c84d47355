import { deleteRegion, downloadRegion, listRegions } from './mapbox-regions';
import { MapboxView } from './mapbox-view';
import type { MapAdapter } from './types';

export const nativeMap: MapAdapter = {
  requiresAccessToken: true,
  MapView: MapboxView,
  downloadRegion,
  listRegions,
  deleteRegion,
};
