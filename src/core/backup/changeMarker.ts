import type { SqlReader } from '../storage/Database';
import type { Collection } from '../storage/entity';

/** The changes that users are told a copy lacks. */
const COUNTED_COLLECTIONS: readonly Collection[] = ['record', 'profile', 'rate'];

/** The changes that cause a backup. Audit events and snapshots only ride along with one. */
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
}

export interface ChangesSinceMarker {
  changeCount: number;
  /** Also true for changes that are not counted. */
  isOutdated: boolean;
}

export async function readChangeMarker(reader: SqlReader): Promise<ChangeMarker> {
  const [marker] = await reader.selectRows<ChangeMarker>(
    `SELECT (SELECT IFNULL(MAX(rowid), 0) FROM change_sets) AS lastRowId,
       (SELECT GROUP_CONCAT(version) FROM (SELECT version FROM key_slots ORDER BY id))
         AS keySlotVersions`,
  );
  return marker as ChangeMarker;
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
    (await readChangeMarker(reader)).keySlotVersions !== marker.keySlotVersions;
  return {
    changeCount: Math.max(countRows(COUNTED_COLLECTIONS), Number(haveSlotsChanged)),
    isOutdated: haveSlotsChanged || countRows(BACKUP_TRIGGER_COLLECTIONS) > 0,
  };
}

/** Of every profile, those in Trash included. */
export async function countStoredRecords(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ recordCount: number }>(
    "SELECT COUNT(*) AS recordCount FROM entities WHERE collection = 'record'",
  );
  return row?.recordCount ?? 0;
}
