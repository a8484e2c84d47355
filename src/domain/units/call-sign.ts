/** Reduces the spellings of one call sign ("E-1", "e 1") to the same key. */
export function normalizeCallSign(callSign: string): string {
  return callSign.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Shortens "Engine 1" to "E1", or to "En1" with a `letterCount` of 2. A call sign that is not words
 * and a number stays as it is.
 */
export function abbreviateCallSign(callSign: string, letterCount = 1): string {
  const words = callSign.trim().split(/\s+/);
  const number = words.pop() ?? '';
  if (!/^\d/.test(number)) return callSign;
  const prefixes = words.map(
    ([initial = '', ...rest]) =>
      initial.toUpperCase() +
      rest
        .slice(0, letterCount - 1)
        .join('')
        .toLowerCase(),
  );
  return prefixes.join('') + number;
}

/** True when `search` is part of the call sign or of its abbreviation, so "e1" finds Engine 1. */
export function matchesCallSign(callSign: string, search: string): boolean {
  return [callSign, abbreviateCallSign(callSign)].some((spelling) =>
    normalizeCallSign(spelling).includes(normalizeCallSign(search)),
  );
}
