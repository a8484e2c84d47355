import type { Hydrant } from '@/api/generated/types.gen';

export const HYDRANT_FILTERS = ['all', 'outOfService', 'untested'] as const;

export type HydrantFilter = (typeof HYDRANT_FILTERS)[number];

const FILTER_PREDICATES: Record<HydrantFilter, (hydrant: Hydrant) => boolean> = {
  all: () => true,
  outOfService: (hydrant) => !hydrant.isInService,
  untested: (hydrant) => hydrant.gpm === null,
};

/** Keeps the hydrants whose label, address or comment contains every word of `query`. */
export function searchHydrants(
  hydrants: readonly Hydrant[],
  query: string,
  filter: HydrantFilter,
): Hydrant[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  const matches = hydrants.filter(FILTER_PREDICATES[filter]);
  if (words.length === 0) return matches;
  return matches.filter(({ label, address, comment }) => {
    const text = `${label} ${address} ${comment}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
