import type { HapticFeedback, HapticsAdapter } from '@/adapters/haptics/types';

export interface TestHaptics extends HapticsAdapter {
  playedFeedback: HapticFeedback[];
}

export function createTestHaptics(): TestHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, play: (feedback) => void playedFeedback.push(feedback) };
}
