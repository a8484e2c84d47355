import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Hydrant } from '@/api/generated/types.gen';
import { getDistanceMeters } from '@/lib/geo/distance';
import type { Position } from '@/lib/geo/position';

export interface HydrantDistance {
  hydrant: Hydrant;
  meters: number;
}

interface NearestQuery {
  maxCount: number;
  maxMeters?: number;
  predicate?: (hydrant: Hydrant) => boolean;
}

export interface WaterSupply {
  /** The nearest hydrant that is in service. */
  nearest: HydrantDistance | null;
  /** Set when the very nearest hydrant is out of service, which the user must be told. */
  outOfService: HydrantDistance | null;
}

const indexesByList = new WeakMap<readonly Hydrant[], KDBush>();

/** Builds a k-d tree on first use and keeps it for as long as the list lives. */
function getIndex(hydrants: readonly Hydrant[]): KDBush {
  const cachedIndex = indexesByList.get(hydrants);
  if (cachedIndex) return cachedIndex;
  const index = new KDBush(hydrants.length);
  for (const { lat, lon } of hydrants) index.add(lon, lat);
  indexesByList.set(hydrants, index.finish());
  return index;
}

/** Lists hydrants in order of distance from `position`. */
export function listNearestHydrants(
  hydrants: readonly Hydrant[],
  position: Position,
  { maxCount, maxMeters = Infinity, predicate = () => true }: NearestQuery,
): HydrantDistance[] {
  if (hydrants.length === 0) return [];
  const isAccepted = (index: number): boolean => {
    const hydrant = hydrants[index];
    return hydrant !== undefined && predicate(hydrant);
  };
  return around(
    getIndex(hydrants),
    position.lon,
    position.lat,
    maxCount,
    maxMeters / 1_000,
    isAccepted,
  ).flatMap((index) => {
    const hydrant = hydrants[index];
    return hydrant ? [{ hydrant, meters: getDistanceMeters(position, hydrant) }] : [];
  });
}

export function findWaterSupply(hydrants: readonly Hydrant[], position: Position): WaterSupply {
  const [closest = null] = listNearestHydrants(hydrants, position, { maxCount: 1 });
  if (!closest || closest.hydrant.isInService) return { nearest: closest, outOfService: null };

  const [nearestInService = null] = listNearestHydrants(hydrants, position, {
    maxCount: 1,
    predicate: (hydrant) => hydrant.isInService,
  });
  return { nearest: nearestInService, outOfService: closest };
}
