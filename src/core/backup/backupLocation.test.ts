import {
  addRecord,
  addRecordWithFile,
  BACKUP_DIRECTORY,
  readRecordFile,
  restoreWithCode,
  runAllDueBackups,
} from '../../../tests/support/backups';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { recordAuditEvent } from '../audit/auditLog';
import { DAY_MS } from '../durations';
import { clearBackupLocation, setBackupLocation, setLocationOffDevice } from './backupLocation';
import { readBackupStatus } from './backupStatus';
import { createManualBackup } from './runBackups';

async function createVaultWithLocation() {
  const context = await createTestVault({ records: [{}] });
  await setBackupLocation(context.vault, BACKUP_DIRECTORY);
  return context;
}

async function listDates({ externalStorage }) {
  const names = await externalStorage.listFileNames(BACKUP_DIRECTORY);
  return names.map((name) => /\d{4}-\d\d-\d\d(?=-\d{6}-)/.exec(name)?.[0] ?? name);
}

test('the outside copy restores a record’s file on a new phone', async () => {
  const { services, session, vault, recoveryCode } = await createTestVault();
  const { recordId } = await addRecordWithFile(session, Buffer.from('%PDF'));
  await setBackupLocation(vault, BACKUP_DIRECTORY);
  const [bytes] = services.externalStorage.files.values();

  const restored = await restoreWithCode(createTestServices(), bytes, recoveryCode);

  expect(await readRecordFile(restored, recordId)).toBe('25504446');
});

test('a later copy replaces the same day’s', async () => {
  const { services, session, vault } = await createVaultWithLocation();
  await addRecord(session, 'New');

  await runAllDueBackups(vault);

  expect(await listDates(services)).toEqual(['2027-03-15']);
  expect((await readBackupStatus(vault)).uncopiedChangeCount).toBe(0);
});

test('the newest 3 stay, and so does a file that this device did not write', async () => {
  const { services, vault } = await createVaultWithLocation();
  services.externalStorage.files.set('documents/Kinfolio-other.tar', new Uint8Array(1));

  for (let index = 0; index < 4; index++) {
    services.clock.advanceTime(DAY_MS + 1);
    await runAllDueBackups(vault);
  }

  expect(await listDates(services)).toEqual([
    'Kinfolio-other.tar',
    '2027-03-17',
    '2027-03-18',
    '2027-03-19',
  ]);
});

test('counts the edits that the copy lacks, and not audit events', async () => {
  const { session, vault } = await createVaultWithLocation();
  await addRecord(session, 'First');
  await addRecord(session, 'Second');
  await recordAuditEvent(vault, 'csvExported');

  expect((await readBackupStatus(vault)).uncopiedChangeCount).toBe(2);
});

test('a destination that stores zero bytes is reported, and the last good copy stays', async () => {
  const { services, vault } = await createVaultWithLocation();
  const { outsideCopy } = await readBackupStatus(vault);
  const expectedFiles = [...services.externalStorage.files.keys()];
  services.externalStorage.isTruncatingFiles = true;

  await expect(createManualBackup(vault)).rejects.toMatchObject({ code: 'verificationFailed' });

  expect([...services.externalStorage.files.keys()]).toEqual(expectedFiles);
  expect(await readBackupStatus(vault)).toMatchObject({
    outsideCopy,
    failures: { backup: null, location: 'verificationFailed' },
  });
});

test('lost access is noticed without an edit, and still reported after a restart', async () => {
  const { services, vault } = await createVaultWithLocation();
  services.externalStorage.hasAccess = false;

  await expect(runAllDueBackups(vault)).rejects.toMatchObject({ code: 'locationUnavailable' });

  const { failures } = await readBackupStatus((await reopenTestVault(services)).vault);
  expect(failures.location).toBe('locationUnavailable');
});

test('a copy that was deleted from the directory is written again', async () => {
  const { services, vault } = await createVaultWithLocation();
  services.externalStorage.files.clear();

  await runAllDueBackups(vault);

  expect(await listDates(services)).toEqual(['2027-03-15']);
});

test('a new directory that fails leaves the current location', async () => {
  const { services, vault } = await createVaultWithLocation();
  services.externalStorage.isTruncatingFiles = true;

  await expect(setBackupLocation(vault, { token: 'card', name: 'Card' })).rejects.toMatchObject({
    code: 'verificationFailed',
  });

  expect(await readBackupStatus(vault)).toMatchObject({
    location: { name: 'Documents' },
    failures: { location: null },
  });
});

test('a new directory does not inherit the confirmation that it is off the phone', async () => {
  const { vault } = await createVaultWithLocation();
  await setLocationOffDevice(vault, true);

  await setBackupLocation(vault, { token: 'card', name: 'Card' });

  expect((await readBackupStatus(vault)).location).toEqual({ name: 'Card', isOffDevice: false });
});

test('clearing the location leaves its files', async () => {
  const { services, vault } = await createVaultWithLocation();

  await clearBackupLocation(vault);

  expect((await readBackupStatus(vault)).location).toBeNull();
  expect(await listDates(services)).toHaveLength(1);
});
