import { create } from 'qrcode';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme-colors';

const SIZE = 208;
/** The blank margin that scanners need, in modules. */
const QUIET_ZONE = 3;

function buildModulePath(text: string): { path: string; moduleCount: number } {
  const { data, size } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z`
      : '',
  );
  return { path: squares.join(''), moduleCount: size + 2 * QUIET_ZONE };
}

interface QrCodeProps {
  text: string;
  label: string;
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, label }: QrCodeProps): ReactElement {
  const colors = useThemeColors();
  const { path, moduleCount } = useMemo(() => buildModulePath(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-card border border-outline bg-on-scrim p-1"
    >
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.scrim} />
      </Svg>
    </View>
  );
}
