import { describeProjectedCoordinates } from '../../preplans/coordinates.js';
import { createFileError, type FileErrorCode } from '../../preplans/errors.js';
import { cleanText, readFileText } from '../../preplans/file-text.js';
import {
  describeFailures,
  hasTooManyFailures,
  MAX_LISTED_ERROR_COUNT,
} from '../../preplans/import-limits.js';
import type { ColumnMapping, RowError, RowErrorCode } from '../schemas.js';
import { detectColumnMapping, listMappedColumns } from './column-mapping.js';
import { readCsvTable } from './csv-table.js';
import { readGeoJsonTable } from './geojson-table.js';
import { parseRow } from './parse-row.js';
import type { ParsedHydrant, SourceTable } from './types.js';

const EXAMPLE_ROW_COUNT = 200;

export interface ParseOptions {
  /** Detected from the column names when omitted. */
  mapping?: ColumnMapping;
  allowMissingFlow: boolean;
}

interface ParsedRows {
  hydrants: ParsedHydrant[];
  rowErrors: RowError[];
  rowCount: number;
  errorCounts: Partial<Record<RowErrorCode, number>>;
  /** The first value found in each column. */
  examples: Map<string, string>;
}

export interface ParsedHydrantFile extends ParsedRows, Pick<SourceTable, 'format' | 'columns'> {
  mapping: ColumnMapping;
  /** Why the file cannot be imported with these options; other options may succeed. */
  rejection: { code: FileErrorCode; message: string } | null;
}

function parseRows(
  table: SourceTable,
  mapping: ColumnMapping,
  allowMissingFlow: boolean,
): ParsedRows {
  const rows: ParsedRows = {
    hydrants: [],
    rowErrors: [],
    rowCount: 0,
    errorCounts: {},
    examples: new Map(),
  };

  table.forEachRow((row) => {
    rows.rowCount += 1;
    if (rows.rowCount <= EXAMPLE_ROW_COUNT) {
      for (const column of table.columns) {
        if (!rows.examples.get(column))
          rows.examples.set(column, cleanText(row.getValue(column), 60));
      }
    }

    const result = parseRow(row, mapping, allowMissingFlow);
    if (!('code' in result)) {
      rows.hydrants.push(result);
      return;
    }
    rows.errorCounts[result.code] = (rows.errorCounts[result.code] ?? 0) + 1;
    if (rows.rowErrors.length < MAX_LISTED_ERROR_COUNT) {
      rows.rowErrors.push({ lineNumber: row.lineNumber, ...result });
    }
  });
  return rows;
}

function findRejection(rows: ParsedRows, mapping: ColumnMapping): ParsedHydrantFile['rejection'] {
  const { rowCount, errorCounts, rowErrors } = rows;
  const failedCount = rowCount - rows.hydrants.length;
  if (mapping.lat === null || mapping.lon === null) {
    const message =
      'file has no latitude and longitude columns: name them lat and lon, or map them';
    return { code: 'positionColumnsMissing', message };
  }
  if (!hasTooManyFailures(failedCount, rowCount)) return null;

  if ((errorCounts.projectedPosition ?? 0) > rowCount / 2) {
    const example = rowErrors.find((error) => error.code === 'projectedPosition')?.value ?? '';
    return { code: 'projectedCoordinates', message: describeProjectedCoordinates(example) };
  }
  const flowHint = errorCounts.missingFlow
    ? `; ${errorCounts.missingFlow} have no ${mapping.gpm === null ? 'gpm column' : 'gpm'} and import as untested with allowMissingFlow=true`
    : '';
  return {
    code: 'tooManyBadRows',
    message: `${describeFailures(failedCount, rowCount)}${flowHint}`,
  };
}

/** Throws for a file that no options can make readable. */
export function parseHydrantFile(bytes: Uint8Array, options: ParseOptions): ParsedHydrantFile {
  const text = readFileText(bytes);
  const table = /^\s*[{[]/.test(text) ? readGeoJsonTable(text) : readCsvTable(text);
  const mapping = options.mapping ?? detectColumnMapping(table.columns);

  const unknownColumn = listMappedColumns(mapping).find(
    (column) => !table.columns.includes(column),
  );
  if (unknownColumn !== undefined) {
    throw createFileError(
      'unknownColumn',
      `mapping names column "${unknownColumn}", which the file lacks`,
    );
  }

  const rows = parseRows(table, mapping, options.allowMissingFlow);
  if (rows.rowCount === 0) throw createFileError('fileEmpty', 'file has no rows or features');
  const { format, columns } = table;
  return { ...rows, format, columns, mapping, rejection: findRejection(rows, mapping) };
}
