import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const FILL_CLASSES = {
  accent: 'bg-accent',
  success: 'bg-success-solid',
  warning: 'bg-warning-solid',
  danger: 'bg-danger-solid',
};

const trackStyle = tva({ base: 'h-2 overflow-hidden rounded-full bg-outline' });
const fillStyle = tva({ base: 'h-full', variants: { tone: FILL_CLASSES } });

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; values outside are clamped. */
  value: number;
  tone?: keyof typeof FILL_CLASSES;
  className?: string;
}

export function ProgressBar({
  label,
  value,
  tone = 'accent',
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={trackStyle({ class: className })}
    >
      <View className={fillStyle({ tone })} style={{ width: `${percent}%` }} />
    </View>
  );
}
