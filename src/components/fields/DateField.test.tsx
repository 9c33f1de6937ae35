import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../testing/renderComponent';
import { DateField } from './DateField';

function renderField(value) {
  const onChange = jest.fn();
  renderComponent(<DateField label="Due" value={value} onChange={onChange} today="2027-01-11" />);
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
