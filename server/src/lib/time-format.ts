import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Formats `instant` with a date-fns `pattern`, as a wall clock in `timeZone` shows it. */
export function formatInZone(instant: Date, timeZone: string, pattern: string): string {
  return format(instant, pattern, { in: tz(timeZone) });
}

/** Example: `America/New_York (UTC-05:00)`. The offset is the one in force at `instant`. */
export function formatTimeZone(instant: Date, timeZone: string): string {
  return `${timeZone} (UTC${formatInZone(instant, timeZone, 'xxx')})`;
}

/** The time from `start` to `end` as `H:MM:SS`; zero when `end` is the earlier one. */
export function formatDuration(start: Date | string, end: Date | string): string {
  const milliseconds = new Date(end).getTime() - new Date(start).getTime();
  const totalSeconds = Math.max(0, Math.floor(milliseconds / 1000));
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
