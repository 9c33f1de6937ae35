import { screen, waitFor } from '@testing-library/react-native';

import { choosePin, enterPin, pressButton, typeInField } from '../../../tests/support/appActions';
import { createTestServices } from '../../../tests/support/createTestServices';
import { reopenTestVault } from '../../../tests/support/createTestVault';
import { renderApp } from '../../../tests/support/renderApp';
import { getOwnerProfile } from '../../core/profiles/profile';
import { getVaultSettings } from '../../core/vault/vaultSettings';

async function startVaultCreation() {
  await pressButton('Create my vault');
  await choosePin('Choose a 6-digit PIN');
}

async function submitOwner(name) {
  await typeInField('Your first name', name);
  await pressButton('Continue');
}

async function renderOnRootedDevice() {
  const services = createTestServices();
  services.device.isRooted = true;
  return renderApp(services);
}

test('creates the owner with the currency of the device', async () => {
  const services = createTestServices();
  services.device.info.currency = 'INR';
  await renderApp(services);
  await startVaultCreation();
  await pressButton('Not now');
  await submitOwner(' Asha ');
  await screen.findByText('Your Emergency Kit');

  const { vault } = await reopenTestVault(services);
  expect(getOwnerProfile(vault).name).toBe('Asha');
  expect(getVaultSettings(vault).preferredCurrency).toBe('INR');
});

test('two different PINs start the step again', async () => {
  await renderApp();
  await pressButton('Create my vault');
  await enterPin('111111');
  await enterPin('222222');
  expect(await screen.findByText(/didn’t match/)).toBeOnTheScreen();
  expect(screen.getByText('Choose a 6-digit PIN')).toBeOnTheScreen();
});

test('opting into biometrics stores the key', async () => {
  const { services } = await renderApp();
  await startVaultCreation();
  await pressButton(/^Use face/i);
  await submitOwner('Asha');
  await waitFor(() => expect(services.keystore.items.get('biometricKey')).toBeDefined());
});

test('a device without biometrics skips that step', async () => {
  const services = createTestServices();
  services.biometrics.biometricType = null;
  await renderApp(services);
  await startVaultCreation();
  expect(await screen.findByText('Whose vault is this?')).toBeOnTheScreen();
});

test('a profile needs a name', async () => {
  await renderApp();
  await startVaultCreation();
  await pressButton('Not now');
  await submitOwner('  ');
  expect(screen.getByText('Enter a name for your profile.')).toBeOnTheScreen();
});

test('the name is kept after going back a step', async () => {
  await renderApp();
  await startVaultCreation();
  await pressButton('Not now');
  await typeInField('Your first name', 'Asha');
  await pressButton('Back');
  await pressButton('Not now');
  expect(await screen.findByDisplayValue('Asha')).toBeOnTheScreen();
});

test('a full disk is reported and the name is kept', async () => {
  const { services } = await renderApp();
  await startVaultCreation();
  await pressButton('Not now');
  services.faults.failWrite(2, 'diskFull');
  await submitOwner('Asha');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Asha')).toBeOnTheScreen();
});

test('a rooted device can quit', async () => {
  const { services } = await renderOnRootedDevice();
  await pressButton('Quit');
  expect(services.device.hasQuit).toBe(true);
});

test('a rooted device that continues read-only offers only Restore', async () => {
  await renderOnRootedDevice();
  await pressButton('Continue read-only');
  expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create|Join/ })).toBeNull();
});
