// The native half of react-native-tcp-socket. No socket is opened: tests emit its events.
import { DeviceEventEmitter } from 'react-native';

export const TAKEN_PORT = 4000;
export const ASSIGNED_PORT = 50_000;

export function emitSocketEvent(name: string, id: number, fields = {}) {
  DeviceEventEmitter.emit(name, { id, ...fields });
}

export const fakeTcpSockets = {
  addListener() {},
  removeListeners() {},
  setNoDelay() {},
  connect: jest.fn(),
  write: jest.fn(),
  pause: jest.fn(),
  resume: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  close: jest.fn(),
  listen: jest.fn(async (id, { port }) => {
    await Promise.resolve();
    if (port === TAKEN_PORT) return emitSocketEvent('error', id, { error: 'bind failed' });
    const connection = { localAddress: '0.0.0.0', localPort: port || ASSIGNED_PORT };
    emitSocketEvent('listening', id, { connection });
  }),
};
