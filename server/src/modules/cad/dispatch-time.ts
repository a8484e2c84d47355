import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns';

/** Reads a time without an offset in `timezone`, and clamps a future time to `now`. */
export function resolveDispatchTime(time: string, timezone: string, now: Date): string {
  const timeMs = parseISO(time, { in: tz(timezone) }).getTime();
  return new Date(Math.min(timeMs, now.getTime())).toISOString();
}
