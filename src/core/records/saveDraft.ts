import type { Session } from '../profiles/session';
import { replaceDraft } from './draftStore';
import type { RecordValues } from './record';
import { writeRecords } from './recordStore';
import { createRecordValues } from './templates';

export interface RecordEdit {
  /** The editor's draft, which need not be stored. */
  draftId: string;
  /** Null for a new record. */
  recordId: string | null;
  /** The profile that receives a new record. It defaults to the open one. */
  profileId?: string;
  base: RecordValues;
  edited: RecordValues;
}

/**
 * Creates or updates the record and returns its id. The draft is deleted in the same transaction:
 * one that outlived its save could be saved again, and two records would then share its files.
 */
export function saveDraft(
  session: Session,
  { draftId, recordId, profileId, base, edited }: RecordEdit,
): Promise<string> {
  return writeRecords(session, async (writer, transaction) => {
    await replaceDraft(transaction, session, draftId, null);
    if (recordId !== null) {
      await writer.updateRecord(recordId, { base, edited });
      return recordId;
    }
    const [createdId] = await writer.createRecords([edited], { profileId });
    return createdId as string;
  });
}

/**
 * Turns the edit of a record that was deleted for good into the creation of one. The record's saved
 * files were erased with it, and its profile may have been deleted too.
 */
export function convertToNewRecord(session: Session, edit: RecordEdit): RecordEdit {
  const { draftId, profileId, base, edited } = edit;
  const erasedIds = new Set(base.attachments.map(({ id }) => id));
  return {
    draftId,
    recordId: null,
    profileId: profileId && session.profileLogs.has(profileId) ? profileId : session.profileId,
    base: createRecordValues(edited.category),
    edited: { ...edited, attachments: edited.attachments.filter(({ id }) => !erasedIds.has(id)) },
  };
}
