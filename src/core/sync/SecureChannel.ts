import { Mutex } from 'async-mutex';

import { concatBytes, decodeUtf8, encodeJson } from '../encoding';
import { hasErrorCode } from '../errors';
import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';
import { IDLE_TIMEOUT_MS, MAX_FRAME_LENGTH, type FrameStream } from './FrameStream';
import { parseMessage, type Message, type MessageType } from './messages';
import { TAG_LENGTH, type NoiseResult } from './noise';
import { SyncError } from './SyncError';

export const MAX_MESSAGE_LENGTH = 8 * 1024 * 1024;
const MAX_PLAINTEXT_LENGTH = MAX_FRAME_LENGTH - TAG_LENGTH;
/** The lengths of the JSON and of the payload, each 32-bit big-endian. */
const HEADER_LENGTH = 8;
const HEARTBEAT_INTERVAL_MS = IDLE_TIMEOUT_MS / 3;
/** Closing can discard queued writes, so the sender of the last message lets the peer close first. */
const LINGER_MS = 2_000;
const EMPTY = new Uint8Array();

export type ReceivedMessage<Type extends MessageType> = Message<Type> & { payload: Uint8Array };

/** Validated messages over the encrypted frames of a finished handshake. */
export class SecureChannel {
  private readonly writeMutex = new Mutex();
  private cancelHeartbeat: Unsubscribe | null = null;
  private isClosing = false;
  private hasRefused = false;

  constructor(
    readonly stream: FrameStream,
    readonly handshake: NoiseResult,
    readonly isInitiator: boolean,
    private readonly clock: Clock,
  ) {
    this.scheduleHeartbeat();
  }

  async sendMessage(message: Message, payload: Uint8Array = EMPTY): Promise<void> {
    this.assertNotRefused();
    const json = encodeJson(message);
    const header = new DataView(new ArrayBuffer(HEADER_LENGTH));
    header.setUint32(0, json.length);
    header.setUint32(4, payload.length);
    const bytes = concatBytes([new Uint8Array(header.buffer), json, payload]);
    await this.writeMutex.runExclusive(async () => {
      for (let offset = 0; offset < bytes.length; offset += MAX_PLAINTEXT_LENGTH) {
        await this.writePlaintext(bytes.subarray(offset, offset + MAX_PLAINTEXT_LENGTH));
      }
    });
  }

  /** Rejects for any other type, and with the peer's reason for a `refuse` message. */
  async readMessage<Type extends MessageType>(...types: Type[]): Promise<ReceivedMessage<Type>> {
    const { json, payload } = await this.readMessageBytes();
    this.assertNotRefused();
    let message: Message;
    try {
      message = parseMessage<MessageType>(decodeUtf8(json), [...types, 'refuse']);
    } catch (error) {
      if (hasErrorCode(error, 'newerVersion')) await this.refusePeer('peerOutdated');
      throw error;
    }
    if (message.type === 'refuse') {
      throw this.stream.close(new SyncError(message.reason, `peer refused: ${message.reason}`));
    }
    return { ...(message as Message<Type>), payload };
  }

  /** Tells the peer why the connection ends, if it is still there. */
  async refusePeer(reason: Message<'refuse'>['reason']): Promise<void> {
    if (this.isClosing) return;
    this.closeAfterPeer();
    const refusal = this.sendMessage({ type: 'refuse', reason });
    this.hasRefused = true;
    await refusal.catch(() => undefined);
  }

  closeAfterPeer(): void {
    if (this.isClosing) return;
    this.isClosing = true;
    this.cancelHeartbeat?.();
    this.clock.startTimer(() => this.stream.close(), LINGER_MS);
  }

  /** Does nothing after `closeAfterPeer`. */
  close(error?: SyncError): void {
    if (this.isClosing) return;
    this.isClosing = true;
    this.cancelHeartbeat?.();
    this.stream.close(error);
  }

  /** The connection lingers after a refusal, and must carry nothing more in that time. */
  private assertNotRefused(): void {
    if (this.hasRefused) throw new SyncError('connectionLost', 'this device refused the peer');
  }

  /** Empty frames keep the peer from timing out during a long merge or while a user decides. */
  private scheduleHeartbeat(): void {
    if (this.isClosing) return;
    this.cancelHeartbeat = this.clock.startTimer(() => {
      this.writeMutex
        .runExclusive(() => this.writePlaintext(EMPTY))
        .then(
          () => this.scheduleHeartbeat(),
          () => this.close(),
        );
    }, HEARTBEAT_INTERVAL_MS);
  }

  private writePlaintext(plaintext: Uint8Array): Promise<void> {
    return this.stream.writeFrame(this.handshake.sendCipher.encryptBytes(plaintext));
  }

  private async readPlaintext(): Promise<Uint8Array> {
    const frame = await this.stream.readFrame();
    try {
      return this.handshake.receiveCipher.decryptBytes(frame);
    } catch {
      throw new SyncError('invalidMessage', 'frame failed authentication');
    }
  }

  private async readMessageBytes(): Promise<{ json: Uint8Array; payload: Uint8Array }> {
    let firstPart = await this.readPlaintext();
    while (firstPart.length === 0) firstPart = await this.readPlaintext();
    if (firstPart.length < HEADER_LENGTH) {
      throw new SyncError('invalidMessage', `header is truncated at ${firstPart.length} bytes`);
    }
    const header = new DataView(firstPart.buffer, firstPart.byteOffset, HEADER_LENGTH);
    const payloadOffset = HEADER_LENGTH + header.getUint32(0);
    const length = payloadOffset + header.getUint32(4);
    if (length > MAX_MESSAGE_LENGTH) {
      const message = `message length must be at most ${MAX_MESSAGE_LENGTH}, received ${length}`;
      throw new SyncError('invalidMessage', message);
    }

    const parts = [firstPart];
    let receivedLength = firstPart.length;
    while (receivedLength < length) {
      const part = await this.readPlaintext();
      if (part.length === 0) break;
      parts.push(part);
      receivedLength += part.length;
    }
    if (receivedLength !== length) {
      throw new SyncError('invalidMessage', `received ${receivedLength} bytes, expected ${length}`);
    }
    const bytes = concatBytes(parts);
    return {
      json: bytes.subarray(HEADER_LENGTH, payloadOffset),
      payload: bytes.subarray(payloadOffset),
    };
  }
}
