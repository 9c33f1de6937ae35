import { screen, waitFor, within } from '@testing-library/react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { pressButton } from '../../../tests/support/appActions';
import { createTestVault } from '../../../tests/support/createTestVault';
import { renderApp } from '../../../tests/support/renderApp';
import type { BiometricType } from '../../core/services/biometrics';
import { DEFAULT_DEVICE_SETTINGS, writeDeviceSettings } from '../../core/vault/deviceSettings';
import { storeBiometricKey } from '../../core/vault/unlockMethods';

async function unlockWithBiometrics(biometricType: BiometricType = 'face') {
  const { services, vault } = await createTestVault({ records: [{ value: '100' }] });
  services.biometrics.biometricType = biometricType;
  await storeBiometricKey(vault, 'setup');
  const settings = { ...DEFAULT_DEVICE_SETTINGS, biometricUnlock: 'on' } as const;
  await writeDeviceSettings(services.settingsStore, settings);
  await renderApp(services);
  await screen.findByRole('tab', { name: 'Home' });
  return services.biometrics;
}

test('Reveal takes one biometric prompt and no PIN', async () => {
  const biometrics = await unlockWithBiometrics();
  biometrics.prompts.length = 0;
  await pressButton('Reveal');
  expect(await screen.findByRole('button', { name: 'Net worth, $100' })).toBeOnTheScreen();
  expect(biometrics.prompts).toHaveLength(1);
});

test('a refused biometric prompt shows no amount and asks for the PIN', async () => {
  const biometrics = await unlockWithBiometrics();
  biometrics.answerPrompt = () => false;
  await pressButton('Reveal');
  await screen.findByText(/reveal your net worth/);
  expect(screen.queryByText(/\$100/, { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['face', ScanFace],
  ['fingerprint', FingerprintPattern],
] as const)('Reveal shows the icon of a %s sensor', async (biometricType, expectedIcon) => {
  await unlockWithBiometrics(biometricType);
  const button = within(await screen.findByRole('button', { name: 'Reveal' }));
  await waitFor(() => expect(button.UNSAFE_queryByType(expectedIcon)).not.toBeNull());
});
