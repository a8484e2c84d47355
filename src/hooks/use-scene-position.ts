import { useMemo } from 'react';

import { getPosition, type Position } from '@/lib/geo/position';

import { useAddressLookup } from './use-address-lookup';
import { useIncidentState } from './use-incident-state';

/** The incident's pin or, when it has none, the place that its address resolves to. */
export function useScenePosition(): Position | null {
  const incident = useIncidentState((state) => state.incident);
  const pinPosition = getPosition(incident);
  const match = useAddressLookup(pinPosition ? '' : incident.address).data?.match;
  const { lat = null, lon = null } = pinPosition ?? match ?? {};
  return useMemo(() => getPosition({ lat, lon }), [lat, lon]);
}
