import type { TextStyle } from './theme.js';

/** Captures a whole sequence, such as a flag, or a person joined to a fire engine. */
const EMOJI_PATTERN = new RegExp('(\\p{RGI_Emoji})', 'v');

/** Characters that neither embedded font has. pdfkit draws a box for each. */
const UNPRINTABLE_PATTERN =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

interface FontRun {
  text: string;
  font: TextStyle['font'];
}

export function isPrintable(text: string): boolean {
  return !UNPRINTABLE_PATTERN.test(text);
}

/** pdfkit has no font fallback, so each emoji is measured and drawn apart from the other text. */
export function splitFontRuns(line: string, font: TextStyle['font']): FontRun[] {
  // `split` returns what the pattern captured at the odd indexes.
  return line
    .split(EMOJI_PATTERN)
    .map((text, index): FontRun => ({ text, font: index % 2 === 1 ? 'emoji' : font }))
    .filter(({ text }) => text !== '');
}
