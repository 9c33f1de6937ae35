import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../../tests/support/appActions';
import { renderUnlockedApp } from '../../../../tests/support/renderApp';
import { STEP_SIZE } from '../../../core/computation';
import { openCategory, openRecord } from '../testing/recordActions';

const ACCOUNTS = [{ title: 'Checking', tags: ['joint'] }, { title: 'Savings' }];

async function renderAccounts() {
  await renderUnlockedApp({ records: ACCOUNTS });
  await openCategory('Bank accounts');
  await screen.findByText('Savings');
}

test('the grid counts the records of all 24 categories', async () => {
  await renderUnlockedApp({ records: ACCOUNTS });

  await openTab('Records');

  expect(await screen.findByRole('button', { name: 'Bank accounts, 2 records' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, 0 records$/ })).toHaveLength(23);
});

test('an empty category opens the editor', async () => {
  await renderUnlockedApp();
  await openCategory('Bank accounts');

  await pressButton('Add bank account');

  expect(await screen.findByText('New bank account')).toBeOnTheScreen();
});

test('a foreign amount shows its value in the preferred currency', async () => {
  await renderUnlockedApp({ records: [{ title: 'Berlin', currency: 'EUR', value: '1000' }] });

  await openCategory('Bank accounts');

  expect(await screen.findByText('$1,100.00')).toBeOnTheScreen();
});

test('a tag filter is still applied after Back', async () => {
  await renderAccounts();
  await pressButton('joint');

  await pressButton(/Checking/);
  await pressButton('Back');

  expect(await screen.findByText('1 match in 2 records')).toBeOnTheScreen();
  expect(screen.queryByText('Savings')).toBeNull();
});

test('contacts are filtered by their type', async () => {
  await renderUnlockedApp({
    records: [
      { category: 'contact', title: 'Priya', fields: { kind: 'Emergency' } },
      { category: 'contact', title: 'Tom', fields: { kind: 'Professional' } },
    ],
  });
  await openCategory('Emergency and professional contacts');

  await pressButton('Contact type: Any');
  fireEvent.press(await screen.findByRole('radio', { name: 'Emergency' }));

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
  expect(screen.queryByText('Tom')).toBeNull();
});

test('the list shows a saved change', async () => {
  await renderUnlockedApp({ records: ACCOUNTS });
  await openRecord('Bank accounts', 'Savings');

  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Savings'), 'Rainy day');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Rainy day/ })).toBeOnTheScreen();
});

test('a list that takes several frames shows a saved change', async () => {
  const records = Array.from({ length: STEP_SIZE + 1 }, (_, index) => ({
    title: `Account ${index}`,
  }));
  const { services } = await renderUnlockedApp({ records });
  let monotonicMs = services.clock.getMonotonicMs();
  jest.spyOn(services.clock, 'getMonotonicMs').mockImplementation(() => (monotonicMs += 10));
  await openRecord('Bank accounts', '^Account 2\\b');

  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Account 2'), 'Abbey');
  await pressButton('Save');
  await pressButton('Back');

  // Only the first rows of the virtualised list are rendered.
  expect(await screen.findByText('Abbey')).toBeOnTheScreen();
  expect(screen.queryByText('Account 2')).toBeNull();
});

test('a long press starts a selection, and Delete moves it to Trash', async () => {
  await renderAccounts();

  await act(async () => fireEvent(screen.getByText('Savings'), 'longPress'));
  await pressButton('Delete');

  expect(await screen.findByText('Savings moved to Trash')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Savings')).toBeNull());
});

test('a selected record that the filter hides is not deleted', async () => {
  await renderAccounts();
  await pressButton('Select records');
  await pressButton('Select all');

  await pressButton('joint');
  await pressButton('Delete');

  expect(await screen.findByText('Checking moved to Trash')).toBeOnTheScreen();
});
