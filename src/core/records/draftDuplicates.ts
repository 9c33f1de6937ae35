import { copyAttachment } from '../attachments/copyAttachment';
import { createId } from '../crypto/identifiers';
import { getProfileLog, type Session } from '../profiles/session';
import { normalizeText } from '../text/normalizeText';
import { applyDraft, diffDraft } from './draftChanges';
import { replaceDraft } from './draftStore';
import { findDuplicate, type DuplicateMatch } from './duplicates';
import { mergeRecordValues } from './mergeRecordValues';
import { getRecord, getRecordLog } from './readRecords';
import type { Attachment, RecordValues } from './record';
import { getRecordValues } from './recordRegisters';
import { writeRecords } from './recordStore';
import type { RecordEdit } from './saveDraft';
import { summarizeRecord } from './summarizeRecord';

/** Ignores the title and numbers that `base` already had, so that "Keep both" is asked once. */
export function findIntroducedDuplicate(
  session: Session,
  { recordId, profileId, base, edited }: RecordEdit,
): DuplicateMatch | null {
  const log =
    recordId === null ? getProfileLog(session, profileId) : getRecordLog(session, recordId);
  const baseHashes = summarizeRecord(log, '', base).numberHashes ?? [];
  const candidate = summarizeRecord(log, recordId ?? '', edited);
  const match = findDuplicate(log.index.getActiveSummaries(), {
    ...candidate,
    numberHashes: candidate.numberHashes?.filter((hash) => !baseHashes.includes(hash)),
  });
  const isTitleUnchanged =
    base.category === edited.category && normalizeText(base.title) === normalizeText(edited.title);
  return match?.reason === 'sameTitle' && isTitleUnchanged ? null : match;
}

/** The edit on top of the record as it is now, with copies of the files that the record keeps. */
async function readIncomingValues(
  session: Session,
  { recordId, base, edited }: RecordEdit,
): Promise<RecordValues> {
  if (recordId === null) return edited;
  const current = getRecordValues(await getRecord(session, recordId));
  const changes = diffDraft(base, edited);
  const values = changes ? applyDraft(current, changes) : current;
  const attachments: Attachment[] = [];
  for (const attachment of values.attachments) {
    const isSaved = current.attachments.some(({ id }) => id === attachment.id);
    attachments.push(isSaved ? await copyAttachment(session, attachment) : attachment);
  }
  return { ...values, attachments };
}

/** Merges the edit into record `targetId` and deletes its draft. An edited record goes to Trash as it was. */
export async function mergeIntoRecord(
  session: Session,
  targetId: string,
  edit: RecordEdit,
): Promise<void> {
  const incoming = await readIncomingValues(session, edit);
  const createFieldId = (): string => createId(session.vault.services.crypto);
  await writeRecords(session, async (writer, transaction) => {
    await replaceDraft(transaction, session, edit.draftId, null);
    await writer.editRecord(
      targetId,
      (target) => mergeRecordValues(target, incoming, createFieldId).values,
    );
    if (edit.recordId !== null) await writer.setTrashed([edit.recordId], true);
  });
}
