import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../tests/support/appActions';
import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import { launchAndUnlockApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { testRecovery } from '../../core/safety/testRecovery';
import { DAY_MS } from '../../core/durations';
import { createCopiedVault } from './testing/createCopiedVault';
import { openAsMember } from './testing/openAsMember';

test('Home names the next missing step and opens it', async () => {
  await renderUnlockedApp({ records: [{}] });

  await screen.findByText(/^2 of 4 safety steps done/);
  await pressButton(/^Keep a copy off this device/);

  expect(await screen.findByRole('button', { name: 'Choose a folder' })).toBeOnTheScreen();
});

test('Home counts the uncopied records in the step, with no second notice', async () => {
  await renderUnlockedApp({ records: [{}, {}] });

  expect(await screen.findByText(/2 records aren’t in a backup folder/)).toBeOnTheScreen();
  expect(screen.queryByText(/no checked copy/)).toBeNull();
});

test('Home shows a broken backup location in place of the next step', async () => {
  const { services } = await createCopiedVault();
  jest.spyOn(services.externalStorage, 'listFileNames').mockRejectedValue(new Error('revoked'));

  await launchAndUnlockApp(services);

  expect(await screen.findByText(/Backups aren’t reaching/)).toBeOnTheScreen();
  expect(screen.queryByText(/safety steps done/)).toBeNull();
});

test('a year after a test, Home asks for another', async () => {
  const { services, session, recoveryCode } = await createCopiedVault();
  await testRecovery(session, { code: recoveryCode });
  services.clock.advanceTime(366 * DAY_MS);

  await launchAndUnlockApp(services);

  expect(await screen.findByText('Test your recovery code')).toBeOnTheScreen();
});

test('a recent sync counts as a copy off this device', async () => {
  const { first, second } = await createPairedVaults({ records: [{}] });
  await syncVaults(first.vault, second.vault);
  await launchAndUnlockApp(first.services);

  await openTab('Safety');

  expect(await screen.findByLabelText(/^Done, Copy off this device, On /)).toBeOnTheScreen();
});

test('a member sees the checks but not the owner’s kit controls', async () => {
  await openAsMember();

  await openTab('Safety');

  expect(await screen.findByText('Ask the vault’s owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /recovery code/ })).toBeNull();
});

test('a member is not told how many records the family has', async () => {
  await openAsMember([{}, {}]);

  await screen.findByText(/^2 of 4 safety steps done/);
  expect(screen.queryByText(/3 records/)).toBeNull();
  await openTab('Safety');
  await screen.findByText('Ask the vault’s owner');
  expect(screen.queryByText(/3 records/)).toBeNull();
  await pressButton(/^Backup and export/);
  await screen.findAllByRole('button', { name: /^Backup location/ });
  expect(screen.queryByText(/3 records/)).toBeNull();
});

test('the lock button locks the vault', async () => {
  await renderUnlockedApp();
  await openTab('Safety');

  await pressButton('Lock now');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});
