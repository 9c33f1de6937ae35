import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
beforeEach(() => jest.clearAllMocks());

function createPicker(onSelect = jest.fn()) {
  return (
    <DatePicker
      date="2027-03-01"
      colorScheme="light"
      accentColor="navy"
      onSelect={onSelect}
      onDismiss={() => {}}
    />
  );
}

function getLibraryProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('starts on the calendar date in local time', () => {
  render(createPicker());
  expect(getLibraryProps().value).toEqual(new Date(2027, 2, 1, 12));
});

test('reports the local calendar date to the latest onSelect', () => {
  const onSelect = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onSelect));
  getLibraryProps().onValueChange({}, new Date(2027, 11, 31, 23, 59));
  expect(onSelect).toHaveBeenCalledWith('2027-12-31');
});

test('a render with new callbacks does not reopen the Android dialog', () => {
  render(createPicker());
  screen.rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
