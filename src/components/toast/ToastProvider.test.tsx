import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../Button';
import { renderComponent } from '../testing/renderComponent';
import { useToast } from './useToast';

function ToastButton({ message, action }) {
  const { showToast } = useToast();
  return <Button label={`Show ${message}`} onPress={() => showToast({ message, action })} />;
}

test('the action runs once and hides the toast', async () => {
  const onPress = jest.fn();
  renderComponent(<ToastButton message="Deleted" action={{ label: 'Undo', onPress }} />);

  fireEvent.press(screen.getByText('Show Deleted'));
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a new toast replaces the visible one', async () => {
  renderComponent(['First', 'Second'].map((text) => <ToastButton key={text} message={text} />));

  fireEvent.press(screen.getByText('Show First'));
  fireEvent.press(screen.getByText('Show Second'));

  expect(await screen.findByRole('alert')).toHaveTextContent('Second');
});

test('an action that rejects shows an error toast', async () => {
  const onPress = () => Promise.reject(new Error('undo failed'));
  renderComponent(<ToastButton message="Deleted" action={{ label: 'Undo', onPress }} />);

  fireEvent.press(screen.getByText('Show Deleted'));
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});
