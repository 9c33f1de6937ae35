import { writeTemporaryFile } from '../../../dev/fakes/fileContents';
import {
  addRecord,
  addRecordWithFile,
  BACKUP_DIRECTORY,
  createBackupBytes,
  replaceKit,
} from '../../../tests/support/backups';
import { createTestVault } from '../../../tests/support/createTestVault';
import { setBackupLocation } from '../backup/backupLocation';
import { getPoolDirectory } from '../backup/localBackups';
import { createManualBackup } from '../backup/runBackups';
import { generateRecoveryCode } from '../crypto/recoveryCode';
import { getCurrentKitId } from '../vault/emergencyKit';
import { getVaultSettings } from '../vault/vaultSettings';
import { testRecovery } from './testRecovery';

test('counts what the code opened, and stores that the test passed', async () => {
  const { session, vault, recoveryCode } = await createTestVault({ records: [{}] });
  await addRecordWithFile(session, Uint8Array.of(1));

  const result = await testRecovery(session, { code: recoveryCode });

  expect(result).toMatchObject({ profileCount: 1, recordCount: 2, attachmentCount: 1 });
  expect(getVaultSettings(vault).recoveryTest.kitId).toBe(getCurrentKitId(vault));
});

test('another code fails and stores nothing', async () => {
  const { services, session, vault } = await createTestVault({ records: [{}] });

  await expect(
    testRecovery(session, { code: generateRecoveryCode(services.crypto) }),
  ).rejects.toMatchObject({
    code: 'wrongRecoveryCode',
  });

  expect(getVaultSettings(vault).recoveryTest).toBeUndefined();
});

test('fails when a file that the backup lists is gone', async () => {
  const { services, session, vault, recoveryCode } = await createTestVault();
  await addRecordWithFile(session, Uint8Array.of(1));
  await createManualBackup(vault);
  await services.fileSystem.remove(getPoolDirectory(vault.vaultId));

  await expect(testRecovery(session, { code: recoveryCode })).rejects.toMatchObject({
    code: 'backupTruncated',
  });
});

describe('with a backup location', () => {
  async function createCopiedVault() {
    const device = await createTestVault({ records: [{}] });
    await setBackupLocation(device.vault, BACKUP_DIRECTORY);
    const { files } = device.services.externalStorage;
    const [copyKey] = files.keys();
    const runTest = () => testRecovery(device.session, { code: device.recoveryCode });
    return { ...device, files, copyKey, runTest };
  }

  test('reads and names the copy that is there, not a newer in-app backup', async () => {
    const { session, copyKey, runTest } = await createCopiedVault();
    await addRecord(session, 'Not copied yet');

    expect(await runTest()).toMatchObject({
      recordCount: 1,
      origin: { kind: 'location', locationName: 'Documents', fileName: copyKey.split('/')[1] },
    });
  });

  test.each([
    ['a later date', (key) => key.replace(/-20\d\d-/, '-2099-')],
    ['the same second and a number', (key) => key.replace('.tar', '-2.tar')],
  ])('a copy with %s is the newest', async (_description, renameKey) => {
    const { files, copyKey, runTest } = await createCopiedVault();
    files.set(renameKey(copyKey), files.get(copyKey));

    expect((await runTest()).origin.fileName).toBe(renameKey(copyKey).split('/')[1]);
  });

  test('a copy that was damaged since it was written fails', async () => {
    const { files, copyKey, runTest } = await createCopiedVault();
    files.set(copyKey, files.get(copyKey).subarray(0, -2000));

    await expect(runTest()).rejects.toMatchObject({ code: 'backupTruncated' });
  });

  test('a directory without a copy fails', async () => {
    const { files, runTest } = await createCopiedVault();
    files.clear();

    await expect(runTest()).rejects.toMatchObject({ code: 'outsideCopyMissing' });
  });

  test('an unreachable directory fails', async () => {
    const { services, runTest } = await createCopiedVault();
    services.externalStorage.hasAccess = false;

    await expect(runTest()).rejects.toMatchObject({ code: 'locationUnavailable' });
  });

  test('the temporary copy is deleted', async () => {
    const { services, runTest } = await createCopiedVault();

    await runTest();

    expect(await services.fileSystem.listDirectory('cache')).toEqual([]);
  });
});

describe('with a chosen file', () => {
  async function testBytes({ services, session }, bytes, code) {
    const contents = { name: 'saved.tar', mimeType: 'application/x-tar', bytes };
    const chosenFile = await writeTemporaryFile(services.fileSystem, contents);
    return testRecovery(session, { code, chosenFile });
  }

  test('reads and names that file', async () => {
    const device = await createTestVault({ records: [{}] });
    const bytes = await createBackupBytes(device.vault);
    await addRecord(device.session, 'Not in the file');

    expect(await testBytes(device, bytes, device.recoveryCode)).toMatchObject({
      recordCount: 1,
      origin: { kind: 'chosenFile', fileName: 'saved.tar' },
    });
  });

  test('another vault’s backup fails, even with its own code', async () => {
    const other = await createTestVault();
    const bytes = await createBackupBytes(other.vault);

    await expect(
      testBytes(await createTestVault(), bytes, other.recoveryCode),
    ).rejects.toMatchObject({ code: 'backupOfOtherVault' });
  });

  test('a replaced kit’s backup fails, even with its own code', async () => {
    const device = await createTestVault();
    const bytes = await createBackupBytes(device.vault);
    await replaceKit(device.session);

    await expect(testBytes(device, bytes, device.recoveryCode)).rejects.toMatchObject({
      code: 'backupOfOtherKit',
    });
  });
});
