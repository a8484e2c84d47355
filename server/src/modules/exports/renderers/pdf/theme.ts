import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Embedded, because the standard PDF fonts cover only Latin-1. */
export const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  emoji: require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
};

export const COLORS = {
  text: '#0F172A',
  muted: '#475569',
  outline: '#D5DBE4',
  fill: '#F1F4F8',
  danger: '#B91C1C',
  dangerFill: '#FDE3E3',
  warning: '#7C4304',
  warningFill: '#FFEFC7',
};

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 42, top: 54, bottom: 736 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export interface TextStyle {
  font: keyof typeof FONT_FILES;
  size: number;
  lineHeight: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 22, lineHeight: 27, color: COLORS.text },
  subtitle: { font: 'regular', size: 11, lineHeight: 16, color: COLORS.muted },
  heading: { font: 'bold', size: 12, lineHeight: 20, color: COLORS.text },
  total: { font: 'bold', size: 15, lineHeight: 19, color: COLORS.text },
  value: { font: 'regular', size: 9.5, lineHeight: 13, color: COLORS.text },
  body: { font: 'regular', size: 8.5, lineHeight: 11.5, color: COLORS.text },
  label: { font: 'semibold', size: 7.5, lineHeight: 11, color: COLORS.muted },
  caption: { font: 'regular', size: 7.5, lineHeight: 11, color: COLORS.muted },
} satisfies Record<string, TextStyle>;
