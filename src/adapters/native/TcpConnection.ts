import type TcpSocket from 'react-native-tcp-socket';

import type { Clock } from '../../core/services/clock';
import type { Connection } from '../../core/services/transport';

export type Socket = InstanceType<typeof TcpSocket.Socket>;

const WRITE_TIMEOUT_MS = 30_000;
const MAX_UNREAD_BYTES = 1024 * 1024;

/** Tracks the closed state itself: on Android, a native call on a closed socket can crash. */
export class TcpConnection implements Connection {
  readonly remoteHost: string;
  private readonly unreadChunks: Uint8Array[] = [];
  private unreadByteCount = 0;
  private readonly pendingReads: ((chunk: Uint8Array | null) => void)[] = [];
  private readonly pendingWrites = new Set<(error?: Error) => void>();
  private isClosed = false;

  constructor(
    private readonly socket: Socket,
    private readonly clock: Clock,
  ) {
    this.remoteHost = socket.remoteAddress ?? '';
    // No encoding is set, so data is a Buffer. The copy is a plain Uint8Array.
    socket.on('data', (data) => this.receiveChunk(new Uint8Array(data as Uint8Array)));
    // The library has already closed the native socket when it emits any of these.
    socket.on('end', () => this.markClosed());
    socket.on('error', () => this.markClosed());
    socket.on('close', () => this.markClosed());
  }

  async readChunk(): Promise<Uint8Array | null> {
    const chunk = this.unreadChunks.shift();
    if (chunk) {
      this.unreadByteCount -= chunk.length;
      if (this.unreadByteCount === 0 && !this.isClosed) this.socket.resume();
      return chunk;
    }
    if (this.isClosed) return null;
    return new Promise((resolve) => this.pendingReads.push(resolve));
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    if (this.isClosed) throw new Error('The connection is closed');
    await new Promise<void>((resolve, reject) => {
      const cancelTimeout = this.clock.startTimer(() => this.close(), WRITE_TIMEOUT_MS);
      const settleWrite = (error?: Error): void => {
        cancelTimeout();
        this.pendingWrites.delete(settleWrite);
        if (error) reject(error);
        else resolve();
      };
      // The callback never fires once the socket has closed, so markClosed settles the write too.
      this.pendingWrites.add(settleWrite);
      this.socket.write(bytes, undefined, settleWrite);
    });
  }

  close(): void {
    if (this.isClosed) return;
    this.markClosed();
    this.socket.destroy();
  }

  private receiveChunk(chunk: Uint8Array): void {
    if (this.isClosed) return;
    const resolveRead = this.pendingReads.shift();
    if (resolveRead) {
      resolveRead(chunk);
      return;
    }
    this.unreadChunks.push(chunk);
    this.unreadByteCount += chunk.length;
    if (this.unreadByteCount >= MAX_UNREAD_BYTES) this.socket.pause();
  }

  private markClosed(): void {
    this.isClosed = true;
    for (const resolveRead of this.pendingReads.splice(0)) resolveRead(null);
    for (const settleWrite of this.pendingWrites) {
      settleWrite(new Error('The connection closed before the write completed'));
    }
  }
}
