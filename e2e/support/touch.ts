import type { Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 12;

export interface Point {
  x: number;
  y: number;
}

export interface Touch {
  moveTo: (target: Locator | Point) => Promise<void>;
  release: () => Promise<void>;
}

export async function getCenter(target: Locator | Point): Promise<Point> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down on `source`. Playwright's own touchscreen can only tap. */
export async function startTouch(page: Page, source: Locator | Point): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let position = await getCenter(source);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });

  return {
    async moveTo(target) {
      const start = position;
      const end = await getCenter(target);
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        position = {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function dragByTouch(
  page: Page,
  source: Locator | Point,
  target: Locator | Point,
): Promise<void> {
  const touch = await startTouch(page, source);
  await touch.moveTo(target);
  await touch.release();
}
