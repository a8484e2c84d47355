import type { MapExpression, MapLayer } from '@/adapters/map/types';
import type { OverlayType } from '@/api/generated/types.gen';
import { HYDRANT_DOT_MIN_ZOOM } from '@/domain/map/visible-hydrants';
import { HYDRANT_COLORS, PIN_COLORS, TERRAIN_COLORS } from '@/lib/map-colors';
import { type ColorScheme, THEME_COLORS } from '@/lib/theme';

import type { MapSourceId } from './map-sources';

type Layer = MapLayer & { source: MapSourceId };

/** Keeps a street about 16 m wide on the ground. */
const STREET_WIDTH = ['interpolate', ['exponential', 2], ['zoom'], 12, 1.2, 20, 290];
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };
const LABEL_TEXT = {
  'text-field': ['get', 'label'],
  'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
};

function isType(type: OverlayType): MapExpression {
  return ['==', ['get', 'type'], type];
}

function buildOverlayLayers(scheme: ColorScheme): Layer[] {
  const terrain = TERRAIN_COLORS[scheme];
  const { accent } = THEME_COLORS[scheme];
  const source = 'overlays';
  return [
    {
      id: 'parks',
      type: 'fill',
      source,
      filter: isType('parks'),
      paint: { 'fill-color': terrain.park },
    },
    {
      id: 'streets',
      type: 'line',
      source,
      filter: isType('streets'),
      layout: ROUND_LINE,
      paint: { 'line-color': terrain.street, 'line-width': STREET_WIDTH },
    },
    {
      id: 'buildings',
      type: 'fill',
      source,
      filter: isType('buildings'),
      minzoom: 13,
      paint: { 'fill-color': terrain.building },
    },
    {
      id: 'building-outlines',
      type: 'line',
      source,
      filter: isType('buildings'),
      minzoom: 15,
      paint: { 'line-color': terrain.buildingOutline, 'line-width': 1 },
    },
    {
      id: 'other-lines',
      type: 'line',
      source,
      filter: isType('other'),
      paint: { 'line-color': accent, 'line-width': 2, 'line-opacity': 0.7 },
    },
    {
      id: 'other-points',
      type: 'circle',
      source,
      filter: ['all', isType('other'), ['==', ['geometry-type'], 'Point']],
      minzoom: 13,
      paint: { 'circle-color': accent, 'circle-radius': 4 },
    },
  ];
}

function buildLabelLayers(scheme: ColorScheme): Layer[] {
  const terrain = TERRAIN_COLORS[scheme];
  const source = 'labels';
  const paint = {
    'text-color': THEME_COLORS[scheme]['text-muted'],
    'text-halo-color': terrain.land,
    'text-halo-width': 1,
  };
  return [
    {
      id: 'house-numbers',
      type: 'symbol',
      source,
      filter: isType('addresses'),
      minzoom: 17.4,
      layout: { ...LABEL_TEXT, 'text-size': 11 },
      paint: { ...paint, 'text-halo-color': terrain.building },
    },
    {
      id: 'park-names',
      type: 'symbol',
      source,
      filter: isType('parks'),
      minzoom: 15,
      layout: { ...LABEL_TEXT, 'text-size': 12 },
      paint: { ...paint, 'text-halo-color': terrain.park },
    },
    {
      id: 'other-names',
      type: 'symbol',
      source,
      filter: isType('other'),
      minzoom: 16,
      layout: { ...LABEL_TEXT, 'text-size': 12, 'text-offset': [0, 1.1] },
      paint,
    },
    {
      id: 'street-names',
      type: 'symbol',
      source,
      filter: isType('streets'),
      minzoom: 14.5,
      layout: { ...LABEL_TEXT, 'text-size': 13, 'symbol-placement': 'line', 'symbol-spacing': 320 },
      paint: { ...paint, 'text-halo-color': terrain.street },
    },
  ];
}

function buildSceneLayers(scheme: ColorScheme): Layer[] {
  const colors = THEME_COLORS[scheme];
  const flowColor = [
    'match',
    ['get', 'flowColor'],
    ...Object.entries(HYDRANT_COLORS).flat(),
    HYDRANT_COLORS.gray,
  ];
  return [
    {
      id: 'incident-building',
      type: 'fill',
      source: 'incidentBuilding',
      paint: { 'fill-color': colors['danger-soft'] },
    },
    {
      id: 'incident-building-outline',
      type: 'line',
      source: 'incidentBuilding',
      layout: ROUND_LINE,
      paint: { 'line-color': colors['danger-solid'], 'line-width': 2.5 },
    },
    {
      id: 'hydrant-dots',
      type: 'circle',
      source: 'hydrants',
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], HYDRANT_DOT_MIN_ZOOM, 2, 16, 6],
        // An out-of-service hydrant is a hollow ring.
        'circle-color': ['case', ['get', 'isInService'], flowColor, colors.surface],
        'circle-stroke-color': ['case', ['get', 'isInService'], PIN_COLORS.outline, colors.text],
        'circle-stroke-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          HYDRANT_DOT_MIN_ZOOM,
          0.5,
          16,
          1.5,
        ],
      },
    },
    {
      id: 'measured-line',
      type: 'line',
      source: 'measuredLine',
      layout: ROUND_LINE,
      paint: { 'line-color': colors.accent, 'line-width': 4, 'line-dasharray': [0.6, 2.2] },
    },
    {
      id: 'measured-line-ends',
      type: 'circle',
      source: 'measuredLine',
      paint: {
        'circle-radius': 6,
        'circle-color': colors.accent,
        'circle-stroke-color': PIN_COLORS.outline,
        'circle-stroke-width': 2,
      },
    },
  ];
}

/** Every layer that the app draws over the base map, bottom first, in the Mapbox style format. */
export function buildMapLayers(scheme: ColorScheme): MapLayer[] {
  return [
    ...buildOverlayLayers(scheme),
    ...buildLabelLayers(scheme),
    ...buildSceneLayers(scheme),
  ].map((layer) => ({
    ...layer,
    // Layer ids share one namespace with the base map's.
    id: `bugle-${layer.id}`,
  }));
}
