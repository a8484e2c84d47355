import { Style } from '@rnmapbox/maps';
import { type ReactElement, useMemo } from 'react';

import type { MapViewProps } from './types';

/** The style specification's default, which the library's type requires to be explicit. */
const SOURCE_BUFFER = 128;

type MapboxLayersProps = Pick<MapViewProps, 'sources' | 'layers'>;

/** Adds the app's sources and layers to whichever style the map has loaded. */
export function MapboxLayers({ sources, layers }: MapboxLayersProps): ReactElement {
  const styleSources = Object.fromEntries(
    Object.entries(sources).map(([id, data]) => [
      id,
      { type: 'geojson', data, buffer: SOURCE_BUFFER },
    ]),
  );
  const styleLayers = useMemo(
    () => layers.map((layer) => ({ ...layer, 'source-layer': '' })),
    [layers],
  );
  return <Style json={{ sources: styleSources, layers: styleLayers }} />;
}
