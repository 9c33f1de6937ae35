import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  enterPin,
  pressButton,
  setAppState,
} from '../../../../tests/support/appActions';
import { renderUnlockedApp } from '../../../../tests/support/renderApp';
import { LOGIN, openLogin, openRecord, revealPassword } from '../testing/recordActions';

async function renderLogin(overrides = {}) {
  const app = await renderUnlockedApp({ records: [{ ...LOGIN, ...overrides }] });
  await openLogin();
  return app;
}

async function copyPassword() {
  await pressButton('Copy Password');
  await enterPin();
  await screen.findByText(/^Password copied/);
}

test('a secret stays masked until the PIN is entered', async () => {
  await renderLogin();
  await pressButton('Show Password');
  expect(screen.queryByText('correct horse', { includeHiddenElements: true })).toBeNull();

  await enterPin();

  expect(await screen.findByText('correct horse')).toBeOnTheScreen();
});

test('a masked card number shows its last 4 digits', async () => {
  await renderUnlockedApp({
    records: [
      { category: 'creditCard', title: 'Visa', fields: { cardNumber: '4242424242424242' } },
    ],
  });

  await openRecord('Credit cards', 'Visa');

  expect(screen.getByText('•••• •••• •••• 4242')).toBeOnTheScreen();
});

test('one authentication serves the other secrets of the visit', async () => {
  await renderLogin({
    customFields: [{ id: 'a', label: 'Safe word', value: 'plum', isSecret: true }],
  });
  await revealPassword();

  await pressButton('Show Safe word');

  expect(await screen.findByText('plum')).toBeOnTheScreen();
});

test('a field that the template lacks is masked', async () => {
  await renderLogin({ fields: { securityCode: '737' } });

  expect(screen.getByRole('button', { name: 'Show Security code' })).toBeOnTheScreen();
  expect(screen.queryByText('737')).toBeNull();
});

test('an empty secret is not shown as a hidden value', async () => {
  await renderLogin({ customFields: [{ id: 'a', label: 'Safe word', value: '', isSecret: true }] });

  expect(screen.queryByText('Safe word')).toBeNull();
});

test('the background masks secrets and requires authentication again', async () => {
  const { services } = await renderLogin();
  await revealPassword();

  await setAppState(services, 'background');
  await setAppState(services, 'active');
  await pressButton('Show Password');

  expect(await screen.findByText(/PIN to show hidden details/)).toBeOnTheScreen();
  expect(screen.queryByText('correct horse', { includeHiddenElements: true })).toBeNull();
});

test('opening another screen masks secrets', async () => {
  await renderLogin();
  await revealPassword();

  await pressButton(/History/);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Show Password' })).toBeOnTheScreen();
  expect(screen.queryByText('correct horse')).toBeNull();
});

test('copying a secret requires authentication', async () => {
  const { services } = await renderLogin();

  await pressButton('Copy Password');

  expect(await screen.findByText(/PIN to copy hidden details/)).toBeOnTheScreen();
  expect(services.clipboard.text).toBe('');
});

test('a copied secret is marked sensitive and cleared after 30 seconds', async () => {
  const { services } = await renderLogin();
  await copyPassword();
  expect(services.clipboard).toMatchObject({ text: 'correct horse', expiryMs: 30_000 });

  await advanceTime(services, 30_000);

  expect(services.clipboard.text).toBe('');
});

test('text copied elsewhere after a secret is not cleared', async () => {
  const { services } = await renderLogin();
  await copyPassword();

  await services.clipboard.setText('shopping list');
  await advanceTime(services, 30_000);

  expect(services.clipboard.text).toBe('shopping list');
});

test('a plain value is copied without authentication or expiry', async () => {
  const { services } = await renderLogin();

  await pressButton('Copy Username');

  expect(services.clipboard).toMatchObject({ text: 'maya', expiryMs: null });
});

test('a website opens over https', async () => {
  const { services } = await renderLogin();

  await pressButton('Open mail.example.com');

  await waitFor(() => expect(services.device.openedUrls).toEqual(['https://mail.example.com']));
});
