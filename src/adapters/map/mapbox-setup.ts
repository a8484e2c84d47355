import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { MapColorScheme } from './types';

/** Both styles read the same tilesets, so their offline packs share tiles on disk. */
export const STYLE_URLS: Record<MapColorScheme, string> = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

let configuredToken: string | undefined;

/**
 * Android creates a whole map view to change the telemetry setting. That throws without a token
 * and is costly, so it comes second and happens once for each token.
 */
export async function configureMapbox(accessToken: string): Promise<void> {
  if (accessToken === configuredToken) return;
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
  configuredToken = accessToken;
}

/** A style that loads with no network, so that the app's layers have a style to attach to. */
export function buildBundledStyle(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
    ],
  });
}
