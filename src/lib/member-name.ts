const RANK_ABBREVIATIONS = new Map([
  ['fire chief', 'Chief'],
  ['deputy chief', 'DC'],
  ['assistant chief', 'AC'],
  ['division chief', 'Div Chief'],
  ['battalion chief', 'BC'],
  ['captain', 'Capt'],
  ['lieutenant', 'Lt'],
  ['sergeant', 'Sgt'],
  ['engineer', 'Eng'],
  ['firefighter', 'FF'],
  ['probationary firefighter', 'PFF'],
  ['paramedic', 'PM'],
]);

const NAME_SUFFIX_PATTERN = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;

interface RankedName {
  name: string;
  rank?: string | null;
}

function splitName(name: string): string[] {
  return name.trim().replace(NAME_SUFFIX_PATTERN, '').split(/\s+/);
}

/** "Morgan" for "Dana Morgan" or "Dana Morgan Jr.". */
export function getLastName(name: string): string {
  return splitName(name).at(-1) ?? name;
}

/** "DM" for "Dana Morgan". */
export function getInitials(name: string): string {
  const words = splitName(name);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

/** The name as spoken on the radio: "BC Morgan". A member with no rank keeps the full name. */
export function formatMemberName({ name, rank }: RankedName): string {
  const trimmedRank = rank?.trim();
  if (!trimmedRank) return name;
  return `${RANK_ABBREVIATIONS.get(trimmedRank.toLowerCase()) ?? trimmedRank} ${getLastName(name)}`;
}
