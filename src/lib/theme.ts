import themeColors from './theme-colors.json';

export type ColorScheme = keyof typeof themeColors;
export type ColorToken = keyof typeof themeColors.light;
export type ThemeColors = Record<ColorToken, string>;
export type ThemePreference = ColorScheme | 'system';

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = themeColors;
