import { Mutex } from 'async-mutex';
import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import type { Clock } from '../../core/services/clock';
import type {
  Connection,
  ConnectionListener,
  PeerAddress,
  Transport,
} from '../../core/services/transport';
import { systemModule } from './systemModule';
import { TcpConnection, type Socket } from './TcpConnection';

const UNSPECIFIED_HOST = '0.0.0.0';

async function getLocalHosts(): Promise<string[]> {
  const host = await getIpAddressAsync().catch(() => UNSPECIFIED_HOST);
  return host === UNSPECIFIED_HOST ? [] : [host];
}

/** Android routes over cellular when the Wi-Fi network has no internet access. */
async function isWifiBindingNeeded(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const { type } = await getNetworkStateAsync();
  return type === NetworkStateType.CELLULAR && (await getLocalHosts()).length > 0;
}

function startServer(
  port: number,
  onSocket: (socket: Socket) => void,
): Promise<ConnectionListener> {
  return new Promise((resolve, reject) => {
    const server = TcpSocket.createServer({ noDelay: true }, onSocket);
    // Closing a server twice can crash on Android, and the library closes it itself on an error.
    let isClosed = false;
    server.on('error', (error) => {
      isClosed = true;
      reject(error);
    });
    server.listen({ port, host: UNSPECIFIED_HOST, reuseAddress: true }, () =>
      resolve({
        port: server.address()?.port ?? port,
        async close() {
          if (isClosed) return;
          isClosed = true;
          server.close();
        },
      }),
    );
  });
}

function connectSocket(
  address: PeerAddress & { interface?: 'wifi' },
  timeoutMs: number,
  clock: Clock,
): Promise<Connection> {
  const options = {
    ...address,
    // iOS truncates to whole seconds, and 0 means no timeout.
    connectTimeout: Math.ceil(timeoutMs / 1000) * 1000,
  };
  return new Promise((resolve, reject) => {
    const socket = TcpSocket.createConnection(options, () => {
      if (socket.destroyed) return;
      cancelTimeout();
      socket.setNoDelay(true);
      resolve(new TcpConnection(socket, clock));
    });
    const cancelTimeout = clock.startTimer(() => {
      socket.destroy();
      reject(new Error(`No connection within timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    socket.on('error', (error) => {
      cancelTimeout();
      reject(error);
    });
  });
}

async function openConnection(
  { host, port }: PeerAddress,
  timeoutMs: number,
  clock: Clock,
): Promise<Connection> {
  if (!(await isWifiBindingNeeded())) return connectSocket({ host, port }, timeoutMs, clock);
  try {
    return await connectSocket({ host, port, interface: 'wifi' }, timeoutMs, clock);
  } finally {
    // The library also binds the process, which would fail every socket once that network is gone.
    await systemModule.unbindProcessFromNetwork();
  }
}

export function createTransport(clock: Clock): Transport {
  // Android shares two threads between connect, listen and close, and a connect blocks one.
  const connectMutex = new Mutex();

  return {
    async listen(preferredPort, onConnection) {
      const onSocket = (socket: Socket): void => onConnection(new TcpConnection(socket, clock));
      try {
        return await startServer(preferredPort, onSocket);
      } catch (error) {
        // Errors have no code, so any failure on a fixed port is treated as that port being taken.
        if (preferredPort === 0) throw error;
        return startServer(0, onSocket);
      }
    },
    connect: (address, timeoutMs) =>
      connectMutex.runExclusive(() => openConnection(address, timeoutMs, clock)),
    getLocalHosts,
    async isOnWifi() {
      const { type } = await getNetworkStateAsync();
      return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
    },
  };
}
