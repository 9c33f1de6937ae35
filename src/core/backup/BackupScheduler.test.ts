import { addRecord, BACKUP_DIRECTORY, replaceKit } from '../../../tests/support/backups';
import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { setBackupLocation } from './backupLocation';
import { BackupScheduler, LOCAL_BACKUP_DELAY_MS, OUTSIDE_COPY_DELAY_MS } from './BackupScheduler';
import { readBackupStatus } from './backupStatus';
import { listLocalBackups, runBackupExclusive } from './localBackups';

async function startScheduler(vault) {
  const scheduler = new BackupScheduler(vault);
  await scheduler.startWatching();
  return scheduler;
}

async function createWatchedVault() {
  const context = await createTestVault({ records: [{}] });
  return { ...context, scheduler: await startScheduler(context.vault) };
}

/** Waits for backup work that has started. */
async function readLatestBackup({ services, vaultId }) {
  const [latest] = await runBackupExclusive(services, () => listLocalBackups(services, vaultId));
  return latest;
}

test('backs up shortly after an edit, not at once', async () => {
  const { services, session, vault } = await createWatchedVault();
  await addRecord(session, 'New');

  services.clock.advanceTime(LOCAL_BACKUP_DELAY_MS - 1);
  expect((await readLatestBackup(vault)).sequence).toBe(1);
  services.clock.advanceTime(1);
  expect((await readLatestBackup(vault)).sequence).toBe(2);
});

test('copies outside a minute after the last edit', async () => {
  const { services, session, vault } = await createWatchedVault();
  await setBackupLocation(vault, BACKUP_DIRECTORY);
  async function readUncopiedCountAfter(durationMs) {
    services.clock.advanceTime(durationMs);
    await readLatestBackup(vault);
    return (await readBackupStatus(vault)).uncopiedChangeCount;
  }

  await addRecord(session, 'First');
  await readUncopiedCountAfter(OUTSIDE_COPY_DELAY_MS - 1);
  await addRecord(session, 'Second');

  expect(await readUncopiedCountAfter(OUTSIDE_COPY_DELAY_MS - 1)).toBe(2);
  expect(await readUncopiedCountAfter(1)).toBe(0);
});

test('flushing backs up a pending edit', async () => {
  const { session, vault, scheduler } = await createWatchedVault();
  await addRecord(session, 'New');

  await scheduler.flushEdits();

  expect((await readLatestBackup(vault)).sequence).toBe(2);
});

test('flushing copies outside an edit that is already in an in-app backup', async () => {
  const { services, session, vault, scheduler } = await createWatchedVault();
  await setBackupLocation(vault, BACKUP_DIRECTORY);
  await addRecord(session, 'New');
  services.clock.advanceTime(LOCAL_BACKUP_DELAY_MS);

  await scheduler.flushEdits();
  await readLatestBackup(vault);

  expect((await readBackupStatus(vault)).uncopiedChangeCount).toBe(0);
});

test('flushing times out while other backup work runs', async () => {
  const { services, session, scheduler } = await createWatchedVault();
  await addRecord(session, 'New');
  void runBackupExclusive(services, () => new Promise(() => undefined));
  const startTimer = services.clock.startTimer.bind(services.clock);
  jest.spyOn(services.clock, 'startTimer').mockImplementation((callback, delayMs) => {
    setImmediate(() => services.clock.advanceTime(delayMs));
    return startTimer(callback, delayMs);
  });

  await expect(scheduler.flushEdits()).resolves.toBeUndefined();
});

test('catches up at the next opening on an edit that was missed', async () => {
  const { services, session } = await createWatchedVault();
  await addRecord(session, 'New');
  const { vault } = await reopenTestVault(services);

  await startScheduler(vault);

  expect((await readLatestBackup(vault)).sequence).toBe(2);
});

test('backs up at once when the kit is replaced', async () => {
  const { session, vault } = await createWatchedVault();

  const { kitId } = await replaceKit(session);

  expect((await readLatestBackup(vault)).header.recoverySlot.kitId).toBe(kitId);
});

test('backs up at once when sync brings a new kit', async () => {
  const { first, second } = await createPairedVaults({ records: [{}] });
  await startScheduler(second.vault);
  const { kitId } = await replaceKit(first.session);

  await syncVaults(first.vault, second.vault);

  expect((await readLatestBackup(second.vault)).header.recoverySlot.kitId).toBe(kitId);
});
