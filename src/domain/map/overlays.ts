import type { Feature, FeatureCollection, Geometry, Position as Coordinates } from 'geojson';

import type { OverlayType } from '@/api/generated/types.gen';
import type { Position } from '@/lib/geo/position';

export interface Overlay {
  id: string;
  name: string;
  type: OverlayType;
  collection: FeatureCollection;
}

/** Ray casting: a point is inside when a ray from it crosses the ring an odd number of times. */
function isInsideRing({ lat, lon }: Position, ring: Coordinates[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index += 1) {
    const [lonA = 0, latA = 0] = ring[index - 1] ?? [];
    const [lonB = 0, latB = 0] = ring[index] ?? [];
    const spansLat = latA > lat !== latB > lat;
    if (spansLat && lon < lonA + ((lat - latA) / (latB - latA)) * (lonB - lonA))
      isInside = !isInside;
  }
  return isInside;
}

function listPolygons(geometry: Geometry): Coordinates[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Returns the building outline that contains `position`. */
export function findBuilding(
  overlays: readonly Overlay[],
  position: Position,
): Feature | undefined {
  return overlays
    .filter((overlay) => overlay.type === 'buildings')
    .flatMap((overlay) => overlay.collection.features)
    .find(({ geometry }) =>
      listPolygons(geometry).some(([outline = []]) => isInsideRing(position, outline)),
    );
}

/** Returns one vertex of each feature, which is enough to estimate an overlay's extent. */
export function listFeaturePositions({ collection }: Overlay): Position[] {
  return collection.features.flatMap(({ geometry }) => {
    if (geometry.type === 'GeometryCollection') return [];
    const [lon, lat] = [geometry.coordinates].flat(4);
    return lon === undefined || lat === undefined ? [] : [{ lat, lon }];
  });
}
