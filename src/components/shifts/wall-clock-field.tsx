import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/date-time-picker/types';
import { Button } from '@/components/ui/button';
import { type ControlledFieldProps, Field } from '@/components/ui/form/field';
import { useAdapters } from '@/hooks/use-adapters';
import { useColorScheme } from '@/hooks/use-theme-colors';
import { formatCalendarDate } from '@/lib/calendar-date';
import type { WallClock } from '@/lib/time-zone';

type Mode = DateTimePickerProps['mode'];

interface WallClockFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  WallClock
> {
  modes?: readonly Mode[];
}

export function WallClockField<Values extends FieldValues>({
  control,
  name,
  modes = ['date', 'time'],
  ...fieldProps
}: WallClockFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { Picker } = useAdapters().dateTimePicker;
  const colorScheme = useColorScheme();
  const { field, fieldState } = useController({ control, name });
  const [openMode, setOpenMode] = useState<Mode | null>(null);
  const wallClock: WallClock = field.value;
  const texts = {
    date: formatCalendarDate(wallClock.date, 'EEE, MMM d, yyyy'),
    time: wallClock.time,
  };
  const getPickerLabel = (mode: Mode): string =>
    t(`shifts.picker.${mode}`, { label: fieldProps.label });

  function togglePicker(mode: Mode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <View className="flex-row flex-wrap gap-2">
        {modes.map((mode) => (
          <Button
            key={mode}
            label={texts[mode]}
            icon={mode === 'date' ? CalendarDays : Clock}
            aria-label={`${getPickerLabel(mode)}: ${texts[mode]}`}
            aria-expanded={mode === openMode}
            variant={mode === openMode ? 'primary' : 'outline'}
            className={`border-outline-strong px-3 ${mode === 'date' ? 'max-w-full grow justify-start' : ''}`}
            onPress={() => togglePicker(mode)}
          />
        ))}
      </View>
      {openMode && (
        <Picker
          key={openMode}
          label={getPickerLabel(openMode)}
          mode={openMode}
          value={wallClock[openMode]}
          colorScheme={colorScheme}
          onChange={(value) => field.onChange({ ...wallClock, [openMode]: value })}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}
