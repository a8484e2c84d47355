import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import type { KnownAddress } from '@/api/generated/types.gen';
import { useAdapters } from '@/hooks/use-adapters';
import { isSearchableAddress, useAddressLookup } from '@/hooks/use-address-lookup';
import { useIsOnline } from '@/hooks/use-is-online';
import { getPosition, type Position } from '@/lib/geo/position';

const LOOKUP_DELAY_MS = 250;

export interface LocationValue {
  address: string;
  lat: number | null;
  lon: number | null;
}

/** Where the position came from. Only one that came from the address changes with the address. */
type PositionSource = 'saved' | 'address' | 'device' | 'pin';

type LocationProblem = 'denied' | 'unavailable' | 'noMatch' | 'chooseMatch' | 'lookupOffline';

interface LocationInput {
  source: PositionSource;
  suggestions: KnownAddress[];
  problem: LocationProblem | null;
  isLocating: boolean;
  setAddress: (address: string) => void;
  selectSuggestion: (suggestion: KnownAddress) => void;
  setPin: (position: Position | null) => void;
  locateDevice: () => Promise<void>;
}

export function useLocationInput(
  value: LocationValue,
  onChange: (value: LocationValue) => void,
): LocationInput {
  const { location } = useAdapters();
  const isOnline = useIsOnline();
  const [source, setSource] = useState<PositionSource>('saved');
  /** The address to look up: empty until the user types, and again after choosing a suggestion. */
  const [typedAddress, setTypedAddress] = useState('');
  const [query, setQuery] = useState('');
  const [deviceStatus, setDeviceStatus] = useState<'locating' | 'denied' | 'unavailable' | null>(
    null,
  );
  const lookup = useAddressLookup(query);
  const hasPosition = getPosition(value) !== null;
  const result = query === typedAddress ? lookup.data : undefined;

  // A position fix can take seconds, during which the user may keep typing.
  const addressRef = useRef(value.address);
  useLayoutEffect(() => {
    addressRef.current = value.address;
  });

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedAddress), LOOKUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedAddress]);

  const applyMatch = useEffectEvent(({ lat, lon }: KnownAddress) => {
    if (source === 'address') onChange({ address: value.address, lat, lon });
  });
  useEffect(() => {
    if (result?.match) applyMatch(result.match);
  }, [result]);

  function setPosition(position: Position | null, nextSource: PositionSource): void {
    setSource(nextSource);
    setDeviceStatus(null);
    onChange({
      address: addressRef.current,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
    });
  }

  function findProblem(): LocationProblem | null {
    if (deviceStatus === 'denied' || deviceStatus === 'unavailable') return deviceStatus;
    if (hasPosition || !isSearchableAddress(typedAddress)) return null;
    if (!isOnline || lookup.isError) return 'lookupOffline';
    if (!result || result.match) return null;
    return result.suggestions.length > 0 ? 'chooseMatch' : 'noMatch';
  }

  const isMatchApplied = Boolean(result?.match) && source === 'address';
  return {
    source,
    suggestions: isMatchApplied || typedAddress === '' ? [] : (lookup.data?.suggestions ?? []),
    problem: findProblem(),
    isLocating: deviceStatus === 'locating',
    setAddress(address) {
      const followsAddress = !hasPosition || source === 'address';
      setTypedAddress(address);
      if (deviceStatus !== 'locating') setDeviceStatus(null);
      if (followsAddress) setSource('address');
      onChange(followsAddress ? { address, lat: null, lon: null } : { ...value, address });
    },
    selectSuggestion({ address, lat, lon }) {
      setTypedAddress('');
      setSource('address');
      onChange({ address, lat, lon });
    },
    setPin: (position) => setPosition(position, 'pin'),
    async locateDevice() {
      setDeviceStatus('locating');
      const fix = await location.getCurrentPosition();
      if (fix.status === 'granted') setPosition(fix.position, 'device');
      else setDeviceStatus(fix.status);
    },
  };
}
