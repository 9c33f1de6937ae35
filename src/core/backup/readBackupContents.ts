import type { ManualRate, Rates } from '../money/converter';
import { RATE_TABLE_SECRET } from '../money/rateStore';
import { compareProfiles, type StoredProfile } from '../profiles/profile';
import type { VaultRecord } from '../records/record';
import { decodeRecord } from '../records/recordRegisters';
import { getFieldValues, type Entity } from '../storage/entity';
import type { VaultSettings } from '../vault/vaultSettings';
import type { ProgressListener } from '../progress';
import { decryptBackupSecret, readBackupTables, type OpenedBackup } from './openBackup';
import { readBackupEntities } from './readBackupEntities';

export interface BackupProfile extends StoredProfile {
  id: string;
}

export interface BackupContents<Item = VaultRecord> {
  /** The owner first, then in order of creation. Deleted profiles are left out. */
  profiles: BackupProfile[];
  settings: VaultSettings;
  rates: Rates;
  /** Of every profile, unordered. Those in Trash have a `deletedAt`. */
  records: Item[];
  /** Records whose row and history are both damaged. */
  unreadableCount: number;
  hasPairedDevices: boolean;
}

/** A rate that was cleared leaves its entity empty. */
function listManualRate(entity: Entity): ManualRate[] {
  const { rate } = getFieldValues<{ rate?: ManualRate }>(entity);
  return rate ? [rate] : [];
}

/** Like `readBackupContents`, but keeps only what `mapRecord` returns, which saves memory. */
export async function mapBackupContents<Item extends { profileId: string }>(
  backup: OpenedBackup,
  mapRecord: (id: string, profileId: string, entity: Entity) => Item,
  onProgress?: ProgressListener,
): Promise<BackupContents<Item>> {
  const profiles: BackupProfile[] = [];
  const settings: VaultSettings = { preferredCurrency: 'USD' };
  const manualRates: ManualRate[] = [];
  const records: Item[] = [];
  const unreadableLogIds: string[] = [];
  let hasPairedDevices = false;

  await readBackupEntities(
    backup,
    ['profile', 'settings', 'rate', 'device', 'record'],
    ({ id, logId, collection, entity }) => {
      if (collection === 'record') {
        if (entity?.registers.category) records.push(mapRecord(id, logId, entity));
        else unreadableLogIds.push(logId);
      } else if (entity) {
        if (collection === 'settings') Object.assign(settings, getFieldValues(entity));
        else if (collection === 'rate') manualRates.push(...listManualRate(entity));
        else if (collection === 'device')
          hasPairedDevices ||= id !== backup.header.deviceId && !getFieldValues(entity).removedAt;
        else profiles.push({ ...getFieldValues<StoredProfile>(entity), id });
      }
    },
    onProgress,
  );

  const deletedIds = new Set(profiles.filter(({ deletedAt }) => deletedAt).map(({ id }) => id));
  return {
    profiles: profiles.filter(({ id }) => !deletedIds.has(id)).sort(compareProfiles),
    settings,
    rates: {
      table: decryptBackupSecret(backup, await readBackupTables(backup), RATE_TABLE_SECRET),
      manualRates,
    },
    hasPairedDevices,
    records: records.filter(({ profileId }) => !deletedIds.has(profileId)),
    unreadableCount: unreadableLogIds.filter((logId) => !deletedIds.has(logId)).length,
  };
}

/** Decrypts everything but the attachments, which `decryptBackupAttachment` streams. */
export function readBackupContents(
  backup: OpenedBackup,
  onProgress?: ProgressListener,
): Promise<BackupContents> {
  return mapBackupContents(backup, decodeRecord, onProgress);
}
