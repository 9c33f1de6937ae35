import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../../tests/support/appActions';
import type { TestVaultOptions } from '../../../../tests/support/createTestVault';
import { renderUnlockedApp } from '../../../../tests/support/renderApp';
import { encodeUtf8 } from '../../../core/encoding';

const LOGINS = 'name,url,username,password\nMail,,asha,pw1\nLibrary,,asha,pw2';

async function openFile(text: string, options?: TestVaultOptions, canDeleteOriginal = false) {
  const { services } = await renderUnlockedApp(options);
  if (canDeleteOriginal) services.filePicker.originalDeletion = 'allowed';
  services.filePicker.queueFile({
    name: 'ours.csv',
    mimeType: 'text/csv',
    bytes: encodeUtf8(text),
  });
  await openTab('Records');
  await pressButton(/^Import/);
  await pressButton('Choose a CSV file');
  return services;
}

test('a password manager’s file is added after the review, and the original is mentioned', async () => {
  await openFile(LOGINS);
  await pressButton('Add 2 records');
  expect(await screen.findByText('2 records added')).toBeOnTheScreen();
  expect(screen.getByText(/Anyone who opens ours.csv can read it/)).toBeOnTheScreen();
});

test('Undo moves the records to Trash and returns to the review', async () => {
  await openFile(LOGINS);
  await pressButton('Add 2 records');
  await pressButton('Undo import');
  expect(await screen.findByText('2 records moved to Trash')).toBeOnTheScreen();
  expect(screen.getByText('2 records to add')).toBeOnTheScreen();
});

test('the original is deleted after a confirmation', async () => {
  const services = await openFile(LOGINS, {}, true);
  await pressButton('Add 2 records');
  await pressButton('Delete');
  await pressButton('Delete file');
  await screen.findByText('ours.csv was deleted.');
  expect(services.filePicker.deletedOriginalNames).toEqual(['ours.csv']);
});

test('a duplicate is skipped until it is ticked', async () => {
  await openFile(LOGINS, { records: [{ category: 'digitalAccount', title: 'Mail' }] });
  await screen.findByRole('button', { name: 'Add 1 record' });
  await pressButton('1 duplicate');
  await pressCheckbox(/Mail/);
  expect(await screen.findByRole('button', { name: 'Add 2 records' })).toBeOnTheScreen();
});

test('a row that is left out is listed with its reason', async () => {
  await openFile('Name,Balance\nSavings,10\nTotal,10');
  await pressButton('Review records');
  await pressButton('1 left out');
  expect(await screen.findByText('It’s a total of other rows.')).toBeOnTheScreen();
});

test('an ambiguous date must be answered before the review', async () => {
  await openFile('Name,Due date\nRent,03/04/2027');
  await pressButton('Review records');
  await screen.findByText(/could have the day or the month first/);
  await pressRadio(/Day first/);
  await pressButton('Review records');
  expect(await screen.findByText('Due April 3, 2027')).toBeOnTheScreen();
});

test('a column with an unknown heading can be mapped', async () => {
  await openFile('Name,Kitty\nSavings,250');
  await pressButton('Column Kitty: Extra field');
  await pressRadio(/Balance or value/);
  await pressButton('Review records');
  expect(await screen.findByText('$250.00')).toBeOnTheScreen();
});

test('an unknown type can be given a category', async () => {
  await openFile('Name,Type,Balance\nOurs,Rainy day,250');
  await pressButton(/Rainy day”/);
  await pressRadio(/^Investment/);
  await pressButton('Review records');
  await pressButton('Add 1 record');
  await screen.findByText('1 record added');
  expect(await screen.findByRole('button', { name: /Investments/ })).toHaveTextContent(/1 new/);
});

test('the mapping masks the samples of a secret column', async () => {
  await openFile('Name,Balance,Card PIN\nSavings,10,4821');
  await screen.findByText('Card PIN');
  expect(screen.queryByText(/4821/)).toBeNull();
});

test('the free limit keeps the review, which succeeds after the purchase', async () => {
  const rows = Array.from({ length: 26 }, (_, index) => `Site ${index},,asha,pw`);
  const services = await openFile(['name,url,username,password', ...rows].join('\n'), {
    isPurchased: false,
  });
  await pressButton('Add 26 records');
  await screen.findByText(/The free version holds 25 records/);
  services.entitlements.setUnlocked(true);
  await pressButton('Add 26 records');
  expect(await screen.findByText('26 records added')).toBeOnTheScreen();
});

test('an Excel file gets a message that names the fix', async () => {
  await openFile('PK\x03\x04');
  expect(await screen.findByText(/save or export it as “CSV UTF-8”/)).toBeOnTheScreen();
});
