import { once } from 'node:events';
import { createConnection, createServer, type AddressInfo, type Socket } from 'node:net';

import type { Connection, ConnectionListener, Transport } from '../../core/services/transport';

function wrapSocket(socket: Socket): Connection {
  socket.setNoDelay(true);
  // Reads and writes report a failure themselves, and an unhandled event would end the process.
  socket.on('error', () => undefined);
  const chunks = socket[Symbol.asyncIterator]() as AsyncIterator<Buffer, undefined>;
  return {
    remoteHost: socket.remoteAddress ?? '',
    async readChunk() {
      const result = await chunks.next().catch(() => null);
      return result?.value ? new Uint8Array(result.value) : null;
    },
    writeBytes: (bytes) =>
      new Promise((resolve, reject) => {
        socket.write(bytes, (error) => (error ? reject(error) : resolve()));
      }),
    close: () => void socket.destroy(),
  };
}

async function startServer(
  host: string,
  port: number,
  onConnection: (connection: Connection) => void,
): Promise<ConnectionListener> {
  const server = createServer((socket) => onConnection(wrapSocket(socket)));
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => void server.close(),
  };
}

/** TCP on the one interface whose IPv4 address is `localHost`. */
export function createNodeTransport(localHost: string): Transport {
  return {
    listen: (preferredPort, onConnection) =>
      startServer(localHost, preferredPort, onConnection).catch(() =>
        startServer(localHost, 0, onConnection),
      ),
    async connect({ host, port }, timeoutMs) {
      const socket = createConnection({ host, port });
      try {
        await once(socket, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
      } catch (error) {
        socket.destroy();
        throw error;
      }
      return wrapSocket(socket);
    },
    getLocalHosts: async () => [localHost],
    isOnWifi: async () => true,
  };
}
