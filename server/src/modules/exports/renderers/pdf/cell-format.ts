import { formatInZone } from '../../../../lib/time-format.js';
import type { ReportCell, ReportHeading } from '../../report/types.js';

export type CellFormatter = (cell: ReportCell) => string;

/** Adds the UTC offset where it differs from the footer's, as after a daylight saving change. */
export function createTimeFormatter(
  { startedAt, timeZone }: ReportHeading,
  pattern: string,
): CellFormatter {
  const startOffset = formatInZone(startedAt, timeZone, 'xxx');
  return (cell) => {
    if (!(cell instanceof Date)) return formatValue(cell);
    return formatInZone(cell, timeZone, `${pattern} 'UTC'xxx`).replace(` UTC${startOffset}`, '');
  };
}

/** Prints a time alone on the incident's first day, and with its date on any other. */
export function createTableCellFormatter(heading: ReportHeading): CellFormatter {
  const startDate = formatInZone(heading.startedAt, heading.timeZone, 'MMM d');
  const formatCell = createTimeFormatter(heading, 'MMM d HH:mm:ss');
  return (cell) =>
    cell instanceof Date ? formatCell(cell).replace(`${startDate} `, '') : formatCell(cell);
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
