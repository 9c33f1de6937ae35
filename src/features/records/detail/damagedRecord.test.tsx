import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../../tests/support/appActions';
import { createTestVault } from '../../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../../tests/support/renderApp';
import { openCategory, openRecord } from '../testing/recordActions';

const DAMAGE_ROW = 'UPDATE entities SET body = zeroblob(64) WHERE id = ?';
const DAMAGE_HISTORY = 'UPDATE change_sets SET body = zeroblob(64) WHERE entity_id = ?';
const DROP_INDEX = 'DELETE FROM summary_pages WHERE ? IS NOT NULL';

/** Runs `statements` on the id of "Savings". */
async function renderDamagedVault(statements: string[]) {
  const { services, vault, recordIds } = await createTestVault({
    records: [{ title: 'Savings' }, { title: 'Checking' }],
  });
  await vault.database.runTransaction(async (transaction) => {
    for (const statement of statements)
      await transaction.executeStatement(statement, [[recordIds[0]!]]);
  });
  await launchAndUnlockApp(services);
}

async function openDamagedRecord() {
  await openTab('Records');
  await pressButton('Review');
  await pressButton(/Damaged record/);
}

test('the other records open beside a damaged row', async () => {
  await renderDamagedVault([DAMAGE_ROW]);

  await openRecord('Bank accounts', 'Checking');

  expect(screen.getByRole('heading', { name: 'Checking' })).toBeOnTheScreen();
});

test('a damaged row is repaired from its history', async () => {
  await renderDamagedVault([DAMAGE_ROW]);
  await openCategory('Bank accounts');
  await pressButton(/Savings/);

  await pressButton('Repair record');

  expect(await screen.findByRole('heading', { name: 'Savings' })).toBeOnTheScreen();
});

test('a record without a summary shows in a banner and in no category', async () => {
  await renderDamagedVault([DAMAGE_ROW, DROP_INDEX]);

  await openTab('Records');

  expect(await screen.findByText(/1 record is damaged/)).toBeOnTheScreen();
  expect(screen.getByText('1 record in 1 category')).toBeOnTheScreen();
});

test('a record whose history is damaged too points to the backups', async () => {
  await renderDamagedVault([DAMAGE_ROW, DAMAGE_HISTORY, DROP_INDEX]);
  await openDamagedRecord();

  await pressButton('Repair record');

  expect(await screen.findByRole('button', { name: 'Open backups' })).toBeOnTheScreen();
});

test('a record that cannot be repaired is deleted for good', async () => {
  await renderDamagedVault([DAMAGE_ROW, DAMAGE_HISTORY, DROP_INDEX]);
  await openDamagedRecord();
  await pressButton('Repair record');

  await pressButton('Delete for good');
  await screen.findByText(/for good\?$/);
  await pressButton('Delete for good');

  expect(await screen.findByText('Unreadable record deleted for good')).toBeOnTheScreen();
});
