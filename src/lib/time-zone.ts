// @date-fns/tz needs the `longOffset` zone name, which Hermes provides only through polyfills.
// These conversions use the numeric `Intl.DateTimeFormat` fields that every engine supports.

const DAY_MS = 86_400_000;

/** A reading of a calendar and a clock in some time zone. */
export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Milliseconds by which `timeZone` is ahead of UTC at `epochMs`. */
function getZoneOffsetMs(epochMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(epochMs);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // iOS can use a 12-hour clock despite `hour12` when the user has turned 24-Hour Time off.
  const dayPeriod = parts.find((part) => part.type === 'dayPeriod')?.value;
  const afternoonHours = dayPeriod?.toUpperCase() === 'PM' ? 12 : 0;
  const wallClockAsUtc = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    (getField('hour') % (dayPeriod ? 12 : 24)) + afternoonHours, // Midnight can read 12 or 24.
    getField('minute'),
  );
  return wallClockAsUtc - Math.floor(epochMs / 60_000) * 60_000;
}

export function toWallClock(epochMs: number, timeZone: string): WallClock {
  const isoText = new Date(epochMs + getZoneOffsetMs(epochMs, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * The instant at which `timeZone` reads `wallClock`. A time that daylight saving repeats resolves
 * to its first occurrence; a time that it skips moves forward by the length of the gap.
 */
export function fromWallClock({ date, time }: WallClock, timeZone: string): number {
  const wallClockAsUtc = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getZoneOffsetMs(wallClockAsUtc - DAY_MS, timeZone);
  const offsetAfter = getZoneOffsetMs(wallClockAsUtc + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getZoneOffsetMs(wallClockAsUtc - offset, timeZone) === offset,
  );
  return wallClockAsUtc - (validOffset ?? offsetBefore);
}

export function isTimeZone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}
