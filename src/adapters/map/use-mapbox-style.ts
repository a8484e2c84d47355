import type { MapView } from '@rnmapbox/maps';
import { type ComponentProps, useEffect, useState } from 'react';

import { buildBundledStyle, STYLE_URLS } from './mapbox-setup';
import type { MapViewProps } from './types';

const STYLE_TIMEOUT_MS = 4_000;

type StyleProps = Pick<
  ComponentProps<typeof MapView>,
  'styleURL' | 'styleJSON' | 'onDidFinishLoadingStyle' | 'onMapLoadingError'
>;

interface StyleLoad {
  styleUrl: string;
  status: 'loading' | 'loaded' | 'failed';
}

/**
 * Mapbox draws no layer until a style has loaded. When the hosted style is neither cached nor
 * reachable, this switches to the bundled one, and tries again when the connection returns.
 */
export function useMapboxStyle({
  colorScheme,
  backgroundColor,
  isOnline,
}: Pick<MapViewProps, 'colorScheme' | 'backgroundColor' | 'isOnline'>): StyleProps {
  const styleUrl = STYLE_URLS[colorScheme];
  const [load, setLoad] = useState<StyleLoad>({ styleUrl, status: 'loading' });
  const [wasOnline, setWasOnline] = useState(isOnline);

  if (load.styleUrl !== styleUrl) setLoad({ styleUrl, status: 'loading' });
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline);
    if (isOnline && load.status === 'failed') setLoad({ styleUrl, status: 'loading' });
  }

  useEffect(() => {
    if (load.status !== 'loading') return;
    const timer = setTimeout(() => setLoad({ ...load, status: 'failed' }), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [load]);

  // `onMapLoadingError` also fires for each missing tile, which must not replace a loaded style.
  const finishLoad = (status: StyleLoad['status']): void =>
    setLoad((current) => (current.status === 'loading' ? { ...current, status } : current));

  return {
    ...(load.status === 'failed'
      ? { styleJSON: buildBundledStyle(backgroundColor) }
      : { styleURL: styleUrl }),
    onDidFinishLoadingStyle: () => finishLoad('loaded'),
    onMapLoadingError: () => finishLoad('failed'),
  };
}
