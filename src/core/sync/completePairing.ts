import { writeAuditEvent } from '../audit/auditLog';
import { KEY_LENGTH } from '../crypto/encryption';
import { getOwnerProfile } from '../profiles/profile';
import type { Transaction } from '../storage/Database';
import { installVault } from '../vault/installVault';
import type { Vault } from '../vault/vault';
import { writePairedDevice, writeSyncKey } from './devices';
import type { PairingLink } from './pairingLink';
import { DEFAULT_SYNC_PORT } from './peerAddress';
import { exchangeHello } from './peerConnection';
import { SyncError } from './SyncError';
import type { SyncProgressListener } from './syncProgress';
import { syncWithPeer } from './syncWithPeer';
import { receiveWholeVault, sendChanges } from './transferChanges';

/** The owner's side confirms first, and a side without the owner only answers. */
async function exchangeConfirmations(link: PairingLink): Promise<void> {
  if (!link.endpoint.session?.isOwner) await link.peerConfirmation;
  await link.channel.sendMessage({ type: 'confirm' });
  await link.peerConfirmation;
}

async function writeOwnDevice(
  transaction: Transaction,
  vault: Vault,
  { deviceName, staticPrivateKey }: PairingLink['endpoint'],
): Promise<void> {
  const publicKey = vault.services.crypto.deriveX25519PublicKey(staticPrivateKey);
  await writeSyncKey(transaction, vault, staticPrivateKey);
  await writePairedDevice(transaction, vault, { id: vault.deviceId, name: deviceName, publicKey });
}

function storePairing(vault: Vault, link: PairingLink, peerDeviceId: string): Promise<void> {
  const { endpoint, channel, peer } = link;
  const publicKey = channel.handshake.remotePublicKey;
  const peerDevice = { id: peerDeviceId, name: peer.deviceName, publicKey };
  return vault.database.runTransaction(async (transaction) => {
    await writeOwnDevice(transaction, vault, endpoint);
    await writePairedDevice(transaction, vault, peerDevice);
    if (endpoint.session?.isOwner) {
      await writeAuditEvent(transaction, vault, 'devicePaired', peerDeviceId);
    }
  });
}

/** Resolves whether it finished. The devices are paired either way, and the next sync resumes it. */
async function runFirstSync(
  vault: Vault,
  { channel }: PairingLink,
  onProgress?: SyncProgressListener,
): Promise<boolean> {
  try {
    const connection = await exchangeHello({ vault, listenPort: DEFAULT_SYNC_PORT }, channel);
    const { result } = await syncWithPeer(vault, connection, onProgress);
    return result.missingFileCount === 0;
  } catch {
    channel.close();
    return false;
  }
}

/** Returns the id that the joining device chose. */
async function sendVault(
  vault: Vault,
  { channel }: PairingLink,
  onProgress?: SyncProgressListener,
): Promise<string> {
  await channel.sendMessage({ type: 'vaultKey', vaultId: vault.vaultId }, vault.log.key);
  await sendChanges(vault, channel, onProgress);
  return (await channel.readMessage('joined')).deviceId;
}

/**
 * Finishes pairing on a device that holds the vault. With the owner's profile open, calling this is
 * the owner's confirmation of `verificationCode`; otherwise it waits for the peer's.
 */
export async function completePairing(
  link: PairingLink,
  onProgress?: SyncProgressListener,
): Promise<{ isSyncComplete: boolean }> {
  const { endpoint, channel, peer } = link;
  const vault = endpoint.session?.vault;
  if (!vault) throw new RangeError('link.endpoint.session must not be null');
  try {
    await exchangeConfirmations(link);
    const peerDeviceId = peer.vault?.deviceId ?? (await sendVault(vault, link, onProgress));
    await storePairing(vault, link, peerDeviceId);
    if (!peer.vault) await channel.sendMessage({ type: 'acknowledge' });
  } catch (error) {
    channel.close();
    throw error;
  }
  return { isSyncComplete: await runFirstSync(vault, link, onProgress) };
}

/** Waits for the owner's confirmation, then installs the peer's vault under this device's `pin`. */
export async function joinVault(
  link: PairingLink,
  pin: string,
  onProgress?: SyncProgressListener,
): Promise<Vault> {
  const { endpoint, channel, peer } = link;
  const peerDeviceId = peer.vault?.deviceId;
  if (!peerDeviceId) throw new RangeError('link.peer.vault must not be null');

  async function populateVault(stagedVault: Vault): Promise<void> {
    await receiveWholeVault(stagedVault, channel, onProgress);
    // Throws for a vault that nobody could open.
    getOwnerProfile(stagedVault);
    await storePairing(stagedVault, link, peerDeviceId as string);
    await channel.sendMessage({ type: 'joined', deviceId: stagedVault.deviceId });
    await channel.readMessage('acknowledge');
  }

  let vault: Vault;
  try {
    await exchangeConfirmations(link);
    const { vaultId, payload: masterKey } = await channel.readMessage('vaultKey');
    if (masterKey.length !== KEY_LENGTH) {
      const message = `masterKey.length must be ${KEY_LENGTH}, received ${masterKey.length}`;
      throw new SyncError('invalidMessage', message);
    }
    const options = { vaultId, masterKey, pin, populateVault };
    vault = await installVault(endpoint.services, options).finally(() => masterKey.fill(0));
  } catch (error) {
    channel.close();
    throw error;
  }
  await runFirstSync(vault, link, onProgress);
  return vault;
}
