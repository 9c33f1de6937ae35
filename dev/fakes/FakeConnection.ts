import type { Connection } from '../../src/core/services/transport';

/** One end of an in-memory stream. */
export class FakeConnection implements Connection {
  isClosed = false;
  private readonly receivedChunks: Uint8Array[] = [];
  private resumeReader?: () => void;

  constructor(
    readonly remoteHost: string,
    private readonly sendBytes: (bytes: Uint8Array) => void,
    private readonly onClose: () => void,
  ) {}

  async readChunk(): Promise<Uint8Array | null> {
    while (this.receivedChunks.length === 0 && !this.isClosed) {
      await new Promise<void>((resolve) => (this.resumeReader = resolve));
    }
    return this.receivedChunks.shift() ?? null;
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    if (this.isClosed) throw new Error('The connection is closed');
    this.sendBytes(bytes);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.resumeReader?.();
    this.onClose();
  }

  receiveChunk(chunk: Uint8Array): void {
    this.receivedChunks.push(chunk);
    this.resumeReader?.();
  }
}
