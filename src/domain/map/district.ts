import { getBoundsAround, getDistanceMeters } from '@/lib/geo/distance';
import type { Bounds, Position } from '@/lib/geo/position';

/** A mistyped coordinate must not stretch the district, or its download, across a continent. */
const MAX_RADIUS_METERS = 60_000;
const MARGIN_METERS = 1_000;

export interface District {
  center: Position;
  bounds: Bounds;
}

function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}

/** The area that a department's own map data covers, or null when it has none. */
export function getDistrict(positions: readonly Position[]): District | null {
  if (positions.length === 0) return null;
  const center = {
    lat: getMedian(positions.map(({ lat }) => lat)),
    lon: getMedian(positions.map(({ lon }) => lon)),
  };

  const bounds = getBoundsAround(center, MARGIN_METERS);
  const latMargin = bounds.north - center.lat;
  const lonMargin = bounds.east - center.lon;
  for (const position of positions) {
    if (getDistanceMeters(center, position) > MAX_RADIUS_METERS) continue;
    bounds.north = Math.max(bounds.north, position.lat + latMargin);
    bounds.south = Math.min(bounds.south, position.lat - latMargin);
    bounds.east = Math.max(bounds.east, position.lon + lonMargin);
    bounds.west = Math.min(bounds.west, position.lon - lonMargin);
  }
  return { center, bounds };
}
