import { KEY_LENGTH } from '../crypto/encryption';
import { encodeUtf8 } from '../encoding';
import { hasErrorCode } from '../errors';
import type { Services } from '../services';
import type { Connection, PeerAddress } from '../services/transport';
import { FrameStream } from './FrameStream';
import { NoiseHandshake, type NoiseOptions } from './noise';
import { SecureChannel } from './SecureChannel';
import { SyncError } from './SyncError';

export const HANDSHAKE_TIMEOUT_MS = 10_000;
const CONNECT_TIMEOUT_MS = 3_000;
/** The same in every protocol version, so that a version mismatch is reported authenticated. */
const PROLOGUE = encodeUtf8('kinfolio-sync');
/** With empty payloads, each handshake message has one possible length. */
const REQUEST_LENGTH = 96;
const RESPONSE_LENGTH = 48;

export interface HandshakeOptions<Result> extends Pick<
  NoiseOptions,
  'staticPrivateKey' | 'responderPublicKey' | 'preSharedKey'
> {
  /** Lets a responder close the connection without answering an unknown key. */
  isKeyKnown?: (publicKey: Uint8Array) => boolean;
  /**
   * Exchanges the first messages, inside the handshake timeout. A responder has authenticated the
   * peer only once it has read one.
   */
  exchangeFirstMessages: (channel: SecureChannel) => Promise<Result>;
}

export async function connectToAddress(
  { transport }: Pick<Services, 'transport'>,
  address: PeerAddress,
): Promise<Connection> {
  try {
    return await transport.connect(address, CONNECT_TIMEOUT_MS);
  } catch (cause) {
    throw new SyncError('unreachable', 'the connection was not accepted', {}, { cause });
  }
}

async function exchangeKeys(
  stream: FrameStream,
  noise: NoiseHandshake,
  { responderPublicKey, isKeyKnown = () => true }: HandshakeOptions<unknown>,
): Promise<void> {
  try {
    if (responderPublicKey) {
      await stream.writeFrame(noise.writeRequest());
      noise.readResponse(await stream.readFrame(RESPONSE_LENGTH));
    } else {
      noise.readRequest(await stream.readFrame(REQUEST_LENGTH));
      if (!isKeyKnown(noise.remotePublicKey)) throw new RangeError('remotePublicKey is unknown');
      await stream.writeFrame(noise.writeResponse());
    }
  } catch (cause) {
    if (hasErrorCode(cause, 'timeout')) throw cause;
    throw new SyncError('handshakeFailed', 'the Noise handshake failed', {}, { cause });
  }
}

/** Resolves to the result of `exchangeFirstMessages`. Any failure closes the connection. */
export async function runHandshake<Result>(
  { crypto, clock }: Pick<Services, 'crypto' | 'clock'>,
  connection: Connection,
  options: HandshakeOptions<Result>,
): Promise<Result> {
  const stream = new FrameStream(connection, clock);
  const cancelTimeout = stream.startTimeout(HANDSHAKE_TIMEOUT_MS);
  const ephemeralPrivateKey = crypto.getRandomBytes(KEY_LENGTH);
  let channel: SecureChannel | null = null;
  try {
    const noise = new NoiseHandshake(crypto, {
      ...options,
      prologue: PROLOGUE,
      ephemeralPrivateKey,
    });
    await exchangeKeys(stream, noise, options);
    const isInitiator = options.responderPublicKey !== undefined;
    channel = new SecureChannel(stream, noise.splitCiphers(), isInitiator, clock);
    return await options.exchangeFirstMessages(channel);
  } catch (error) {
    (channel ?? stream).close();
    throw error;
  } finally {
    cancelTimeout();
    ephemeralPrivateKey.fill(0);
  }
}
