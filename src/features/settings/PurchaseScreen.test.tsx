import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/appActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';

async function openPurchase(storeState = {}) {
  const { services } = await renderUnlockedApp({ isPurchased: false, records: [{}] });
  Object.assign(services.entitlements, storeState);
  await pressButton('Settings');
  await pressButton(/^Unlock Kinfolio/);
  return services.entitlements;
}

test('the screen shows the use of both free limits', async () => {
  await openPurchase();
  expect(await screen.findByLabelText('Records, 1 of 25')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profiles, 1 of 2')).toBeOnTheScreen();
});

test('a purchase unlocks, and Settings shows it on return', async () => {
  await openPurchase();
  await pressButton('Buy once');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: 'Unlocked' })).toBeOnTheScreen();
});

test('an earlier purchase is restored', async () => {
  await openPurchase({ hasEarlierPurchase: true });
  await pressButton('Restore purchase');
  expect(await screen.findByText('Kinfolio is unlocked')).toBeOnTheScreen();
});

test.each([
  ['Buy once', { purchaseResult: 'cancelled' }, /Purchase cancelled/],
  ['Buy once', { purchaseResult: 'refused' }, /The store refused/],
  ['Buy once', { isStoreReachable: false }, /couldn’t be reached/],
  ['Restore purchase', { hasEarlierPurchase: false }, /No earlier purchase/],
])('%s with %j explains and stays free', async (label, storeState, expectedMessage) => {
  const entitlements = await openPurchase(storeState);
  await pressButton(label);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await entitlements.isUnlocked()).toBe(false);
});
