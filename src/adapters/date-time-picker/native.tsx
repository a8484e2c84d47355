import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '@/lib/calendar-date';

import type { DateTimePickerAdapter, DateTimePickerProps } from './types';

/** No zone changed its clocks on this date, so every time of day exists on it. */
const TIME_REFERENCE_DATE = '2001-01-10';
/** The iOS time wheel takes its 24-hour format from the locale alone. */
const TWENTY_FOUR_HOUR_LOCALE = 'en_GB';

function toDate({ mode, value }: DateTimePickerProps): Date {
  return mode === 'date' ? parseCalendarDate(value) : parseISO(`${TIME_REFERENCE_DATE}T${value}`);
}

function toValue({ mode }: DateTimePickerProps, date: Date): string {
  return mode === 'date' ? toCalendarDate(date) : format(date, 'HH:mm');
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, colorScheme, onChange } = props;
  return (
    <DateTimePicker
      aria-label={label}
      mode={mode}
      value={toDate(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={mode === 'time' ? TWENTY_FOUR_HOUR_LOCALE : undefined}
      themeVariant={colorScheme}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(toValue(props, date))}
    />
  );
}

/** Uses the imperative API, because the library's component reopens its dialog on a re-render. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toDate(props),
      is24Hour: true,
      onValueChange: (_event, date) => {
        onClose();
        onChange(toValue(props, date));
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const nativeDateTimePicker: DateTimePickerAdapter = {
  Picker: Platform.OS === 'android' ? DialogPicker : InlinePicker,
};
