import fc from 'fast-check';

import { createSyncEndpoint } from '../../../dev/sample/pairDevices';
import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
} from '../../../tests/support/createPairedVaults';
import { reopenTestVault } from '../../../tests/support/createTestVault';
import { concatBytes, decodeBase64 } from '../encoding';
import { getRecord } from '../records/readRecords';
import type { Connection } from '../services/transport';
import { findDevice, removeDevice } from './devices';
import { HANDSHAKE_TIMEOUT_MS, runHandshake } from './handshake';
import type { Message } from './messages';
import { acceptPeerConnection, openPeerConnection } from './peerConnection';
import { SyncError } from './SyncError';
import { syncWithPeer } from './syncWithPeer';
import {
  connectDevices,
  createConnectionPair,
  createDivergedVaults,
  dumpVault,
  openConnection,
  respondToSync,
} from './testing/syncTestSupport';

function flipBitInTransit(connection: Connection, byteIndex: number, bitIndex: number): Connection {
  let offset = 0;
  return {
    remoteHost: connection.remoteHost,
    readChunk: () => connection.readChunk(),
    close: () => connection.close(),
    async writeBytes(bytes) {
      const isAltered = byteIndex >= offset && byteIndex < offset + bytes.length;
      const sentBytes = bytes.slice();
      if (isAltered) sentBytes[byteIndex - offset] ^= 1 << bitIndex;
      offset += bytes.length;
      await connection.writeBytes(sentBytes);
      // An altered length prefix would otherwise leave the peer waiting for its timeout.
      if (isAltered) setImmediate(() => connection.close());
    },
  };
}

test('closes the connection of an unpaired device without answering', async () => {
  const { first, second, network, expectedRows } = await createDivergedVaults();
  const endpoint = {
    ...(await createSyncEndpoint(second.vault)),
    staticPrivateKey: new Uint8Array(32).fill(5),
  };
  const [client, server] = createConnectionPair(first);
  network.capturedChunks.length = 0;

  const results = await Promise.allSettled([
    openPeerConnection(endpoint, client, findDevice(second.vault, first.vault.deviceId)!),
    respondToSync(first.vault, server),
  ]);

  expect(results).toMatchObject(Array(2).fill({ reason: { code: 'handshakeFailed' } }));
  expect(network.capturedChunks).toHaveLength(1);
  expect(await dumpVault(first.vault)).toEqual(expectedRows);
});

test('tells a removed device so, and takes nothing from it', async () => {
  const { first, second } = await createDivergedVaults();
  await removeDevice(first.session, second.vault.deviceId);
  const expectedRows = await dumpVault(first.vault);

  await expect(syncVaults(second.vault, first.vault)).rejects.toMatchObject({
    code: 'deviceRemoved',
  });

  expect(await dumpVault(first.vault)).toEqual(expectedRows);
});

test('spreads a removal, so that a third device refuses too', async () => {
  const { first, second } = await createPairedVaults();
  const third = await createJoinedDevice(first);
  await syncVaults(first.vault, second.vault);
  await removeDevice(first.session, second.vault.deviceId);
  await syncVaults(first.vault, third.vault);

  await expect(syncVaults(second.vault, third.vault)).rejects.toMatchObject({
    code: 'deviceRemoved',
  });
});

test('takes nothing from a device that is removed during its sync', async () => {
  const { first, second, recordId } = await createDivergedVaults();
  const [client, server] = await connectDevices(second, first);
  await removeDevice(first.session, second.vault.deviceId);

  await Promise.allSettled([syncWithPeer(second.vault, client), syncWithPeer(first.vault, server)]);

  expect((await getRecord(first.session, recordId)).title).toBe('Test record');
});

test('refuses a replay of a whole earlier sync', async () => {
  const { first, second, network } = await createDivergedVaults();
  network.capturedChunks.length = 0;
  await syncVaults(second.vault, first.vault);
  const sentChunks = network.capturedChunks.filter(
    ({ sourceHost }) => sourceHost === second.services.transport.host,
  );
  const expectedRows = await dumpVault(first.vault);
  const [client, server] = createConnectionPair(first);

  await client.writeBytes(concatBytes(sentChunks.map(({ bytes }) => bytes)));

  await expect(respondToSync(first.vault, server)).rejects.toMatchObject({
    code: 'invalidMessage',
  });
  expect(await dumpVault(first.vault)).toEqual(expectedRows);
});

test('changes nothing when any bit up to the last push is altered', async () => {
  const { first, second, expectedRows } = await createDivergedVaults();
  await fc.assert(
    fc.asyncProperty(fc.nat(1_100), fc.nat(7), async (byteIndex, bitIndex) => {
      const [client, server] = createConnectionPair(first);
      const [response] = await Promise.allSettled([
        respondToSync(first.vault, server),
        openConnection(
          second.vault,
          first.vault,
          flipBitInTransit(client, byteIndex, bitIndex),
        ).then((connection) => syncWithPeer(second.vault, connection)),
      ]);
      expect(response).toMatchObject({ reason: expect.any(SyncError) });
    }),
    { seed: 7, numRuns: 120 },
  );
  expect(await dumpVault(first.vault)).toEqual(expectedRows);
});

test('refuses random frames', async () => {
  const { first, expectedRows } = await createDivergedVaults();
  const requestFrames = fc
    .uint8Array({ minLength: 96, maxLength: 96 })
    .map((bytes) => Uint8Array.of(0, 96, ...bytes));
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(requestFrames, fc.uint8Array({ maxLength: 200, size: 'max' })),
      async (bytes) => {
        const [client, server] = createConnectionPair(first);
        await client.writeBytes(bytes);
        client.close();
        await expect(respondToSync(first.vault, server)).rejects.toMatchObject({
          code: 'handshakeFailed',
        });
      },
    ),
    { seed: 7, numRuns: 200 },
  );
  expect(await dumpVault(first.vault)).toEqual(expectedRows);
});

test('refuses an oversized handshake frame from its length alone', async () => {
  const { first } = await createDivergedVaults();
  const [client, server] = createConnectionPair(first);
  await client.writeBytes(Uint8Array.of(0xff, 0xff));
  await expect(respondToSync(first.vault, server)).rejects.toMatchObject({
    code: 'handshakeFailed',
  });
});

test('closes a connection whose handshake takes 10 seconds', async () => {
  const { first } = await createDivergedVaults();
  const [, server] = createConnectionPair(first);
  const accepted = acceptPeerConnection(await createSyncEndpoint(first.vault), server);
  first.services.clock.advanceTime(HANDSHAKE_TIMEOUT_MS);
  await expect(accepted).rejects.toMatchObject({ code: 'timeout' });
});

test('tells both sides when one has a newer protocol version', async () => {
  const { first, second } = await createDivergedVaults();
  const [client, server] = createConnectionPair(first);
  const newerSide = runHandshake(second.services, client, {
    staticPrivateKey: (await createSyncEndpoint(second.vault)).staticPrivateKey,
    responderPublicKey: decodeBase64(findDevice(second.vault, first.vault.deviceId)!.publicKey),
    async exchangeFirstMessages(channel) {
      await channel.sendMessage({ type: 'hello', protocolVersion: 2 } as unknown as Message);
      await channel.readMessage('hello');
    },
  });

  expect(await Promise.allSettled([respondToSync(first.vault, server), newerSide])).toMatchObject([
    { reason: { code: 'newerVersion' } },
    { reason: { code: 'peerOutdated' } },
  ]);
});

test('refuses to sync in read-only mode', async () => {
  const { first, second } = await createDivergedVaults();
  first.services.device.isRooted = true;
  const { vault } = await reopenTestVault(first.services);
  await expect(syncVaults(vault, second.vault)).rejects.toMatchObject({ code: 'readOnly' });
});
