import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../../tests/support/appActions';
import { createTestVault, reopenTestVault } from '../../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderUnlockedApp } from '../../../../tests/support/renderApp';
import { findSummary } from '../../../core/records/readRecords';
import { trashRecords } from '../../../core/records/recordStore';
import { openRecord } from '../testing/recordActions';

async function renderTrash() {
  const { services, session, recordIds } = await createTestVault({
    records: [{ title: 'Savings' }, { title: 'Checking' }],
  });
  await trashRecords(session, recordIds);
  await launchAndUnlockApp(services);
  await openTab('Records');
  await pressButton(/^Trash/);
  return { services, recordIds };
}

test('Undo brings a deleted record back to its list', async () => {
  await renderUnlockedApp({ records: [{ title: 'Savings' }] });
  await openRecord('Bank accounts', 'Savings');
  await pressButton('Delete record');
  await screen.findByText('Nothing here yet');

  await pressButton('Undo');

  expect(await screen.findByText('Savings')).toBeOnTheScreen();
});

test('a failed delete says why and keeps the record open', async () => {
  const { services } = await renderUnlockedApp({ records: [{ title: 'Savings' }] });
  await openRecord('Bank accounts', 'Savings');
  services.faults.failWrite(1, 'diskFull');

  await pressButton('Delete record');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('Restore returns a record to its category', async () => {
  await renderTrash();

  await pressButton('Restore Savings');
  await screen.findByText('Savings restored');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Bank accounts, 1 record' })).toBeOnTheScreen();
});

test('a record in Trash cannot be edited or shared', async () => {
  await renderTrash();

  await pressButton(/^Savings/);

  expect(await screen.findByText(/This record is in Trash/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Share)$/ })).toBeNull();
});

test('deleting one record for good keeps the other', async () => {
  await renderTrash();
  await pressButton(/^Savings/);

  await pressButton('Delete for good');
  await screen.findByText('Delete Savings for good?');
  await pressButton('Delete for good');

  expect(await screen.findByText(/^1 record · /)).toBeOnTheScreen();
  expect(screen.getByText('Checking')).toBeOnTheScreen();
});

test('emptying Trash warns about backups and then erases the records', async () => {
  const { services, recordIds } = await renderTrash();

  await pressButton('Empty Trash');
  expect(
    await screen.findByText(/Backups that you already made keep their copies/),
  ).toBeOnTheScreen();
  await pressButton('Delete for good');
  await screen.findByText('Trash is empty');

  await screen.unmountAsync();
  const session = await reopenTestVault(services);
  expect(recordIds.map((id) => findSummary(session, id))).toEqual([undefined, undefined]);
});
