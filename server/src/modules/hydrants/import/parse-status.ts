import { normalizeColumnName } from '../../preplans/column-names.js';

const YES_PATTERN = /^(y|yes|t|true|1|x)$/;
const NO_PATTERN = /^(n|no|f|false|0)$/;
const IN_SERVICE_PATTERN = /^(act|active|inservice|operable|operational|ok|good|existing|enabled)$/;
const OUT_OF_SERVICE_PATTERN =
  /^(abn|abandon|oos|out|notinservice|inactive|inoperable|nonoperational|removed|retired|proposed|planned|disabled|broken|damaged)/;
/** Columns in which "yes" means out of service. */
const INVERTED_COLUMN_PATTERN = /(outofservice|oos|down|inactive|abandoned)$/;

/** Returns whether the hydrant is in service, or null for a value with no known meaning. */
export function parseStatus(column: string, text: string): boolean | null {
  const value = normalizeColumnName(text);
  if (text === '' || IN_SERVICE_PATTERN.test(value)) return true;
  if (OUT_OF_SERVICE_PATTERN.test(value)) return false;

  const isInverted = INVERTED_COLUMN_PATTERN.test(normalizeColumnName(column));
  if (YES_PATTERN.test(value)) return !isInverted;
  return NO_PATTERN.test(value) ? isInverted : null;
}
