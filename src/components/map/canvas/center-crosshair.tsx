import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

import { MAP_STYLES } from '../map-styles';

/** Marks the center of the map. */
export function CenterCrosshair(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center" style={MAP_STYLES.untouchable}>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent/20">
        <Icon as={Crosshair} size={40} tone="accent" />
      </View>
      <View className="absolute h-1.5 w-1.5 rounded-full bg-accent" />
    </View>
  );
}
