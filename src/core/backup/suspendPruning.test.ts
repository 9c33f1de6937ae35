import { createTestVault } from '../../../tests/support/createTestVault';
import { createLocalBackup } from './createLocalBackup';
import { listLocalBackups } from './localBackups';
import { suspendPruning } from './suspendPruning';

async function createBackedUpVault() {
  const { vault } = await createTestVault({ records: [{ title: 'Will' }] });
  await createLocalBackup(vault, 'automatic');
  return vault;
}

async function listSequences({ services, vaultId }) {
  return (await listLocalBackups(services, vaultId)).map(({ sequence }) => sequence);
}

test('a backup that is already running keeps the same-day backup', async () => {
  const vault = await createBackedUpVault();
  const runningBackup = createLocalBackup(vault, 'automatic');

  suspendPruning(vault.services);
  await runningBackup;

  expect(await listSequences(vault)).toEqual([2, 1]);
});

test('the first backup after a suspension prunes what was kept', async () => {
  const vault = await createBackedUpVault();
  const resumePruning = suspendPruning(vault.services);
  await createLocalBackup(vault, 'automatic');

  resumePruning();
  await createLocalBackup(vault, 'automatic');

  expect(await listSequences(vault)).toEqual([3]);
});
