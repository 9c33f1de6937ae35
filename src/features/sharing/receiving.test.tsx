import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, pressButton, scanQrCode } from '../../../tests/support/appActions';
import { launchAndUnlockApp, renderApp } from '../../../tests/support/renderApp';
import { HOUR_MS } from '../../core/durations';
import { revokeShare } from '../../core/sharing/sentShares';
import {
  createSenderAndRecipient,
  createTestShare,
  importTestShare,
} from '../../core/sharing/testing/shareTestSupport';
import { attachFile } from '../../core/sync/testing/syncTestSupport';
import { chooseShareFile, enterPasscode, openSharesScreen } from './testing/shareScreenActions';

async function createPackage() {
  const { sender, recipient, recordIds } = await createSenderAndRecipient();
  const created = await createTestShare(sender.session, recordIds, { method: 'qr' });
  return { ...recipient, sender, created };
}

async function launchSharesScreen(services) {
  const app = await launchAndUnlockApp(services);
  await openSharesScreen();
  return app;
}

async function scanShare(camera, text) {
  await pressButton('Receive a share');
  await pressButton('Scan a QR code');
  await scanQrCode(camera, text);
}

test('a scanned record is read-only, with its secrets masked', async () => {
  const { services, created } = await createPackage();
  const { camera } = await launchSharesScreen(services);

  await scanShare(camera, created.qrText);
  await enterPasscode(created.passcode);
  await pressButton(/^Joint checking/);

  expect(await screen.findByText('Read-only, from Maya · 1 hour left')).toBeOnTheScreen();
  expect(screen.getByText('Harbor Bank')).toBeOnTheScreen();
  expect(screen.queryByText('marmalade')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('an open record leaves the screen when its share expires', async () => {
  const { services, session, created } = await createPackage();
  await importTestShare(session, created);
  services.clock.advanceTime(HOUR_MS - 5000);
  await launchSharesScreen(services);
  await pressButton(/^Joint checking/);
  await screen.findByText('From Maya');
  await pressButton(/^Joint checking/);
  await screen.findByText('Harbor Bank');

  await advanceTime(services, 5000);

  expect(await screen.findByText('This share has ended')).toBeOnTheScreen();
  expect(screen.queryByText('Harbor Bank')).toBeNull();
});

/** A recipient whose copy, with one file, expires in 5 seconds. */
async function createExpiringCopy() {
  const { sender, recipient, recordIds } = await createSenderAndRecipient();
  const { services, session, vault } = recipient;
  await attachFile(sender.session, recordIds[0], new Uint8Array(10));
  await importTestShare(session, await createTestShare(sender.session, recordIds));
  services.clock.advanceTime(HOUR_MS - 5000);
  const listCopies = () => services.fileSystem.listDirectory(`${vault.directory}/shares`);
  return { services, listCopies };
}

test('the open app deletes a share’s files when it expires', async () => {
  const { services, listCopies } = await createExpiringCopy();
  await launchAndUnlockApp(services);
  expect(await listCopies()).toHaveLength(1);

  await advanceTime(services, 5000);

  await waitFor(async () => expect(await listCopies()).toEqual([]));
});

test('the app deletes an expired share’s files at launch, without being unlocked', async () => {
  const { services, listCopies } = await createExpiringCopy();
  await launchAndUnlockApp(services);
  await screen.unmountAsync();
  services.clock.advanceTime(5000);
  expect(await listCopies()).toHaveLength(1);

  await renderApp(services);

  await waitFor(async () => expect(await listCopies()).toEqual([]));
});

test('a file that is neither a photo nor a PDF says why it does not open', async () => {
  const { sender, recipient, recordIds } = await createSenderAndRecipient();
  const file = { name: 'terms.zip', mimeType: 'application/zip' };
  await attachFile(sender.session, recordIds[0], new Uint8Array(10), file);
  await importTestShare(recipient.session, await createTestShare(sender.session, recordIds));
  await launchSharesScreen(recipient.services);
  await pressButton(/^Joint checking/);
  await screen.findByText('From Maya');
  await pressButton(/^Joint checking/);

  await pressButton(/^terms\.zip/);

  expect(await screen.findByText('Kinfolio can’t show this file')).toBeOnTheScreen();
});

describe('has its own message for', () => {
  test('a QR code of another kind', async () => {
    const { camera } = await launchSharesScreen((await createPackage()).services);
    await scanShare(camera, 'https://example.com');
    expect(await screen.findByText(/^That QR code isn’t a Kinfolio share/)).toBeOnTheScreen();
  });

  test('a file of another kind', async () => {
    const { services } = await createPackage();
    await launchSharesScreen(services);
    await chooseShareFile(services, new Uint8Array(100));
    expect(await screen.findByText(/^That file isn’t a Kinfolio share/)).toBeOnTheScreen();
  });

  test('a wrong passcode', async () => {
    const { services, created } = await createPackage();
    await launchSharesScreen(services);
    await chooseShareFile(services, created.bytes);
    await enterPasscode('AAAA BBBB CCCC');
    expect(await screen.findByText(/^That passcode doesn’t open/)).toBeOnTheScreen();
  });

  test('a damaged package', async () => {
    const { services, created } = await createPackage();
    created.bytes[100] ^= 1;
    await launchSharesScreen(services);
    await chooseShareFile(services, created.bytes);
    await enterPasscode(created.passcode);
    expect(await screen.findByText(/^This share is damaged/)).toBeOnTheScreen();
  });

  test('an expired package', async () => {
    const { services, created } = await createPackage();
    services.clock.advanceTime(HOUR_MS);
    await launchSharesScreen(services);
    await chooseShareFile(services, created.bytes);
    expect(await screen.findByText(/^This share has expired/)).toBeOnTheScreen();
  });

  test('a revoked package', async () => {
    const { sender, created } = await createPackage();
    await revokeShare(sender.session, created.id);
    await launchSharesScreen(sender.services);
    await chooseShareFile(sender.services, created.bytes);
    expect(await screen.findByText(/^The sender revoked this share/)).toBeOnTheScreen();
  });

  test('a package that is already imported', async () => {
    const { services, session, created } = await createPackage();
    await importTestShare(session, created);
    await launchSharesScreen(services);
    await chooseShareFile(services, created.bytes);
    expect(await screen.findByText(/^You already have this share/)).toBeOnTheScreen();
  });
});
