import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text, type TextProps, type Tone } from '@/components/ui/text';
import type { TimerLevel, UnitTimer } from '@/domain/timers/unit-timer';
import { useNow } from '@/hooks/use-now';
import { formatElapsed } from '@/lib/time';

const LEVEL_TONES: Record<TimerLevel, Tone> = {
  normal: 'success',
  warning: 'warning',
  alarm: 'danger',
  neutral: 'muted',
  ready: 'success',
};

const LEVEL_ICONS: Partial<Record<TimerLevel, IconComponent>> = {
  warning: Timer,
  alarm: AlarmClock,
  ready: CircleCheck,
};

interface TickingTextProps extends TextProps {
  startedAt: number;
}

function TickingText({ startedAt, ...props }: TickingTextProps): ReactElement {
  const time = useNow((now) => formatElapsed(now - startedAt));
  return (
    <Text isTabular {...props}>
      {time}
    </Text>
  );
}

interface UnitTimerTextProps extends Pick<TextProps, 'variant' | 'tone' | 'className'> {
  timer: UnitTimer;
  level: TimerLevel;
  iconSize: number;
}

export function UnitTimerText({
  timer,
  level,
  iconSize,
  tone = LEVEL_TONES[level],
  variant = 'heading',
  className,
}: UnitTimerTextProps): ReactElement {
  const icon = LEVEL_ICONS[level];
  return (
    <View className="flex-row items-center gap-1">
      {icon && <Icon as={icon} size={iconSize} tone={tone} />}
      <TickingText
        startedAt={timer.startedAt}
        variant={variant}
        tone={tone}
        className={className}
      />
    </View>
  );
}
