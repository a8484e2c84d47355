import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { toWallClock } from './time-zone';

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The calendar date of `instant` in `timezone`, as a local date for date-fns. */
function getCalendarDate(instant: Instant, timezone: string): Date {
  return parseISO(toWallClock(toEpochMs(instant), timezone).date);
}

/** "14:02" */
export function formatTime(instant: Instant, timezone: string): string {
  return toWallClock(toEpochMs(instant), timezone).time;
}

/** "14:27:58" */
export function formatTimeWithSeconds(instant: Instant, timezone: string): string {
  return `${formatTime(instant, timezone)}:${padTwoDigits(new Date(instant).getUTCSeconds())}`;
}

/** "Jan 7, 2027" */
export function formatDate(instant: Instant, timezone: string): string {
  return format(getCalendarDate(instant, timezone), 'MMM d, yyyy');
}

/** "Jan 7, 02:13", with the year when it differs from the year of `now`. */
export function formatDateTime(instant: Instant, timezone: string, now: Instant = instant): string {
  const date = getCalendarDate(instant, timezone);
  const isSameYear = date.getFullYear() === getCalendarDate(now, timezone).getFullYear();
  return `${format(date, isSameYear ? 'MMM d' : 'MMM d, yyyy')}, ${formatTime(instant, timezone)}`;
}

/** The number of midnights in `timezone` between `instant` and the later `now`. */
export function countCalendarDays(instant: Instant, now: Instant, timezone: string): number {
  return differenceInCalendarDays(
    getCalendarDate(now, timezone),
    getCalendarDate(instant, timezone),
  );
}

/** A running clock: "26:14", or "1:02:03" from one hour. A negative duration reads "00:00". */
export function formatElapsed(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** A finished span in whole minutes: "48 min" or "3 h 05 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  return hours > 0 ? `${hours} h ${padTwoDigits(totalMinutes % 60)} min` : `${totalMinutes} min`;
}
