import { CARD_MAX_FONT_SCALE } from './unit-card-style';

/** `dense` is a compact card too narrow for a full call sign. */
export type CardSize = 'regular' | 'compact' | 'dense';

export interface BoardLayout {
  cardSize: CardSize;
  cardWidth: number;
  gap: number;
  /** How many cards wide each group is. Groups wrap from left to right. */
  columnSpans: number[];
}

interface BoardLayoutInput {
  /** The width available to the cards, inside the board's padding. */
  width: number;
  /** The number of cells in each group, in display order. */
  groupSizes: readonly number[];
  unitCount: number;
  isTablet: boolean;
  fontScale: number;
}

interface GroupCell {
  size: number;
  span: number;
}

export const MAX_REGULAR_UNIT_COUNT = 16;
const MIN_CARD_WIDTHS: Record<CardSize, number> = { regular: 186, compact: 160, dense: 140 };
const GAPS = { regular: 10, compact: 7, crowded: 5 };
// Three regular cards. An emergency's panel leaves less, and compact cards then show more units.
const MIN_REGULAR_BOARD_WIDTH = 578;
const HEADING_HEIGHT_IN_CARDS = 0.5;
// The smallest tablet shows this many rows. Past it, narrower cards are better than scrolling.
const MAX_VISIBLE_ROW_COUNT = 7;
const NARROWEST_CARD_WIDTH = 124;

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function sumSpans(line: readonly GroupCell[]): number {
  return sumValues(line.map(({ span }) => span));
}

/** Gives each group up to a full line, and lets small groups share one. */
function wrapGroups(groupSizes: readonly number[], columnCount: number): GroupCell[][] {
  const lines: GroupCell[][] = [];
  for (const size of groupSizes) {
    const cell = { size, span: Math.min(size, columnCount) };
    const line = lines.at(-1);
    if (line && sumSpans(line) + cell.span <= columnCount) line.push(cell);
    else lines.push([cell]);
  }
  // The last group of a line takes the spare columns, which gives its heading more room.
  for (const line of lines) {
    const lastCell = line.at(-1);
    if (lastCell) lastCell.span += columnCount - sumSpans(line);
  }
  return lines;
}

/** Sets all groups in one line of columns, as short as possible. Null if they cannot fit. */
function fitSideBySide(groupSizes: readonly number[], columnCount: number): GroupCell[] | null {
  for (let rowCount = 1; rowCount <= Math.max(...groupSizes); rowCount += 1) {
    const line = groupSizes.map((size) => ({ size, span: Math.ceil(size / rowCount) }));
    if (sumSpans(line) <= columnCount) return line;
  }
  return null;
}

function getHeightInCards(line: readonly GroupCell[]): number {
  return (
    HEADING_HEIGHT_IN_CARDS + Math.max(...line.map(({ size, span }) => Math.ceil(size / span)))
  );
}

export function getSpanWidth(layout: BoardLayout, columnSpan: number): number {
  return columnSpan * layout.cardWidth + (columnSpan - 1) * layout.gap;
}

export function computeBoardLayout({
  width,
  groupSizes,
  unitCount,
  isTablet,
  fontScale,
}: BoardLayoutInput): BoardLayout {
  const isCrowded = isTablet && unitCount > MAX_REGULAR_UNIT_COUNT;
  const isRegular = isTablet && !isCrowded && width >= MIN_REGULAR_BOARD_WIDTH;
  const defaultGap = isRegular ? GAPS.regular : GAPS.compact;
  const gap = isCrowded ? GAPS.crowded : defaultGap;
  const scale = Math.min(Math.max(fontScale, 1), CARD_MAX_FONT_SCALE);
  const countColumns = (minWidth: number): number =>
    Math.max(Math.floor((width + gap) / (minWidth * scale + gap)), 1);
  const maxColumnCount = countColumns(MIN_CARD_WIDTHS[isRegular ? 'regular' : 'dense']);

  const wrappedLines = wrapGroups(groupSizes, maxColumnCount);
  const defaultLine = fitSideBySide(groupSizes, maxColumnCount);
  const isVisible =
    defaultLine !== null &&
    getHeightInCards(defaultLine) <= MAX_VISIBLE_ROW_COUNT + HEADING_HEIGHT_IN_CARDS;
  const singleLine = isVisible
    ? defaultLine
    : fitSideBySide(groupSizes, countColumns(NARROWEST_CARD_WIDTH));
  const isSideBySide =
    isCrowded &&
    singleLine !== null &&
    getHeightInCards(singleLine) <= sumValues(wrappedLines.map(getHeightInCards));

  const columnCount = isSideBySide ? sumSpans(singleLine) : maxColumnCount;
  const cardWidth = Math.floor((width - gap * (columnCount - 1)) / columnCount);
  const compactSize = cardWidth < MIN_CARD_WIDTHS.compact * scale ? 'dense' : 'compact';
  return {
    cardSize: isRegular ? 'regular' : compactSize,
    cardWidth,
    gap,
    columnSpans: (isSideBySide ? singleLine : wrappedLines.flat()).map(({ span }) => span),
  };
}
