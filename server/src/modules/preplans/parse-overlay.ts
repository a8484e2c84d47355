import type { Feature, FeatureCollection } from 'geojson';

import type { RowError } from '../hydrants/schemas.js';
import { describeProjectedCoordinates } from './coordinates.js';
import { createFileError } from './errors.js';
import { readFileText } from './file-text.js';
import { getProperties, listPropertyNames, readFeatureItems, toFeature } from './geojson.js';
import { describeFailures, hasTooManyFailures, MAX_LISTED_ERROR_COUNT } from './import-limits.js';
import {
  findProjectedPosition,
  getCenter,
  type OverlayGeometry,
  readGeometry,
} from './overlay-geometry.js';
import { createLabelReader } from './overlay-labels.js';
import type { OverlayType } from './schemas.js';

type OverlayFeature = Feature<OverlayGeometry, { label: string }>;

interface OverlayAddress {
  address: string;
  lat: number;
  lon: number;
}

interface ParsedOverlay {
  /** Only geometry and a label: other properties, which may name people, never reach a device. */
  collection: FeatureCollection<OverlayGeometry, { label: string }>;
  addresses: OverlayAddress[];
  detectedType: OverlayType;
  failedCount: number;
  rowErrors: RowError[];
}

function detectType(features: OverlayFeature[], addressCount: number): OverlayType {
  const isMajority = (predicate: (feature: OverlayFeature) => boolean): boolean =>
    features.filter(predicate).length > features.length / 2;

  if (isMajority(({ geometry }) => geometry.type.endsWith('LineString'))) return 'streets';
  if (isMajority(({ geometry }) => geometry.type.endsWith('Polygon'))) {
    const isNamedArea =
      addressCount === 0 && isMajority(({ properties }) => properties.label !== '');
    return isNamedArea ? 'parks' : 'buildings';
  }
  return addressCount > 0 ? 'addresses' : 'other';
}

function createGeometryError(lineNumber: number): RowError {
  const message = 'geometry must be a point, line or polygon with WGS84 coordinates';
  return { lineNumber, code: 'invalidGeometry', message, value: '' };
}

export function parseOverlay(bytes: Uint8Array): ParsedOverlay {
  const items = readFeatureItems(readFileText(bytes));
  if (items.length === 0) throw createFileError('fileEmpty', 'file has no features');

  const readLabels = createLabelReader(listPropertyNames(items));
  const features: OverlayFeature[] = [];
  const addresses: OverlayAddress[] = [];
  const rowErrors: RowError[] = [];
  let projectedExample: string | null = null;

  for (const [index, item] of items.entries()) {
    const feature = toFeature(item);
    const geometry = readGeometry(feature.geometry);
    if (!geometry) {
      projectedExample ??= findProjectedPosition(feature.geometry);
      if (rowErrors.length < MAX_LISTED_ERROR_COUNT) rowErrors.push(createGeometryError(index + 1));
      continue;
    }
    const { label, address } = readLabels(getProperties(feature));
    features.push({ type: 'Feature', geometry, properties: { label } });
    if (address && !geometry.type.endsWith('LineString'))
      addresses.push({ address, ...getCenter(geometry) });
  }

  const failedCount = items.length - features.length;
  if (hasTooManyFailures(failedCount, items.length)) {
    throw projectedExample === null
      ? createFileError('tooManyBadRows', describeFailures(failedCount, items.length), rowErrors)
      : createFileError('projectedCoordinates', describeProjectedCoordinates(projectedExample));
  }
  const detectedType = detectType(features, addresses.length);
  return {
    collection: { type: 'FeatureCollection', features },
    addresses,
    detectedType,
    failedCount,
    rowErrors,
  };
}
