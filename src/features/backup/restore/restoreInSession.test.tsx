import { act, screen } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, typeInField } from '../../../../tests/support/appActions';
import { addRecord, listTitles } from '../../../../tests/support/backups';
import { createTestVault, reopenTestVault } from '../../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderUnlockedApp } from '../../../../tests/support/renderApp';
import { LOCAL_BACKUP_DELAY_MS } from '../../../core/backup/BackupScheduler';
import { createLocalBackup } from '../../../core/backup/createLocalBackup';
import { listAllLocalBackups, runBackupExclusive } from '../../../core/backup/localBackups';

test('the PIN restores a listed backup', async () => {
  const { services, session, vault } = await createTestVault({ records: [{ title: 'Old' }] });
  await createLocalBackup(vault, 'manual');
  await addRecord(session, 'New');
  await launchAndUnlockApp(services);
  await openTab('Safety');
  await pressButton(/^Backup and export/);
  await pressButton(/Manual/);
  await screen.findByText('This vault as it is now, with 2 records');

  await pressButton('Restore this backup');
  await enterPin();

  await screen.findByText('Backup restored');
  await screen.unmountAsync();
  expect(listTitles(await reopenTestVault(services))).toEqual(['Old']);
});

async function openBackupsAfterEdit() {
  const { services } = await renderUnlockedApp({ records: [{ title: 'Old' }] });
  await screen.findByText('Backed up just now');
  await pressButton('Add record');
  await pressButton('Bank account');
  await typeInField('Title', 'Mistake');
  await pressButton('Save');
  await screen.findByText('History');
  await pressButton('Back');
  await openTab('Safety');
  await pressButton(/^Backup and export/);
  return services;
}

async function reviewBackup() {
  await pressButton(/^Today at/);
  await screen.findByText('1 record');
}

async function runAutomaticBackup(services) {
  await act(async () => {
    services.clock.advanceTime(LOCAL_BACKUP_DELAY_MS);
    await runBackupExclusive(services, async () => undefined);
  });
}

test('an automatic backup does not replace the backup under review', async () => {
  const services = await openBackupsAfterEdit();
  await reviewBackup();
  await runAutomaticBackup(services);

  await pressButton('Restore this backup');
  await enterPin();

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('a backup that was running when the review opened does not replace it', async () => {
  const services = await openBackupsAfterEdit();
  let releaseMutex;
  void runBackupExclusive(services, () => new Promise((resolve) => (releaseMutex = resolve)));
  await act(async () => services.clock.advanceTime(LOCAL_BACKUP_DELAY_MS));
  await reviewBackup();
  await act(async () => {
    releaseMutex();
    await runBackupExclusive(services, async () => undefined);
  });

  await pressButton('Restore this backup');
  await enterPin();

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('an automatic backup replaces the same-day one after a restore is abandoned', async () => {
  const services = await openBackupsAfterEdit();
  await reviewBackup();
  await pressButton('Back');

  await runAutomaticBackup(services);

  expect(await listAllLocalBackups(services)).toMatchObject([{ sequence: 2 }]);
});
