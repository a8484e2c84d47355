import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { CARD_MAX_FONT_SCALE } from './unit-card-style';

const tileStyle = tva({
  base: 'min-h-13 items-center justify-center border-2 border-dashed border-outline',
  variants: {
    isStacked: {
      true: 'flex-1 gap-0.5 rounded-card py-1',
      false: 'flex-row gap-2 rounded-control px-3',
    },
  },
});

interface AddTileProps {
  label: string;
  'aria-label'?: string;
  icon: IconComponent;
  /** Puts the icon above the label, for tiles that share a row. */
  isStacked?: boolean;
  onPress: () => void;
}

export function AddTile({ label, icon, isStacked = false, ...props }: AddTileProps): ReactElement {
  return (
    <Pressable aria-label={label} className={tileStyle({ isStacked })} {...props}>
      <Icon as={icon} size={18} tone="muted" />
      <Text
        variant={isStacked ? 'detail' : 'body'}
        tone="muted"
        maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Pressable>
  );
}
