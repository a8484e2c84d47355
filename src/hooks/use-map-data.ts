import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Hydrant, Preplan } from '@/api/generated/types.gen';
import { type District, getDistrict } from '@/domain/map/district';
import { listFeaturePositions, type Overlay } from '@/domain/map/overlays';

import { useAdapters } from './use-adapters';
import { useFeatureStores } from './use-feature-stores';
import { useSession } from './use-session';

const NO_HYDRANTS: readonly Hydrant[] = [];
const NO_PREPLANS: readonly Preplan[] = [];

export function useHydrants(): readonly Hydrant[] {
  return useStore(
    useFeatureStores().map.hydrants.store,
    ({ data }) => data?.hydrants ?? NO_HYDRANTS,
  );
}

export function usePreplans(): readonly Preplan[] {
  return useStore(
    useFeatureStores().map.preplans.store,
    ({ data }) => data?.preplans ?? NO_PREPLANS,
  );
}

/** The overlays whose files are on this device. */
export function useOverlays(): readonly Overlay[] {
  const preplans = usePreplans();
  const collections = useStore(
    useFeatureStores().map.preplanFiles,
    (state) => state.overlayCollections,
  );
  return useMemo(
    () =>
      preplans.flatMap(({ id, name, overlayType, fileId }) => {
        const collection = collections[fileId];
        return overlayType && collection ? [{ id, name, type: overlayType, collection }] : [];
      }),
    [preplans, collections],
  );
}

export function useDistrict(): District | null {
  const hydrants = useHydrants();
  const overlays = useOverlays();
  return useMemo(
    () => getDistrict([...hydrants, ...overlays.flatMap(listFeaturePositions)]),
    [hydrants, overlays],
  );
}

export function useIsMapAvailable(): boolean {
  const { requiresAccessToken } = useAdapters().map;
  const { mapboxAccessToken } = useSession();
  return !requiresAccessToken || Boolean(mapboxAccessToken);
}
