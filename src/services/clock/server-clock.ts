import { z } from 'zod';

import type { ClockAdapter } from '@/adapters/clock/types';
import type { ServerTimeSample } from '@/api/client';

import type { VersionedStorage } from '../storage/versioned-storage';

export interface ServerClock {
  /** Returns the device time corrected by the server offset, in epoch milliseconds. */
  getTime(): number;
  addSample(sample: ServerTimeSample): void;
}

const OFFSET_KEY = 'clockOffset';

export function createServerClock(
  deviceClock: ClockAdapter,
  storage: VersionedStorage,
): ServerClock {
  let offsetMs = storage.read(OFFSET_KEY, z.number()) ?? 0;

  return {
    getTime: () => deviceClock.getTime() + offsetMs,
    addSample({ serverTime, sentAt }) {
      // The server read its clock between sending and now, which bounds the true offset. Moving
      // only into those bounds ignores latency, long polls and responses held during suspension.
      const minimumOffsetMs = serverTime - deviceClock.getTime();
      const maximumOffsetMs = serverTime - sentAt;
      const boundedOffsetMs = Math.max(minimumOffsetMs, Math.min(offsetMs, maximumOffsetMs));
      if (boundedOffsetMs === offsetMs) return;
      offsetMs = boundedOffsetMs;
      storage.tryWrite(OFFSET_KEY, offsetMs);
    },
  };
}
