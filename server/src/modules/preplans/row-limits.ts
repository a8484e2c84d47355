import { createFileError } from './errors.js';

const MAX_ROW_COUNT = 250_000;
const MAX_FAILED_FRACTION = 0.1;

export const MAX_LISTED_ERROR_COUNT = 5_000;

/** Bounds memory: 5 MB holds about 200,000 real rows, but millions of one-character ones. */
export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createFileError('fileHasTooManyRows', `file has more than ${MAX_ROW_COUNT} rows`);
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
