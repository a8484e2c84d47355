import type { ReportRow, ReportTable } from '../../report/types.js';
import type { CellFormatter } from './cell-format.js';
import { drawRule, reserveHeight } from './document.js';
import { drawLines, drawText, wrapText } from './text.js';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES, type TextStyle } from './theme.js';

type Document = PDFKit.PDFDocument;

interface ColumnBox {
  x: number;
  width: number;
}

const CELL_PADDING = { x: 5, y: 3.5 };
const SECTION_GAP = 16;
/** A title, a header row and two rows: less than this would strand the title on its page. */
const MIN_SECTION_HEIGHT = 80;
/** A taller row is split between pages; a shorter one moves to the next page whole. */
const MAX_UNSPLIT_ROW_HEIGHT = 120;

const ROW_STYLES: Record<NonNullable<ReportRow['tone']>, TextStyle> = {
  danger: { ...TEXT_STYLES.body, font: 'semibold', color: COLORS.danger },
  muted: { ...TEXT_STYLES.body, color: COLORS.muted },
};

export function drawSectionTitle(
  document: Document,
  title: string,
  minHeight = MIN_SECTION_HEIGHT,
): void {
  document.y += SECTION_GAP;
  reserveHeight(document, minHeight);
  const box = { x: PAGE.margin, y: document.y, width: CONTENT_WIDTH };
  document.y = drawText(document, title, TEXT_STYLES.heading, box);
}

/** Draws a titled table that repeats its title and header row on each page that it reaches. */
export function drawTable(document: Document, table: ReportTable, formatCell: CellFormatter): void {
  drawSectionTitle(document, table.title);
  if (table.rows.length === 0) {
    const box = { x: PAGE.margin, y: document.y, width: CONTENT_WIDTH };
    document.y = drawText(document, table.emptyText, ROW_STYLES.muted, box);
    return;
  }

  const boxes = computeColumnBoxes(table);
  const wrapCells = (texts: string[], style: TextStyle): string[][] =>
    boxes.map((box, index) => wrapText(document, texts[index] ?? '', style, box.width));
  const headerCells = wrapCells(
    table.columns.map((column) => column.header),
    TEXT_STYLES.label,
  );
  const drawHeader = (): void =>
    drawRow(document, boxes, headerCells, TEXT_STYLES.label, COLORS.fill);
  const continueOnNextPage = (): void => {
    document.addPage();
    const box = { x: PAGE.margin, y: document.y, width: CONTENT_WIDTH };
    document.y = drawText(document, `${table.title} (continued)`, TEXT_STYLES.heading, box);
    drawHeader();
  };

  drawHeader();
  for (const row of table.rows) {
    const style = row.tone ? ROW_STYLES[row.tone] : TEXT_STYLES.body;
    const fill = row.tone === 'danger' ? COLORS.dangerFill : null;
    let cells = wrapCells(row.cells.map(formatCell), style);
    while (countLines(cells) > 0) {
      const height = Math.min(getRowHeight(cells, style), MAX_UNSPLIT_ROW_HEIGHT);
      if (document.y + height > PAGE.bottom) continueOnNextPage();
      const lineCount = Math.floor(
        (PAGE.bottom - document.y - 2 * CELL_PADDING.y) / style.lineHeight,
      );
      drawRow(
        document,
        boxes,
        cells.map((lines) => lines.slice(0, lineCount)),
        style,
        fill,
      );
      cells = cells.map((lines) => lines.slice(lineCount));
    }
  }
}

function computeColumnBoxes({ columns }: ReportTable): ColumnBox[] {
  const scale = CONTENT_WIDTH / columns.reduce((sum, column) => sum + column.width, 0);
  let x = PAGE.margin;
  return columns.map(({ width }) => {
    const box = { x: x + CELL_PADDING.x, width: width * scale - 2 * CELL_PADDING.x };
    x += width * scale;
    return box;
  });
}

function countLines(cells: string[][]): number {
  return Math.max(...cells.map((lines) => lines.length));
}

function getRowHeight(cells: string[][], style: TextStyle): number {
  return countLines(cells) * style.lineHeight + 2 * CELL_PADDING.y;
}

function drawRow(
  document: Document,
  boxes: ColumnBox[],
  cells: string[][],
  style: TextStyle,
  fill: string | null,
): void {
  const top = document.y;
  const height = getRowHeight(cells, style);
  if (fill) document.rect(PAGE.margin, top, CONTENT_WIDTH, height).fill(fill);
  boxes.forEach((box, index) => {
    drawLines(document, cells[index] ?? [], style, { ...box, y: top + CELL_PADDING.y });
  });
  document.y = top + height;
  drawRule(document, document.y);
}
