import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  addRecord,
  addRecordWithFile,
  readRecordFile,
  restoreWithCode,
  runAllDueBackups,
} from '../../../tests/support/backups';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { getAttachmentPath } from '../attachments/attachmentStore';
import { recordAuditEvent } from '../audit/auditLog';
import { DAY_MS, HOUR_MS } from '../durations';
import { createProfile, setProfilePin } from '../profiles/manageProfiles';
import { purgeRecords } from '../records/recordStore';
import { readBackupStatus } from './backupStatus';
import { getPoolDirectory, listLocalBackups } from './localBackups';
import { createManualBackup, shareBackup } from './runBackups';

async function listBackups({ services, vaultId }) {
  const backups = await listLocalBackups(services, vaultId);
  return backups.map(({ sequence, kind }) => `${sequence} ${kind}`);
}

function flipFirstByte(services, path) {
  const filePath = join(services.rootDirectory, path);
  const bytes = readFileSync(filePath);
  bytes[0] ^= 1;
  writeFileSync(filePath, bytes);
}

async function createBackedUpVault() {
  const context = await createTestVault({ records: [{}] });
  await runAllDueBackups(context.vault);
  return context;
}

test('a vault that has never held a record is not backed up', async () => {
  const { vault } = await createTestVault();

  await runAllDueBackups(vault);

  expect(await listBackups(vault)).toEqual([]);
});

test('a device that holds only a locked profile’s records is backed up', async () => {
  const owner = await createTestVault({ records: [{}, {}] });
  await setProfilePin(owner.session, owner.session.profileId, '246802');
  const profileId = await createProfile(owner.session, {
    name: 'Ravi',
    color: '#128BA5',
    relationship: 'partner',
  });
  const { vault } = await createJoinedDevice(owner, { profileId });
  await syncVaults(owner.vault, vault);

  await runAllDueBackups(vault);

  expect(await readBackupStatus(vault)).toMatchObject({ storedRecordCount: 2, backupCount: 1 });
});

test.each([
  ['23 hours old', 23 * HOUR_MS, ['1 automatic']],
  ['25 hours old', 25 * HOUR_MS, ['2 automatic', '1 automatic']],
  ['dated in the future', -2 * DAY_MS, ['2 automatic', '1 automatic']],
])('without edits and with a last backup %s', async (_name, elapsedMs, expectedBackups) => {
  const { services, vault } = await createBackedUpVault();
  services.clock.setTime(services.clock.getTimeMs() + elapsedMs);

  await runAllDueBackups(vault);

  expect(await listBackups(vault)).toEqual(expectedBackups);
});

test('an edit rewrites the same day’s automatic backup and leaves a manual one', async () => {
  const { session, vault } = await createBackedUpVault();
  await createManualBackup(vault);
  await addRecord(session, 'New');

  await runAllDueBackups(vault);

  expect(await listBackups(vault)).toEqual(['3 automatic', '2 manual']);
});

test('an audit event causes no backup', async () => {
  const { vault } = await createBackedUpVault();
  await recordAuditEvent(vault, 'csvExported');

  await runAllDueBackups(vault);

  expect(await listBackups(vault)).toEqual(['1 automatic']);
});

test('pruning keeps the 7 that were written last, whatever their dates', async () => {
  const { services, vault } = await createBackedUpVault();

  for (let index = 0; index < 8; index++) {
    services.clock.setTime(services.clock.getTimeMs() - DAY_MS);
    await createManualBackup(vault);
  }

  expect(await listBackups(vault)).toEqual(
    [9, 8, 7, 6, 5, 4, 3].map((sequence) => `${sequence} manual`),
  );
});

test('a full disk keeps the old backups and their date, and is reported', async () => {
  const { services, vault } = await createBackedUpVault();
  const { lastBackup } = await readBackupStatus(vault);
  services.clock.advanceTime(2 * DAY_MS);
  services.faults.failWrite(1, 'diskFull');

  await expect(runAllDueBackups(vault)).rejects.toMatchObject({ code: 'diskFull' });

  expect(await readBackupStatus(vault)).toMatchObject({
    lastBackup,
    backupCount: 1,
    failures: { backup: 'diskFull' },
  });
});

test('the next attempt that succeeds clears a failure', async () => {
  const { services, vault } = await createBackedUpVault();
  services.faults.failWrite(1, 'diskFull');
  await expect(createManualBackup(vault)).rejects.toMatchObject({ code: 'diskFull' });
  services.faults.clearFault();

  await runAllDueBackups(vault);

  expect((await readBackupStatus(vault)).failures.backup).toBeNull();
});

test('a shared copy is named after its kit, time and device', async () => {
  const { services, vault } = await createBackedUpVault();
  const { kitId } = vault.keySlots.getSlot('recovery');

  await shareBackup(vault);

  expect(services.shareSheet.sharedFiles[0].name).toBe(
    `Kinfolio-${kitId}-2027-03-15-120000-${vault.deviceId.slice(0, 6)}.tar`,
  );
});

describe('attachments', () => {
  async function createVaultWithFile() {
    const context = await createTestVault();
    return { ...context, ...(await addRecordWithFile(context.session, Uint8Array.of(1, 2, 3))) };
  }

  function listPool({ services, vaultId }) {
    return services.fileSystem.listDirectory(getPoolDirectory(vaultId));
  }

  test('a deleted record’s file stays until no backup lists it', async () => {
    const { session, vault, recordId } = await createVaultWithFile();
    await createManualBackup(vault);
    await purgeRecords(session, [recordId]);

    for (let index = 0; index < 6; index++) await createManualBackup(vault);
    expect(await listPool(vault)).toHaveLength(1);
    await createManualBackup(vault);
    expect(await listPool(vault)).toHaveLength(0);
  });

  test.each([
    ['sync has not delivered', (services, path) => services.fileSystem.remove(path)],
    ['is damaged in the vault', flipFirstByte],
  ])('a file that %s is listed as missing', async (_name, changeFile) => {
    const { services, vault, attachmentId } = await createVaultWithFile();
    await changeFile(services, getAttachmentPath(vault, attachmentId));

    await createManualBackup(vault);

    const [{ header }] = await listLocalBackups(services, vault.vaultId);
    expect(header).toMatchObject({ attachmentIds: [], missingAttachmentIds: [attachmentId] });
  });

  test('a file that sync delivers after a backup causes a new one', async () => {
    const { services, vault, attachmentId } = await createVaultWithFile();
    const path = getAttachmentPath(vault, attachmentId);
    await services.fileSystem.move(path, 'cache/undelivered');
    await runAllDueBackups(vault);
    await services.fileSystem.move('cache/undelivered', path);

    await runAllDueBackups(vault);

    const [{ header }] = await listLocalBackups(services, vault.vaultId);
    expect(header.attachmentIds).toEqual([attachmentId]);
  });

  test('a shared file that is corrupt is repaired before a copy leaves the app', async () => {
    const { services, vault, recoveryCode, recordId, attachmentId } = await createVaultWithFile();
    await runAllDueBackups(vault);
    flipFirstByte(services, `${getPoolDirectory(vault.vaultId)}/${attachmentId}`);

    await shareBackup(vault);

    const [{ bytes }] = services.shareSheet.sharedFiles;
    const restored = await restoreWithCode(createTestServices(), bytes, recoveryCode);
    expect(await readRecordFile(restored, recordId)).toBe('010203');
  });
});
