import { screen } from '@testing-library/react-native';

import { pressButton, typeInField } from '../../../tests/support/appActions';
import { createTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { revealNetWorth } from '../../../tests/support/revealNetWorth';
import { DAY_MS } from '../../core/durations';
import { refreshRates } from '../../core/money/rateStore';

const EURO_ACCOUNT = { currency: 'EUR', value: '1000' };

async function openMissingRate() {
  await renderUnlockedApp({ records: [{ currency: 'ISK', value: '12500' }] });
  await revealNetWorth();
  await screen.findByText('1 record is left out: there is no rate for ISK.');
  await pressButton('Set rate');
}

async function saveRate(label: string, text: string) {
  await typeInField(label, text);
  await pressButton('Save');
}

async function renderWithOldRates() {
  const { services, vault } = await createTestVault({ records: [EURO_ACCOUNT] });
  await refreshRates(vault, null);
  services.clock.advanceTime(9 * DAY_MS);
  services.rateSource.isReachable = false;
  await launchAndUnlockApp(services);
  await revealNetWorth();
  return services;
}

test('setting a missing rate brings the record into the total', async () => {
  await openMissingRate();
  await saveRate('1 ISK in USD', '0.008');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Net worth, $100' })).toBeOnTheScreen();
});

test('a rate can be typed in the other direction', async () => {
  await openMissingRate();
  await pressButton('Swap currencies');
  await saveRate('1 USD in ISK', '125');
  expect(await screen.findByText(/^1 USD = 125.00 ISK · Set by hand/)).toBeOnTheScreen();
});

test('a rate of zero is refused beside the field', async () => {
  await openMissingRate();
  await saveRate('1 ISK in USD', '0');
  expect(await screen.findByText('Enter a rate above zero.')).toBeOnTheScreen();
});

test('removing a manual rate returns to the fetched one', async () => {
  await renderUnlockedApp({ records: [EURO_ACCOUNT] });
  await revealNetWorth();
  await pressButton(/^Exchange rates/);
  await pressButton(/^Euro/);
  await saveRate('1 EUR in USD', '2');
  await pressButton(/Set by hand/);
  await pressButton('Remove my rate');
  expect(await screen.findByText('1 EUR = 1.10 USD')).toBeOnTheScreen();
});

test('Home keeps using old rates and marks them stale', async () => {
  await renderWithOldRates();
  expect(screen.getByRole('button', { name: 'Net worth, $1,100' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Exchange rates' })).toHaveTextContent(
    /9 days agoStale/,
  );
});

test('a failed refresh says so and keeps the rates', async () => {
  await renderWithOldRates();
  await pressButton(/^Exchange rates/);
  await pressButton('Refresh');
  expect(await screen.findByText(/couldn’t be reached/)).toBeOnTheScreen();
  expect(screen.getByText('1 EUR = 1.10 USD')).toBeOnTheScreen();
});

test('a refresh shows the new rates', async () => {
  const services = await renderWithOldRates();
  Object.assign(services.rateSource, { isReachable: true, rates: { USD: '1.2' } });
  await pressButton(/^Exchange rates/);
  await pressButton('Refresh');
  expect(await screen.findByText('1 EUR = 1.20 USD')).toBeOnTheScreen();
});

test('without a URL the screen says that rates are manual', async () => {
  const { services } = await createTestVault({ records: [EURO_ACCOUNT] });
  services.rateSource.hasDefaultUrl = false;
  await launchAndUnlockApp(services);
  await revealNetWorth();
  await pressButton(/^Exchange rates/);
  expect(await screen.findByText('Rates are manual.')).toBeOnTheScreen();
});
