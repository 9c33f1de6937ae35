import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/appActions';
import { createTestVault } from '../../../tests/support/createTestVault';
import { renderApp } from '../../../tests/support/renderApp';
import { DEFAULT_DEVICE_SETTINGS, writeDeviceSettings } from '../../core/vault/deviceSettings';
import { storeBiometricKey } from '../../core/vault/unlockMethods';

async function unlockWithBiometrics() {
  const { services, vault } = await createTestVault({ records: [{ value: '100' }] });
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
