import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterPin,
  pressButton,
  choosePin,
  scanQrCode,
} from '../../../tests/support/appActions';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { renderApp, renderApps, renderUnlockedApp } from '../../../tests/support/renderApp';
import { PAIRING_TIMEOUT_MS } from '../../core/sync/pairingLink';
import { openSyncScreen, startJoining, startPairing } from './testing/syncScreenActions';

const USE_BIOMETRICS = /^Use (Face ID|face unlock)$/;

type App = Awaited<ReturnType<typeof renderApp>>;

async function copyCode({ services, screen: queries }: App) {
  await pressButton('Copy as text', queries);
  return services.clipboard.getText();
}

async function renderOwnerAndNewDevice(biometricsButtonName?: RegExp) {
  const { services } = await createTestVault();
  const [owner, joining] = await renderApps([
    services,
    createTestServices({ network: services.network }),
  ]);
  await enterPin(undefined, owner.screen);
  await startJoining(joining.screen, biometricsButtonName);
  return { owner, joining };
}

async function scanOwnersCode(biometricsButtonName?: RegExp) {
  const { owner, joining } = await renderOwnerAndNewDevice(biometricsButtonName);
  await startPairing('Show a code', owner.screen);
  const codeText = await copyCode(owner);
  await act(async () => {
    joining.camera.showQrCode(codeText);
    joining.camera.showQrCode(codeText);
  });
  await owner.screen.findByText('Do the numbers match?');
  return { owner, joining };
}

test('a new device joins once the owner confirms the digits that both show', async () => {
  const { owner, joining } = await scanOwnersCode();
  const digits = owner.screen.getByText(/^\d{3} \d{3}$/).props.children as string;
  expect(await joining.screen.findByText(digits)).toBeOnTheScreen();

  await pressButton('They match', owner.screen);

  expect(await owner.screen.findByText('Paired with iPhone')).toBeOnTheScreen();
  expect(await joining.screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a new device that accepted biometrics unlocks with them at its next launch', async () => {
  const { owner, joining } = await scanOwnersCode(USE_BIOMETRICS);
  await pressButton('They match', owner.screen);
  await joining.screen.findByRole('tab', { name: 'Home' });

  await renderApp(joining.services);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a new device still joins when the biometric prompt is cancelled', async () => {
  const { owner, joining } = await scanOwnersCode(USE_BIOMETRICS);
  joining.services.keystore.setBiometricKey = () => Promise.reject(new Error('prompt cancelled'));

  await pressButton('They match', owner.screen);

  expect(await joining.screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('both screens stay on while the digits are compared', async () => {
  const { owner, joining } = await scanOwnersCode();
  await joining.screen.findByText(/^Confirm on/);

  for (const { services } of [owner, joining]) {
    expect(services.appLifecycle.isScreenKeptAwake).toBe(true);
  }
});

test('both devices stop when the owner says that the digits differ', async () => {
  const { owner, joining } = await scanOwnersCode();

  await pressButton('They don’t match', owner.screen);

  expect(await owner.screen.findByText('Pairing was stopped')).toBeOnTheScreen();
  expect(await joining.screen.findByText('Pairing was cancelled')).toBeOnTheScreen();
});

test('an owner without a camera pastes the new device’s code', async () => {
  const { owner, joining } = await renderOwnerAndNewDevice();
  await pressButton('Show a code instead', joining.screen);
  owner.services.cameraPermission.status = 'denied';
  await startPairing('Scan a code', owner.screen);
  expect(await owner.screen.findByText('Camera access is off')).toBeOnTheScreen();

  await pressButton('Paste a code', owner.screen);
  fireEvent.changeText(await owner.screen.findByLabelText('Pairing code'), await copyCode(joining));
  await pressButton('Connect', owner.screen);
  await pressButton('They match', owner.screen);

  expect(await joining.screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('keeps scanning after a QR code of another kind', async () => {
  const { camera } = await renderApp();
  await startJoining();
  await scanQrCode(camera, 'https://example.com');
  expect(screen.getByText('That isn’t a Kinfolio pairing code.')).toBeOnTheScreen();
  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});

test('asks for an update when the code is from a newer version', async () => {
  const { camera } = await renderApp();
  await startJoining();
  await scanQrCode(camera, 'KINFOLIO:PAIR:2:MFRGG:');
  expect(screen.getByText('Update Kinfolio on this device')).toBeOnTheScreen();
});

test('replaces an expired code with a new one', async () => {
  const app = await renderApp();
  await startJoining();
  await pressButton('Show a code instead');
  const expiredCode = await copyCode(app);

  await advanceTime(app.services, PAIRING_TIMEOUT_MS);
  await pressButton('Show a new code');

  expect(await copyCode(app)).not.toBe(expiredCode);
  expect(app.services.transport.listenersByPort.size).toBe(1);
});

test('asks for Wi-Fi when there is no address to put in a code', async () => {
  const { services } = await renderApp();
  services.transport.setWifiEnabled(false);
  await startJoining();
  await pressButton('Show a code instead');
  expect(await screen.findByText('Connect both devices to the same Wi-Fi')).toBeOnTheScreen();
});

test('stops listening when the app locks while a code shows', async () => {
  const { services } = await renderUnlockedApp();
  await startPairing('Show a code');

  await act(async () => services.appLifecycle.turnScreenOff());

  expect(services.transport.listenersByPort.size).toBe(0);
});

test('offers to give the owner’s profile a PIN before pairing', async () => {
  await renderUnlockedApp();
  await openSyncScreen();
  await pressButton('Pair new');
  expect(
    await screen.findByText('Profiles without a PIN will open on the new device: Maya.'),
  ).toBeOnTheScreen();

  await pressButton('Set my PIN');
  await enterPin();
  await choosePin('Choose a profile PIN', '135792');

  await screen.findByText('Pair a device');
  expect(screen.queryByText(/^Profiles without a PIN/)).toBeNull();
});
