/** USPS Publication 28 abbreviations, and the common spellings that differ from them. */
const ABBREVIATIONS = new Map(
  Object.entries({
    alley: 'aly',
    av: 'ave',
    avenue: 'ave',
    boulevard: 'blvd',
    circle: 'cir',
    court: 'ct',
    crescent: 'cres',
    drive: 'dr',
    expressway: 'expy',
    extension: 'ext',
    fort: 'ft',
    freeway: 'fwy',
    heights: 'hts',
    highway: 'hwy',
    lane: 'ln',
    mount: 'mt',
    parkway: 'pkwy',
    pk: 'park',
    place: 'pl',
    plaza: 'plz',
    point: 'pt',
    road: 'rd',
    route: 'rte',
    rt: 'rte',
    saint: 'st',
    square: 'sq',
    str: 'st',
    street: 'st',
    terr: 'ter',
    terrace: 'ter',
    trail: 'trl',
    turnpike: 'tpke',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
    first: '1st',
    second: '2nd',
    third: '3rd',
    fourth: '4th',
    fifth: '5th',
    sixth: '6th',
    seventh: '7th',
    eighth: '8th',
    ninth: '9th',
    tenth: '10th',
  }),
);

/** Lowercase words with no accents or punctuation. `108-A` becomes `108a`; `397½` `397 1/2`. */
export function splitAddress(address: string): string[] {
  return address
    .replaceAll('½', ' 1/2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '')
    .replaceAll('&', ' and ')
    .replace(/^\s*(\d+)-([a-z])\b/, '$1$2')
    .split(/[^\p{Letter}\p{Number}/]+/u)
    .filter(Boolean);
}

function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Gives `91 antrim st` for both `91 Antrim Street` and `91 ANTRIM ST.`. Commas are kept. */
export function normalizeAddress(address: string): string {
  return address
    .split(',')
    .map((part) => splitAddress(part).map(abbreviateWord).join(' '))
    .filter(Boolean)
    .join(', ');
}

/** The stored forms that a partly typed word may become: `stre` gives `stre` and `st`. */
export function listWordPrefixes(word: string): string[] {
  const completions = [...ABBREVIATIONS]
    .filter(([spelling]) => word.length > 2 && spelling.startsWith(word))
    .map(([, abbreviation]) => abbreviation);
  return [...new Set([word, abbreviateWord(word), ...completions])];
}
