import { readBackupKeys } from '../backup/backupKeys';
import { readBackupStatus } from '../backup/backupStatus';
import { listOldKitBackups } from '../backup/oldKitBackups';
import { listPeerDevices } from '../sync/devices';
import { readSyncResults } from '../sync/syncResults';
import type { Vault } from '../vault/vault';
import { getVaultSettings } from '../vault/vaultSettings';

/** What must happen, after a replacement, before the old kit can be destroyed. */
export interface OldKitStatus {
  /** The backups, in the app and in the backup location, that a replaced code still opens. */
  oldBackupCount: number;
  pairedDeviceCount: number;
  /** The paired devices that have not synced with this one since the replacement. */
  unsyncedDeviceNames: string[];
  hasLocation: boolean;
  hasNewOutsideCopy: boolean;
}

/** Null when this device has made backups under no kit but the current one. */
export async function readOldKitStatus(vault: Vault): Promise<OldKitStatus | null> {
  if (Object.keys(await readBackupKeys(vault)).length < 2) return null;
  const { localBackups, outsideFileNames } = await listOldKitBackups(vault);
  const { location, outsideCopy } = await readBackupStatus(vault);
  const replacedAt = getVaultSettings(vault).confirmedKit?.confirmedAt ?? 0;
  const syncedIds = (await readSyncResults(vault))
    .filter(({ syncedAt }) => syncedAt >= replacedAt)
    .map(({ deviceId }) => deviceId);
  const devices = listPeerDevices(vault);
  return {
    oldBackupCount: localBackups.length + outsideFileNames.length,
    pairedDeviceCount: devices.length,
    unsyncedDeviceNames: devices
      .filter(({ id }) => !syncedIds.includes(id))
      .map(({ name }) => name),
    hasLocation: location !== null,
    hasNewOutsideCopy: outsideCopy?.isCurrentKit ?? false,
  };
}
