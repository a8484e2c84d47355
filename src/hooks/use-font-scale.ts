import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The largest multiple of its size at which text is drawn. */
export const MAX_FONT_SCALE = 2;

/** The limit for display sizes, and for controls that cover a map or a board and cannot scroll. */
export const COMPACT_FONT_SCALE = 1.3;

/** Lowers the limit for every `Text` below it. A sheet starts again from `MAX_FONT_SCALE`. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** How much the system text size enlarges body text here: 1 or more. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), useContext(MaxFontScaleContext));
}
