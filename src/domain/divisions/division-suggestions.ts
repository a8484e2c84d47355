import { memoizeByState } from '@/domain/units/memoize-by-state';

import { findDivision } from './division-commands';

// These become names in the log, which is always in English.
const SUGGESTED_NAMES = [
  'Floor 1',
  'Floor 2',
  'Floor 3',
  'Roof',
  'Side A',
  'Side B',
  'Side C',
  'Side D',
  'Basement',
  'Medical group',
];
const FIRST_UPPER_FLOOR = 4;

export interface DivisionSuggestion {
  name: string;
  isCreated: boolean;
}

/**
 * A created name keeps its position, so a second tap cannot land on its neighbor. Each floor from
 * the third up adds a suggestion for the next.
 */
export const listDivisionSuggestions = memoizeByState((state): readonly DivisionSuggestion[] => {
  const names = [...SUGGESTED_NAMES];
  for (let floor = FIRST_UPPER_FLOOR; findDivision(state, `Floor ${floor - 1}`); floor += 1) {
    names.push(`Floor ${floor}`);
  }
  return names.map((name) => ({ name, isCreated: findDivision(state, name) !== undefined }));
});
