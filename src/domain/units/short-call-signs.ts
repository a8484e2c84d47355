import type { IncidentState } from '@/domain/log/types';
import { groupBy } from '@/lib/group-by';

import { abbreviateCallSign } from './call-sign';
import { memoizeByState } from './memoize-by-state';
import { listActiveUnits } from './unit-summary';

const MAX_LETTER_COUNT = 3;

/** Maps each call sign to its shortest abbreviation that none of the others shares. */
export function abbreviateDistinctly(
  callSigns: readonly string[],
  letterCount = 1,
): [string, string][] {
  if (letterCount > MAX_LETTER_COUNT) return callSigns.map((callSign) => [callSign, callSign]);
  const groups = groupBy(callSigns, (callSign) => abbreviateCallSign(callSign, letterCount));
  return [...groups].flatMap(([abbreviation, group]): [string, string][] =>
    group.length > 1
      ? abbreviateDistinctly(group, letterCount + 1)
      : group.map((callSign) => [callSign, abbreviation]),
  );
}

const getShortCallSigns = memoizeByState(
  (state) => new Map(abbreviateDistinctly(listActiveUnits(state).map(({ callSign }) => callSign))),
);

/** "B1" for Brush 1, or "Br1" while Battalion 1 is on the incident too. */
export function getShortCallSign(state: IncidentState, callSign: string): string {
  return getShortCallSigns(state).get(callSign) ?? callSign;
}
