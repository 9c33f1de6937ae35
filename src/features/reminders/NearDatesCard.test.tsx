import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../tests/support/appActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';

/** The test clock starts on 15 March 2027. */
async function openPassport(expiryDate) {
  await renderUnlockedApp({
    records: [{ category: 'idCard', title: 'Passport', fields: { expiryDate } }],
  });
  await openTab('Records');
  await pressButton(/^ID cards/);
  await pressButton(/^Passport/);
  await screen.findByRole('button', { name: /^History/ });
}

test('a record says how long ago it expired', async () => {
  await openPassport('2027-03-06');

  expect(screen.getByText('9 days ago')).toBeOnTheScreen();
});

test('a record counts down to its expiry from its first reminder', async () => {
  await openPassport('2027-05-06');

  expect(screen.getByText('in 52 days')).toBeOnTheScreen();
});

test('a distant expiry has no countdown', async () => {
  await openPassport('2031-03-15');

  expect(screen.queryByText(/^in \d/)).toBeNull();
});
