import { act, screen, waitFor } from '@testing-library/react-native';

import { enterPin, pressButton, typeInField } from '../../../tests/support/appActions';
import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import { reopenTestVault, type TestRecord } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../tests/support/renderApp';
import { createBackupBytes, NEW_PINS } from '../../../tests/support/backups';
import { DAY_MS } from '../../core/durations';
import { getRecord } from '../../core/records/readRecords';
import { patchRecord } from '../../core/records/recordStore';
import { SyncEngine } from '../../core/sync/SyncEngine';
import { restoreOnNewDevice } from '../../core/sync/testing/syncTestSupport';
import { openSyncScreen } from './testing/syncScreenActions';

async function renderPairedApp() {
  const paired = await createPairedVaults();
  await launchAndUnlockApp(paired.first.services);
  await openSyncScreen();
  return paired;
}

/** The other device's edit is the newer one. */
async function renderConflict(
  ownEdit: TestRecord,
  peerEdit: TestRecord,
  peerClockOffsetMs = 1_000,
) {
  const { first, second, recordIds } = await createPairedVaults({ records: [{}] });
  second.services.clock.advanceTime(peerClockOffsetMs);
  await patchRecord(first.session, recordIds[0], ownEdit);
  await patchRecord(second.session, recordIds[0], peerEdit);
  await syncVaults(first.vault, second.vault);
  await launchAndUnlockApp(first.services);
  await openSyncScreen();
  return { services: first.services, recordId: recordIds[0] };
}

test('asks for the same Wi-Fi when no device answers', async () => {
  await renderPairedApp();
  await pressButton('Sync now');
  expect(await screen.findByText('Connect both devices to the same Wi-Fi')).toBeOnTheScreen();
});

test('says so when the Wi-Fi gives out public addresses', async () => {
  const { first } = await renderPairedApp();
  Object.assign(first.services.transport, { host: '203.0.113.9' });
  await pressButton('Sync now');
  expect(await screen.findByText('This Wi-Fi can’t be used for sync')).toBeOnTheScreen();
});

test('syncs at a typed address', async () => {
  const { second, network } = await renderPairedApp();
  network.setDiscoveryBlocked(true);
  Object.assign(second.services.transport, { host: '192.168.1.99' });
  second.services.transport.connect = () => Promise.reject(new Error('Behind NAT'));
  const peerEngine = new SyncEngine(second.vault, jest.fn());
  await pressButton('Sync now');

  await pressButton('Type an address instead');
  await typeInField('Address', '192.168.1.99');
  await pressButton('Sync');

  expect(await screen.findByText('Nearby')).toBeOnTheScreen();
  await act(() => peerEngine.stop());
});

test('links to Settings when local network access is denied', async () => {
  const { first } = await createPairedVaults();
  first.services.discovery.localNetworkPermission.status = 'denied';
  await launchAndUnlockApp(first.services);
  await openSyncScreen();

  await pressButton('Open Settings');

  expect(first.services.device.systemSettingsOpenCount).toBe(1);
});

test('closes the listener when the app locks', async () => {
  const { first } = await renderPairedApp();
  const { transport, appLifecycle } = first.services;
  await waitFor(() => expect(transport.listenersByPort.size).toBe(1));

  await act(async () => appLifecycle.turnScreenOff());

  await waitFor(() => expect(transport.listenersByPort.size).toBe(0));
});

test('offers neither sync nor pairing in read-only mode', async () => {
  const { first } = await createPairedVaults();
  first.services.device.isRooted = true;
  await launchAndUnlockApp(first.services);
  await openSyncScreen();
  await screen.findByText('Ravi’s phone');
  expect(screen.queryByRole('button', { name: /Sync now|Pair new/ })).toBeNull();
});

test('asks a restored device to pair again', async () => {
  const { first } = await createPairedVaults();
  const restored = await restoreOnNewDevice(
    first.services,
    await createBackupBytes(first.vault),
    first.recoveryCode,
  );
  await launchAndUnlockApp(restored.services, NEW_PINS.pin);
  await openSyncScreen();
  expect(await screen.findByText(/^This vault was restored here/)).toBeOnTheScreen();
});

test('renames a device', async () => {
  await renderPairedApp();
  await pressButton(/^Ravi’s phone/);
  await pressButton('Rename');
  await typeInField('Device name', 'Kitchen tablet');
  await pressButton('Save');
  await pressButton('Back');
  expect(await screen.findByText('Synced with Kitchen tablet')).toBeOnTheScreen();
});

test('removes a device after a confirmation', async () => {
  await renderPairedApp();
  await pressButton(/^Ravi’s phone/);
  await pressButton('Remove device');
  await pressButton('Remove');
  expect(await screen.findByText('No other devices yet')).toBeOnTheScreen();
});

test('warns about a clock that is a year off', async () => {
  await renderConflict({ value: '100' }, { title: 'Savings' }, 365 * DAY_MS);
  expect(await screen.findByText(/Ravi’s phone is 365 days ahead/)).toBeOnTheScreen();
});

test('takes the other value of a conflict', async () => {
  const { services, recordId } = await renderConflict({ value: '100' }, { value: '200' });

  await pressButton(/Balance: newer on Ravi’s phone/);
  await pressButton('Use the other edit');

  await screen.findByText('Changed to the other edit');
  await waitFor(() => expect(screen.queryByText('Changed on both devices')).toBeNull());
  expect((await getRecord(await reopenTestVault(services), recordId)).value).toBe('100');
});

test('masks secret values until the PIN is entered', async () => {
  await renderConflict(
    { fields: { accountNumber: '11112222' } },
    { fields: { accountNumber: '33334444' } },
  );
  await pressButton(/Account number: newer/);
  await screen.findByText('The other edit');
  expect(screen.queryByText(/1111|3333/)).toBeNull();

  await pressButton('Show values');
  await enterPin();

  expect(await screen.findByText('11112222')).toBeOnTheScreen();
  expect(screen.getByText('33334444')).toBeOnTheScreen();
});
