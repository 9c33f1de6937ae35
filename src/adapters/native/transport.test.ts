import { getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { FakeClock } from '../../../dev/fakes/FakeClock';
import { encodeBase64 } from '../../core/encoding';
import { systemModule } from './systemModule';
import {
  ASSIGNED_PORT,
  emitSocketEvent,
  fakeTcpSockets,
  TAKEN_PORT,
} from './testing/fakeTcpSockets';
import { createTransport } from './transport';

// The library's own JavaScript runs, on a fake of its native module.
jest.mock('react-native-tcp-socket', () => {
  jest.requireActual('react-native').NativeModules.TcpSockets = jest.requireActual(
    './testing/fakeTcpSockets',
  ).fakeTcpSockets;
  return jest.requireActual('react-native-tcp-socket');
});
jest.mock('./systemModule', () => jest.requireActual('./testing/fakeSystemModule'));
jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', CELLULAR: 'CELLULAR', ETHERNET: 'ETHERNET' },
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const PEER = { host: '127.0.0.1', port: 4001 };
let clock, transport;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getIpAddressAsync).mockResolvedValue('127.0.0.2');
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type: 'WIFI' });
  clock = new FakeClock();
  transport = createTransport(clock);
});

async function startConnecting(timeoutMs = 5000) {
  const nativeCall = new Promise((resolve) =>
    fakeTcpSockets.connect.mockImplementation((id, _host, _port, options) =>
      resolve({ id, options }),
    ),
  );
  const connecting = transport.connect(PEER, timeoutMs);
  return { connecting, ...(await nativeCall) };
}

async function openConnection() {
  const { connecting, id } = await startConnecting();
  emitSocketEvent('connect', id, { connection: { remoteAddress: PEER.host } });
  return { connection: await connecting, id };
}

function receiveBytes(id: number, bytes: Uint8Array) {
  emitSocketEvent('data', id, { data: encodeBase64(bytes) });
}

describe('listen', () => {
  test('falls back to a free port when the preferred one is taken', async () => {
    expect((await transport.listen(TAKEN_PORT, jest.fn())).port).toBe(ASSIGNED_PORT);
  });

  test('passes each accepted connection on', async () => {
    const onConnection = jest.fn();
    await transport.listen(0, onConnection);
    const info = { id: 9000, connection: { remoteAddress: PEER.host } };
    emitSocketEvent('connection', fakeTcpSockets.listen.mock.lastCall[0], { info });
    expect(onConnection.mock.lastCall[0].remoteHost).toBe(PEER.host);
  });

  test('closes the native server once while a connection is still open', async () => {
    const listener = await transport.listen(0, jest.fn());
    const info = { id: 9001, connection: {} };
    emitSocketEvent('connection', fakeTcpSockets.listen.mock.lastCall[0], { info });
    await listener.close();
    await listener.close();
    expect(fakeTcpSockets.close).toHaveBeenCalledTimes(1);
  });
});

describe('connect', () => {
  test('rejects when the peer refuses', async () => {
    const { connecting, id } = await startConnecting();
    emitSocketEvent('error', id, { error: 'Connection refused' });
    await expect(connecting).rejects.toThrow('Connection refused');
  });

  test('rejects and destroys the socket at the timeout', async () => {
    const { connecting, id } = await startConnecting(500);
    clock.advanceTime(500);
    await expect(connecting).rejects.toThrow('timeoutMs 500');
    expect(fakeTcpSockets.destroy).toHaveBeenCalledWith(id);
  });

  test('rounds the native timeout up to whole seconds', async () => {
    expect((await startConnecting(500)).options.connectTimeout).toBe(1000);
  });

  test('binds to Wi-Fi on Android when the default route is cellular', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ type: 'CELLULAR' });
    const { options } = await startConnecting();
    expect(options.interface).toBe(Platform.OS === 'android' ? 'wifi' : undefined);
  });

  if (Platform.OS === 'android') {
    test.each([
      ['connect', { connection: {} }],
      ['error', { error: 'Connection refused' }],
    ])('unbinds the process from Wi-Fi after the event "%s"', async (eventName, fields) => {
      jest.mocked(getNetworkStateAsync).mockResolvedValue({ type: 'CELLULAR' });
      const { connecting, id } = await startConnecting();
      emitSocketEvent(eventName, id, fields);
      await Promise.allSettled([connecting]);
      expect(systemModule.unbindProcessFromNetwork).toHaveBeenCalledTimes(1);
    });
  }
});

describe('a connection', () => {
  test('delivers the chunks that arrived before the peer closed, then null', async () => {
    const { connection, id } = await openConnection();
    receiveBytes(id, Uint8Array.of(1, 2));
    emitSocketEvent('end', id);
    expect(await connection.readChunk()).toStrictEqual(Uint8Array.of(1, 2));
    expect(await connection.readChunk()).toBeNull();
  });

  test('resolves a pending read with null on an error', async () => {
    const { connection, id } = await openConnection();
    const reading = connection.readChunk();
    emitSocketEvent('error', id, { error: 'Connection reset' });
    expect(await reading).toBeNull();
  });

  test('stops reading from the socket until a large backlog has been consumed', async () => {
    const { connection, id } = await openConnection();
    receiveBytes(id, new Uint8Array(1024 * 1024));
    receiveBytes(id, Uint8Array.of(7));
    expect(fakeTcpSockets.pause).toHaveBeenCalledTimes(1);
    await connection.readChunk();
    expect(await connection.readChunk()).toEqual(Uint8Array.of(7));
    expect(fakeTcpSockets.resume).toHaveBeenCalledTimes(1);
  });

  test('writes only the bytes of a view', async () => {
    const { connection, id } = await openConnection();
    const writing = connection.writeBytes(Uint8Array.of(1, 2, 3).subarray(1));
    const [, data, msgId] = fakeTcpSockets.write.mock.lastCall;
    emitSocketEvent('written', id, { msgId });
    await writing;
    expect(data).toBe(encodeBase64(Uint8Array.of(2, 3)));
  });

  test('rejects a write whose callback never fires because the socket closed', async () => {
    const { connection, id } = await openConnection();
    const writing = connection.writeBytes(Uint8Array.of(1));
    emitSocketEvent('close', id);
    await expect(writing).rejects.toThrow('closed before the write');
  });

  test('rejects a write that stalls', async () => {
    const { connection } = await openConnection();
    const writing = connection.writeBytes(Uint8Array.of(1));
    clock.advanceTime(30_000);
    await expect(writing).rejects.toThrow('closed before the write');
  });

  test('makes no native write after the peer has ended', async () => {
    const { connection, id } = await openConnection();
    emitSocketEvent('end', id);
    await expect(connection.writeBytes(Uint8Array.of(1))).rejects.toThrow('is closed');
    expect(fakeTcpSockets.write).not.toHaveBeenCalled();
  });
});

test('reports no local host for the unspecified address', async () => {
  jest.mocked(getIpAddressAsync).mockResolvedValue('0.0.0.0');
  expect(await transport.getLocalHosts()).toEqual([]);
});
