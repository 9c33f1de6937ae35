import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/appActions';
import type { TestServices } from '../../../../tests/support/createTestServices';
import { openNewRecord } from '../../../../tests/support/editorActions';
import { renderUnlockedApp } from '../../../../tests/support/renderApp';

let services: TestServices;

beforeEach(async () => {
  ({ services } = await renderUnlockedApp());
  await openNewRecord('Digital account');
  await pressButton('Generate');
});

function getPassword() {
  return screen.getByTestId('generated-password');
}

function setLength(length: number) {
  fireEvent(screen.getByLabelText('Length'), 'valueChange', length);
}

test.each([8, 64])('the slider sets the length to %i', (length) => {
  setLength(length);
  expect(getPassword()).toHaveTextContent(new RegExp(`^.{${length}}$`));
});

test('the step buttons stop at the shortest length', async () => {
  setLength(9);
  await pressButton('Shorter');
  expect(screen.getByRole('button', { name: 'Shorter' })).toBeDisabled();
});

test('the last character set cannot be turned off', async () => {
  for (const name of ['Capital letters', 'Small letters', 'Symbols', 'Digits'])
    await pressButton(name);
  expect(getPassword()).toHaveTextContent(/^\d{20}$/);
});

test.each([
  [8, 'Fair'],
  [10, 'Good'],
  [13, 'Strong'],
])('%i characters of every set read %s', (length, expectedLabel) => {
  setLength(length);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('Copy marks the password as sensitive', async () => {
  await pressButton('Copy');

  expect(getPassword()).toHaveTextContent(services.clipboard.text);
  expect(services.clipboard.expiryMs).toBe(30_000);
});

test('Insert fills the password field', async () => {
  await pressButton('Copy');
  await pressButton('Insert');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(services.clipboard.text);
});
