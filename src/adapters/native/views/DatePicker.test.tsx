import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
beforeEach(() => jest.clearAllMocks());

function createPicker(onSelect = jest.fn(), onDismiss = jest.fn()) {
  return (
    <DatePicker
      date="2027-03-01"
      colorScheme="light"
      accentColor="navy"
      onSelect={onSelect}
      onDismiss={onDismiss}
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

if (Platform.OS === 'android') {
  test('a render with new callbacks does not reopen the dialog', () => {
    render(createPicker());
    screen.rerender(createPicker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a dialog that fails to open as dismissed', () => {
    const onDismiss = jest.fn();
    render(createPicker(jest.fn(), onDismiss));
    getLibraryProps().onError(new Error('E_NO_ACTIVITY'));
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes a dialog that was unmounted in the background when the app returns', async () => {
    DateTimePickerAndroid.dismiss.mockRejectedValueOnce(new Error('after onSaveInstanceState'));
    render(createPicker());
    await screen.unmountAsync();
    const [, reportAppState] = AppState.addEventListener.mock.lastCall;
    reportAppState('active');
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(2);
  });
}
