import type { AppStateAdapter } from '@/adapters/app-state/types';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { ServerClock } from './server-clock';

const TICK_INTERVAL_MS = 1000;

/** The corrected time, republished once a second while it has subscribers and on resume. */
export function createTicker(clock: ServerClock, appState: AppStateAdapter): ReadonlyStore<number> {
  const listeners = new Set<(now: number, previousNow: number) => void>();
  let now = clock.getTime();
  let stopTicking: (() => void) | undefined;

  function publishTime(): void {
    const previousNow = now;
    now = clock.getTime();
    listeners.forEach((listener) => listener(now, previousNow));
  }

  function startTicking(): () => void {
    const interval = setInterval(publishTime, TICK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(publishTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  function getState(): number {
    // React requires the same value between notifications, so an idle ticker only catches up.
    if (!stopTicking && Math.abs(clock.getTime() - now) >= TICK_INTERVAL_MS) now = clock.getTime();
    return now;
  }

  return {
    getState,
    getInitialState: getState,
    subscribe(listener) {
      listeners.add(listener);
      stopTicking ??= startTicking();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stopTicking?.();
        stopTicking = undefined;
      };
    },
  };
}
