import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDateTimePicker } from '../native';
import type { DateTimePickerProps } from '../types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = nativeDateTimePicker;
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function buildProps(mode: DateTimePickerProps['mode'], value: string): DateTimePickerProps {
  return {
    label: 'Starts',
    mode,
    value,
    colorScheme: 'light',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function pickDate(date: Date): void {
  if (Platform.OS === 'android') openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, date);
  else fireEvent(screen.getByLabelText('Starts'), 'valueChange', CHANGE_EVENT, date);
}

beforeEach(() => openDialog.mockClear());

it("reports a date as the device's calendar shows it", () => {
  const props = buildProps('date', '2027-03-01');
  render(<Picker {...props} />);

  pickDate(new Date(2027, 2, 14, 23, 30));

  expect(props.onChange).toHaveBeenCalledWith('2027-03-14');
});

it('reports a time in 24 hours', () => {
  const props = buildProps('time', '07:00');
  render(<Picker {...props} />);

  pickDate(new Date(2001, 0, 10, 19, 5));

  expect(props.onChange).toHaveBeenCalledWith('19:05');
});

it('opens a dialog only on Android, and not again on a re-render', () => {
  render(<Picker {...buildProps('time', '07:00')} />);

  screen.rerender(<Picker {...buildProps('time', '07:00')} />);

  expect(openDialog).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
