import { screen } from '@testing-library/react-native';

import { pressButton, typeInField } from '../../../tests/support/appActions';
import { createTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../tests/support/renderApp';
import { revealNetWorth } from '../../../tests/support/revealNetWorth';
import { DAY_MS } from '../../core/durations';

/** An account of €1,000 that was last updated 3 days ago. */
async function openAccount() {
  const { services } = await createTestVault({
    records: [{ title: 'Berlin account', currency: 'EUR', value: '1000' }],
  });
  services.clock.advanceTime(3 * DAY_MS);
  await launchAndUnlockApp(services);
  await revealNetWorth();
  await pressButton(/^You own/);
  await pressButton(/^Berlin account/);
}

async function saveBalance(text: string) {
  await pressButton('Update balance');
  await typeInField('Balance in EUR', text);
  await pressButton('Save');
}

test('shows the converted amount and its age', async () => {
  await openAccount();
  expect(await screen.findByText('$1,100.00 · Updated 3 days ago')).toBeOnTheScreen();
});

test('updates the balance in two taps', async () => {
  await openAccount();
  await saveBalance('1.500,50');
  expect(await screen.findByText('$1,650.55 · Updated just now')).toBeOnTheScreen();
});

test('confirming an unchanged balance renews its date', async () => {
  await openAccount();
  await pressButton('Update balance');
  await pressButton('Confirm unchanged');
  expect(await screen.findByText('$1,100.00 · Updated just now')).toBeOnTheScreen();
});

test('Undo restores the balance and its date', async () => {
  await openAccount();
  await saveBalance('5');
  await screen.findByText('$5.50 · Updated just now');
  await pressButton('Undo');
  expect(await screen.findByText('$1,100.00 · Updated 3 days ago')).toBeOnTheScreen();
});

test('text that is not an amount stays in the field, with an error', async () => {
  await openAccount();
  await saveBalance('12abc');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12abc')).toBeOnTheScreen();
});
