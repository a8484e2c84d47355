import { setTimeout as delay } from 'node:timers/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { type Point, startTouch } from '../../e2e/support/touch';
import { type Box, clearOverlay, drawFinger, drawHighlight } from './overlay';

const WORDS_PER_SECOND = 2.8;
const LEAD_IN_SEC = 1.2;
const TAP_SEC = 0.7;
const RESULT_SEC = 1;
const RENDER_DELAY_MS = 500;
const DRAG_STEP_COUNT = 14;
const DRAG_STEP_SEC = 1 / 12;
const TYPING_CHUNK_LENGTH = 3;
const TYPING_CHUNK_SEC = 1 / 6;

interface Frame {
  image: Buffer;
  durationSec: number;
}

export interface Cue {
  text: string;
  startSec: number;
  endSec: number;
}

async function getBox(target: Locator): Promise<Box> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return box;
}

async function getCenter(target: Locator | Point): Promise<Point> {
  if ('x' in target) return target;
  const { x, y, width, height } = await getBox(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Records screenshots with set durations, so a slow computer gives the same pace as a fast one. */
export class Recorder {
  readonly frames: Frame[] = [];
  readonly cues: Cue[] = [];
  thumbnail: Buffer | undefined;

  /** Assign `page` to cut to another device. */
  constructor(public page: Page) {}

  get durationSec(): number {
    return this.frames.reduce((total, frame) => total + frame.durationSec, 0);
  }

  /** Shows `text` while `action` runs, and for long enough to read it. */
  async showCaption(text: string, action: () => Promise<void>): Promise<void> {
    const startSec = this.durationSec;
    await this.captureFrames(LEAD_IN_SEC);
    await action();
    const readingSec = LEAD_IN_SEC + text.split(' ').length / WORDS_PER_SECOND;
    await this.captureFrames(Math.max(RESULT_SEC, startSec + readingSec - this.durationSec));
    await clearOverlay(this.page);
    this.cues.push({ text, startSec, endSec: this.durationSec });
  }

  /** Highlights `target` until the caption ends. */
  async highlight(target: Locator): Promise<void> {
    await drawHighlight(this.page, await getBox(target));
  }

  async tap(target: Locator): Promise<void> {
    await expect(target).toBeEnabled();
    await drawFinger(this.page, await getCenter(target));
    await this.captureFrame(TAP_SEC);
    await clearOverlay(this.page);
    await target.tap();
    await this.showResult();
  }

  async longPress(point: Point, result: Locator): Promise<void> {
    await drawFinger(this.page, point);
    await this.captureFrame(2 * TAP_SEC);
    await clearOverlay(this.page);
    const touch = await startTouch(this.page, point);
    await expect(result).toBeVisible();
    await touch.release();
    await this.showResult();
  }

  async type(field: Locator, text: string): Promise<void> {
    await this.tap(field);
    for (let index = 0; index < text.length; index += TYPING_CHUNK_LENGTH) {
      await field.fill(text.slice(0, index + TYPING_CHUNK_LENGTH));
      await this.captureFrame(TYPING_CHUNK_SEC);
    }
    await this.showResult();
  }

  async drag(source: Locator, target: Locator): Promise<void> {
    const start = await getCenter(source);
    const end = await getCenter(target);
    await drawFinger(this.page, start);
    await this.captureFrame(TAP_SEC);
    const touch = await startTouch(this.page, start);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const fraction = step / DRAG_STEP_COUNT;
      const point = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await touch.moveTo(point);
      await drawFinger(this.page, point);
      await this.captureFrame(step === DRAG_STEP_COUNT ? TAP_SEC : DRAG_STEP_SEC);
    }
    await touch.release();
    await clearOverlay(this.page);
    await this.showResult();
  }

  async captureThumbnail(): Promise<void> {
    this.thumbnail = await this.page.screenshot();
  }

  private async showResult(): Promise<void> {
    await delay(RENDER_DELAY_MS);
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await this.captureFrame(TAP_SEC);
  }

  /** Takes a frame each second, so that the app's clocks keep running. */
  private async captureFrames(durationSec: number): Promise<void> {
    const frameCount = Math.round(durationSec);
    for (let index = 0; index < frameCount; index += 1) {
      await Promise.all([this.captureFrame(durationSec / frameCount), delay(1000)]);
    }
  }

  private async captureFrame(durationSec: number): Promise<void> {
    this.frames.push({ image: await this.page.screenshot(), durationSec });
  }
}
