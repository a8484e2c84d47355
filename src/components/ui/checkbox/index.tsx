import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

const checkboxStyle = tva({ base: 'min-h-13 flex-row items-center gap-3 py-1.5' });

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  trailing?: ReactNode;
  isDisabled?: boolean;
  className?: string;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  trailing,
  isDisabled = false,
  className,
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={checkboxStyle({ class: className })}
    >
      <Icon
        as={isChecked ? SquareCheckBig : Square}
        size={24}
        tone={isChecked ? 'success' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="subheading" tone={isDisabled ? 'muted' : 'default'} className="font-medium">
          {label}
        </Text>
        {description ? (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
