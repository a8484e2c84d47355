import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Shift } from '@/api/generated';
import { getTintTone, TINT_CLASSES } from '@/components/ui/badge/tints';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';
import { useSettings } from '@/hooks/use-settings';
import { formatCalendarDate } from '@/lib/calendar-date';

import { getPlatoonTint } from './platoon-tint';
import { abbreviateShiftLabel } from './shift-label';

const MAX_VISIBLE_SHIFTS = 2;
/** The longest label that fits a day on the smallest tablet. */
const MAX_LABEL_LENGTH = 7;

const dayStyle = tva({
  base: 'min-h-14 grow items-center gap-0.5 rounded-control border-2 border-transparent px-0.5 pb-1 pt-0.5',
  variants: { isSelected: { true: 'border-primary' } },
});

const dayNumberStyle = tva({
  base: 'min-h-6 min-w-6 items-center justify-center rounded-full',
  variants: { isToday: { true: 'bg-primary' } },
});

interface CalendarDayProps {
  date: string;
  shifts: readonly Shift[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  shifts,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const { isTablet } = useLayout();
  const platoons = useSettings((settings) => settings.platoons);
  const maxLabelLength = MAX_LABEL_LENGTH / useFontScale();
  const hiddenCount = shifts.length - MAX_VISIBLE_SHIFTS;

  return (
    <Pressable
      aria-label={[
        formatCalendarDate(date, 'EEEE, MMMM d'),
        ...shifts.map(({ label }) => label),
      ].join(', ')}
      className={dayStyle({ isSelected })}
      onPress={onPress}
    >
      <View className={dayNumberStyle({ isToday })}>
        <Text
          variant="detail"
          tone={isToday ? 'on-primary' : 'default'}
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="font-semibold"
        >
          {formatCalendarDate(date, 'd')}
        </Text>
      </View>
      {shifts.slice(0, MAX_VISIBLE_SHIFTS).map(({ id, label, platoonId }) => {
        const tint = getPlatoonTint(platoons, platoonId);
        return (
          <View key={id} className={`self-stretch rounded-md px-1 py-0.5 ${TINT_CLASSES[tint]}`}>
            <Text
              variant="caption"
              tone={getTintTone(tint)}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center font-bold"
            >
              {isTablet && label.length <= maxLabelLength ? label : abbreviateShiftLabel(label)}
            </Text>
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="muted">
          {`+${hiddenCount}`}
        </Text>
      )}
    </Pressable>
  );
}
