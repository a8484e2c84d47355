import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string with no time zone. Such strings sort chronologically.

/** Noon on `date` in the device's zone, which no daylight saving change moves to another day. */
export function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function toCalendarDate(localDate: Date): string {
  return format(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseCalendarDate(date), pattern);
}
