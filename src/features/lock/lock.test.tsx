import { act, screen } from '@testing-library/react-native';

import { advanceTime, enterPin, pressButton, setAppState } from '../../../tests/support/appActions';
import { createTestVault } from '../../../tests/support/createTestVault';
import { renderApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { DEFAULT_DEVICE_SETTINGS, writeDeviceSettings } from '../../core/vault/deviceSettings';
import { storeBiometricKey } from '../../core/vault/unlockMethods';

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

async function createBiometricDevice() {
  const { services, vault } = await createTestVault();
  await storeBiometricKey(vault, 'setup');
  const settings = { ...DEFAULT_DEVICE_SETTINGS, biometricUnlock: 'on' };
  await writeDeviceSettings(services.settingsStore, settings);
  services.biometrics.prompts.length = 0;
  return services;
}

test('biometrics are offered at launch and unlock', async () => {
  await renderApp(await createBiometricDevice());
  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a cancelled biometric prompt is not repeated when the app becomes active', async () => {
  const services = await createBiometricDevice();
  services.biometrics.answerPrompt = () => false;
  await renderApp(services);
  await pressButton(/^Use face/i);
  await setAppState(services, 'inactive');
  await setAppState(services, 'active');
  await enterPin();
  await findHomeTab();
  expect(services.biometrics.prompts).toHaveLength(2);
});

test('after a new fingerprint, the PIN works and biometrics are offered again', async () => {
  const services = await createBiometricDevice();
  services.keystore.changeBiometricEnrolment();
  await renderApp(services);
  await screen.findByText(/so your PIN is needed/);
  await enterPin();
  await pressButton('Turn on');
  await findHomeTab();
  expect(services.keystore.items.get('biometricKey')).toBeDefined();
});

test('the count of wrong PINs survives a restart', async () => {
  const { services } = await createTestVault();
  await renderApp(services);
  await enterPin('000000');
  await screen.findByText('1 of 5 tries used.');
  await renderApp(services);
  expect(await screen.findByText('1 of 5 tries used.')).toBeOnTheScreen();
});

test('a keystore error is shown and is not counted', async () => {
  const { services } = await createTestVault();
  await renderApp(services);
  services.keystore.isAvailable = false;
  await enterPin();
  expect(await screen.findByText(/secure storage didn’t respond/)).toBeOnTheScreen();
  expect(screen.queryByText(/tries used/)).toBeNull();
});

test('the app locks after a minute in the background', async () => {
  const { services } = await renderUnlockedApp();
  await setAppState(services, 'background');
  await advanceTime(services, 60_000);
  await setAppState(services, 'active');
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Home', includeHiddenElements: true })).toBeNull();
});

test('the app locks when the screen turns off', async () => {
  const { services } = await renderUnlockedApp();
  await act(async () => services.appLifecycle.turnScreenOff());
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('a cover hides the app while it is inactive', async () => {
  const { services } = await renderUnlockedApp();
  await setAppState(services, 'inactive');
  expect(screen.getByLabelText('Kinfolio is hidden')).toBeOnTheScreen();
});

test('screen capture is blocked', async () => {
  const { services } = await renderUnlockedApp();
  expect(services.appLifecycle.isScreenPrivacyEnabled).toBe(true);
});

test('screen readers cannot reach the screens under the cover', async () => {
  const { services } = await renderUnlockedApp();
  await setAppState(services, 'inactive');
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('a keystore that fails at launch can be tried again', async () => {
  const { services } = await createTestVault();
  services.keystore.isAvailable = false;
  await renderApp(services);
  services.keystore.isAvailable = true;
  await pressButton('Try again');
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});
