import { useWindowDimensions } from 'react-native';

/** The largest multiple of its size at which body text is drawn. */
const MAX_FONT_SCALE = 2;

/** How much the system text size enlarges body text, from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
