import { screen } from '@testing-library/react-native';

import { pressButton, typeInField } from '../support/appActions';
import { openNewRecord } from '../support/editorActions';
import { renderUnlockedApp } from '../support/renderApp';

test('acceptance 7: a second card with the number ending 4242 opens the duplicate dialog', async () => {
  await renderUnlockedApp({
    records: [
      { category: 'creditCard', title: 'Travel Visa', fields: { cardNumber: '4242424242424242' } },
    ],
  });
  await openNewRecord('Credit card');
  await typeInField('Title', 'New card');
  await typeInField('Card number', '4242 4242 4242 4242');

  await pressButton('Save');

  expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  expect(screen.getByText('Travel Visa')).toBeOnTheScreen();
  for (const name of ['Merge', 'Keep both', 'Cancel']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});
