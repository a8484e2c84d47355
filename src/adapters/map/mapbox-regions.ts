import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import { configureMapbox, STYLE_URLS } from './mapbox-setup';
import type { MapColorScheme, TileRegion, TileRegionRequest } from './types';

/** An offline pack holds one style, so a region is one pack per color scheme. */
const COLOR_SCHEMES: MapColorScheme[] = ['light', 'dark'];
const PACK_NAME_SEPARATOR = '/';

/** Mapbox batches tiles by zoom (0-5, 6-10, 11-14, 15-16); the first batch covers a continent. */
const MIN_ZOOM = 6;
const STATUS_POLL_INTERVAL_MS = 5_000;

function getPackName(regionName: string, colorScheme: MapColorScheme): string {
  return `${regionName}${PACK_NAME_SEPARATOR}${colorScheme}`;
}

/** A pack that has not yet counted its resources also reports the Complete state. */
function isCompleteStatus(status: { state: number; requiredResourceCount: number }): boolean {
  return status.state === OfflinePackDownloadState.Complete && status.requiredResourceCount > 0;
}

/** `status` rejects for a pack whose download has not stored anything. */
async function isPackComplete(name: string): Promise<boolean> {
  try {
    const pack = await offlineManager.getPack(name);
    return pack !== undefined && isCompleteStatus(await pack.status());
  } catch {
    return false;
  }
}

/**
 * `createPack` resolves when the download starts, and completion arrives as a progress event. The
 * library omits that event when the SDK reported no progress, so the status is also polled.
 */
function downloadPack(request: TileRegionRequest, colorScheme: MapColorScheme): Promise<void> {
  const { north, east, south, west } = request.bounds;
  const name = getPackName(request.name, colorScheme);
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  return new Promise<void>((resolve, reject) => {
    pollTimer = setInterval(async () => {
      if (await isPackComplete(name)) resolve();
    }, STATUS_POLL_INTERVAL_MS);
    offlineManager
      .createPack(
        {
          name,
          styleURL: STYLE_URLS[colorScheme],
          bounds: [
            [east, north],
            [west, south],
          ],
          minZoom: MIN_ZOOM,
          maxZoom: request.maxZoom,
        },
        (_pack, status) => {
          request.onProgress?.((status.percentage || 0) / 100);
          if (isCompleteStatus(status)) resolve();
        },
        (_pack, error) => reject(new Error(`offline pack ${name} failed: ${error.message}`)),
      )
      .catch(reject);
  }).finally(() => {
    clearInterval(pollTimer);
    offlineManager.unsubscribe(name);
  });
}

export async function deleteRegion(name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await offlineManager.deletePack(getPackName(name, colorScheme));
  }
}

export async function downloadRegion(request: TileRegionRequest): Promise<void> {
  await configureMapbox(request.accessToken);
  await deleteRegion(request.name);
  for (const [index, colorScheme] of COLOR_SCHEMES.entries()) {
    const onProgress = (fraction: number): void =>
      request.onProgress?.((index + fraction) / COLOR_SCHEMES.length);
    await downloadPack({ ...request, onProgress }, colorScheme);
  }
}

export async function listRegions(accessToken: string): Promise<TileRegion[]> {
  await configureMapbox(accessToken);
  const completePackCounts = new Map<string, number>();
  for (const pack of await offlineManager.getPacks()) {
    const [name = ''] = String(pack.name).split(PACK_NAME_SEPARATOR);
    const isComplete = await isPackComplete(pack.name);
    completePackCounts.set(name, (completePackCounts.get(name) ?? 0) + Number(isComplete));
  }
  return [...completePackCounts].map(([name, count]) => ({
    name,
    isComplete: count === COLOR_SCHEMES.length,
  }));
}
