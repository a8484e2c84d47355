import { createFileError } from './errors.js';

const MAX_ROW_COUNT = 250_000;
const MAX_LINE_LENGTH = 50_000;
const MAX_JSON_CONTAINER_COUNT = 600_000;
const MAX_FAILED_FRACTION = 0.1;

export const MAX_LISTED_ERROR_COUNT = 5_000;

/** Bounds memory: 5 MB holds about 200,000 real rows, but millions of one-character ones. */
export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createFileError('fileHasTooManyRows', `file has more than ${MAX_ROW_COUNT} rows`);
  }
}

/** Checked before parsing: a blank line costs as much as a row, and a row is held whole. */
export function assertLineLimits(text: string): void {
  assertRowCount(text.split(/\r\n?|\n/, MAX_ROW_COUNT + 1).length);
  if (new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm').test(text)) {
    throw createFileError('fileTooComplex', `file has a line over ${MAX_LINE_LENGTH} characters`);
  }
}

/** Bounds memory before parsing: two characters of JSON can take a hundred bytes of heap. */
export function assertJsonContainerCount(text: string): void {
  let count = 0;
  for (const character of text) {
    if (character === '{' || character === '[') count += 1;
  }
  if (count > MAX_JSON_CONTAINER_COUNT) {
    throw createFileError(
      'fileTooComplex',
      `file has more than ${MAX_JSON_CONTAINER_COUNT} JSON objects and arrays`,
    );
  }
}

/** A single bad row never rejects a file that has a good one. */
export function hasTooManyFailures(failedCount: number, rowCount: number): boolean {
  return (
    failedCount === rowCount || (failedCount > 1 && failedCount > rowCount * MAX_FAILED_FRACTION)
  );
}

export function describeFailures(failedCount: number, rowCount: number): string {
  return `${failedCount} of ${rowCount} rows failed, more than the 10% allowed`;
}
