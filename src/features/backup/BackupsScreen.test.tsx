import { screen, waitFor } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, pressSwitch } from '../../../tests/support/appActions';
import {
  BACKUP_DIRECTORY,
  createBackupBytes,
  restoreWithPin,
} from '../../../tests/support/backups';
import { createTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../tests/support/renderApp';
import { setBackupLocation } from '../../core/backup/backupLocation';

async function openBackups(prepareVault = async (_context) => undefined) {
  const context = await createTestVault({ records: [{}] });
  await prepareVault(context);
  await launchAndUnlockApp(context.services);
  await openTab('Safety');
  await pressButton(/^Backup and export/);
  await screen.findAllByRole('button', { name: /^Today at/ });
  return context;
}

test('Backup now adds a backup to the list', async () => {
  await openBackups();

  await pressButton('Backup now');

  expect(await screen.findByRole('button', { name: /Manual/ })).toBeOnTheScreen();
});

test('Save a copy hands a backup to the share sheet', async () => {
  const { services } = await openBackups();

  await pressButton(/^Save a copy/);

  await screen.findByText('Last used just now');
  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^Kinfolio-.*\.tar$/) },
  ]);
});

test('a full disk shows a banner and keeps the list', async () => {
  const { services } = await openBackups();
  services.faults.failWrite(1, 'diskFull');

  await pressButton('Backup now');

  expect(await screen.findByText(/There isn’t enough free storage/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Today at/ })).toHaveLength(1);
});

test('a destination that stores zero bytes shows a banner on Home', async () => {
  const { services } = await openBackups(({ vault }) => setBackupLocation(vault, BACKUP_DIRECTORY));
  services.externalStorage.isTruncatingFiles = true;

  await pressButton('Backup now');
  await screen.findByText(/didn’t read back correctly\./);
  await pressButton('Back');
  await openTab('Home');

  expect(await screen.findByText('Backups aren’t reaching Documents.')).toBeOnTheScreen();
});

test('choosing a location takes the PIN, and saves a checked copy', async () => {
  const { services } = await openBackups();
  await pressButton(/^Backup location/);

  await pressButton('Choose a folder');
  await enterPin();

  expect(await screen.findByText('Last copy saved and checked just now.')).toBeOnTheScreen();
  expect(services.externalStorage.files.size).toBe(1);
});

test('confirming that the location is off the device takes the PIN, and removes the warning', async () => {
  await openBackups(({ vault }) => setBackupLocation(vault, BACKUP_DIRECTORY));
  await pressButton(/^Backup location/);
  await screen.findByText(/doesn’t survive losing the device/);

  await pressSwitch(/^This folder is off this device/);
  await enterPin();

  await waitFor(() => expect(screen.queryByText(/doesn’t survive losing/)).not.toBeOnTheScreen());
});

test('biometrics do not replace the PIN for a change of location', async () => {
  const { services } = await openBackups();
  await pressButton('Back');
  await openTab('Home');
  await pressButton('Settings');
  await pressSwitch(/^Use face/i);
  await enterPin();
  await screen.findByRole('switch', { name: /^Use face/i, checked: true });
  await pressButton('Back');

  await pressButton(/^Keep a copy off this device/);
  await pressButton('Choose a folder');

  expect(await screen.findByText(/PIN to change the backup location/)).toBeOnTheScreen();
  expect(services.externalStorage.files.size).toBe(0);
});

test('a backup kept from a restore is deleted after a confirmation and the PIN', async () => {
  await openBackups(async ({ session, vault }) => {
    await restoreWithPin(session, await createBackupBytes(vault));
  });

  await pressButton(/Before a restore/);
  await pressButton('Delete this backup');
  await pressButton('Delete backup');
  await enterPin();

  await screen.findByText('Backup deleted');
  await waitFor(() => expect(screen.queryByText('Kept from a restore')).not.toBeOnTheScreen());
});
