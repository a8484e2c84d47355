import { createContext, useContext } from 'react';

import type { ThemePreference } from '@/lib/theme';

interface ThemePreferenceState {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

export const ThemePreferenceContext = createContext<ThemePreferenceState | null>(null);

export function useThemePreference(): ThemePreferenceState {
  const state = useContext(ThemePreferenceContext);
  if (!state) throw new Error('useThemePreference must be called inside AppThemeProvider');
  return state;
}
