import type { Hydrant } from '@/api/generated/types.gen';
import { getDistanceMeters } from '@/lib/geo/distance';
import { unprojectPoint, type Viewport } from '@/lib/geo/viewport';

import { listNearestHydrants } from './hydrant-index';

export const HYDRANT_DOT_MIN_ZOOM = 12;
/** From this zoom, the hydrants nearest the center are also pins that show their flow. */
const HYDRANT_PIN_MIN_ZOOM = 15.5;
/** These bound the map's work, whatever the size of the department. */
const MAX_DOT_COUNT = 2_000;
const MAX_PIN_COUNT = 40;
/** Hydrants just outside the view are ready when a pan reveals them. */
const OVERSCAN_POINTS = 120;

interface VisibleHydrants {
  dots: Hydrant[];
  pins: Hydrant[];
}

export function listVisibleHydrants(
  hydrants: readonly Hydrant[],
  viewport: Viewport,
): VisibleHydrants {
  if (viewport.zoom < HYDRANT_DOT_MIN_ZOOM) return { dots: [], pins: [] };
  const corner = unprojectPoint(viewport, { x: -OVERSCAN_POINTS, y: -OVERSCAN_POINTS });
  const dots = listNearestHydrants(hydrants, viewport.center, {
    maxCount: MAX_DOT_COUNT,
    maxMeters: getDistanceMeters(viewport.center, corner),
  }).map(({ hydrant }) => hydrant);
  const pins = viewport.zoom < HYDRANT_PIN_MIN_ZOOM ? [] : dots.slice(0, MAX_PIN_COUNT);
  // A stable order keeps the native views from being remounted as the map pans.
  return { dots, pins: pins.sort((a, b) => (a.id < b.id ? -1 : 1)) };
}
