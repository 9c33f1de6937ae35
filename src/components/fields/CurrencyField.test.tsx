import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../testing/renderComponent';
import { CurrencyField } from './CurrencyField';

test('a currency is found by its code and selected', async () => {
  const onChange = jest.fn();
  renderComponent(<CurrencyField value="USD" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: /^Currency/ }));
  fireEvent.changeText(await screen.findByLabelText('Search currencies'), 'inr');
  fireEvent.press(await screen.findByRole('radio', { name: /Indian Rupee/ }));

  expect(onChange).toHaveBeenCalledWith('INR');
});

test('a currency is found by its country', async () => {
  renderComponent(<CurrencyField value="USD" onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: /^Currency/ }));
  fireEvent.changeText(await screen.findByLabelText('Search currencies'), 'Japan');

  expect(await screen.findByRole('radio', { name: /^Yen/ })).toBeOnTheScreen();
});
