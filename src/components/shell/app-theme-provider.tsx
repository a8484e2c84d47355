import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme as useSystemColorScheme } from 'react-native';
import { z } from 'zod';

import { ThemeScope } from '@/components/ui/theme';
import { useAdapters } from '@/hooks/use-adapters';
import { ColorSchemeContext } from '@/hooks/use-theme-colors';
import { ThemePreferenceContext } from '@/hooks/use-theme-preference';
import { type ColorScheme, THEME_COLORS, type ThemePreference } from '@/lib/theme';
import { createVersionedStorage } from '@/services/storage/versioned-storage';

const STORAGE_KEY = 'themePreference';
const preferenceSchema = z.enum(['system', 'light', 'dark']);

function createNavigationTheme(baseTheme: Theme, scheme: ColorScheme): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: THEME_COLORS[scheme].background },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, 'light'),
  dark: createNavigationTheme(DarkTheme, 'dark'),
};

interface AppThemeProviderProps {
  children: ReactNode;
}

/** Follows the system's color scheme unless this device has a stored override. */
export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const adapters = useAdapters();
  const [storage] = useState(() => createVersionedStorage(adapters.storage));
  const [preference, setPreference] = useState(
    () => storage.read(STORAGE_KEY, preferenceSchema) ?? 'system',
  );
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The keyboard, pickers and share sheet take their scheme from the platform.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  const preferenceState = useMemo(
    () => ({
      preference,
      setPreference(nextPreference: ThemePreference): void {
        storage.tryWrite(STORAGE_KEY, nextPreference);
        setPreference(nextPreference);
      },
    }),
    [preference, storage],
  );

  return (
    <ThemePreferenceContext value={preferenceState}>
      <ColorSchemeContext value={scheme}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ThemeScope>{children}</ThemeScope>
        </ThemeProvider>
      </ColorSchemeContext>
    </ThemePreferenceContext>
  );
}
