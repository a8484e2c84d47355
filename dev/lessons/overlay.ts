import type { Page } from '@playwright/test';

const OVERLAY_ID = 'lesson-overlay';
const FINGER_SIZE = 56;
const HIGHLIGHT_MARGIN = 5;
const HIGHLIGHT_COLOR = '#1D4ED8';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Draws one element above the app, or removes it when `style` is null. */
function setOverlay(page: Page, style: string | null): Promise<void> {
  return page.evaluate(
    ([id, cssText]) => {
      document.getElementById(id)?.remove();
      if (cssText === null) return;
      const element = Object.assign(document.createElement('div'), { id });
      element.style.cssText = `position:fixed;z-index:99999;pointer-events:none;${cssText}`;
      document.body.append(element);
    },
    [OVERLAY_ID, style] as const,
  );
}

function formatBox({ x, y, width, height }: Box): string {
  return `left:${x}px;top:${y}px;width:${width}px;height:${height}px;`;
}

export function drawFinger(page: Page, { x, y }: Pick<Box, 'x' | 'y'>): Promise<void> {
  const box = {
    x: x - FINGER_SIZE / 2,
    y: y - FINGER_SIZE / 2,
    width: FINGER_SIZE,
    height: FINGER_SIZE,
  };
  return setOverlay(
    page,
    `${formatBox(box)}border-radius:50%;background:${HIGHLIGHT_COLOR}55;border:3px solid white;box-shadow:0 0 0 3px ${HIGHLIGHT_COLOR},0 4px 14px #0006`,
  );
}

/** Outlines `box` and dims the rest of the screen. */
export function drawHighlight(page: Page, { x, y, width, height }: Box): Promise<void> {
  const box = {
    x: x - HIGHLIGHT_MARGIN,
    y: y - HIGHLIGHT_MARGIN,
    width: width + 2 * HIGHLIGHT_MARGIN,
    height: height + 2 * HIGHLIGHT_MARGIN,
  };
  return setOverlay(
    page,
    `${formatBox(box)}border-radius:16px;box-shadow:0 0 0 4px ${HIGHLIGHT_COLOR},0 0 0 2000px #05080D59`,
  );
}

export function clearOverlay(page: Page): Promise<void> {
  return setOverlay(page, null);
}
