import type { IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';

import { findDivision } from './division-commands';

// These become names in the log, which is always in English.
const FIXED_SUGGESTIONS = [
  'Basement',
  'Roof',
  'Side A',
  'Side B',
  'Side C',
  'Side D',
  'Medical group',
];
const SUGGESTED_FLOOR_COUNT = 3;

function listNextFloors(state: IncidentState): string[] {
  const floors: string[] = [];
  for (let floorNumber = 1; floors.length < SUGGESTED_FLOOR_COUNT; floorNumber += 1) {
    if (!findDivision(state, `Floor ${floorNumber}`)) floors.push(`Floor ${floorNumber}`);
  }
  return floors;
}

/** Lists the usual division names that the incident does not have yet. */
export const listDivisionSuggestions = memoizeByState((state): readonly string[] => [
  ...listNextFloors(state),
  ...FIXED_SUGGESTIONS.filter((name) => !findDivision(state, name)),
]);
