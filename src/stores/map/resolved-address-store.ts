import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '@/lib/geo/position';
import type { FeatureStoreContext } from '@/stores/feature-store-context';

const STORAGE_KEY = 'resolvedAddresses';
const MAX_ADDRESS_COUNT = 50;

const resolvedAddressSchema = z.object({ address: z.string(), lat: z.number(), lon: z.number() });

export interface ResolvedAddressState {
  /** Most recently resolved first. */
  addresses: z.infer<typeof resolvedAddressSchema>[];
  /** A null `position` forgets the address. */
  setPosition: (address: string, position: Position | null) => void;
}

/** Remembers where the server found incidents' addresses, for when it cannot be asked again. */
export function createResolvedAddressStore({
  departmentServices: { storage },
}: FeatureStoreContext): StoreApi<ResolvedAddressState> {
  return createStore<ResolvedAddressState>((set, get) => ({
    addresses: storage.read(STORAGE_KEY, z.array(resolvedAddressSchema)) ?? [],
    setPosition(address, position) {
      const addresses = [
        ...(position ? [{ address, lat: position.lat, lon: position.lon }] : []),
        ...get().addresses.filter((other) => other.address !== address),
      ].slice(0, MAX_ADDRESS_COUNT);
      storage.tryWrite(STORAGE_KEY, addresses);
      set({ addresses });
    },
  }));
}
