import { addRecordWithFile } from '../../../tests/support/backups';
import { createTestVault } from '../../../tests/support/createTestVault';
import { generateRecoveryCode } from '../crypto/recoveryCode';
import { getCurrentKitId } from '../vault/emergencyKit';
import { getVaultSettings } from '../vault/vaultSettings';
import { getPoolDirectory } from './localBackups';
import { createManualBackup } from './runBackups';
import { testRecovery } from './testRecovery';

test('counts what the code opened, and stores that the test passed', async () => {
  const { session, vault, recoveryCode } = await createTestVault({ records: [{}] });
  await addRecordWithFile(session, Uint8Array.of(1));

  const result = await testRecovery(vault, recoveryCode);

  expect(result).toMatchObject({ profileCount: 1, recordCount: 2, attachmentCount: 1 });
  expect(getVaultSettings(vault).recoveryTest.kitId).toBe(getCurrentKitId(vault));
});

test('another code fails and stores nothing', async () => {
  const { services, vault } = await createTestVault({ records: [{}] });

  await expect(testRecovery(vault, generateRecoveryCode(services.crypto))).rejects.toMatchObject({
    code: 'wrongRecoveryCode',
  });

  expect(getVaultSettings(vault).recoveryTest).toBeUndefined();
});

test('fails when a file that the backup lists is gone', async () => {
  const { services, session, vault, recoveryCode } = await createTestVault();
  await addRecordWithFile(session, Uint8Array.of(1));
  await createManualBackup(vault);
  await services.fileSystem.remove(getPoolDirectory(vault.vaultId));

  await expect(testRecovery(vault, recoveryCode)).rejects.toMatchObject({
    code: 'backupTruncated',
  });
});
