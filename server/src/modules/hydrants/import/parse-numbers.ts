const DECIMAL_PATTERN = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text) : null;
}

/** Reads `42.37`, `42,37`, `−71.1`, `71.1° W` and, so that it can be refused, `5,221,416.73`. */
export function parseCoordinate(text: string): number | null {
  const compact = text.normalize('NFKC').replace(/[\s°]/g, '').replace(/^[−–]/, '-');
  const hemisphere = /^[\d.,]+([NSEW])$/i.exec(compact)?.[1];
  const digits = hemisphere ? compact.slice(0, -1) : compact;
  const isGrouped = /^-?\d{1,3}(,\d{3})+\.\d+$|^-?\d{1,3}(,\d{3}){2,}$/.test(digits);
  const value = parseDecimal(isGrouped ? digits.replaceAll(',', '') : digits.replace(',', '.'));
  return value !== null && /[SW]/i.test(hemisphere ?? '') ? -value : value;
}

/**
 * Reads `1200`, `1,200`, `1 200`, `1200,5`, `1.200,5` and `1200 GPM`. `1.200` is 1,200 beside
 * coordinates with decimal commas, and otherwise could be either number.
 */
export function parseFlow(text: string, hasDecimalComma: boolean): number | 'ambiguous' | null {
  const digits = text.replace(/gpm$/i, '').replace(/[\s'’]/g, '');
  if (/^\d{1,2}\.\d{3}$/.test(digits) && !digits.startsWith('0')) {
    return hasDecimalComma ? Number(digits.replace('.', '')) : 'ambiguous';
  }
  if (/^[1-9]\d?,\d{3}(\.\d+)?$/.test(digits)) return Number(digits.replace(',', ''));
  if (/^\d{1,2}\.\d{3},\d+$/.test(digits)) return Number(digits.replace('.', '').replace(',', '.'));
  if (digits.includes(',') && !hasDecimalComma && /,\d{3}$/.test(digits)) return 'ambiguous';
  return parseDecimal(digits.replace(',', '.'));
}
