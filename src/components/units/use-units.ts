import { useMemo } from 'react';

import type { Unit } from '@/api/generated';
import { filterBySearch, sortByName } from '@/domain/settings/search-records';
import { abbreviateDistinctly } from '@/domain/units/short-call-signs';
import { useSettings } from '@/hooks/use-settings';

/** Units in call sign order, retired ones included, that match `search`. */
export function useUnits(search: string): readonly Unit[] {
  const units = useSettings((settings) => settings.units);
  const sortedUnits = useMemo(() => sortByName(units, ({ callSign }) => callSign), [units]);
  return filterBySearch(sortedUnits, search, ({ callSign, type }) => `${callSign} ${type}`);
}

/** Maps each unit's call sign to an abbreviation that no other unit of the department shares. */
export function useShortCallSigns(): ReadonlyMap<string, string> {
  const units = useSettings((settings) => settings.units);
  return useMemo(
    () => new Map(abbreviateDistinctly(units.map(({ callSign }) => callSign))),
    [units],
  );
}
