import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

const tileStyle = tva({
  base: 'min-h-13 flex-row items-center justify-center gap-2 rounded-card border-2 border-dashed border-outline px-3',
});

interface AddTileProps {
  label: string;
  onPress: () => void;
  className?: string;
}

export function AddTile({ label, onPress, className }: AddTileProps): ReactElement {
  return (
    <Pressable aria-label={label} className={tileStyle({ class: className })} onPress={onPress}>
      <Icon as={Plus} size={18} tone="muted" />
      <Text tone="muted" className="shrink font-semibold">
        {label}
      </Text>
    </Pressable>
  );
}
