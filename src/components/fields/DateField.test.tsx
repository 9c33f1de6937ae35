import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../testing/renderComponent';
import { DateField } from './DateField';

function renderField(value) {
  const onChange = jest.fn();
  renderComponent(<DateField label="Due" value={value} onChange={onChange} today="2027-01-11" />, {
    DatePicker: () => null,
  });
  return onChange;
}

test('typed text is read in the order of the locale', () => {
  const onChange = renderField('');

  fireEvent.changeText(screen.getByLabelText('Due'), '1/3/2027');

  expect(onChange).toHaveBeenLastCalledWith('2027-03-01');
});

test('text that is not a date reaches the form as typed', () => {
  const onChange = renderField('2027-03-01');

  fireEvent.changeText(screen.getByLabelText('Due'), '31/02/2027');

  expect(onChange).toHaveBeenLastCalledWith('31/02/2027');
});

test('a nonexistent date shows an error', () => {
  renderField('31/02/2027');

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t exist/);
});

test('opening the calendar of an empty field selects today on iOS only', () => {
  const onChange = renderField('');

  fireEvent.press(screen.getByRole('button', { name: 'Calendar for Due' }));

  expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['2027-01-11']] : []);
});

test('opening the calendar keeps typed text', () => {
  const onChange = renderField('31/02/2027');

  fireEvent.press(screen.getByRole('button', { name: 'Calendar for Due' }));

  expect(onChange).not.toHaveBeenCalled();
});
