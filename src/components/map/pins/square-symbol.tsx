import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/components/ui/icon';
import { PIN_COLORS } from '@/lib/map-colors';

import { MAP_STYLES } from '../map-styles';

interface SquareSymbolProps {
  icon: IconComponent;
  color: string;
  size?: number;
}

/** The symbol of the incident, a marker or a building plan. */
export function SquareSymbol({ icon: Glyph, color, size = 38 }: SquareSymbolProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-control border-[2.5px]"
      style={[MAP_STYLES.pin, { width: size, height: size, backgroundColor: color }]}
    >
      <Glyph size={Math.round(size * 0.53)} color={PIN_COLORS.outline} />
    </View>
  );
}
