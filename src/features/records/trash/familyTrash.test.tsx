import { screen } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, typeInField } from '../../../../tests/support/appActions';
import { createFamilyVault } from '../../../../tests/support/createFamilyVault';
import { renderApp } from '../../../../tests/support/renderApp';
import { renderFamilyApp } from '../../../../tests/support/renderFamilyApp';
import { trashRecords } from '../../../core/records/recordStore';

async function deleteThroughSearch(title: string) {
  await pressButton('Search');
  await pressButton('Whole family');
  await typeInField('Search records', title);
  await pressButton(new RegExp(`^${title}`));
  await pressButton('Delete record');
  await screen.findByText('No records match');
  await pressButton('Back');
}

async function openTrash() {
  await openTab('Records');
  await pressButton(/^Trash/);
}

test('the owner finds a record that they deleted from another profile, and restores it', async () => {
  await renderFamilyApp();
  await deleteThroughSearch('Car loan');
  await openTrash();
  await screen.findByText(/^Ravi · Deleted/);

  await pressButton('Restore Car loan');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('emptying the owner’s Trash keeps the records of other profiles', async () => {
  await renderFamilyApp();
  await deleteThroughSearch('Car loan');
  await deleteThroughSearch('Mortgage');
  await openTrash();

  await pressButton('Empty Trash');
  await pressButton('Delete for good');
  await screen.findByText('Trash is empty');
  await pressButton('Whole family');

  expect(await screen.findByText('Car loan')).toBeOnTheScreen();
});

test('emptying the family’s Trash names the other profiles first', async () => {
  await renderFamilyApp();
  await deleteThroughSearch('Car loan');
  await openTrash();

  await pressButton('Empty Trash');

  expect(await screen.findByText(/This erases records of Ravi/)).toBeOnTheScreen();
});

test('a member sees nothing of the owner’s Trash', async () => {
  const { services, session, ownerRecordId } = await createFamilyVault({ hasPins: false });
  await trashRecords(session, [ownerRecordId]);
  await renderApp(services);
  await enterPin();
  await pressButton(/^Ravi/);

  await openTrash();

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Whole family' })).toBeNull();
});
