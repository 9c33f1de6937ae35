import { toPairingDevice } from '../../../dev/sample/pairDevices';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { waitUntil } from '../../../tests/support/waitUntil';
import { DAY_MS } from '../durations';
import { formatPairingCode, parsePairingCode } from './pairingCode';
import { connectWithPairingCode, PAIRING_TIMEOUT_MS } from './pairingLink';
import { PairingOffer } from './PairingOffer';

async function showCode() {
  const owner = await createTestVault();
  const offer = await PairingOffer.open(toPairingDevice(owner.session));
  const services = createTestServices({ network: owner.services.network });
  const scanCode = (codeText = offer.codeText) =>
    connectWithPairingCode({ services, session: null, deviceName: 'Tablet' }, codeText);
  return { ownerServices: owner.services, offer, services, scanCode };
}

test('shows the same six digits on both devices', async () => {
  const { offer, scanCode } = await showCode();
  const { verificationCode } = await scanCode();
  expect(verificationCode).toMatch(/^\d{6}$/);
  expect((await offer.link).verificationCode).toBe(verificationCode);
});

test('refuses a code that was already used', async () => {
  const { scanCode } = await showCode();
  await scanCode();
  await expect(scanCode()).rejects.toMatchObject({ code: 'codeRefused' });
});

test('accepts only one of two devices that scan at once', async () => {
  const { scanCode } = await showCode();
  const results = await Promise.allSettled([scanCode(), scanCode()]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('tells both devices that a code has expired after 5 minutes', async () => {
  const { ownerServices, services, offer, scanCode } = await showCode();
  for (const { clock } of [ownerServices, services]) clock.advanceTime(PAIRING_TIMEOUT_MS);
  await expect(scanCode()).rejects.toMatchObject({ code: 'codeExpired' });
  await expect(offer.link).rejects.toMatchObject({ code: 'codeExpired' });
});

test('refuses an expired code whose timer was paused', async () => {
  const { ownerServices, offer, scanCode } = await showCode();
  ownerServices.clock.setTime(offer.expiresAt);
  await expect(scanCode()).rejects.toMatchObject({ code: 'codeRefused' });
});

test('accepts a valid code from a device whose clock is a year ahead', async () => {
  const { services, scanCode } = await showCode();
  services.clock.advanceTime(365 * DAY_MS);
  expect((await scanCode()).peer.deviceName).toBe('Maya’s phone');
});

test('is not spent by an attempt with a wrong one-time code', async () => {
  const { services, offer, scanCode } = await showCode();
  const code = {
    ...parsePairingCode(services.crypto, offer.codeText),
    preSharedKey: new Uint8Array(32),
  };

  await expect(scanCode(formatPairingCode(services.crypto, code))).rejects.toMatchObject({
    code: 'codeRefused',
  });
  await scanCode();

  expect((await offer.link).peer.deviceName).toBe('Tablet');
});

test('stops listening in the background, and accepts the same code after it', async () => {
  const { ownerServices, offer, scanCode } = await showCode();
  const { appLifecycle, transport } = ownerServices;

  appLifecycle.setAppState('background');
  await waitUntil(() => transport.listenersByPort.size === 0);
  appLifecycle.setAppState('active');
  await waitUntil(() => transport.listenersByPort.size === 1);
  await scanCode();

  expect((await offer.link).peer.deviceName).toBe('Tablet');
});

test('reports a device on another network as unreachable', async () => {
  const { services, scanCode } = await showCode();
  services.transport.setWifiEnabled(false);
  await expect(scanCode()).rejects.toMatchObject({ code: 'unreachable' });
});

test('names the cause when the Wi-Fi gives out public addresses', async () => {
  const { services, session } = await createTestVault();
  Object.assign(services.transport, { host: '203.0.113.9' });
  await expect(PairingOffer.open(toPairingDevice(session))).rejects.toMatchObject({
    code: 'networkNotLocal',
  });
});

test('reports denied local network access', async () => {
  const { services, scanCode } = await showCode();
  services.discovery.localNetworkPermission.status = 'denied';
  await expect(scanCode()).rejects.toMatchObject({ code: 'localNetworkDenied' });
});

test('refuses to pair in read-only mode', async () => {
  const { services, scanCode } = await showCode();
  services.device.isRooted = true;
  await expect(scanCode()).rejects.toMatchObject({ code: 'readOnly' });
});
