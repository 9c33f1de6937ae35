import { IDLE_TIMEOUT_MS } from './FrameStream';
import { MAX_MESSAGE_LENGTH } from './SecureChannel';
import { syncWithPeer } from './syncWithPeer';
import { connectDevices, createDivergedVaults } from './testing/syncTestSupport';

test('refuses a frame that is repeated within a connection', async () => {
  const { first, second, network } = await createDivergedVaults();
  const [client, server] = await connectDevices(second, first);
  await client.channel.sendMessage({ type: 'acknowledge' });
  await server.channel.readMessage('acknowledge');

  await client.channel.stream.writeFrame(network.capturedChunks.at(-1)!.bytes.subarray(2));

  await expect(server.channel.readMessage('acknowledge')).rejects.toMatchObject({
    code: 'invalidMessage',
  });
});

test('refuses a message over 8 MB from its header alone', async () => {
  const { first, second } = await createDivergedVaults();
  const [{ channel }, server] = await connectDevices(second, first);
  const header = new DataView(new ArrayBuffer(8));
  header.setUint32(4, MAX_MESSAGE_LENGTH);

  await channel.stream.writeFrame(
    channel.handshake.sendCipher.encryptBytes(new Uint8Array(header.buffer)),
  );

  await expect(syncWithPeer(first.vault, server)).rejects.toThrow(/at most 8388608/);
});

test('closes a connection that is silent for 30 seconds', async () => {
  const { first, second } = await createDivergedVaults();
  const [, server] = await connectDevices(second, first);
  const message = server.channel.readMessage('pull');
  first.services.clock.advanceTime(IDLE_TIMEOUT_MS);
  await expect(message).rejects.toMatchObject({ code: 'timeout' });
});

test('stays connected to a peer that is busy for two minutes', async () => {
  const { first, second } = await createDivergedVaults();
  const [client, server] = await connectDevices(second, first);
  const message = server.channel.readMessage('acknowledge');

  for (let elapsedMs = 0; elapsedMs < 120_000; elapsedMs += 5_000) {
    for (const { services } of [first, second]) services.clock.advanceTime(5_000);
    await new Promise(setImmediate);
  }
  await client.channel.sendMessage({ type: 'acknowledge' });

  await expect(message).resolves.toMatchObject({ type: 'acknowledge' });
});
