import type { Session } from '../../src/core/profiles/session';
import type { Services } from '../../src/core/services';
import { completePairing, joinVault } from '../../src/core/sync/completePairing';
import { findDevice, readSyncKey } from '../../src/core/sync/devices';
import { connectToAddress } from '../../src/core/sync/handshake';
import {
  connectWithPairingCode,
  type PairingDevice,
  type PairingLink,
} from '../../src/core/sync/pairingLink';
import { PairingOffer } from '../../src/core/sync/PairingOffer';
import { DEFAULT_SYNC_PORT } from '../../src/core/sync/peerAddress';
import {
  acceptPeerConnection,
  openPeerConnection,
  type SyncEndpoint,
} from '../../src/core/sync/peerConnection';
import type { SyncResult } from '../../src/core/sync/syncResults';
import { syncWithPeer } from '../../src/core/sync/syncWithPeer';
import type { Vault } from '../../src/core/vault/vault';
import { TEST_PIN } from '../testPin';

/** `showing` shows a code and `scanning` scans it. Nothing is confirmed yet. */
export async function linkDevices(
  showing: PairingDevice,
  scanning: PairingDevice,
): Promise<[PairingLink, PairingLink]> {
  const offer = await PairingOffer.open(showing);
  try {
    return await Promise.all([offer.link, connectWithPairingCode(scanning, offer.codeText)]);
  } finally {
    await offer.close();
  }
}

export function toPairingDevice(session: Session, deviceName = 'Maya’s phone'): PairingDevice {
  return { services: session.vault.services, session, deviceName };
}

/** Joins the device of `services` to the owner's vault, and returns its unlocked vault. */
export async function joinDevice(
  ownerSession: Session,
  services: Services,
  deviceName = 'Ravi’s phone',
): Promise<Vault> {
  const [ownerLink, joiningLink] = await linkDevices(toPairingDevice(ownerSession), {
    services,
    session: null,
    deviceName,
  });
  const [vault] = await Promise.all([joinVault(joiningLink, TEST_PIN), completePairing(ownerLink)]);
  return vault;
}

/** Pairs two devices that already hold the same vault. */
export async function pairDevices(first: Session, second: Session): Promise<void> {
  const links = await linkDevices(toPairingDevice(first), toPairingDevice(second, 'New phone'));
  await Promise.all(links.map((link) => completePairing(link)));
}

export async function createSyncEndpoint(vault: Vault): Promise<SyncEndpoint> {
  const staticPrivateKey = await readSyncKey(vault);
  if (!staticPrivateKey) throw new Error(`device ${vault.deviceId} is not paired`);
  return { vault, staticPrivateKey, listenPort: DEFAULT_SYNC_PORT };
}

/** Runs one sync over the devices' transport. Settles once both sides have, as the initiator did. */
export async function syncVaults(initiator: Vault, responder: Vault): Promise<SyncResult> {
  const initiatorEndpoint = await createSyncEndpoint(initiator);
  const responderEndpoint = await createSyncEndpoint(responder);
  const device = findDevice(initiator, responder.deviceId);
  if (!device) throw new Error(`device ${responder.deviceId} is unknown to the initiator`);

  const { transport } = responder.services;
  let response: Promise<unknown> | undefined;
  const listener = await transport.listen(0, (connection) => {
    response = acceptPeerConnection(responderEndpoint, connection)
      .then((peerConnection) => syncWithPeer(responder, peerConnection))
      .catch(() => undefined);
  });
  try {
    const [host = ''] = await transport.getLocalHosts();
    const connection = await connectToAddress(initiator.services, { host, port: listener.port });
    const peerConnection = await openPeerConnection(initiatorEndpoint, connection, device);
    return (await syncWithPeer(initiator, peerConnection)).result;
  } finally {
    await response;
    await listener.close();
  }
}
