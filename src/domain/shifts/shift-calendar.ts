import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Shift } from '@/api/generated';
import { addCalendarDays, parseCalendarDate } from '@/lib/calendar-date';
import { fromWallClock, toWallClock } from '@/lib/time-zone';

const DAYS_PER_WEEK = 7;

export function getMonthStartDate(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** The month that contains `date` as Sunday-first weeks. Null pads the first and last week. */
export function buildMonthWeeks(date: string): (string | null)[][] {
  const firstDate = getMonthStartDate(date);
  const paddingCount = parseCalendarDate(firstDate).getDay();
  const dayCount = getDaysInMonth(parseCalendarDate(firstDate));
  const weekCount = Math.ceil((paddingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, weekdayIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - paddingCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(firstDate, dayIndex) : null;
    }),
  );
}

/** Shifts that start on or after `startDate` and before `endDate` in `timeZone`, earliest first. */
export function listShiftsStartingBetween(
  shifts: readonly Shift[],
  startDate: string,
  endDate: string,
  timeZone: string,
): Shift[] {
  const rangeStart = fromWallClock({ date: startDate, time: '00:00' }, timeZone);
  const rangeEnd = fromWallClock({ date: endDate, time: '00:00' }, timeZone);
  return shifts
    .filter(({ start }) => Date.parse(start) >= rangeStart && Date.parse(start) < rangeEnd)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

export function groupShiftsByStartDate(
  shifts: readonly Shift[],
  timeZone: string,
): Map<string, Shift[]> {
  const groups = new Map<string, Shift[]>();
  for (const shift of shifts) {
    const { date } = toWallClock(Date.parse(shift.start), timeZone);
    groups.set(date, [...(groups.get(date) ?? []), shift]);
  }
  return groups;
}
