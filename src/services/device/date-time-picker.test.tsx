import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The adapter reads the platform when it loads.
jest.replaceProperty(Platform, 'OS', 'android');
const { dateTimePicker } =
  jest.requireActual<typeof import('./date-time-picker')>('./date-time-picker');

const options = {
  mode: 'time',
  value: new Date('2027-01-12T21:00:00Z'),
  onChange: jest.fn(),
} as const;

it('opens a 24-hour dialog in Cayenne time on Android', () => {
  dateTimePicker.openDialog?.(options);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ is24Hour: true, timeZoneName: 'America/Cayenne' }),
  );
});

it('shows Cayenne time in the inline picker', () => {
  render(<dateTimePicker.InlinePicker {...options} accentColor="green" />);

  expect(screen.root).toHaveProp('timeZoneName', 'America/Cayenne');
});

it('reports the value selected in the inline picker', () => {
  render(<dateTimePicker.InlinePicker {...options} accentColor="green" />);

  fireEvent(screen.root, 'valueChange', {}, new Date('2027-01-12T22:30:00Z'));

  expect(options.onChange).toHaveBeenCalledWith(new Date('2027-01-12T22:30:00Z'));
});
