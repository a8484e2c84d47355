import type { ComponentType } from 'react';

/** The picker is open while it is mounted. Its values carry no time zone. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
  /** Called by a picker that closes itself, such as Android's dialog. */
  onClose: () => void;
}

export interface DateTimePickerAdapter {
  Picker: ComponentType<DateTimePickerProps>;
}
