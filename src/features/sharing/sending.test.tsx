import { fireEvent, screen } from '@testing-library/react-native';

import { enterPin, pressButton, pressSwitch, typeInField } from '../../../tests/support/appActions';
import { createTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../tests/support/renderApp';
import { renderFamilyApp } from '../../../tests/support/renderFamilyApp';
import { attachFile } from '../../core/sync/testing/syncTestSupport';
import { fillShareForm, openSharesScreen } from './testing/shareScreenActions';

async function renderShareForm(file?: { name: string; mimeType: string }) {
  const { services, session, recordIds } = await createTestVault({ records: [{ title: 'Loan' }] });
  await attachFile(session, recordIds[0], new Uint8Array(5000), file);
  await launchAndUnlockApp(services);
  await openSharesScreen();
  await fillShareForm('Loan');
}

test('asks who the share is for', async () => {
  await renderShareForm();
  await typeInField('Who is it for?', ' ');

  await pressButton('Show QR code');

  expect(await screen.findByText('Enter who this share is for.')).toBeOnTheScreen();
});

test('says beforehand that a share is too large for a QR code', async () => {
  await renderShareForm();

  await pressSwitch(/^Include attachments/);

  expect(await screen.findByText(/too much for a QR code/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show QR code' })).toBeNull();
});

test('says beforehand that the recipient cannot open a file', async () => {
  await renderShareForm({ name: 'terms.zip', mimeType: 'application/zip' });

  await pressSwitch(/^Include attachments/);

  expect(await screen.findByText(/1 won’t open for them/)).toBeOnTheScreen();
});

test('creates nothing until the user has authenticated', async () => {
  await renderShareForm();

  await pressButton('Show QR code');

  expect(await screen.findByText(/share these records/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share QR code', { includeHiddenElements: true })).toBeNull();
});

test('never shows the QR code and the passcode together', async () => {
  await renderShareForm();
  await pressButton('Show QR code');
  await enterPin();
  await screen.findByLabelText('Share QR code');
  expect(screen.getByText('•••• •••• ••••')).toBeOnTheScreen();

  await pressButton('Show passcode');

  expect(screen.getByText(/^\w{4} \w{4} \w{4}$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share QR code')).toBeNull();
});

async function openSentShare() {
  await renderShareForm();
  await pressButton('Show QR code');
  await enterPin();
  await screen.findByLabelText('Share QR code');
  await pressButton('Close');
  fireEvent.press(await screen.findByText(/^Priya · QR code/));
}

test('says beforehand what revoking cannot undo', async () => {
  await openSentShare();

  await pressButton('Revoke');

  expect(
    await screen.findByText(/isn’t paired keeps its copy.*can’t be recalled/),
  ).toBeOnTheScreen();
});

test('lists a revoked share as revoked', async () => {
  await openSentShare();

  await pressButton('Revoke');
  await pressButton('Revoke share');
  await screen.findByText('This share has ended');
  await pressButton('Back');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('a profile without canShare can only receive', async () => {
  await renderFamilyApp({ profileName: 'Ravi', member: { canShare: false } });

  await openSharesScreen();

  expect(await screen.findByRole('button', { name: 'Receive a share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share records' })).toBeNull();
});
