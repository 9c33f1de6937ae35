import { groupBy } from '../collections';
import { processInBatches } from '../processInBatches';
import { getProfileLog, type Session } from '../profiles/session';
import type { ProgressListener } from '../progress';
import { readEntities } from '../storage/readEntities';
import type { VaultRecord } from './record';
import { decodeRecord } from './recordRegisters';

type RecordKey = Pick<VaultRecord, 'id' | 'profileId'>;

/** Decrypts the records in the order of `keys`, and omits damaged ones. */
async function readRecords(session: Session, keys: readonly RecordKey[]): Promise<VaultRecord[]> {
  const recordsById = new Map<string, VaultRecord>();
  for (const [profileId, profileKeys] of groupBy(keys, (key) => key.profileId)) {
    const log = getProfileLog(session, profileId);
    const ids = profileKeys.map(({ id }) => id);
    for (const [id, entity] of await readEntities(session.vault.database, log, ids)) {
      if (entity?.registers.category) recordsById.set(id, decodeRecord(id, profileId, entity));
    }
  }
  return keys.flatMap(({ id }) => recordsById.get(id) ?? []);
}

/**
 * Passes the records to `visitBatch` in the order of `keys`, holding one batch of them at a time.
 * Damaged records are counted instead.
 */
export async function forEachRecordBatch(
  session: Session,
  keys: readonly RecordKey[],
  visitBatch: (records: VaultRecord[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<{ unreadableCount: number }> {
  let unreadableCount = 0;
  await processInBatches(
    keys,
    async (batch) => {
      const records = await readRecords(session, batch);
      unreadableCount += batch.length - records.length;
      if (records.length > 0) await visitBatch(records);
    },
    onProgress,
  );
  return { unreadableCount };
}
