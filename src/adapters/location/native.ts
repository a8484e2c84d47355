import * as Location from 'expo-location';

import type { FixOptions, LocationAdapter, LocationResult } from './types';

/** A vehicle may be moving, so a cached fix must be recent. */
const DEFAULT_FIX_OPTIONS: FixOptions = { maxAgeMs: 5_000, timeoutMs: 10_000 };
const REQUIRED_ACCURACY_METERS = 50;

/** `getCurrentPositionAsync` has no timeout option and can stay pending indoors. */
function requestFix(timeoutMs: number): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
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

async function getCurrentPosition({
  maxAgeMs,
  timeoutMs,
}: FixOptions = DEFAULT_FIX_OPTIONS): Promise<LocationResult> {
  try {
    if (!(await ensurePermission())) return { status: 'denied' };

    const cachedFix = await Location.getLastKnownPositionAsync({
      maxAge: maxAgeMs,
      requiredAccuracy: REQUIRED_ACCURACY_METERS,
    });
    const fix = cachedFix ?? (await requestFix(timeoutMs));
    if (!fix) return { status: 'unavailable' };
    return { status: 'granted', position: { lat: fix.coords.latitude, lon: fix.coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export const nativeLocation: LocationAdapter = { getCurrentPosition };
