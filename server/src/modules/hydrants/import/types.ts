import type { RowErrorCode } from '../schemas.js';

export interface SourceRow {
  /** The 1-based line of a CSV row, or the 1-based index of a GeoJSON feature. */
  lineNumber: number;
  /** The trimmed text of a column; empty when the row has no such value. */
  getValue: (column: string) => string;
  /** Set when the row is malformed whatever the column mapping. */
  problem?: RowProblem;
}

/** A CSV or GeoJSON file as rows of text. Rows are visited, not stored, to bound memory. */
export interface SourceTable {
  format: 'csv' | 'geojson';
  columns: string[];
  forEachRow: (visit: (row: SourceRow) => void) => void;
}

export interface RowProblem {
  code: RowErrorCode;
  message: string;
  value: string;
}

export interface ParsedHydrant {
  lat: number;
  lon: number;
  gpm: number | null;
  label: string;
  address: string;
  comment: string;
  isInService: boolean;
}
