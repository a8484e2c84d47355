export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface HapticsAdapter {
  /** Plays the feedback if the device supports it. Never throws. */
  play(feedback: HapticFeedback): void;
}
