/** Removes case, spaces and punctuation: `Flow_GPM` and `flow (gpm)` both give `flowgpm`. */
export function normalizeColumnName(column: string): string {
  return column.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the column whose normalized name matches the earliest pattern. */
export function findColumn(columns: string[], patterns: RegExp[]): string | null {
  for (const pattern of patterns) {
    const match = columns.find((column) => pattern.test(normalizeColumnName(column)));
    if (match !== undefined) return match;
  }
  return null;
}
