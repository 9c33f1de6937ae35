import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  choosePin,
  enterPin,
  pressButton,
  setAppState,
  typeInField,
} from '../../../tests/support/appActions';
import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderApp } from '../../../tests/support/renderApp';
import { MINUTE_MS } from '../../core/durations';

async function createDeviceWithoutKeystore() {
  const device = await createTestVault();
  device.services.keystore.clearItems();
  return device;
}

async function submitRecoveryCode(recoveryCode) {
  await pressButton('Use recovery code');
  await typeInField('Group 1', recoveryCode);
  await pressButton('Continue');
}

async function renderWithAcceptedCode() {
  const { services, recoveryCode } = await createDeviceWithoutKeystore();
  await renderApp(services);
  await submitRecoveryCode(recoveryCode);
  await pressButton('1');
  return services;
}

test('an accepted recovery code is discarded when the screen turns off', async () => {
  const services = await renderWithAcceptedCode();
  await act(async () => services.appLifecycle.turnScreenOff());
  expect(await screen.findByText('This vault needs its recovery code')).toBeOnTheScreen();
});

test('an accepted recovery code is discarded after a minute in the background', async () => {
  const services = await renderWithAcceptedCode();
  await setAppState(services, 'background');
  await advanceTime(services, MINUTE_MS);
  await setAppState(services, 'active');
  expect(await screen.findByText('This vault needs its recovery code')).toBeOnTheScreen();
});

test('an accepted recovery code is discarded after the idle timeout', async () => {
  const services = await renderWithAcceptedCode();
  await advanceTime(services, 5 * MINUTE_MS);
  expect(await screen.findByText('This vault needs its recovery code')).toBeOnTheScreen();
});

test('auto-lock still applies to an accepted recovery code after a failed save', async () => {
  const { services, recoveryCode } = await createDeviceWithoutKeystore();
  await renderApp(services);
  await submitRecoveryCode(recoveryCode);
  await screen.findByText('Choose a new PIN');
  services.faults.failWrite(1, 'diskFull');
  await choosePin('Choose a new PIN', '918273');
  await screen.findByText(/out of storage/);
  await act(async () => services.appLifecycle.turnScreenOff());
  expect(await screen.findByText('This vault needs its recovery code')).toBeOnTheScreen();
});

test('recovery refuses an owner’s PIN that equals the new vault PIN', async () => {
  const { services, recoveryCode } = await createFamilyVault();
  await renderApp(services);
  await submitRecoveryCode(recoveryCode);
  await choosePin('Choose a new PIN', '918273');
  await screen.findByText('Choose the owner’s PIN');
  await enterPin('918273');
  expect(await screen.findByText(/That is the vault’s PIN/)).toBeOnTheScreen();
});

test('a database without its keystore opens with the recovery code and a new PIN', async () => {
  const { services, recoveryCode } = await createDeviceWithoutKeystore();
  await renderApp(services);
  await submitRecoveryCode(recoveryCode);
  await enterPin('918273');
  await enterPin('918273');
  await screen.findByRole('tab', { name: 'Home' });

  await launchAndUnlockApp(services, '918273');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a database without its keystore is erased only after a confirmation', async () => {
  const { services } = await createDeviceWithoutKeystore();
  await renderApp(services);
  await pressButton('Erase and start again');
  expect(await services.fileSystem.exists('data/vaults')).toBe(true);
  await pressButton('Erase the vault');
  expect(await screen.findByRole('button', { name: 'Create my vault' })).toBeOnTheScreen();
});
