import { screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../support/renderApp';
import { revealNetWorth } from '../support/revealNetWorth';

test('acceptance 6: an asset of 1,000 EUR at a rate of 1.10 is a net worth of 1,100 USD', async () => {
  await renderUnlockedApp({
    preferredCurrency: 'USD',
    records: [{ title: 'Berlin account', country: 'DE', currency: 'EUR', value: '1000' }],
  });

  await revealNetWorth();

  expect(await screen.findByRole('button', { name: 'Net worth, $1,100' })).toHaveTextContent(
    /USD\$1,100/,
  );
});
