import Papa from 'papaparse';

import { createFileError } from '../../preplans/errors.js';
import { assertLineLimits } from '../../preplans/import-limits.js';
import { findCsvHeader, isBlankRow } from './csv-header.js';
import type { RowProblem, SourceTable } from './types.js';

const SAMPLE_ROW_COUNT = 20;

function countNewlines(text: string, start: number, end: number): number {
  let count = 0;
  for (let index = start; index < end; index += 1) {
    if (text[index] === '\n') count += 1;
  }
  return count;
}

/** Maps each column name to its cell index. A repeated name gets its column number appended. */
function indexColumns(headerCells: string[]): Map<string, number> {
  const indexes = new Map<string, number>();
  headerCells.forEach((name, index) => {
    if (name !== '') indexes.set(indexes.has(name) ? `${name} (${index + 1})` : name, index);
  });
  return indexes;
}

export function readCsvTable(fileText: string): SourceTable {
  assertLineLimits(fileText);
  const text = fileText.replace(/\r\r?\n|\r/g, '\n');
  const header = findCsvHeader(text);
  const body = text.slice(header.startOffset);
  const indexes = indexColumns(header.cells);
  // Fast mode splits the whole text into lines first, which multiplies peak memory.
  const options = { delimiter: header.delimiter, newline: '\n', fastMode: false } as const;

  // Some exporters end every data row, but not the header, with a delimiter.
  const sampleRows = Papa.parse<string[]>(body, { ...options, preview: SAMPLE_ROW_COUNT }).data;
  const sampleWidths = sampleRows
    .slice(1)
    .filter((cells) => !isBlankRow(cells))
    .map((cells) => cells.length);
  const maxCellCount = Math.max(header.cells.length, Math.min(...sampleWidths));

  /** An unquoted `1,200` shifts every later cell, so such a row is never read. */
  function findProblem(cells: string[]): RowProblem | undefined {
    if (cells.length <= maxCellCount && isBlankRow(cells.slice(header.cells.length))) return;
    return {
      code: 'tooManyValues',
      message: `row has ${cells.length} values but the header has ${header.cells.length}; put quotes around a value that contains the delimiter`,
      value: String(cells.length),
    };
  }

  const forEachRow: SourceTable['forEachRow'] = (visit) => {
    let rowOffset = 0;
    let lineNumber = 1 + countNewlines(text, 0, header.startOffset);
    Papa.parse<string[]>(body, {
      ...options,
      step: ({ data: cells, errors, meta }) => {
        // A stray quote swallows the lines after it, which would drop hydrants unreported.
        if (errors.length > 0) {
          const message = `line ${lineNumber} has an unclosed or misplaced quote`;
          throw createFileError('fileHasBrokenQuote', message, [{ lineNumber, message }]);
        }
        if (rowOffset > 0 && !isBlankRow(cells)) {
          const getValue = (column: string): string =>
            cells[indexes.get(column) ?? -1]?.trim() ?? '';
          visit({ lineNumber, getValue, problem: findProblem(cells) });
        }
        lineNumber += countNewlines(body, rowOffset, meta.cursor);
        rowOffset = meta.cursor;
      },
    });
  };

  return { format: 'csv', columns: [...indexes.keys()], forEachRow };
}
