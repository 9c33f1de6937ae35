import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../tests/support/appActions';
import { createBackupBytes, replaceKit } from '../../../tests/support/backups';
import { enterRecoveryCode } from '../../../tests/support/kitActions';
import { launchAndUnlockApp } from '../../../tests/support/renderApp';
import { generateRecoveryCode } from '../../core/crypto/recoveryCode';
import { DAY_MS } from '../../core/durations';
import { getCurrentKitId } from '../../core/vault/emergencyKit';
import { createCopiedVault } from './testing/createCopiedVault';

async function openRecoveryTest(services) {
  await launchAndUnlockApp(services);
  await openTab('Safety');
  await pressButton(/^To do, Test your recovery code/);
}

async function submitTest(code) {
  await enterRecoveryCode(code);
  await pressButton('Run the test');
}

function chooseFile(services, bytes) {
  services.filePicker.queueFile({ name: 'saved.tar', mimeType: 'application/x-tar', bytes });
  return pressButton('Test another file');
}

test('a passed test reports its counts and completes the checklist', async () => {
  const { services, recoveryCode } = await createCopiedVault();
  await openRecoveryTest(services);

  await submitTest(recoveryCode);

  expect(await screen.findByLabelText('Records: 2')).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByText('Yes, they could')).toBeOnTheScreen();
});

test('the code of another kit fails the test and ticks nothing', async () => {
  const { services, vault } = await createCopiedVault();
  const kitId = getCurrentKitId(vault);
  await openRecoveryTest(services);

  await submitTest(generateRecoveryCode(services.crypto));

  expect(await screen.findByText(new RegExp(`Emergency Kit marked ${kitId}`))).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('Probably, but it’s untested')).toBeOnTheScreen();
});

test('the result names the file in the backup location', async () => {
  const { services, recoveryCode } = await createCopiedVault();
  await openRecoveryTest(services);

  await submitTest(recoveryCode);

  await screen.findByText('The newest copy in Documents');
  expect(screen.getByText(/^Kinfolio-.*\.tar$/)).toBeOnTheScreen();
});

test('a chosen file that is over a month old passes with a warning', async () => {
  const { services, vault, recoveryCode } = await createCopiedVault();
  const bytes = await createBackupBytes(vault);
  services.clock.advanceTime(31 * DAY_MS);
  await openRecoveryTest(services);
  await chooseFile(services, bytes);
  await screen.findByText('saved.tar');

  await submitTest(recoveryCode);

  expect(await screen.findByText(/It lacks every change since/)).toBeOnTheScreen();
});

test('a file of a replaced kit is refused before the code is typed', async () => {
  const { services, session, vault } = await createCopiedVault();
  const oldKitId = getCurrentKitId(vault);
  const bytes = await createBackupBytes(vault);
  await replaceKit(session);
  await openRecoveryTest(services);

  await chooseFile(services, bytes);

  expect(await screen.findByText(new RegExp(`opens with kit ${oldKitId}`))).toBeOnTheScreen();
});
