import type { MeasuredLine } from '@/domain/map/measurement';

import type { Placement } from './placement';

/** What a touch on the map does. */
export type MapMode =
  | { type: 'browse'; selectedId?: string }
  | { type: 'measure'; line: MeasuredLine | null }
  | { type: 'place'; placement: Placement };

export const BROWSE_MODE: MapMode = { type: 'browse' };
