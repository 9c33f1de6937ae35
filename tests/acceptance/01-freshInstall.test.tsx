import { screen } from '@testing-library/react-native';

import { readPendingKit } from '../../src/core/vault/emergencyKit';
import { choosePin, pressButton, typeInField } from '../support/appActions';
import { reopenTestVault } from '../support/createTestVault';
import { confirmDisplayedKit } from '../support/kitActions';
import { launchAndUnlockApp, renderApp } from '../support/renderApp';

test('acceptance 1: onboarding shows the recovery code once and ends on the empty prompt', async () => {
  const { services } = await renderApp();
  await pressButton('Create my vault');
  await choosePin('Choose a 6-digit PIN');
  await pressButton('Not now');
  await typeInField('Your first name', 'Maya');
  await pressButton('Continue');

  const code = await confirmDisplayedKit();
  await pressButton('Not now');

  expect(code).toMatch(/^[0-9A-Z]{40}$/);
  expect(await screen.findByRole('button', { name: 'Add first record' })).toBeOnTheScreen();
  expect(screen.queryByText(code.slice(0, 5), { includeHiddenElements: true })).toBeNull();

  await launchAndUnlockApp(services);
  expect(await screen.findByRole('button', { name: 'Add first record' })).toBeOnTheScreen();
  expect(await readPendingKit(await reopenTestVault(services))).toBeNull();
});
