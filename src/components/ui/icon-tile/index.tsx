import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintTone, type Tint, TINT_CLASSES } from '@/components/ui/badge/tints';
import { Icon, type IconComponent } from '@/components/ui/icon';

const iconTileStyle = tva({
  base: 'h-12 w-12 items-center justify-center rounded-control',
  variants: { tone: TINT_CLASSES },
});

interface IconTileProps {
  icon: IconComponent;
  tone?: Tint;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  return (
    <View className={iconTileStyle({ tone })}>
      <Icon as={icon} size={23} tone={getTintTone(tone)} />
    </View>
  );
}
