/** Record ids derive from the result, so stored logs depend on it. */
export function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}
