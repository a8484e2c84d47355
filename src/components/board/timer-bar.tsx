import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTimerProgress, type TimerLevel, type UnitTimer } from '@/domain/timers/unit-timer';
import { useNow } from '@/hooks/use-now';

const STEP_COUNT = 40;

const barStyle = tva({
  base: 'absolute bottom-0 left-0 h-1',
  variants: {
    level: {
      normal: 'bg-success-solid',
      warning: 'bg-warning-solid',
      alarm: 'bg-danger-solid',
      neutral: 'bg-text-muted/50',
      ready: 'bg-success-solid',
    },
  },
});

interface TimerBarProps {
  timer: UnitTimer;
  level: TimerLevel;
}

/** Fills a card's bottom edge in steps, so most ticks leave it alone. */
export function TimerBar({ timer, level }: TimerBarProps): ReactElement {
  const step = useNow((now) => Math.floor(getTimerProgress(timer, now) * STEP_COUNT));
  return (
    <View className={barStyle({ level })} style={{ width: `${(100 * step) / STEP_COUNT}%` }} />
  );
}
