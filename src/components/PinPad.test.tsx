import { fireEvent, screen } from '@testing-library/react-native';

import { PinPad } from './PinPad';
import { renderComponent } from './testing/renderComponent';

function pressKeys(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

test('the sixth digit submits the PIN', async () => {
  const onComplete = jest.fn(() => true);
  renderComponent(<PinPad onComplete={onComplete} />);

  pressKeys(...'048213');

  await screen.findByLabelText('0 of 6 digits entered');
  expect(onComplete.mock.calls).toEqual([['048213']]);
});

test('the delete key removes the last digit', () => {
  renderComponent(<PinPad onComplete={() => true} />);

  pressKeys('1', '2', 'Delete last digit');

  expect(screen.getByLabelText('1 of 6 digits entered')).toBeOnTheScreen();
});

test('keys are ignored while the PIN is being checked', () => {
  const onComplete = jest.fn(() => new Promise(() => {}));
  renderComponent(<PinPad onComplete={onComplete} />);

  pressKeys(...'111111', 'Delete last digit', ...'222222');

  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('a rejected PIN is cleared with error feedback', async () => {
  const { haptics } = renderComponent(<PinPad onComplete={async () => false} />);

  pressKeys(...'111111');

  await screen.findByLabelText('0 of 6 digits entered');
  expect(haptics.playedFeedback.at(-1)).toBe('error');
});

test('a check that throws shows an error toast', async () => {
  renderComponent(<PinPad onComplete={() => Promise.reject(new Error('check failed'))} />);

  pressKeys(...'111111');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Something went wrong/);
});

test('a hardware keyboard enters only digits', () => {
  renderComponent(<PinPad onComplete={() => true} />);

  fireEvent.changeText(screen.getByLabelText('PIN'), '1a2');

  expect(screen.getByLabelText('2 of 6 digits entered')).toBeOnTheScreen();
});
