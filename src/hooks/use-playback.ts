import { useEffect, useState } from 'react';

import type { IncidentState } from '@/domain/log/types';
import { clampTime, getReplayRange } from '@/domain/replay/replay';

const FRAME_INTERVAL_MS = 250;
const SPEEDS = [10, 60, 300] as const;

export interface Playback {
  /** The replayed moment, in epoch milliseconds. */
  time: number;
  isPlaying: boolean;
  speed: number;
  /** Pauses, and moves to `time` or the nearest end of the incident. */
  seek: (time: number) => void;
  togglePlaying: () => void;
  selectNextSpeed: () => void;
}

export function usePlayback(state: IncidentState, initialTime?: number): Playback {
  const { startAt, endAt } = getReplayRange(state);
  const [requestedTime, setRequestedTime] = useState(initialTime ?? startAt);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const [speedIndex, setSpeedIndex] = useState(0);
  const time = clampTime(state, requestedTime);
  const speed = SPEEDS[speedIndex] ?? SPEEDS[0];
  const isPlaying = isPlayRequested && time < endAt;

  useEffect(() => {
    if (!isPlaying) return;
    const interval = setInterval(
      () => setRequestedTime((previousTime) => previousTime + speed * FRAME_INTERVAL_MS),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isPlaying, speed]);

  return {
    time,
    isPlaying,
    speed,
    seek: (nextTime) => {
      setIsPlayRequested(false);
      setRequestedTime(nextTime);
    },
    togglePlaying: () => {
      setRequestedTime(time < endAt ? time : startAt);
      setIsPlayRequested(!isPlaying);
    },
    selectNextSpeed: () => setSpeedIndex((speedIndex + 1) % SPEEDS.length),
  };
}
