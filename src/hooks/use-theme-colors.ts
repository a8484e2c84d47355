import { createContext, useContext } from 'react';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/lib/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The scheme on screen: the member's override, or else the system's. */
export function useColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Token values for props that take no class name, such as SVG fills and map layers. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme()];
}
