import { formatInZone } from '../../../../lib/time-format.js';
import type { ReportCell, ReportHeading } from '../../report/types.js';

export type CellFormatter = (cell: ReportCell) => string;

/**
 * Prints a time alone on the incident's first day, and with its date on any other. The UTC offset
 * is added when it differs from the footer's, as it does after a daylight saving change.
 */
export function createTableCellFormatter({ startedAt, timeZone }: ReportHeading): CellFormatter {
  const startDate = formatInZone(startedAt, timeZone, 'MMM d');
  const startOffset = formatInZone(startedAt, timeZone, 'xxx');
  return (cell) => {
    if (!(cell instanceof Date)) return formatValue(cell);
    const [date, time, offset] = formatInZone(cell, timeZone, 'MMM d|HH:mm:ss|xxx').split('|');
    return [date !== startDate && date, time, offset !== startOffset && `UTC${offset}`]
      .filter(Boolean)
      .join(' ');
  };
}

export function createFieldFormatter({ timeZone }: ReportHeading): CellFormatter {
  return (cell) =>
    cell instanceof Date
      ? formatInZone(cell, timeZone, "MMM d, yyyy HH:mm:ss 'UTC'xxx")
      : formatValue(cell);
}

function formatValue(value: string | number | null): string {
  return value === null ? '–' : String(value);
}
