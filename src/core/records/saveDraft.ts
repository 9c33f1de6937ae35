import type { Session } from '../profiles/session';
import { replaceDraft } from './draftStore';
import type { RecordValues } from './record';
import { writeRecords } from './recordStore';

export interface RecordEdit {
  /** The editor's draft, which need not be stored. */
  draftId: string;
  /** Null for a new record. */
  recordId: string | null;
  base: RecordValues;
  edited: RecordValues;
}

/**
 * Creates or updates the record and returns its id. The draft is deleted in the same transaction:
 * one that outlived its save could be saved again, and two records would then share its files.
 */
export function saveDraft(
  session: Session,
  { draftId, recordId, base, edited }: RecordEdit,
): Promise<string> {
  return writeRecords(session, async (writer, transaction) => {
    await replaceDraft(transaction, session, draftId, null);
    if (recordId !== null) {
      await writer.updateRecord(recordId, { base, edited });
      return recordId;
    }
    const [createdId] = await writer.createRecords([edited]);
    return createdId as string;
  });
}
