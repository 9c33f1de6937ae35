import { screen } from '@testing-library/react-native';

import {
  choosePin,
  enterPin,
  pressButton,
  pressRadio,
  pressSwitch,
} from '../../../tests/support/appActions';
import { renderApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { renderFamilyApp } from '../../../tests/support/renderFamilyApp';
import { readDeviceSettings } from '../../core/vault/deviceSettings';
import { BACKUPS_DIRECTORY } from '../../core/vault/vaultDirectories';

const NEW_PIN = '918273';
const BIOMETRICS_LABEL = /^Use face/i;

async function openSettings() {
  const { services } = await renderUnlockedApp();
  await pressButton('Settings');
  return services;
}

async function openSettingsWithBiometrics() {
  const services = await openSettings();
  await pressSwitch(BIOMETRICS_LABEL);
  await enterPin();
  await screen.findByRole('switch', { name: BIOMETRICS_LABEL, checked: true });
  return services;
}

async function changePin() {
  await pressButton(/^Change PIN/);
  await enterPin();
  await choosePin('Choose a new PIN', NEW_PIN);
  await screen.findByText(/^PIN changed/);
}

test('auto-lock changes after the vault PIN', async () => {
  const services = await openSettings();
  await pressButton(/^Auto-lock/);
  await pressRadio('After 15 minutes');
  await enterPin();
  await screen.findByRole('button', { name: 'After 15 minutes' });
  expect((await readDeviceSettings(services.settingsStore)).autoLockSeconds).toBe(900);
});

test('auto-lock stays when the PIN is cancelled, even with biometrics on', async () => {
  const services = await openSettingsWithBiometrics();
  await pressButton(/^Auto-lock/);
  await pressRadio('After 15 minutes');
  await pressButton('Cancel');
  expect((await readDeviceSettings(services.settingsStore)).autoLockSeconds).toBe(60);
});

test('a member changes the vault PIN', async () => {
  await renderFamilyApp({ profileName: 'Ravi' });
  await pressButton('Settings');
  await changePin();
  await pressButton('Lock');
  await enterPin(NEW_PIN);
  expect(await screen.findByText('Who’s using Kinfolio?')).toBeOnTheScreen();
});

test('a new vault PIN comes with advice against reusing a profile PIN', async () => {
  await renderFamilyApp();
  await pressButton('Settings');
  await pressButton(/^Change PIN/);
  await enterPin();
  expect(await screen.findByText(/don’t reuse a profile PIN/)).toBeOnTheScreen();
});

test('biometrics still unlock after a PIN change', async () => {
  const services = await openSettingsWithBiometrics();
  await changePin();
  await renderApp(services);
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('biometrics are disabled when their prompt is cancelled after a PIN change', async () => {
  const services = await openSettingsWithBiometrics();
  services.biometrics.answerPrompt = () => false;
  await changePin();
  expect(await screen.findByRole('switch', { name: BIOMETRICS_LABEL })).not.toBeChecked();
});

test('Erase everything takes the PIN and deletes the in-app backups too', async () => {
  const services = await openSettingsWithBiometrics();
  await services.fileSystem.createDirectory(BACKUPS_DIRECTORY);
  await pressButton('Erase everything');
  await pressButton('Erase this device’s vault');
  await enterPin();
  await screen.findByText('Create my vault');
  expect(await services.fileSystem.exists(BACKUPS_DIRECTORY)).toBe(false);
});

test('a member is offered neither Family nor Erase everything', async () => {
  await renderFamilyApp({ profileName: 'Ravi' });
  await pressButton('Settings');
  await screen.findByText('Switch profile');
  expect(screen.queryByRole('button', { name: /^(Family|Erase everything)/ })).toBeNull();
});

test('the activity log names the profile that was added', async () => {
  await renderFamilyApp();
  await pressButton('Settings');
  await pressButton('Activity log');
  expect(await screen.findByText('Ravi’s profile added')).toBeOnTheScreen();
});
