import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

import { formatInZone } from '../../../lib/time-format.js';
import type { IncidentReport, ReportCell, ReportRow, ReportTable } from '../report/types.js';
import { addSimulationColumn } from './simulation-mark.js';

const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#1E293B',
} as const;
const TONE_COLORS = { danger: '#B91C1C', muted: '#475569' };
const MIN_DATE_COLUMN_WIDTH = 27;

/** Renders a workbook with the log as its first sheet, then one sheet per report section. */
export function renderXlsx(report: IncidentReport, log: ReportTable): Promise<Buffer> {
  const { isSimulation, timeZone } = report.heading;
  const sheets = [log, buildSummaryTable(report), ...report.sections]
    .map((table) => (isSimulation ? addSimulationColumn(table) : table))
    .map((table) => ({
      sheet: table.title,
      stickyRowsCount: 1,
      columns: table.columns.map((_, index) => ({ width: getColumnWidth(table, index) })),
      data: [
        table.columns.map((column) => ({ value: column.header, ...HEADER_STYLE })),
        ...table.rows.map((row) => row.cells.map((cell) => buildCell(cell, row.tone, timeZone))),
      ],
    }));
  return writeExcelFile(sheets).toBuffer();
}

function buildSummaryTable({ details, totals }: IncidentReport): ReportTable {
  return {
    title: 'Summary',
    columns: [
      { header: 'Item', width: 20 },
      { header: 'Value', width: 50 },
    ],
    rows: [...details, ...totals].map(({ label, value }) => ({ cells: [label, value] })),
    emptyText: '',
  };
}

function getColumnWidth({ columns, rows }: ReportTable, columnIndex: number): number {
  const hasDates = rows.some((row) => row.cells[columnIndex] instanceof Date);
  const width = (columns[columnIndex]?.width ?? 0) + 2;
  return hasDates ? Math.max(width, MIN_DATE_COLUMN_WIDTH) : width;
}

function buildCell(value: ReportCell, tone: ReportRow['tone'], timeZone: string): Cell {
  if (value === null) return null;
  const style = {
    align: 'left',
    alignVertical: 'top',
    textColor: tone && TONE_COLORS[tone],
  } as const;
  if (typeof value === 'string') return { value, type: String, wrap: true, ...style };
  if (typeof value === 'number') return { value, type: Number, ...style };
  // A spreadsheet date has no zone: store the wall-clock time and print the offset as a literal.
  return {
    value: addMinutes(value, tzOffset(timeZone, value)),
    type: Date,
    format: `yyyy-mm-dd hh:mm:ss "${formatInZone(value, timeZone, 'xxx')}"`,
    ...style,
  };
}
