import * as Location from 'expo-location';

import type { LocationAdapter, LocationResult } from './types';

const FIX_TIMEOUT_MS = 10_000;

/** A vehicle may be moving, so a cached fix must be recent and accurate. */
const CACHED_FIX_OPTIONS = { maxAge: 5_000, requiredAccuracy: 50 };

/** `getCurrentPositionAsync` has no timeout option and can stay pending indoors. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getCurrentPosition(): Promise<LocationResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const fix =
      (await Location.getLastKnownPositionAsync(CACHED_FIX_OPTIONS)) ?? (await requestFix());
    if (!fix) return { status: 'unavailable' };
    return { status: 'granted', position: { lat: fix.coords.latitude, lon: fix.coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export const nativeLocation: LocationAdapter = { getCurrentPosition };
