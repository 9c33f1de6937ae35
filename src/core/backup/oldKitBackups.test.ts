import { BACKUP_DIRECTORY, replaceKit } from '../../../tests/support/backups';
import { createTestVault } from '../../../tests/support/createTestVault';
import { DAY_MS } from '../durations';
import { setBackupLocation } from './backupLocation';
import { listLocalBackups } from './localBackups';
import { deleteOldKitBackups, listOldKitBackups } from './oldKitBackups';

async function createVaultWithReplacedKit() {
  const context = await createTestVault({ records: [{}] });
  await setBackupLocation(context.vault, BACKUP_DIRECTORY);
  context.services.clock.advanceTime(DAY_MS);
  return { ...context, newKit: await replaceKit(context.session) };
}

test('deleting leaves only backups of the new kit, in the app and outside it', async () => {
  const { services, session, vault, newKit } = await createVaultWithReplacedKit();

  await deleteOldKitBackups(session);

  expect(await listLocalBackups(services, vault.vaultId)).toMatchObject([
    { header: { recoverySlot: { kitId: newKit.kitId } } },
  ]);
  expect(await services.externalStorage.listFileNames(BACKUP_DIRECTORY)).toEqual([
    expect.stringContaining(`Kinfolio-${newKit.kitId}-`),
  ]);
});

test('nothing is deleted while the new kit has no verified outside copy', async () => {
  const { services, session, vault } = await createVaultWithReplacedKit();
  services.externalStorage.isTruncatingFiles = true;

  await expect(deleteOldKitBackups(session)).rejects.toMatchObject({ code: 'verificationFailed' });

  const { localBackups, outsideFileNames } = await listOldKitBackups(vault);
  expect([localBackups.length, outsideFileNames.length]).toEqual([1, 1]);
});
