import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shift } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { buildMonthWeeks } from '@/domain/shifts/shift-calendar';
import { addCalendarMonths, formatCalendarDate } from '@/lib/calendar-date';

import { CalendarDay } from './calendar-day';

interface MonthCalendarProps {
  /** The calendar shows the month that contains it. */
  selectedDate: string;
  today: string;
  shiftsByDate: ReadonlyMap<string, Shift[]>;
  onSelect: (date: string) => void;
}

export function MonthCalendar({
  selectedDate,
  today,
  shiftsByDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const weeks = buildMonthWeeks(selectedDate);
  // A month's second week is always complete.
  const weekdayNames = (weeks[1] ?? []).flatMap((date) =>
    date ? formatCalendarDate(date, 'EEE') : [],
  );

  return (
    <Card className="p-0">
      <View className="flex-row items-center py-1 pl-4 pr-1">
        <Text role="heading" variant="heading" className="flex-1">
          {formatCalendarDate(selectedDate, 'MMMM yyyy')}
        </Text>
        {selectedDate !== today && (
          <Button
            label={t('shifts.today')}
            variant="link"
            className="px-1"
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          label={t('shifts.previousMonth')}
          onPress={() => onSelect(addCalendarMonths(selectedDate, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('shifts.nextMonth')}
          onPress={() => onSelect(addCalendarMonths(selectedDate, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-2">
        {weekdayNames.map((weekdayName) => (
          <Text
            key={weekdayName}
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {weekdayName}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row border-t border-outline">
          {week.map((date, weekdayIndex) => (
            <View key={date ?? weekdayIndex} className="flex-1">
              {date && (
                <CalendarDay
                  date={date}
                  shifts={shiftsByDate.get(date) ?? []}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
