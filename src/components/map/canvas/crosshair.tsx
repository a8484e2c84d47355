import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ScreenPoint } from '@/lib/geo/viewport';

import { MAP_STYLES } from '../map-styles';

const SIZE = 88;
const TICKS_PATH = 'M0-40v14M0 40v-14M-40 0h14M40 0h-14';

interface CrosshairProps {
  point: ScreenPoint;
}

/** Wider than any pin and outlined, so that it shows over pins and every kind of terrain. */
export function Crosshair({ point }: CrosshairProps): ReactElement {
  const colors = useThemeColors();
  const strokes = [
    { stroke: colors.surface, strokeWidth: 7 },
    { stroke: colors.accent, strokeWidth: 3 },
  ];
  return (
    <View
      aria-hidden
      className="absolute"
      style={[MAP_STYLES.noPointerEvents, { left: point.x - SIZE / 2, top: point.y - SIZE / 2 }]}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {strokes.map((strokeProps) => (
          <G key={strokeProps.strokeWidth} fill="none" strokeLinecap="round" {...strokeProps}>
            <Circle r={32} />
            <Circle r={1.5} />
            <Path d={TICKS_PATH} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
