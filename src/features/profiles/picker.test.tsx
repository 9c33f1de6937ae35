import { screen } from '@testing-library/react-native';

import { enterPin, pressButton } from '../../../tests/support/appActions';
import {
  createFamilyVault,
  MEMBER_PIN,
  OWNER_PIN,
  WRONG_PIN,
} from '../../../tests/support/createFamilyVault';
import { renderApp } from '../../../tests/support/renderApp';
import { DEFAULT_DEVICE_SETTINGS, writeDeviceSettings } from '../../core/vault/deviceSettings';
import { storeBiometricKey } from '../../core/vault/unlockMethods';

async function showPicker({ isRooted = false, ...options } = {}) {
  const { services } = await createFamilyVault(options);
  services.device.isRooted = isRooted;
  await renderApp(services);
  await enterPin();
  await screen.findByText('Who’s using Kinfolio?');
}

async function blockProfile(name) {
  await pressButton(new RegExp(`^${name}`));
  for (let attempt = 1; attempt <= 5; attempt++) await enterPin(WRONG_PIN);
  await screen.findByText(`${name}’s profile is blocked`);
}

test('a profile without a PIN opens with one tap', async () => {
  await showPicker({ hasPins: false });
  await pressButton(/^Ravi/);
  expect(await screen.findByRole('button', { name: 'Ravi, switch profile' })).toBeOnTheScreen();
});

test('a profile with a PIN opens after a wrong and then the right PIN', async () => {
  await showPicker();
  await pressButton(/^Ravi/);
  await enterPin(WRONG_PIN);
  await screen.findByText(/1 of 5 tries used/);
  await enterPin(MEMBER_PIN);
  expect(await screen.findByRole('button', { name: 'Ravi, switch profile' })).toBeOnTheScreen();
});

test('biometrics unlock the vault and not a profile', async () => {
  const { services, vault } = await createFamilyVault();
  await storeBiometricKey(vault, 'setup');
  const settings = { ...DEFAULT_DEVICE_SETTINGS, biometricUnlock: 'on' };
  await writeDeviceSettings(services.settingsStore, settings);
  await renderApp(services);
  await pressButton(/^Maya/);
  await screen.findByText('Enter Maya’s PIN');
  expect(screen.queryByRole('button', { name: /^Use face/i })).toBeNull();
});

test('a blocked member stays blocked and is sent to the owner', async () => {
  await showPicker();
  await blockProfile('Ravi');
  await pressButton('Choose another profile');
  await pressButton(/^Ravi/);
  expect(await screen.findByText(/Ask Maya to reset the PIN/)).toBeOnTheScreen();
});

test('a blocked member is told that read-only mode allows no reset', async () => {
  await showPicker({ isRooted: true });
  await blockProfile('Ravi');
  expect(screen.getByText(/can’t be reset on this device/)).toBeOnTheScreen();
});

test('a blocked owner reaches the recovery code with one tap', async () => {
  await showPicker();
  await blockProfile('Maya');
  await pressButton('Use recovery code');
  expect(await screen.findByText('Enter the recovery code')).toBeOnTheScreen();
});

test('adding a family member asks for the owner’s PIN first', async () => {
  await showPicker();
  await pressButton('Add a family member');
  await enterPin(OWNER_PIN);
  expect(await screen.findByText('New profile')).toBeOnTheScreen();
});

test('an abandoned request to add a member does not open in another profile', async () => {
  await showPicker();
  await pressButton('Add a family member');
  await pressButton('Back');
  await pressButton(/^Ravi/);
  await enterPin(MEMBER_PIN);
  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByText('New profile')).toBeNull();
});

test('the lock button locks the vault', async () => {
  await showPicker();
  await pressButton('Lock');
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('read-only mode does not offer to add a member', async () => {
  await showPicker({ isRooted: true });
  expect(screen.getByText('Read-only on this device')).toBeOnTheScreen();
  expect(screen.queryByText('Add a family member')).toBeNull();
});
