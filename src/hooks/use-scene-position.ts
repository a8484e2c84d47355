import { useEffect, useMemo } from 'react';

import { getPosition, type Position } from '@/lib/geo/position';

import { useAddressLookup } from './use-address-lookup';
import { useFeatureStores } from './use-feature-stores';
import { useIncidentState } from './use-incident-state';
import { useStoreSelector } from './use-store-selector';

/** The incident's pin or, when it has none, the place that its address last resolved to. */
export function useScenePosition(): Position | null {
  const incident = useIncidentState((state) => state.incident);
  const pinPosition = getPosition(incident);
  const address = pinPosition ? '' : incident.address;
  const lookup = useAddressLookup(address).data;
  const { resolvedAddresses } = useFeatureStores().map;
  const resolvedPosition = useStoreSelector(resolvedAddresses, ({ addresses }) =>
    addresses.find((resolved) => resolved.address === address),
  );

  useEffect(() => {
    if (lookup) resolvedAddresses.getState().setPosition(address, lookup.match);
  }, [address, lookup, resolvedAddresses]);

  const { lat = null, lon = null } = pinPosition ?? resolvedPosition ?? {};
  return useMemo(() => getPosition({ lat, lon }), [lat, lon]);
}
