import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { Bounds, Position } from '@/lib/geo/position';
import type { Camera } from '@/lib/geo/viewport';

export type MapColorScheme = 'light' | 'dark';

export type MapExpression = readonly [
  '==' | 'all' | 'get' | 'geometry-type',
  ...(MapExpression | string)[],
];

/** The subset of a Mapbox Style Specification layer that the app uses. */
export interface MapLayer {
  id: string;
  type: 'fill' | 'line' | 'circle' | 'symbol';
  source: string;
  minzoom?: number;
  filter?: MapExpression;
  layout?: Record<string, unknown>;
  paint: Record<string, unknown>;
}

/** A view centered on a position. Views need no glyphs or sprites, so they also draw offline. */
export interface MapPin {
  id: string;
  position: Position;
  element: ReactElement;
}

export interface MapHandle {
  moveCamera: (camera: Camera, durationMs: number) => void;
}

/** The map is always north-up and unpitched, as `lib/geo/viewport` assumes. */
export interface MapViewProps {
  ref: Ref<MapHandle>;
  accessToken: string | null;
  colorScheme: MapColorScheme;
  /** Drawn where there is no base map. */
  backgroundColor: string;
  /** Changing to true retries a base map that failed to load. */
  isOnline: boolean;
  initialCamera: Camera;
  sources: Record<string, FeatureCollection>;
  /** Bottom layer first. Only `paint` may change while the map is mounted. */
  layers: MapLayer[];
  pins: MapPin[];
  /** Height of the controls that cover the bottom edge; the attribution stays above them. */
  bottomInset: number;
  onCameraChange: (camera: Camera) => void;
  onPress: (position: Position) => void;
  onLongPress: (position: Position) => void;
}

export interface TileRegionRequest {
  accessToken: string;
  name: string;
  bounds: Bounds;
  maxZoom: number;
  onProgress?: (fraction: number) => void;
}

export interface TileRegion {
  name: string;
  isComplete: boolean;
}

export interface MapAdapter {
  /** When true, `MapView` must not be mounted with a null `accessToken`. */
  requiresAccessToken: boolean;
  MapView: ComponentType<MapViewProps>;
  /** Replaces any region with the same name. Resolves when every tile is stored. */
  downloadRegion: (request: TileRegionRequest) => Promise<void>;
  listRegions: (accessToken: string) => Promise<TileRegion[]>;
  deleteRegion: (name: string) => Promise<void>;
}
