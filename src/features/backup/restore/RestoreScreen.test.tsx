import { screen } from '@testing-library/react-native';

import {
  choosePin,
  pressButton,
  scanQrCode,
  typeInField,
} from '../../../../tests/support/appActions';
import { createBackupBytes, NEW_PINS, wipeTestVault } from '../../../../tests/support/backups';
import { createTestServices } from '../../../../tests/support/createTestServices';
import { createTestVault } from '../../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderApp } from '../../../../tests/support/renderApp';
import { formatKitQrCode } from '../../../core/backup/kitQrCode';
import { createLocalBackup } from '../../../core/backup/createLocalBackup';
import { generateRecoveryCode } from '../../../core/crypto/recoveryCode';
import { readFileBytes, writeFileBytes } from '../../../core/storage/files';
import { getCurrentKitId } from '../../../core/vault/emergencyKit';

let source;
beforeAll(async () => {
  source = await createTestVault({ records: [{ title: 'Savings', value: '1200' }] });
  source.bytes = await createBackupBytes(source.vault);
  source.kitId = getCurrentKitId(source.vault);
});

async function chooseFile(bytes, services = createTestServices()) {
  const app = await renderApp(services);
  services.filePicker.queueFile({ name: 'backup.tar', mimeType: 'application/x-tar', bytes });
  await pressButton('Restore from a backup');
  await pressButton('Choose a backup file');
  return app;
}

async function submitCode(code) {
  await typeInField('Group 1', code);
  await pressButton('Continue');
}

async function scanKit(camera, text) {
  await pressButton('Scan the kit instead');
  await scanQrCode(camera, text);
}

function chooseNewPin() {
  return choosePin('Choose a new PIN', NEW_PINS.pin);
}

function replaceText(bytes, text, replacement) {
  const copy = Buffer.from(bytes);
  copy.write(replacement, copy.lastIndexOf(text));
  return copy;
}

test('a file and the typed code restore on a fresh install, and open the summary', async () => {
  await chooseFile(source.bytes);
  await submitCode(source.recoveryCode.toLowerCase());
  await screen.findByText('1 record');

  await pressButton('Restore this backup');
  await chooseNewPin();

  expect(await screen.findByRole('heading', { name: 'Family summary' })).toBeOnTheScreen();
});

test('the PIN chosen during a restore unlocks the vault after a restart', async () => {
  const { services } = await chooseFile(source.bytes);
  await submitCode(source.recoveryCode);
  await pressButton('Restore this backup');
  await chooseNewPin();
  await screen.findByText('Backup restored');

  await launchAndUnlockApp(services, NEW_PINS.pin);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the summary shows its amounts after a restore, without asking for the new PIN', async () => {
  await chooseFile(source.bytes);
  await submitCode(source.recoveryCode);

  await pressButton('Restore this backup');
  await chooseNewPin();

  expect(await screen.findByText('Value: $1,200.00')).toBeOnTheScreen();
});

test('scanning the kit opens the backup', async () => {
  const { camera } = await chooseFile(source.bytes);

  await scanKit(camera, formatKitQrCode({ kitId: source.kitId, code: source.recoveryCode }));

  expect(await screen.findByText('What it holds')).toBeOnTheScreen();
});

test('another kit’s code names the kit that is needed, and stays typed', async () => {
  const { services } = await chooseFile(source.bytes);
  const otherCode = generateRecoveryCode(services.crypto);

  await submitCode(otherCode);

  await screen.findByText(new RegExp(`different kit.*marked ${source.kitId}`));
  expect(screen.getByLabelText('Group 8')).toHaveDisplayValue(otherCode.slice(35));
});

test('another kit’s QR code names both kits', async () => {
  const { services, camera } = await chooseFile(source.bytes);
  const code = generateRecoveryCode(services.crypto);

  await scanKit(camera, formatKitQrCode({ kitId: 'UUUU', code }));

  const expectedMessage = `That is kit UUUU. You need the Emergency Kit marked ${source.kitId}.`;
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a mistyped code names its group and cannot be submitted', async () => {
  await chooseFile(source.bytes);
  const invalidCode = `${source.recoveryCode.slice(0, 10)}U${source.recoveryCode.slice(11)}`;

  await typeInField('Group 1', invalidCode);

  expect(screen.getByText(/Group 3 has a typo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
  ['not a backup', () => Buffer.from('Shopping list'), /isn’t a Kinfolio backup/],
  ['truncated', (bytes) => bytes.subarray(0, -2000), /Part of this backup is missing/],
  ['altered', (bytes) => replaceText(bytes, '"createdAt": 1', '"createdAt": 2'), /was altered/],
  [
    'of a newer format',
    (bytes) => replaceText(bytes, '"formatVersion": 1', '"formatVersion": 2'),
    /A newer version of Kinfolio/,
  ],
])('a file that is %s has its own message', async (_name, changeBytes, expectedMessage) => {
  await chooseFile(changeBytes(source.bytes));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a full disk is explained, and the restore works once there is room', async () => {
  const { services } = await chooseFile(source.bytes);
  await submitCode(source.recoveryCode);
  await pressButton('Restore this backup');
  jest.spyOn(services.fileSystem, 'getAvailableBytes').mockResolvedValueOnce(0);
  await chooseNewPin();
  await screen.findByText(/out of storage.*Nothing has been changed/);

  await pressButton('Try again');
  await pressButton('Restore this backup');
  await chooseNewPin();

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('after a wipe, a damaged backup offers the one before it', async () => {
  const { services, vault, recoveryCode } = await createTestVault({ records: [{}] });
  await createLocalBackup(vault, 'automatic');
  const { path } = await createLocalBackup(vault, 'manual');
  const bytes = await readFileBytes(services.fileSystem, path);
  bytes[bytes.length - 2000] ^= 1;
  await writeFileBytes(services.fileSystem, path, bytes);
  await wipeTestVault(vault);
  await renderApp(services);
  await pressButton('Restore from a backup');
  await pressButton(/Manual/);
  await submitCode(recoveryCode);

  await pressButton(/Try the backup before it/);
  await submitCode(recoveryCode);

  expect(await screen.findByText('What it holds')).toBeOnTheScreen();
});

test('replacing a vault that is not unlocked asks first, and names what would be lost', async () => {
  const { services } = await createTestVault({ records: [{}, {}] });
  services.keystore.clearItems();
  await chooseFile(source.bytes, services);
  await submitCode(source.recoveryCode);
  await screen.findByText('A different vault, with 2 records counting Trash');

  await pressButton('Restore this backup');

  await screen.findByText('Replace the vault on this device?');
  expect(screen.getByText(/lack 2 changes, which will be lost/)).toBeOnTheScreen();
});
