import { hasAttachmentFile } from '../attachments/attachmentStore';
import type { SqlReader } from '../storage/Database';
import type { Collection } from '../storage/entity';
import type { Vault } from '../vault/vault';

/** The changes that users are told a copy lacks. */
const COUNTED_COLLECTIONS: readonly Collection[] = ['record', 'profile', 'rate'];

/** The changes that cause a backup. Audit events and snapshots cause none. */
export const BACKUP_TRIGGER_COLLECTIONS: readonly Collection[] = [
  ...COUNTED_COLLECTIONS,
  'settings',
  'device',
  'share',
  'revocation',
];

/** The state of one database when a backup read it. It needs no key. */
export interface ChangeMarker {
  /** Change sets are appended, so later ones have a higher rowid. */
  lastRowId: number;
  keySlotVersions: string;
  /** The files that sync had not delivered yet. */
  awaitedAttachmentIds: string[];
}

type DatabaseMarker = Omit<ChangeMarker, 'awaitedAttachmentIds'>;

interface ChangesSinceMarker {
  changeCount: number;
  /** Also true for changes that are not counted. */
  isOutdated: boolean;
}

export async function readDatabaseMarker(reader: SqlReader): Promise<DatabaseMarker> {
  const [marker] = await reader.selectRows<DatabaseMarker>(
    `SELECT (SELECT IFNULL(MAX(rowid), 0) FROM change_sets) AS lastRowId,
       (SELECT GROUP_CONCAT(version) FROM (SELECT version FROM key_slots ORDER BY id))
         AS keySlotVersions`,
  );
  return marker as DatabaseMarker;
}

/** Without a marker, every record counts as one change. */
export async function readChangesSince(
  reader: SqlReader,
  marker: ChangeMarker | null,
): Promise<ChangesSinceMarker> {
  if (!marker) return { changeCount: await countStoredRecords(reader), isOutdated: true };
  const rows = await reader.selectRows<{ collection: Collection; rowCount: number }>(
    'SELECT collection, COUNT(*) AS rowCount FROM change_sets WHERE rowid > ? GROUP BY collection',
    [marker.lastRowId],
  );
  const countRows = (collections: readonly Collection[]): number =>
    rows.reduce((sum, row) => sum + (collections.includes(row.collection) ? row.rowCount : 0), 0);
  const haveSlotsChanged =
    (await readDatabaseMarker(reader)).keySlotVersions !== marker.keySlotVersions;
  return {
    changeCount: Math.max(countRows(COUNTED_COLLECTIONS), Number(haveSlotsChanged)),
    isOutdated: haveSlotsChanged || countRows(BACKUP_TRIGGER_COLLECTIONS) > 0,
  };
}

/** Whether a backup taken now would hold something that the one at `marker` lacks. */
export async function isMarkerOutdated(vault: Vault, marker: ChangeMarker): Promise<boolean> {
  if ((await readChangesSince(vault.database, marker)).isOutdated) return true;
  for (const id of marker.awaitedAttachmentIds) {
    if (await hasAttachmentFile(vault, id)) return true;
  }
  return false;
}

/** Of every profile, including those in Trash and those that sync delivered to a locked profile. */
export async function countStoredRecords(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ recordCount: number }>(
    `SELECT (SELECT COUNT(*) FROM entities WHERE collection = 'record')
       + (SELECT COUNT(DISTINCT entity_id) FROM change_sets INDEXED BY pending_change_sets
          WHERE is_pending = 1 AND collection = 'record'
            AND entity_id NOT IN (SELECT id FROM entities)) AS recordCount`,
  );
  return row?.recordCount ?? 0;
}
