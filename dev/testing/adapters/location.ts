import type { LocationAdapter, LocationResult } from '@/adapters/location/types';

export interface TestLocation extends LocationAdapter {
  setResult: (result: LocationResult) => void;
}

export function createTestLocation(): TestLocation {
  let currentResult: LocationResult = { status: 'unavailable' };
  return {
    getCurrentPosition: () => Promise.resolve(currentResult),
    setResult: (result) => {
      currentResult = result;
    },
  };
}
