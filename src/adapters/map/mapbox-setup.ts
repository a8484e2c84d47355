import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { MapColorScheme } from './types';

/** Both styles read the same tilesets, so their offline packs share tiles on disk. */
export const STYLE_URLS: Record<MapColorScheme, string> = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

/** Android creates a map view to change the telemetry setting, which throws without a token. */
export async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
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
