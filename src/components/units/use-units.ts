import { useMemo } from 'react';

import type { Unit } from '@/api/generated';
import { filterBySearch, sortByName } from '@/domain/settings/search-records';
import { useSettings } from '@/hooks/use-settings';

/** Units in call sign order, retired ones included, that match `search`. */
export function useUnits(search: string): readonly Unit[] {
  const units = useSettings((settings) => settings.units);
  const sortedUnits = useMemo(() => sortByName(units, ({ callSign }) => callSign), [units]);
  return filterBySearch(sortedUnits, search, ({ callSign, type }) => `${callSign} ${type}`);
}
