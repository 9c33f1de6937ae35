import { screen, waitFor } from '@testing-library/react-native';

import { enterPin, openTab, pressButton } from '../../../tests/support/appActions';
import { replaceKit } from '../../../tests/support/backups';
import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
} from '../../../tests/support/createPairedVaults';
import { reopenTestVault } from '../../../tests/support/createTestVault';
import { confirmDisplayedKit, readDisplayedCode } from '../../../tests/support/kitActions';
import { launchAndUnlockApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { listOldKitBackups } from '../../core/backup/oldKitBackups';
import { initializeAcknowledgedKit } from '../../core/kit/kitAcknowledgement';
import { readPendingKit } from '../../core/vault/emergencyKit';
import { checkRecoveryCode } from '../../core/vault/recoverVault';
import { createCopiedVault } from './testing/createCopiedVault';

async function beginReplacement() {
  await openTab('Safety');
  await pressButton(/Test or replace your recovery code/);
  await pressButton(/^Replace the recovery code/);
  await pressButton('Make a new code');
  await enterPin();
}

async function replaceKitOnScreen() {
  await beginReplacement();
  const code = await confirmDisplayedKit();
  await screen.findByText(/is your kit now/);
  return code;
}

async function isCodeAccepted(services, code) {
  await services.restartProcess();
  return checkRecoveryCode(services, code).then(
    () => true,
    () => false,
  );
}

test('once confirmed, the new code opens the vault and the old one does not', async () => {
  const { services, recoveryCode } = await renderUnlockedApp();

  const newCode = await replaceKitOnScreen();

  expect(await isCodeAccepted(services, newCode)).toBe(true);
  expect(await isCodeAccepted(services, recoveryCode)).toBe(false);
});

test('after a restart, Home resumes the replacement with the same code', async () => {
  const { services } = await renderUnlockedApp();
  await beginReplacement();
  const code = await readDisplayedCode();
  await launchAndUnlockApp(services);

  await pressButton('Finish');
  await pressButton('Continue');
  await enterPin();

  expect(await readDisplayedCode()).toBe(code);
});

test('discarding the new code keeps the old one', async () => {
  const { services, recoveryCode } = await renderUnlockedApp();
  await beginReplacement();
  await readDisplayedCode();

  await pressButton('Back');
  await pressButton('Discard the new code');
  await screen.findByText('If the kit is lost, or someone saw it');

  expect(await isCodeAccepted(services, recoveryCode)).toBe(true);
  expect(await readPendingKit(await reopenTestVault(services))).toBeNull();
});

test('the old kit’s backups can be deleted once a new one is outside the app', async () => {
  const { services } = await createCopiedVault();
  await launchAndUnlockApp(services);
  await replaceKitOnScreen();

  await pressButton(/^Delete \d old backup/);
  await pressButton('Delete');
  await screen.findByText('Old backups deleted');

  const { vault } = await reopenTestVault(services);
  expect(await listOldKitBackups(vault)).toEqual({ localBackups: [], outsideFileNames: [] });
  expect(services.externalStorage.files.size).toBe(1);
});

test('the old kit must be kept while a paired device lacks the new one', async () => {
  const device = await createCopiedVault();
  await createJoinedDevice(device, { deviceName: 'Kitchen tablet' });
  device.services.clock.advanceTime(1000);
  await launchAndUnlockApp(device.services);

  await replaceKitOnScreen();

  await screen.findByLabelText(/^Done, Your backup folder/);
  expect(screen.getByText('Sync with Kitchen tablet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

test('a device that receives a new kit names it until that is acknowledged', async () => {
  const { first, second } = await createPairedVaults();
  await initializeAcknowledgedKit(second.vault);
  const { kitId } = await replaceKit(first.session);
  await syncVaults(first.vault, second.vault);
  await launchAndUnlockApp(second.services);
  const notice = `Kit ${kitId} is now the valid Emergency Kit.`;
  expect(await screen.findByText(notice)).toBeOnTheScreen();

  await pressButton('Got it');

  await waitFor(() => expect(screen.queryByText(notice)).toBeNull());
});
