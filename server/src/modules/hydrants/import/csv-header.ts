import Papa from 'papaparse';

import { createFileError } from '../../preplans/errors.js';
import { detectColumnMapping, listMappedColumns } from './column-mapping.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 200_000;
const NUMBER_PATTERN = /^[-+−]?\d[\d.,]*$/;

interface CsvHeader {
  delimiter: string;
  /** Offset in the text at which the header row starts; titles and blank rows come before it. */
  startOffset: number;
  cells: string[];
}

interface Candidate extends CsvHeader {
  knownColumnCount: number;
  filledCellCount: number;
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** Lists the rows that precede the first row with several numbers, which must be data. */
function listCandidates(sample: string, delimiter: string): Candidate[] {
  const candidates: Candidate[] = [];
  let startOffset = 0;
  let rowCount = 0;
  Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    step: ({ data, meta }, parser) => {
      rowCount += 1;
      const cells = data.map((cell) => cell.trim());
      const filledCells = cells.filter((cell) => cell !== '');
      const numberCount = filledCells.filter((cell) => NUMBER_PATTERN.test(cell)).length;
      const knownColumnCount = listMappedColumns(detectColumnMapping(cells)).length;
      const isData = numberCount > 1 && knownColumnCount < 2;
      if (isData || rowCount > SAMPLE_ROW_COUNT) {
        parser.abort();
        return;
      }
      const hasDecimals = /\d[.,]\d{3}/.test(filledCells.join(' '));
      if (filledCells.length > 1 && (knownColumnCount > 1 || !hasDecimals)) {
        const filledCellCount = filledCells.length;
        candidates.push({ delimiter, startOffset, cells, knownColumnCount, filledCellCount });
      }
      startOffset = meta.cursor;
    },
  });
  return candidates;
}

/**
 * Finds the header row and the delimiter together: the pair that names the most known columns,
 * then the widest. Counting delimiters alone misreads semicolon files with decimal commas.
 */
export function findCsvHeader(text: string): CsvHeader {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [header] = DELIMITERS.flatMap((delimiter) => listCandidates(sample, delimiter)).sort(
    (a, b) => b.knownColumnCount - a.knownColumnCount || b.filledCellCount - a.filledCellCount,
  );
  if (!header) {
    throw createFileError(
      'fileHasNoHeader',
      'file has no header row: add a first line that names the columns, such as lat,lon,gpm, ' +
        'separated by commas, semicolons or tabs',
    );
  }
  return header;
}
