export const PROMPT_GAP = 8;
const MIN_PROMPT_WIDTH = 260;
const MIN_COLUMN_WIDTH = 380;
// Leaves the edge of the next prompt in view, which shows that the row scrolls.
const OVERFLOW_WIDTH = 20;

/** Shares `rowWidth` among as many of the prompts as fit side by side. */
export function getPromptWidth(rowWidth: number, promptCount: number): number {
  const columnCount = Math.max(Math.min(Math.floor(rowWidth / MIN_COLUMN_WIDTH), promptCount), 1);
  const overflowWidth = promptCount > columnCount ? OVERFLOW_WIDTH : 0;
  const width = (rowWidth - overflowWidth - PROMPT_GAP * (columnCount - 1)) / columnCount;
  return Math.max(Math.floor(width), MIN_PROMPT_WIDTH);
}
