const GENERIC_WORD_PATTERN = /\b(shift|platoon|group|tour|crew)\b/gi;

/** The word that tells shifts apart in the calendar: "A" for "A shift", "2" for "Platoon 2". */
export function abbreviateShiftLabel(label: string): string {
  return label.replace(GENERIC_WORD_PATTERN, '').match(/[^\s-]+/)?.[0] ?? label;
}
