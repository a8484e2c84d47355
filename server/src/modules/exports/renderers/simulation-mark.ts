import type { ReportTable } from '../report/types.js';

export const SIMULATION_MARK = 'SIMULATION';

/** Puts the mark in every row, so that a row copied out of a spreadsheet still carries it. */
export function addSimulationColumn(table: ReportTable): ReportTable {
  return {
    ...table,
    columns: [{ header: 'Simulation', width: 14 }, ...table.columns],
    rows: table.rows.map((row) => ({ ...row, cells: [SIMULATION_MARK, ...row.cells] })),
  };
}
