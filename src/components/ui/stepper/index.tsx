import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

export interface StepperProps {
  /** Names the buttons: "Increase Head count". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  isDisabled = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={Minus}
        variant="secondary"
        label={t('common.decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" isTabular aria-live="polite" className="min-w-12 text-center">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="secondary"
        label={t('common.increase', { label })}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
