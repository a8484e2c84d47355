import type { ReactElement } from 'react';

import type { DateTimePickerAdapter, DateTimePickerProps } from '@/adapters/date-time-picker/types';

function Picker({ label, mode, value, colorScheme, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      autoFocus
      defaultValue={value}
      max={mode === 'date' ? '9998-12-31' : undefined}
      style={{
        colorScheme,
        font: '16px sans-serif',
        padding: 14,
        borderRadius: 12,
        border: '1px solid',
      }}
      // The value is empty while the date or time is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePickerAdapter = { Picker };
