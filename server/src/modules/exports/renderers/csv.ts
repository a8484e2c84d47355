import { stringify } from 'csv-stringify/sync';

import { formatInZone } from '../../../lib/time-format.js';
import type { ReportHeading, ReportTable } from '../report/types.js';
import { addSimulationColumn } from './simulation-mark.js';

const ISO_WITH_OFFSET = "yyyy-MM-dd'T'HH:mm:ssxxx";

export function renderCsv(heading: ReportHeading, table: ReportTable): Buffer {
  const { columns, rows } = heading.isSimulation ? addSimulationColumn(table) : table;
  const text = stringify(
    [columns.map((column) => column.header), ...rows.map((row) => row.cells)],
    {
      // Excel reads a file with no byte order mark as Windows-1252.
      bom: true,
      record_delimiter: 'windows',
      // With an explicit record_delimiter, csv-stringify does not quote a lone CR or LF.
      quoted_match: /[\r\n]/,
      escape_formulas: true,
      cast: { date: (instant) => formatInZone(instant, heading.timeZone, ISO_WITH_OFFSET) },
    },
  );
  return Buffer.from(text);
}
