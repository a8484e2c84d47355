import type { Feature, FeatureCollection } from 'geojson';

import type { Hydrant } from '@/api/generated/types.gen';
import type { MeasuredLine } from '@/domain/map/measurement';
import type { Overlay } from '@/domain/map/overlays';
import { toCoordinates } from '@/lib/geo/position';

export type MapSourceId = 'overlays' | 'labels' | 'incidentBuilding' | 'hydrants' | 'measuredLine';

export function buildCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/**
 * Labels get a source of their own. A tile waits for the glyphs of every text layer on its source,
 * so offline a shared source would hide the streets and buildings along with their names.
 */
export function buildOverlaySources(
  overlays: readonly Overlay[],
): Record<'overlays' | 'labels', FeatureCollection> {
  const features = overlays.flatMap(({ type, collection }) =>
    collection.features.map((feature) => ({
      ...feature,
      properties: { ...feature.properties, type },
    })),
  );
  return {
    overlays: buildCollection(features.filter(({ properties }) => properties.type !== 'addresses')),
    labels: buildCollection(
      features.filter(({ properties }) => 'label' in properties && properties.label),
    ),
  };
}

export function buildHydrantSource(hydrants: readonly Hydrant[]): FeatureCollection {
  return buildCollection(
    hydrants.map((hydrant) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toCoordinates(hydrant) },
      properties: { flowColor: hydrant.flowColor, isInService: hydrant.isInService },
    })),
  );
}

export function buildLineSource(line: MeasuredLine | null): FeatureCollection {
  if (!line) return buildCollection([]);
  const coordinates = [line.from, line.to].map(toCoordinates);
  return buildCollection([
    { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: {} },
    { type: 'Feature', geometry: { type: 'MultiPoint', coordinates }, properties: {} },
  ]);
}
