import { concatBytes } from '../../src/core/encoding';
import type { Connection } from '../../src/core/services/transport';
import { FakeConnection } from './FakeConnection';
import { FakeNetworkDevice } from './FakeNetworkDevice';

/** An in-memory local network. */
export class FakeNetwork {
  readonly devices: FakeNetworkDevice[] = [];
  /** Every chunk that crossed the network, in order. */
  readonly capturedChunks: { sourceHost: string; bytes: Uint8Array }[] = [];
  /** False keeps `capturedChunks` from growing, for measuring the app's memory. */
  isCapturing = true;
  /** Writes are split at this length, because TCP does not preserve their boundaries. */
  maxChunkLength = 16_384;
  isDiscoveryBlocked = false;
  private bytesUntilDrop = Infinity;
  private bytesUntilStall = Infinity;
  private readonly connections = new Set<FakeConnection>();

  /** The result implements both `Transport` and `Discovery`. */
  addDevice(): FakeNetworkDevice {
    const device = new FakeNetworkDevice(this, `192.168.1.${this.devices.length + 10}`);
    this.devices.push(device);
    return device;
  }

  /** Simulates a router that filters multicast but still forwards TCP. */
  setDiscoveryBlocked(isBlocked: boolean): void {
    this.isDiscoveryBlocked = isBlocked;
    this.notifyBrowsers();
  }

  getCapturedBytes(): Uint8Array {
    return concatBytes(this.capturedChunks.map(({ bytes }) => bytes));
  }

  /** Drops the connections of `host`, or all of them. */
  dropConnections(host?: string): void {
    for (const connection of this.connections) {
      if (host === undefined || connection.remoteHost === host) connection.close();
    }
  }

  /** Drops every connection, once, when `byteCount` more bytes have been delivered. */
  dropConnectionsAfter(byteCount: number): void {
    this.bytesUntilDrop = byteCount;
  }

  /** Discards every write after the one that passes `byteCount`, and closes nothing. */
  stallConnectionsAfter(byteCount: number): void {
    this.bytesUntilStall = byteCount;
  }

  notifyBrowsers(): void {
    for (const device of this.devices) device.reportVisibleServices();
  }

  createConnectionPair(
    clientHost: string,
    serverHost: string,
  ): [client: Connection, server: Connection] {
    const createEnd = (
      localHost: string,
      remoteHost: string,
      getPeer: () => FakeConnection,
    ): FakeConnection => {
      const connection = new FakeConnection(
        remoteHost,
        (bytes) => this.deliverBytes(localHost, getPeer(), bytes),
        () => {
          this.connections.delete(connection);
          getPeer().close();
        },
      );
      this.connections.add(connection);
      return connection;
    };
    const client: FakeConnection = createEnd(clientHost, serverHost, () => server);
    const server: FakeConnection = createEnd(serverHost, clientHost, () => client);
    return [client, server];
  }

  private deliverBytes(sourceHost: string, destination: FakeConnection, bytes: Uint8Array): void {
    if (this.bytesUntilStall <= 0) return;
    this.bytesUntilStall -= bytes.length;
    const length = Math.min(bytes.length, this.bytesUntilDrop);
    for (let offset = 0; offset < length; offset += this.maxChunkLength) {
      const chunk = bytes.slice(offset, Math.min(length, offset + this.maxChunkLength));
      if (this.isCapturing) this.capturedChunks.push({ sourceHost, bytes: chunk });
      destination.receiveChunk(chunk);
    }
    this.bytesUntilDrop -= length;
    if (this.bytesUntilDrop === 0) {
      this.bytesUntilDrop = Infinity;
      this.dropConnections();
    }
  }
}
