import { fireEvent, screen } from '@testing-library/react-native';

import { VaultError } from '../core/errors';
import { renderComponent } from './testing/renderComponent';
import { Touchable } from './Touchable';

function renderTouchable(onPress) {
  renderComponent(<Touchable aria-label="Save" onPress={onPress} />);
  return screen.getByRole('button', { name: 'Save' });
}

test('ignores a press while the promise of the previous press is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  const button = renderTouchable(onPress);

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('shows a rejection in an error toast', async () => {
  fireEvent.press(renderTouchable(() => Promise.reject(new VaultError('diskFull', 'no space'))));

  expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
});

test('accepts another press after a rejection', async () => {
  const onPress = jest.fn().mockRejectedValueOnce(new Error('save failed'));
  const button = renderTouchable(onPress);
  fireEvent.press(button);
  await screen.findByRole('alert');

  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});
