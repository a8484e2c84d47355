import type { Position } from '@/lib/geo/position';

import { getGridPosition, type Intersection } from './grid';

export const ALDER_AT_FOURTH: Intersection = { avenueIndex: 4, streetIndex: 6 };

/** Where the demo's incidents happen. */
export const DEMO_LOCATIONS = {
  '418 Alder Street': getGridPosition(ALDER_AT_FOURTH, 100.6, -22),
  'Route 9 north, mile 42': getGridPosition({ avenueIndex: 13, streetIndex: 2 }, 0, 40),
  '77 Mill Road': getGridPosition({ avenueIndex: 0, streetIndex: 11 }, 119.5, 22),
  'Ridge Trail parking area': getGridPosition({ avenueIndex: 2, streetIndex: 0 }, 70, -30),
  '1260 Harbor Avenue': getGridPosition({ avenueIndex: 12, streetIndex: 12 }, 110, 24),
  '35 Cedar Court': getGridPosition({ avenueIndex: 0, streetIndex: 8 }, 62.8, 22),
} satisfies Record<string, Position>;

/** A position near 418 Alder Street, in meters up Alder Street and north of it from 4th Avenue. */
export function getAlderScenePosition(along: number, across: number): Position {
  return getGridPosition(ALDER_AT_FOURTH, along, across);
}
