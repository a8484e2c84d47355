import type { Unit } from '../units/schemas.js';

type UnitType = Unit['type'];

interface UnitWord {
  word: string;
  type: UnitType;
  /** Spellings in dispatch feeds other than the word's leading letters. */
  contractions?: string[];
}

const UNIT_WORDS: UnitWord[] = [
  { word: 'ENGINE', type: 'engine' },
  { word: 'PUMPER', type: 'engine' },
  { word: 'LADDER', type: 'ladder', contractions: ['LD', 'LDR'] },
  { word: 'TRUCK', type: 'ladder', contractions: ['TK', 'TRK'] },
  { word: 'TOWER', type: 'ladder', contractions: ['TW', 'TWR'] },
  { word: 'QUINT', type: 'ladder', contractions: ['QT'] },
  { word: 'RESCUE', type: 'rescue', contractions: ['RS', 'RSQ'] },
  { word: 'SQUAD', type: 'rescue', contractions: ['SQD'] },
  { word: 'MEDIC', type: 'medic' },
  { word: 'AMBULANCE', type: 'medic' },
  { word: 'BATTALION', type: 'chief', contractions: ['BC', 'BN'] },
  { word: 'CHIEF', type: 'chief', contractions: ['CHF'] },
  { word: 'TENDER', type: 'tender', contractions: ['WT', 'TND'] },
  { word: 'TANKER', type: 'tender', contractions: ['TNK', 'TKR'] },
  { word: 'BRUSH', type: 'brush' },
];

/** "Rescue Squad 02-B" has the words RESCUE and SQUAD, and the designator 2B. */
interface ParsedCallSign {
  words: string[];
  letters: string;
  designator: string;
}

function parseCallSign(callSign: string): ParsedCallSign {
  const parts = callSign.toUpperCase().match(/\p{L}+|\p{N}+/gu) ?? [];
  const numberIndex = parts.findIndex((part) => /\p{N}/u.test(part));
  const words = numberIndex === -1 ? parts : parts.slice(0, numberIndex);
  const designator = parts
    .slice(words.length)
    .map((part) => part.replace(/^0+(?=\d)/, ''))
    // The separator keeps Engine 1-1 apart from Engine 11.
    .join('-');
  return { words, letters: words.join(''), designator };
}

function isSpellingOf(letters: string, { word, contractions = [] }: UnitWord): boolean {
  return letters !== '' && (word.startsWith(letters) || contractions.includes(letters));
}

/** Whether `letters` can stand for the name of a unit called `name`, of the given type. */
function isAbbreviation(letters: string, name: ParsedCallSign, type: UnitType): boolean {
  if (name.words.length > 1) {
    const initials = name.words.map((word) => word.charAt(0)).join('');
    if (letters === initials) return true;
  }
  const [firstWord = ''] = name.words;
  // A roster may itself abbreviate: E1, of type engine, is Engine 1.
  const unitWords = UNIT_WORDS.filter(
    (unitWord) =>
      unitWord.word === name.letters ||
      (unitWord.type === type && isSpellingOf(name.letters, unitWord)),
  );
  if (unitWords.length > 0) return unitWords.some((unitWord) => isSpellingOf(letters, unitWord));
  // Any other full word, such as Hazmat, matches its leading letters. Shorter names are codes.
  return (
    name.words.length === 1 &&
    firstWord.length > 3 &&
    letters !== '' &&
    firstWord.startsWith(letters)
  );
}

export interface NamedUnit {
  callSign: string;
  type: UnitType;
}

/**
 * Finds the unit that a dispatch feed means. Numbers must be equal, so E1 is never Engine 11, and
 * an abbreviation that fits two units matches neither.
 */
export class CallSignMatcher<Candidate extends NamedUnit> {
  private readonly candidatesByDesignator = new Map<string, [ParsedCallSign, Candidate][]>();

  constructor(candidates: Candidate[]) {
    for (const candidate of candidates) this.add(candidate);
  }

  add(candidate: Candidate): void {
    const name = parseCallSign(candidate.callSign);
    const others = this.candidatesByDesignator.get(name.designator) ?? [];
    this.candidatesByDesignator.set(name.designator, [...others, [name, candidate]]);
  }

  find(callSign: string): Candidate | undefined {
    const { letters, designator } = parseCallSign(callSign);
    const candidates = this.candidatesByDesignator.get(designator) ?? [];
    const exactMatch = candidates.find(([name]) => name.letters === letters);
    if (exactMatch) return exactMatch[1];
    const matches = candidates.filter(([name, { type }]) => isAbbreviation(letters, name, type));
    return matches.length === 1 ? matches[0]?.[1] : undefined;
  }
}

/** Returns `other` unless the letters fit one type only: T may be a truck or a tender. */
export function inferUnitType(callSign: string): UnitType {
  const { letters } = parseCallSign(callSign);
  const types = UNIT_WORDS.filter((word) => isSpellingOf(letters, word)).map(({ type }) => type);
  const [type = 'other', ...otherTypes] = new Set(types);
  return otherTypes.length === 0 ? type : 'other';
}
