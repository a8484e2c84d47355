import { AppState, Linking } from 'react-native';

import type { AppStateAdapter } from './types';

export const nativeAppState: AppStateAdapter = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` under a system dialog, while the app is still visible and running.
      if (status === 'active' || status === 'background') listener(status === 'active');
    });
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
