import { StyleSheet } from 'react-native';

import { PIN_COLORS } from '@/lib/map-colors';

export const MAP_STYLES = StyleSheet.create({
  /** For a layout box over the map: touches between its children reach the map. */
  passThrough: { pointerEvents: 'box-none' },
  noPointerEvents: { pointerEvents: 'none' },
  floating: { boxShadow: '0 2px 10px rgba(5, 8, 13, 0.14)' },
  pin: { borderColor: PIN_COLORS.outline, boxShadow: `0 1px 4px ${PIN_COLORS.shadow}` },
});
