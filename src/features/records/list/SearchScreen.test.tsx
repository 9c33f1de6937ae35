import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/appActions';
import { renderUnlockedApp } from '../../../../tests/support/renderApp';
import { LOGIN } from '../testing/recordActions';

async function searchRecords(query: string) {
  await renderUnlockedApp({
    records: [
      { ...LOGIN, customFields: [{ id: 'a', label: 'Safe word', value: 'plum', isSecret: true }] },
      { title: 'Crédit Agricole', fields: { accountNumber: '55501234987' } },
    ],
  });
  await pressButton('Search');
  const field = await screen.findByLabelText('Search records');
  await act(async () => fireEvent.changeText(field, query));
}

test.each([
  ['a title without its accents', 'credit agri'],
  ['the last 4 digits', '4987'],
])('search finds a record by %s', async (_description, query) => {
  await searchRecords(query);

  expect(await screen.findByText('Crédit Agricole')).toBeOnTheScreen();
  expect(screen.getByText('1 match')).toBeOnTheScreen();
});

test.each([
  ['a password', 'horse'],
  ['a secret custom field', 'plum'],
  ['the hidden digits of an account number', '55501'],
])('search never matches %s', async (_description, query) => {
  await searchRecords(query);

  expect(await screen.findByText('No records match')).toBeOnTheScreen();
});
