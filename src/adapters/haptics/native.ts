import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, HapticsAdapter } from './types';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: HapticsAdapter = {
  play(feedback) {
    // Many tablets have no haptic engine; the action itself has already succeeded.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
