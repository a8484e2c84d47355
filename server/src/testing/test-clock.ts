import type { Clock } from '../lib/clock.js';

export const TEST_START_TIME = '2026-03-14T14:00:00.000Z';

/** Stands still until a test moves it. */
export class TestClock implements Clock {
  private timeMs = Date.parse(TEST_START_TIME);

  now(): Date {
    return new Date(this.timeMs);
  }

  set(time: string): void {
    this.timeMs = Date.parse(time);
  }

  advance(milliseconds: number): void {
    this.timeMs += milliseconds;
  }
}
