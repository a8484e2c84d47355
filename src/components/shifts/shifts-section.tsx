import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsScreen } from '@/components/settings/settings-screen';
import { Banner } from '@/components/ui/banner';
import {
  getMonthStartDate,
  groupShiftsByStartDate,
  listShiftsStartingBetween,
} from '@/domain/shifts/shift-calendar';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import { addCalendarMonths } from '@/lib/calendar-date';
import { toWallClock } from '@/lib/time-zone';

import { DayShifts } from './day-shifts';
import { MonthCalendar } from './month-calendar';
import { PlatoonList } from './platoon-list';
import { RotationSheet } from './rotation-sheet';

export function ShiftsSection(): ReactElement {
  const { t } = useTranslation();
  const shifts = useSettings((settings) => settings.shifts);
  const timezone = useSettings(({ department }) => department.timezone);
  const today = useNow((now) => toWallClock(now, timezone).date);
  const [selectedDate, setSelectedDate] = useState(today);
  const [isGenerating, setIsGenerating] = useState(false);

  const monthStartDate = getMonthStartDate(selectedDate);
  const shiftsByDate = useMemo(() => {
    const monthEndDate = addCalendarMonths(monthStartDate, 1);
    return groupShiftsByStartDate(
      listShiftsStartingBetween(shifts, monthStartDate, monthEndDate, timezone),
      timezone,
    );
  }, [shifts, monthStartDate, timezone]);

  return (
    <SettingsScreen
      title={t('shifts.title')}
      subtitle={t('shifts.timezone', { timezone: timezone.replace(/_/g, ' ') })}
      action={{
        label: t('shifts.rotation.title'),
        icon: Repeat,
        onPress: () => setIsGenerating(true),
      }}
    >
      {shifts.length === 0 && (
        <Banner
          icon={Repeat}
          title={t('shifts.empty.title')}
          description={t('shifts.empty.description')}
        />
      )}
      <MonthCalendar
        selectedDate={selectedDate}
        today={today}
        shiftsByDate={shiftsByDate}
        onSelect={setSelectedDate}
      />
      <DayShifts date={selectedDate} shifts={shiftsByDate.get(selectedDate) ?? []} />
      <PlatoonList />
      {isGenerating && (
        <RotationSheet firstDate={selectedDate} onClose={() => setIsGenerating(false)} />
      )}
    </SettingsScreen>
  );
}
