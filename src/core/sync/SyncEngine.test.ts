import {
  createJoinedDevice,
  createPairedVaults,
  type TestDevice,
} from '../../../tests/support/createPairedVaults';
import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { waitUntil } from '../../../tests/support/waitUntil';
import { hasAttachmentFile } from '../attachments/attachmentStore';
import { recordAuditEvent } from '../audit/auditLog';
import { findSummary } from '../records/readRecords';
import { patchRecord } from '../records/recordStore';
import { DEFAULT_SYNC_PORT } from './peerAddress';
import { SyncEngine } from './SyncEngine';
import { DEBOUNCE_MS, RETRY_INTERVAL_MS } from './SyncRunner';
import { IDLE_SYNC_STATUS } from './syncStatus';
import { attachFile } from './testing/syncTestSupport';

const engines: SyncEngine[] = [];

afterEach(() => Promise.all(engines.splice(0).map((engine) => engine.stop())));

function startEngine({ vault }: Pick<TestDevice, 'vault'>) {
  const status = { ...IDLE_SYNC_STATUS };
  const engine = new SyncEngine(vault, (changes) => Object.assign(status, changes));
  engines.push(engine);
  return { engine, status };
}

/** Moves the clocks, then waits until the network has been quiet for a while. */
async function advanceClocks(devices: TestDevice[], durationMs: number) {
  for (const { services } of devices) services.clock.advanceTime(durationMs);
  const { capturedChunks } = devices[0].services.network;
  let chunkCount;
  do {
    chunkCount = capturedChunks.length;
    await new Promise((resolve) => setTimeout(resolve, 100));
  } while (capturedChunks.length !== chunkCount);
}

async function startPairedEngines() {
  const { first, second, recordIds, network } = await createPairedVaults({ records: [{}] });
  const started = [startEngine(first), startEngine(second)];
  await waitUntil(() =>
    started.every(({ status }) => status.nearbyDeviceIds.length === 1 && !status.activity),
  );
  await advanceClocks([first, second], DEBOUNCE_MS);
  return { first, second, recordId: recordIds[0], network, ...started[0] };
}

function getTitle({ session }: TestDevice, recordId: string) {
  return findSummary(session, recordId)?.title;
}

/** Moves the clocks in debounce steps until `isDone` holds. */
function advanceUntil(devices: TestDevice[], isDone: () => boolean | Promise<boolean>) {
  return waitUntil(async () => {
    await advanceClocks(devices, DEBOUNCE_MS);
    return isDone();
  });
}

test('syncs offline edits as soon as both apps are open', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [{}] });
  await patchRecord(first.session, recordIds[0], { title: 'Edited' });

  const started = [startEngine(first), startEngine(second)];
  await waitUntil(() => started.every(({ status }) => status.nearbyDeviceIds.length === 1));

  expect(getTitle(second, recordIds[0])).toBe('Edited');
});

test('waits for a pause in editing before it syncs', async () => {
  const { first, second, recordId, network } = await startPairedEngines();
  network.capturedChunks.length = 0;

  for (const title of ['One', 'Two']) {
    await patchRecord(first.session, recordId, { title });
    await advanceClocks([first, second], DEBOUNCE_MS - 1);
  }
  expect(network.capturedChunks).toEqual([]);

  first.services.clock.advanceTime(1);
  await waitUntil(() => getTitle(second, recordId) === 'Two');
});

test('does not answer a sync with another sync', async () => {
  const { first, second, recordId, network, status } = await startPairedEngines();
  await patchRecord(first.session, recordId, { title: 'Edited' });
  first.services.clock.advanceTime(DEBOUNCE_MS);
  await waitUntil(() => getTitle(second, recordId) === 'Edited' && !status.activity);
  network.capturedChunks.length = 0;

  for (const durationMs of [DEBOUNCE_MS, RETRY_INTERVAL_MS])
    await advanceClocks([first, second], durationMs);

  expect(network.capturedChunks).toEqual([]);
});

test('starts no sync for a write that the app makes by itself', async () => {
  const { first, second, network } = await startPairedEngines();
  network.capturedChunks.length = 0;
  await recordAuditEvent(first.vault, 'backupCreated');
  await advanceClocks([first, second], DEBOUNCE_MS);
  expect(network.capturedChunks).toEqual([]);
});

test('relays a file to a device that the first cannot reach', async () => {
  const { first, second, recordIds, network } = await createPairedVaults({ records: [{}] });
  const third = await createJoinedDevice(second);
  network.setDiscoveryBlocked(true);
  const { id } = await attachFile(first.session, recordIds[0], new Uint8Array(100));
  const devices = [first, second, third];

  const [{ status }] = devices.map(startEngine);
  await advanceUntil(devices, () => hasAttachmentFile(third.vault, id));

  expect(status.nearbyDeviceIds).toEqual([second.vault.deviceId]);
});

test('finds a device that it never synced with by trying each key', async () => {
  const { first, second } = await createPairedVaults();
  const third = await createJoinedDevice(second);
  const devices = [first, second, third];

  const [{ status }] = devices.map(startEngine);
  await advanceUntil(devices, () => status.nearbyDeviceIds.length === 2);

  expect(status.nearbyDeviceIds).toContain(third.vault.deviceId);
});

test('syncs at a typed address when discovery is blocked and the last address is stale', async () => {
  const { first, second, network } = await createPairedVaults();
  network.setDiscoveryBlocked(true);
  Object.assign(first.services.transport, { host: '192.168.1.98' });
  Object.assign(second.services.transport, { host: '192.168.1.99' });
  const [{ engine, status }] = [first, second].map(startEngine);
  await engine.syncNow();
  expect(status.failureCode).toBe('unreachable');

  await engine.syncNow({ host: '192.168.1.99', port: DEFAULT_SYNC_PORT });

  expect(status).toMatchObject({ failureCode: null, nearbyDeviceIds: [second.vault.deviceId] });
});

test('retries by itself after a dropped connection', async () => {
  const { first, second, recordId, network, status } = await startPairedEngines();
  await patchRecord(first.session, recordId, { title: 'Edited' });
  network.dropConnectionsAfter(800);
  first.services.clock.advanceTime(DEBOUNCE_MS);
  await waitUntil(() => status.failureCode === 'connectionLost');

  first.services.clock.advanceTime(RETRY_INTERVAL_MS);
  await waitUntil(() => status.failureCode === null);

  expect(getTitle(second, recordId)).toBe('Edited');
});

test('closes its listener and advertisement in the background, and reopens them', async () => {
  const { first, status } = await startPairedEngines();
  const { appLifecycle, transport } = first.services;

  appLifecycle.setAppState('background');
  await waitUntil(() => transport.listenersByPort.size === 0);
  expect(transport.advertisedServices.size).toBe(0);

  appLifecycle.setAppState('active');
  await waitUntil(() => status.nearbyDeviceIds.length === 1);
});

test('stops showing a device as nearby when it locks', async () => {
  const { status } = await startPairedEngines();
  await engines[1].stop();
  await waitUntil(() => status.nearbyDeviceIds.length === 0);
  expect(status.failureCode).toBeNull();
});

test('opens no socket and asks for no permission before the first pairing', async () => {
  const device = await createTestVault();
  await startEngine(device).engine.syncNow();
  expect(device.services.transport.listenersByPort.size).toBe(0);
  expect(device.services.discovery.localNetworkPermission.promptCount).toBe(0);
});

test('reports denied local network access', async () => {
  const { first } = await createPairedVaults();
  first.services.discovery.localNetworkPermission.status = 'denied';
  const { engine, status } = startEngine(first);
  await engine.syncNow();
  expect(status.failureCode).toBe('localNetworkDenied');
});

test('neither listens nor syncs in read-only mode', async () => {
  const { first } = await createPairedVaults();
  first.services.device.isRooted = true;
  const { engine } = startEngine(await reopenTestVault(first.services));
  await expect(engine.syncNow()).rejects.toMatchObject({ code: 'readOnly' });
  expect(first.services.transport.listenersByPort.size).toBe(0);
});
