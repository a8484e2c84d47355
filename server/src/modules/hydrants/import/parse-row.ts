import { isInRange, isProjected, roundCoordinate } from '../../preplans/coordinates.js';
import { cleanText } from '../../preplans/file-text.js';
import { type ColumnMapping, HYDRANT_LIMITS, type RowErrorCode } from '../schemas.js';
import { parseCoordinate, parseFlow } from './parse-numbers.js';
import { parseStatus } from './parse-status.js';
import type { ParsedHydrant, RowProblem, SourceRow } from './types.js';

/** South of this is Antarctica, where swapped North American coordinates land. */
const MIN_INHABITED_LAT = -60;
const MAX_QUOTED_LENGTH = 60;
/** Longer than any field that is stored; it bounds the work of every pattern. */
const MAX_CELL_LENGTH = 1_000;

function createProblem(code: RowErrorCode, text: string, requirement: string): RowProblem {
  const value = cleanText(text, MAX_QUOTED_LENGTH);
  return { code, value, message: value ? `${requirement}, received "${value}"` : requirement };
}

function readPosition(latText: string, lonText: string): { lat: number; lon: number } | RowProblem {
  if (latText === '' || lonText === '') {
    return createProblem('missingPosition', '', `${latText === '' ? 'lat' : 'lon'} is missing`);
  }
  const lat = parseCoordinate(latText);
  const lon = parseCoordinate(lonText);
  const text = `${latText}, ${lonText}`;
  if (lat === null || lon === null) {
    return createProblem('invalidPosition', text, 'lat and lon must be decimal degrees');
  }
  if (isProjected(lon, lat)) {
    return createProblem(
      'projectedPosition',
      text,
      'lat and lon must be WGS84 degrees, not projected',
    );
  }
  if (lat < MIN_INHABITED_LAT && isInRange(lat, lon)) {
    return createProblem('swappedPosition', text, 'lat and lon appear to be swapped');
  }
  if (!isInRange(lon, lat) || (lat === 0 && lon === 0)) {
    return createProblem(
      'invalidPosition',
      text,
      'lat must be within ±90, lon within ±180, and not both 0',
    );
  }
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

/** Returns null for a blank, a zero or a word such as "unknown". */
function readFlow(text: string, hasDecimalComma: boolean): number | null | RowProblem {
  if (!/[1-9]/.test(text)) return null;
  const flow = parseFlow(text, hasDecimalComma);
  if (flow === 'ambiguous') {
    return createProblem(
      'ambiguousFlow',
      text,
      'gpm is ambiguous and must be written without a separator',
    );
  }
  if (flow === null || flow < 1) {
    return createProblem('invalidFlow', text, 'gpm must be a positive number');
  }
  if (flow > HYDRANT_LIMITS.maxGpm) {
    return createProblem('flowTooHigh', text, `gpm must be at most ${HYDRANT_LIMITS.maxGpm}`);
  }
  return Math.round(flow);
}

export function parseRow(
  row: SourceRow,
  mapping: ColumnMapping,
  allowMissingFlow: boolean,
): ParsedHydrant | RowProblem {
  if (row.problem) return row.problem;
  const getValue = (column: string | null): string =>
    column === null ? '' : row.getValue(column).slice(0, MAX_CELL_LENGTH);

  const position = readPosition(getValue(mapping.lat), getValue(mapping.lon));
  if ('code' in position) return position;

  const flowText = getValue(mapping.gpm).normalize('NFKC');
  const gpm = readFlow(flowText, getValue(mapping.lat).includes(','));
  if (gpm !== null && typeof gpm === 'object') return gpm;
  if (gpm === null && !allowMissingFlow) {
    return createProblem('missingFlow', flowText, 'gpm is missing or zero');
  }

  const statusText = getValue(mapping.status);
  const isInService = parseStatus(mapping.status ?? '', statusText);
  // A status that only the department understands stays visible to the people who use the hydrant.
  const comments = [
    ...mapping.comments.map(getValue),
    isInService === null ? `Status: ${statusText}` : '',
  ];

  return {
    lat: position.lat,
    lon: position.lon,
    gpm,
    label: cleanText(getValue(mapping.label), HYDRANT_LIMITS.maxLabelLength),
    address: cleanText(getValue(mapping.address), HYDRANT_LIMITS.maxAddressLength),
    comment: cleanText(
      [...new Set(comments)].filter(Boolean).join('; '),
      HYDRANT_LIMITS.maxCommentLength,
    ),
    isInService: isInService ?? true,
  };
}
