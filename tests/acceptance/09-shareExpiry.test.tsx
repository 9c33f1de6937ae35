import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/core/durations';
import { listStoredCopies } from '../../src/core/sharing/testing/shareTestSupport';
import {
  chooseShareFile,
  enterPasscode,
  fillShareForm,
  openSharesScreen,
} from '../../src/features/sharing/testing/shareScreenActions';
import { enterPin, pressButton, pressRadio } from '../support/appActions';
import { reopenTestVault } from '../support/createTestVault';
import { launchAndUnlockApp, renderUnlockedApp } from '../support/renderApp';

test('acceptance 9: a one-hour share imported on a second device is gone 2 hours later', async () => {
  const sender = await renderUnlockedApp({ ownerName: 'Maya', records: [{ title: 'Checking' }] });
  await openSharesScreen();
  await fillShareForm('Checking');
  await pressButton(/^Access ends after/);
  await pressRadio('1 hour');
  await pressButton('Create a file');
  await enterPin();
  await pressButton('Send the file');
  await pressButton('Show passcode');
  const passcode = (await screen.findByText(/^\w{4} \w{4} \w{4}$/)).props.children;

  const { services } = await renderUnlockedApp();
  await openSharesScreen();
  await chooseShareFile(services, sender.services.shareSheet.sharedFiles[0].bytes);
  await enterPasscode(passcode);
  expect(await screen.findByText('From Maya')).toBeOnTheScreen();
  expect(screen.getByText('Checking')).toBeOnTheScreen();
  expect(screen.getByText('1 hour left')).toBeOnTheScreen();

  await services.restartProcess();
  services.clock.advanceTime(2 * HOUR_MS);
  await launchAndUnlockApp(services);
  await openSharesScreen();

  expect(await screen.findByText('Nothing is shared')).toBeOnTheScreen();
  await screen.unmountAsync();
  expect(await listStoredCopies((await reopenTestVault(services)).vault)).toEqual([]);
});
