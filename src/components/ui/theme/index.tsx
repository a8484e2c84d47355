import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useColorScheme } from '@/hooks/use-theme-colors';
import { THEME_COLORS, type ThemeColors } from '@/lib/theme';

/** "#EEF1F5" as "238 241 245", the form that Tailwind's opacity modifiers need. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [`--color-${name}`, toRgbChannels(color)]),
    ),
  );
}

const THEME_VARIABLES = {
  light: createVariables(THEME_COLORS.light),
  dark: createVariables(THEME_COLORS.dark),
};

interface ThemeScopeProps {
  children: ReactNode;
}

/** Defines the variables behind the color classes. Each window (the app, a modal) has one. */
export function ThemeScope({ children }: ThemeScopeProps): ReactElement {
  return (
    <View className="flex-1" style={THEME_VARIABLES[useColorScheme()]}>
      {children}
    </View>
  );
}
