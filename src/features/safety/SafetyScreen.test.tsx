import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../tests/support/appActions';
import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestVault } from '../../../tests/support/createTestVault';
import { enterRecoveryCode } from '../../../tests/support/kitActions';
import { launchAndUnlockApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { setBackupLocation, setLocationOffDevice } from '../../core/backup/backupLocation';
import { testRecovery } from '../../core/backup/testRecovery';
import { generateRecoveryCode } from '../../core/crypto/recoveryCode';
import { DAY_MS } from '../../core/durations';
import { getCurrentKitId } from '../../core/vault/emergencyKit';
import { openAsMember } from './testing/openAsMember';

async function createCopiedVault() {
  const device = await createTestVault({ records: [{}, {}] });
  const directory = await device.services.externalStorage.pickDirectory();
  await setBackupLocation(device.vault, directory, () => {});
  await setLocationOffDevice(device.vault, true);
  return device;
}

async function submitTest(code) {
  await openTab('Safety');
  await pressButton(/^To do, Test your recovery code/);
  await enterRecoveryCode(code);
  await pressButton('Run the test');
}

test('Home names the next missing step and opens it', async () => {
  await renderUnlockedApp({ records: [{}] });

  await screen.findByText(/^2 of 4 safety steps done/);
  await pressButton(/^Keep a copy off this device/);

  expect(await screen.findByRole('button', { name: 'Choose a folder' })).toBeOnTheScreen();
});

test('Home counts the uncopied records in the step, with no second notice', async () => {
  await renderUnlockedApp({ records: [{}, {}] });

  expect(await screen.findByText(/2 records aren’t in a backup folder/)).toBeOnTheScreen();
  expect(screen.queryByText(/no checked copy/)).toBeNull();
});

test('Home shows a broken backup location in place of the next step', async () => {
  const { services } = await createCopiedVault();
  jest.spyOn(services.externalStorage, 'listFileNames').mockRejectedValue(new Error('revoked'));

  await launchAndUnlockApp(services);

  expect(await screen.findByText(/Backups aren’t reaching/)).toBeOnTheScreen();
  expect(screen.queryByText(/safety steps done/)).toBeNull();
});

test('a passed test reports its counts and completes the checklist', async () => {
  const { services, recoveryCode } = await createCopiedVault();
  await launchAndUnlockApp(services);

  await submitTest(recoveryCode);

  expect(await screen.findByLabelText('Records: 2')).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByText('Yes, they could')).toBeOnTheScreen();
});

test('the code of another kit fails the test and ticks nothing', async () => {
  const { services, vault } = await createCopiedVault();
  const kitId = getCurrentKitId(vault);
  await launchAndUnlockApp(services);

  await submitTest(generateRecoveryCode(services.crypto));

  expect(await screen.findByText(new RegExp(`Emergency Kit marked ${kitId}`))).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('Probably, but it’s untested')).toBeOnTheScreen();
});

test('a year after a test, Home asks for another', async () => {
  const { services, vault, recoveryCode } = await createCopiedVault();
  await testRecovery(vault, recoveryCode);
  services.clock.advanceTime(366 * DAY_MS);

  await launchAndUnlockApp(services);

  expect(await screen.findByText('Test your recovery code')).toBeOnTheScreen();
});

test('a recent sync counts as a copy off this device', async () => {
  const { first, second } = await createPairedVaults({ records: [{}] });
  await syncVaults(first.vault, second.vault);
  await launchAndUnlockApp(first.services);

  await openTab('Safety');

  expect(await screen.findByLabelText(/^Done, Copy off this device, On /)).toBeOnTheScreen();
});

test('a member sees the checks but not the owner’s kit controls', async () => {
  await openAsMember();

  await openTab('Safety');

  expect(await screen.findByText('Ask the vault’s owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /recovery code/ })).toBeNull();
});

test('a member is not told how many records the family has', async () => {
  await openAsMember([{}, {}]);

  await screen.findByText(/^2 of 4 safety steps done/);
  expect(screen.queryByText(/3 records/)).toBeNull();
  await openTab('Safety');
  await screen.findByText('Ask the vault’s owner');
  expect(screen.queryByText(/3 records/)).toBeNull();
  await pressButton(/^Backup and export/);
  await screen.findAllByRole('button', { name: /^Backup location/ });
  expect(screen.queryByText(/3 records/)).toBeNull();
});

test('the lock button locks the vault', async () => {
  await renderUnlockedApp();
  await openTab('Safety');

  await pressButton('Lock now');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});
