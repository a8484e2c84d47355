import Droplet from 'lucide-react-native/icons/droplet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Hydrant } from '@/api/generated/types.gen';
import { HYDRANT_COLORS, PIN_COLORS } from '@/lib/map-colors';

import { MAP_STYLES } from '../map-styles';

interface HydrantSymbolProps {
  hydrant: Pick<Hydrant, 'flowColor' | 'isInService'>;
}

/** A disc in the hydrant's class color, or a crossed-out dark one when it is out of service. */
export function HydrantSymbol({
  hydrant: { flowColor, isInService },
}: HydrantSymbolProps): ReactElement {
  const backgroundColor = isInService ? HYDRANT_COLORS[flowColor] : PIN_COLORS.unit;
  return (
    <View
      aria-hidden
      className="h-7 w-7 items-center justify-center rounded-full border-2"
      style={[MAP_STYLES.pin, { backgroundColor }]}
    >
      {isInService ? (
        <Droplet size={14} strokeWidth={2.5} color={PIN_COLORS.outline} />
      ) : (
        <X size={18} strokeWidth={3} color={PIN_COLORS.outline} />
      )}
    </View>
  );
}
