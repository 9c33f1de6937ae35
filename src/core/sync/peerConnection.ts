import { decodeBase64, encodeBase64 } from '../encoding';
import type { Connection, PeerAddress } from '../services/transport';
import { assertWritable } from '../storage/writeEntities';
import type { Vault } from '../vault/vault';
import { listAllDevices, type PairedDevice } from './devices';
import { runHandshake } from './handshake';
import { PROTOCOL_VERSION } from './messages';
import { readStateDigest } from './replicaState';
import type { SecureChannel } from './SecureChannel';
import { SyncError } from './SyncError';

/** This device's side of a sync. */
export interface SyncEndpoint {
  vault: Vault;
  staticPrivateKey: Uint8Array;
  listenPort: number;
}

/** An authenticated connection to a paired device, after both have sent `hello`. */
export interface PeerConnection {
  channel: SecureChannel;
  deviceId: string;
  address: PeerAddress;
  clockOffsetMs: number;
  hasSameChanges: boolean;
}

function findDeviceByKey(vault: Vault, publicKey: Uint8Array): PairedDevice | undefined {
  const encodedKey = encodeBase64(publicKey);
  return listAllDevices(vault).find(
    (device) => device.publicKey === encodedKey && device.id !== vault.deviceId,
  );
}

/** Returns the peer, or tells it that it was removed and rejects. */
export async function authorizePeer(vault: Vault, channel: SecureChannel): Promise<PairedDevice> {
  const device = findDeviceByKey(vault, channel.handshake.remotePublicKey);
  if (device && !device.removedAt) return device;
  await channel.refusePeer('deviceRemoved');
  throw new SyncError('handshakeFailed', 'the peer is not a paired device');
}

export async function exchangeHello(
  { vault, listenPort }: Omit<SyncEndpoint, 'staticPrivateKey'>,
  channel: SecureChannel,
): Promise<PeerConnection> {
  assertWritable(vault);
  const { clock } = vault.services;
  const initiatorHello = channel.isInitiator ? null : await channel.readMessage('hello');
  const { id: deviceId } = await authorizePeer(vault, channel);
  const stateDigest = await readStateDigest(vault);
  await channel.sendMessage({
    type: 'hello',
    protocolVersion: PROTOCOL_VERSION,
    timeMs: clock.getTimeMs(),
    listenPort,
    stateDigest,
  });
  const peerHello = initiatorHello ?? (await channel.readMessage('hello'));
  return {
    channel,
    deviceId,
    address: { host: channel.stream.remoteHost, port: peerHello.listenPort },
    clockOffsetMs: peerHello.timeMs - clock.getTimeMs(),
    hasSameChanges: peerHello.stateDigest === stateDigest,
  };
}

/** Rejects with `handshakeFailed` unless `device` is at the other end and knows this device. */
export function openPeerConnection(
  endpoint: SyncEndpoint,
  connection: Connection,
  device: PairedDevice,
): Promise<PeerConnection> {
  return runHandshake(endpoint.vault.services, connection, {
    staticPrivateKey: endpoint.staticPrivateKey,
    responderPublicKey: decodeBase64(device.publicKey),
    exchangeFirstMessages: (channel) => exchangeHello(endpoint, channel),
  });
}

export function acceptPeerConnection(
  endpoint: SyncEndpoint,
  connection: Connection,
): Promise<PeerConnection> {
  return runHandshake(endpoint.vault.services, connection, {
    staticPrivateKey: endpoint.staticPrivateKey,
    isKeyKnown: (publicKey) => findDeviceByKey(endpoint.vault, publicKey) !== undefined,
    exchangeFirstMessages: (channel) => exchangeHello(endpoint, channel),
  });
}
