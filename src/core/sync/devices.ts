import { writeAuditEvent } from '../audit/auditLog';
import { decodeBase64, encodeBase64 } from '../encoding';
import { VaultError } from '../errors';
import { assertOwner, type Session } from '../profiles/session';
import type { Transaction } from '../storage/Database';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import { writeEntities } from '../storage/writeEntities';
import { parseName } from '../text/parseName';
import type { Vault } from '../vault/vault';
import { MAX_DEVICE_NAME_LENGTH } from './messages';

interface StoredDevice {
  name: string;
  /** X25519, in base64. */
  publicKey: string;
  pairedAt: number;
  removedAt?: number;
}

export interface PairedDevice extends StoredDevice {
  id: string;
}

interface StoredSyncKey {
  deviceId: string;
  privateKey: string;
}

/** Every device that was ever paired, this one and removed ones included, oldest first. */
export function listAllDevices(vault: Vault): PairedDevice[] {
  return [...vault.log.index.getCollection<StoredDevice>('device')]
    .map(([id, values]) => ({ ...values, id }))
    .sort((left, right) => left.pairedAt - right.pairedAt);
}

export function findDevice(vault: Vault, deviceId: string): PairedDevice | undefined {
  return listAllDevices(vault).find(({ id }) => id === deviceId);
}

/** The other devices that may sync. */
export function listPeerDevices(vault: Vault): PairedDevice[] {
  return listAllDevices(vault).filter(({ id, removedAt }) => id !== vault.deviceId && !removedAt);
}

/** Null until this device pairs, and again after a restore or recovery gave it a new id. */
export async function readSyncKey(vault: Vault): Promise<Uint8Array | null> {
  const stored = await readLocalSecret<StoredSyncKey>(vault.database, vault.log, 'syncKey');
  return stored?.deviceId === vault.deviceId ? decodeBase64(stored.privateKey) : null;
}

export function writeSyncKey(
  transaction: Transaction,
  vault: Vault,
  privateKey: Uint8Array,
): Promise<void> {
  const stored: StoredSyncKey = { deviceId: vault.deviceId, privateKey: encodeBase64(privateKey) };
  return writeLocalSecret(transaction, vault.log, 'syncKey', stored);
}

/** Adds a device, or readmits a removed one under the name that it had. */
export function writePairedDevice(
  transaction: Transaction,
  vault: Vault,
  { id, name, publicKey }: { id: string; name: string; publicKey: Uint8Array },
): Promise<void> {
  const known = findDevice(vault, id);
  const values = {
    name: known?.name ?? name,
    publicKey: encodeBase64(publicKey),
    pairedAt: known?.pairedAt ?? vault.services.clock.getTimeMs(),
    removedAt: null,
  };
  return writeEntities(transaction, vault.log, 'device', [{ id, values }]);
}

export function parseDeviceName(text: string): string {
  return parseName(text, {
    maxLength: MAX_DEVICE_NAME_LENGTH,
    missingCode: 'deviceNameMissing',
    tooLongCode: 'deviceNameTooLong',
  });
}

function assertDeviceExists(vault: Vault, deviceId: string): void {
  if (!findDevice(vault, deviceId)) {
    throw new VaultError('notFound', `device ${deviceId} does not exist`);
  }
}

export async function renameDevice(session: Session, id: string, name: string): Promise<void> {
  const { vault } = session;
  assertOwner(session);
  assertDeviceExists(vault, id);
  const values = { name: parseDeviceName(name) };
  await vault.database.runTransaction((transaction) =>
    writeEntities(transaction, vault.log, 'device', [{ id, values }]),
  );
}

/** Each device refuses the removed one from the moment this change reaches it. */
export async function removeDevice(session: Session, id: string): Promise<void> {
  const { vault } = session;
  assertOwner(session);
  assertDeviceExists(vault, id);
  if (id === vault.deviceId) throw new RangeError(`id must not be this device's, ${id}`);
  const values = { removedAt: vault.services.clock.getTimeMs() };
  await vault.database.runTransaction(async (transaction) => {
    await writeEntities(transaction, vault.log, 'device', [{ id, values }]);
    await writeAuditEvent(transaction, vault, 'deviceRemoved', id);
  });
}
