import {
  getProperties,
  isArray,
  isObject,
  listPropertyNames,
  readFeatureItems,
  toFeature,
  toText,
  type UncheckedFeature,
} from '../../preplans/geojson.js';
import { POINT_COLUMNS } from './column-mapping.js';
import type { SourceRow, SourceTable } from './types.js';

const ID_COLUMN = 'id';

/** Returns null for any geometry but a point. GIS tools also export a point as a MultiPoint. */
function getPointCoordinates({ type, coordinates }: Record<string, unknown>): unknown[] | null {
  if (!isArray(coordinates)) return null;
  const [first] = coordinates;
  if (type === 'MultiPoint' && coordinates.length === 1 && isArray(first)) return first;
  return type === 'Point' ? coordinates : null;
}

function toSourceRow(feature: UncheckedFeature, lineNumber: number): SourceRow {
  const geometry = isObject(feature.geometry) ? feature.geometry : null;
  const coordinates = geometry && getPointCoordinates(geometry);
  const properties = getProperties(feature);

  function getValue(column: string): string {
    if (column === POINT_COLUMNS.lon) return toText(coordinates?.[0]);
    if (column === POINT_COLUMNS.lat) return toText(coordinates?.[1]);
    return toText(properties[column] ?? (column === ID_COLUMN ? feature.id : null));
  }

  if (!geometry || coordinates) return { lineNumber, getValue };
  const value = toText(geometry.type).slice(0, 40);
  const message = `geometry must be a Point, received "${value}"`;
  return { lineNumber, getValue, problem: { code: 'notAPoint', message, value } };
}

export function readGeoJsonTable(text: string): SourceTable {
  const items = readFeatureItems(text);
  const hasGeometry = items.some((item) => isObject(toFeature(item).geometry));
  const hasId = items.some((item) => toFeature(item).id !== undefined);
  const columns = new Set([
    ...(hasGeometry ? [POINT_COLUMNS.lat, POINT_COLUMNS.lon] : []),
    ...listPropertyNames(items),
    ...(hasId ? [ID_COLUMN] : []),
  ]);

  return {
    format: 'geojson',
    columns: [...columns],
    forEachRow: (visit) => {
      items.forEach((item, index) => {
        visit(toSourceRow(toFeature(item), index + 1));
      });
    },
  };
}
