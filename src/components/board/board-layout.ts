export type CardSize = 'regular' | 'compact';

export interface BoardLayout {
  cardSize: CardSize;
  cardWidth: number;
  gap: number;
  /** How many cards wide each group is. Groups fill rows from left to right. */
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

export const MAX_REGULAR_UNIT_COUNT = 16;
const MIN_CARD_WIDTHS: Record<CardSize, number> = { regular: 210, compact: 146 };
const GAPS: Record<CardSize, number> = { regular: 10, compact: 7 };
const MAX_FONT_SCALE = 1.5;
const HEADING_HEIGHT_IN_CARDS = 0.5;

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function getSpanWidth(layout: BoardLayout, columnSpan: number): number {
  return columnSpan * layout.cardWidth + (columnSpan - 1) * layout.gap;
}

/** Sets groups side by side as columns, as short as possible. Null if they cannot all fit. */
function fitSideBySide(groupSizes: readonly number[], columnCount: number): number[] | null {
  for (let rowCount = 1; rowCount <= Math.max(...groupSizes); rowCount += 1) {
    const spans = groupSizes.map((size) => Math.ceil(size / rowCount));
    if (sum(spans) <= columnCount) return spans;
  }
  return null;
}

/** Estimates the board's height in cards when groups of `spans` columns wrap from left to right. */
function estimateHeight(
  groupSizes: readonly number[],
  spans: readonly number[],
  columnCount: number,
): number {
  const lineHeights: number[] = [];
  let freeColumnCount = 0;
  spans.forEach((span, index) => {
    const height = HEADING_HEIGHT_IN_CARDS + Math.ceil((groupSizes[index] ?? 0) / span);
    const isNewLine = span > freeColumnCount;
    lineHeights.push(isNewLine ? height : Math.max(lineHeights.pop() ?? 0, height));
    freeColumnCount = (isNewLine ? columnCount : freeColumnCount) - span;
  });
  return sum(lineHeights);
}

export function computeBoardLayout({
  width,
  groupSizes,
  unitCount,
  isTablet,
  fontScale,
}: BoardLayoutInput): BoardLayout {
  const isCrowded = unitCount > MAX_REGULAR_UNIT_COUNT;
  const cardSize = isTablet && !isCrowded ? 'regular' : 'compact';
  const gap = GAPS[cardSize];
  const minWidth = MIN_CARD_WIDTHS[cardSize] * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const maxColumnCount = Math.max(Math.floor((width + gap) / (minWidth + gap)), 1);

  const rowSpans = groupSizes.map((size) => Math.min(Math.max(size, 1), maxColumnCount));
  const sideBySideSpans = isTablet && isCrowded ? fitSideBySide(groupSizes, maxColumnCount) : null;
  const isSideBySide =
    sideBySideSpans !== null &&
    estimateHeight(groupSizes, sideBySideSpans, maxColumnCount) <=
      estimateHeight(groupSizes, rowSpans, maxColumnCount);

  const columnCount = isSideBySide ? sum(sideBySideSpans) : maxColumnCount;
  return {
    cardSize,
    gap,
    cardWidth: Math.floor((width - gap * (columnCount - 1)) / columnCount),
    columnSpans: isSideBySide ? sideBySideSpans : rowSpans,
  };
}
