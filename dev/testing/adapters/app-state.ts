import type { AppStateAdapter } from '@/adapters/app-state/types';

export interface TestAppState extends AppStateAdapter {
  openedSettingsCount: number;
  setForeground(isForeground: boolean): void;
}

export function createTestAppState(): TestAppState {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  const appState: TestAppState = {
    openedSettingsCount: 0,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSettings() {
      appState.openedSettingsCount += 1;
    },
  };
  return appState;
}
