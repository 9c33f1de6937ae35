import type { Session } from '../../src/core/profiles/session';
import { listSummaries, type RecordScope } from '../../src/core/records/readRecords';
import type { VaultRecord } from '../../src/core/records/record';
import { forEachRecordBatch } from '../../src/core/records/recordBatches';

/** Decrypts every record outside Trash, as the exports do. */
export async function readAllRecords(session: Session, scope: RecordScope): Promise<VaultRecord[]> {
  const records: VaultRecord[] = [];
  await forEachRecordBatch(session, listSummaries(session, scope), (batch) => {
    records.push(...batch);
  });
  return records;
}
