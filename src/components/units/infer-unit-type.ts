import type { UnitType } from '@/api/generated';

const CALL_SIGN_PATTERNS: [UnitType, RegExp][] = [
  ['engine', /\b(engine|pumper)/i],
  ['ladder', /\b(ladder|truck|tower|quint)/i],
  ['rescue', /\b(rescue|squad)/i],
  ['medic', /\b(medic|ambulance)/i],
  ['chief', /\b(chief|battalion|deputy)/i],
  ['tender', /\b(tender|tanker)/i],
  ['brush', /\bbrush/i],
];

/** The type that a call sign names first: `brush` for "Brush truck 2". */
export function inferUnitType(callSign: string): UnitType | undefined {
  return CALL_SIGN_PATTERNS.map(([type, pattern]) => ({ type, index: callSign.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.type;
}
