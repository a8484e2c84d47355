import type { ClockAdapter } from '@/adapters/clock/types';

export interface TestClock extends ClockAdapter {
  /** How far the device clock runs ahead of the true time. */
  skewMs: number;
}

/** Follows `Date.now()`, which fake timers control. */
export function createTestClock(): TestClock {
  const clock: TestClock = { skewMs: 0, getTime: () => Date.now() + clock.skewMs };
  return clock;
}
