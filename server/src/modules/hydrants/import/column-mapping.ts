import { findColumn, normalizeColumnName } from '../../preplans/column-names.js';
import type { ColumnMapping } from '../schemas.js';

/** The columns under which a GeoJSON point's coordinates appear. */
export const POINT_COLUMNS = { lat: 'Point latitude', lon: 'Point longitude' };

/** Patterns match normalized names, and an earlier pattern wins. */
const LAT_PATTERNS = [
  /^pointlatitude$/,
  /^(gps|hydrant|hyd)?lat(itude)?(dd|deg|degrees|wgs84|y)?$/,
  /^(point)?y(coord|coordinate|lat)?$/,
  /^northing$/,
];
const LON_PATTERNS = [
  /^pointlongitude$/,
  /^(gps|hydrant|hyd)?(lon|lng|long|longitude)(dd|deg|degrees|wgs84|x)?$/,
  /^(point)?x(coord|coordinate|lon|long)?$/,
  /^easting$/,
];
const GPM_PATTERNS = [
  /^(hydrant|flow)?gpm$/,
  /gpm/,
  /^(fire|rated|test|hydrant|avail|available)?flow(rate)?(at20(psi)?)?$/,
];
const LABEL_PATTERNS = [
  /^(label|hydrant|(hydrant|hyd)(id|no|num|number))$/,
  /^(facility|asset|feature)id$/,
  /^(id|name|number)$/,
  /^objectid$/,
];
const ADDRESS_PATTERNS = [
  /^(full|street|hydrant|nearest)?(address|addr)$/,
  /^(hydrant)?location(description|desc)?$/,
];
const STATUS_PATTERNS = [
  /^(is)?(inservice|outofservice|oos|operable|operational)$/,
  /^(lifecycle|hydrant|service)?status$/,
  /^(active|enabled)$/,
];
const COMMENT_PATTERN = /^(comment|note|remark)s?$/;

export function detectColumnMapping(columns: string[]): ColumnMapping {
  return {
    lat: findColumn(columns, LAT_PATTERNS),
    lon: findColumn(columns, LON_PATTERNS),
    gpm: findColumn(columns, GPM_PATTERNS),
    label: findColumn(columns, LABEL_PATTERNS),
    address: findColumn(columns, ADDRESS_PATTERNS),
    status: findColumn(columns, STATUS_PATTERNS),
    comments: columns.filter((column) => COMMENT_PATTERN.test(normalizeColumnName(column))),
  };
}

export function listMappedColumns({ comments, ...fields }: ColumnMapping): string[] {
  return [...Object.values(fields).filter((column) => column !== null), ...comments];
}
