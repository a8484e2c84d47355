import type { Platoon, Shift } from '@/api/generated';
import { deriveId } from '@/domain/log/derive-id';
import { addCalendarDays, addCalendarMonths } from '@/lib/calendar-date';
import { fromWallClock } from '@/lib/time-zone';

/** One character a day: the letter of the platoon that works, or a dash when none does. */
export const ROTATION_PATTERNS = {
  twentyFourFortyEight: 'ABC',
  fortyEightNinetySix: 'AABBCC',
  kelly: 'ABACACBCB',
} as const;

export const MAX_PATTERN_LENGTH = 84;
const DAY_OFF = '-';

export interface Rotation {
  pattern: string;
  /** The calendar date of the pattern's first day. */
  firstDate: string;
  monthCount: number;
  startTime: string;
  /** A time at or before `startTime` is on the next day. */
  endTime: string;
  timeZone: string;
}

/** Returns the normalized pattern, or null unless `text` is letters and dashes with a letter. */
export function parsePattern(text: string): string | null {
  // The iOS keyboard replaces two dashes with an em dash.
  const pattern = text.toUpperCase().replace(/—/g, '--').replace(/[\s,]/g, '');
  const isValid = /^[A-Z-]+$/.test(pattern) && /[A-Z]/.test(pattern);
  return isValid && pattern.length <= MAX_PATTERN_LENGTH ? pattern : null;
}

export function listPatternLetters(pattern: string): string[] {
  return [...new Set(pattern)].filter((letter) => letter !== DAY_OFF).sort();
}

/** Deterministic, so every rotation and every device refers to the same platoon for a letter. */
export function getPlatoonId(departmentId: string, letter: string): string {
  return deriveId(departmentId, 'platoon', letter);
}

/** The calendar date after the rotation's last day. */
export function getRotationEndDate(rotation: Pick<Rotation, 'firstDate' | 'monthCount'>): string {
  return addCalendarMonths(rotation.firstDate, rotation.monthCount);
}

/**
 * Shift change is a wall-clock time, so a 24-hour shift lasts 23 or 25 hours when daylight saving
 * changes, and consecutive shifts never overlap or leave a gap.
 */
export function generateShifts(
  rotation: Rotation,
  platoonsByLetter: ReadonlyMap<string, Platoon>,
  createId: () => string,
): Shift[] {
  const { pattern, firstDate, startTime, endTime, timeZone } = rotation;
  const toIso = (date: string, time: string): string =>
    new Date(fromWallClock({ date, time }, timeZone)).toISOString();
  const endDate = getRotationEndDate(rotation);
  const shifts: Shift[] = [];

  for (let dayIndex = 0; ; dayIndex += 1) {
    const date = addCalendarDays(firstDate, dayIndex);
    if (date >= endDate) return shifts;
    const platoon = platoonsByLetter.get(pattern.charAt(dayIndex % pattern.length));
    if (!platoon) continue;
    const start = toIso(date, startTime);
    const end = toIso(endTime > startTime ? date : addCalendarDays(date, 1), endTime);
    // A shift that lies inside the hour that daylight saving skips does not occur.
    if (end <= start) continue;
    const { id: platoonId, label } = platoon;
    shifts.push({ id: createId(), label, start, end, platoonId, assignments: null });
  }
}
