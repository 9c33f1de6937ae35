import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';
import type { Connection } from '../services/transport';
import { SyncError } from './SyncError';

export const MAX_FRAME_LENGTH = 65_535;
export const IDLE_TIMEOUT_MS = 30_000;
const PREFIX_LENGTH = 2;

/** Frames with a 16-bit big-endian length prefix, over one connection. */
export class FrameStream {
  private unreadBytes: Uint8Array = new Uint8Array();
  private closeError: SyncError | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
  ) {}

  get remoteHost(): string {
    return this.connection.remoteHost;
  }

  async readFrame(maxLength = MAX_FRAME_LENGTH): Promise<Uint8Array> {
    const length = new DataView((await this.readBytes(PREFIX_LENGTH)).buffer).getUint16(0);
    if (length > maxLength) {
      const message = `frame length must be at most ${maxLength}, received ${length}`;
      throw new SyncError('invalidMessage', message);
    }
    return this.readBytes(length);
  }

  async writeFrame(frame: Uint8Array): Promise<void> {
    const bytes = new Uint8Array(PREFIX_LENGTH + frame.length);
    new DataView(bytes.buffer).setUint16(0, frame.length);
    bytes.set(frame, PREFIX_LENGTH);
    try {
      await this.connection.writeBytes(bytes);
    } catch {
      throw this.close();
    }
  }

  /** Closes the stream with `timeout` unless the result is called first. */
  startTimeout(timeoutMs: number): Unsubscribe {
    return this.clock.startTimer(
      () => this.close(new SyncError('timeout', `peer exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  }

  /** Returns the first close's error, with which every later read and write rejects. */
  close(error = new SyncError('connectionLost', 'the connection closed')): SyncError {
    this.closeError ??= error;
    this.connection.close();
    return this.closeError;
  }

  private async readBytes(length: number): Promise<Uint8Array> {
    if (this.closeError) throw this.closeError;
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length;) {
      if (this.unreadBytes.length === 0) this.unreadBytes = await this.readChunk();
      const part = this.unreadBytes.subarray(0, length - offset);
      bytes.set(part, offset);
      offset += part.length;
      this.unreadBytes = this.unreadBytes.subarray(part.length);
    }
    return bytes;
  }

  private async readChunk(): Promise<Uint8Array> {
    const cancelTimeout = this.startTimeout(IDLE_TIMEOUT_MS);
    const chunk = await this.connection.readChunk().finally(cancelTimeout);
    if (!chunk) throw this.close();
    return chunk;
  }
}
