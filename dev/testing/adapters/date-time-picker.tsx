import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerAdapter, DateTimePickerProps } from '@/adapters/date-time-picker/types';

function Picker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Pick a value with `fireEvent.changeText` on the picker's label. */
export function createTestDateTimePicker(): DateTimePickerAdapter {
  return { Picker };
}
