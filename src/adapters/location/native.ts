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

/** On Android, even a request for a granted permission can send the app to the background. */
async function ensurePermission(): Promise<boolean> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

async function getCurrentPosition(): Promise<LocationResult> {
  try {
    if (!(await ensurePermission())) return { status: 'denied' };

    const fix =
      (await Location.getLastKnownPositionAsync(CACHED_FIX_OPTIONS)) ?? (await requestFix());
    if (!fix) return { status: 'unavailable' };
    return { status: 'granted', position: { lat: fix.coords.latitude, lon: fix.coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export const nativeLocation: LocationAdapter = { getCurrentPosition };
