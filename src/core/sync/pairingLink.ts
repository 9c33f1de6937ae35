import { deriveIdentifier, KEY_LENGTH } from '../crypto/encryption';
import { MINUTE_MS } from '../durations';
import { encodeHex } from '../encoding';
import { hasErrorCode } from '../errors';
import type { Session } from '../profiles/session';
import type { Services } from '../services';
import type { Connection } from '../services/transport';
import { assertWritable } from '../storage/writeEntities';
import type { Vault } from '../vault/vault';
import { parseDeviceName, readSyncKey } from './devices';
import { connectToAddress, runHandshake } from './handshake';
import { PROTOCOL_VERSION, type Message } from './messages';
import { parsePairingCode, type PairingCode } from './pairingCode';
import type { SecureChannel } from './SecureChannel';
import { SyncError } from './SyncError';

export const PAIRING_TIMEOUT_MS = 5 * MINUTE_MS;

export interface PairingDevice {
  services: Services;
  /** Null on a device that is joining. */
  session: Session | null;
  deviceName: string;
}

/** A pairing device with its static key, which is stored only if the pairing is confirmed. */
export interface PairingEndpoint extends PairingDevice {
  staticPrivateKey: Uint8Array;
}

/** Two devices that share a code and wait for the owner. Nothing is stored and no key is sent. */
export interface PairingLink {
  endpoint: PairingEndpoint;
  channel: SecureChannel;
  peer: Message<'introduction'>;
  /** Six digits that are the same on both devices unless a third one is in between. */
  verificationCode: string;
  /** Rejects when the peer cancels, the connection closes or nobody confirms in time. */
  peerConfirmation: Promise<unknown>;
}

export async function createPairingEndpoint(device: PairingDevice): Promise<PairingEndpoint> {
  const { services, session } = device;
  assertWritable({ isReadOnly: services.device.isCompromised() });
  const deviceName = parseDeviceName(device.deviceName);
  if (!(await services.discovery.requestLocalNetworkAccess())) {
    throw new SyncError('localNetworkDenied', 'local network access is denied');
  }
  const storedKey = session && (await readSyncKey(session.vault));
  const staticPrivateKey = storedKey ?? services.crypto.getRandomBytes(KEY_LENGTH);
  return { services, session, deviceName, staticPrivateKey };
}

/** Shows that one side holds `masterKey`, without naming the vault. It fits no other handshake. */
function deriveKeyProof(vault: Vault, channel: SecureChannel, isInitiator: boolean): string {
  const role = isInitiator ? 'initiator' : 'responder';
  return deriveIdentifier(
    vault.log,
    `pairing/${role}/${encodeHex(channel.handshake.handshakeHash)}`,
  );
}

export function sendIntroduction(
  { session, deviceName }: PairingEndpoint,
  channel: SecureChannel,
): Promise<void> {
  const vault = session && {
    deviceId: session.vault.deviceId,
    keyProof: deriveKeyProof(session.vault, channel, channel.isInitiator),
    isOwner: session.isOwner,
  };
  const protocolVersion = PROTOCOL_VERSION;
  return channel.sendMessage({ type: 'introduction', protocolVersion, deviceName, vault });
}

function findPairingError(
  session: Session | null,
  channel: SecureChannel,
  { vault: peerVault }: Message<'introduction'>,
): SyncError | null {
  if (!session && !peerVault) return new SyncError('noVault', 'neither device holds a vault');
  if (session && peerVault) {
    if (peerVault.keyProof !== deriveKeyProof(session.vault, channel, !channel.isInitiator)) {
      return new SyncError('differentVault', 'keyProof does not match masterKey');
    }
    if (peerVault.deviceId === session.vault.deviceId) {
      return new SyncError('codeRefused', `peer has this device's id ${peerVault.deviceId}`);
    }
  }
  if (session?.isOwner || peerVault?.isOwner) return null;
  return new SyncError('ownerRequired', 'neither device has the owner profile open');
}

/** Both sides reach the same result from the two introductions. */
export function createPairingLink(
  endpoint: PairingEndpoint,
  channel: SecureChannel,
  peer: Message<'introduction'>,
): PairingLink {
  const error = findPairingError(endpoint.session, channel, peer);
  if (error) {
    channel.closeAfterPeer();
    throw error;
  }
  const cancelTimeout = channel.stream.startTimeout(PAIRING_TIMEOUT_MS);
  const peerConfirmation = channel.readMessage('confirm').finally(cancelTimeout);
  peerConfirmation.catch(() => channel.close());
  const { buffer, byteOffset } = channel.handshake.handshakeHash;
  const digits = new DataView(buffer, byteOffset).getUint32(0) % 1_000_000;
  const verificationCode = String(digits).padStart(6, '0');
  return { endpoint, channel, peer, verificationCode, peerConfirmation };
}

export function cancelPairing({ channel }: PairingLink): Promise<void> {
  return channel.refusePeer('pairingCancelled');
}

async function connectToAnyHost(services: Services, code: PairingCode): Promise<Connection> {
  for (const host of code.hosts) {
    const connection = await connectToAddress(services, { host, port: code.port }).catch(
      () => null,
    );
    if (connection) return connection;
  }
  throw new SyncError('unreachable', `none of ${code.hosts.length} hosts accepted a connection`);
}

/** Connects to the device that shows `codeText`. */
export async function connectWithPairingCode(
  device: PairingDevice,
  codeText: string,
): Promise<PairingLink> {
  const { services } = device;
  const code = parsePairingCode(services.crypto, codeText);
  const endpoint = await createPairingEndpoint(device);
  try {
    return await runHandshake(services, await connectToAnyHost(services, code), {
      staticPrivateKey: endpoint.staticPrivateKey,
      responderPublicKey: code.publicKey,
      preSharedKey: code.preSharedKey,
      async exchangeFirstMessages(channel) {
        await sendIntroduction(endpoint, channel);
        return createPairingLink(endpoint, channel, await channel.readMessage('introduction'));
      },
    });
  } catch (error) {
    const isRefused = hasErrorCode(error, 'handshakeFailed');
    // The two clocks can differ, so expiresAt only explains a failure and never causes one.
    const isExpired = services.clock.getTimeMs() >= code.expiresAt;
    if (isExpired && (isRefused || hasErrorCode(error, 'unreachable'))) {
      throw new SyncError('codeExpired', `code expired at ${code.expiresAt}`);
    }
    throw isRefused ? new SyncError('codeRefused', 'the peer refused the code') : error;
  }
}
