import { discardUnsavedAttachments } from '../attachments/attachmentCleanup';
import { getProfileLog, type Session } from '../profiles/session';
import type { SqlReader, Transaction } from '../storage/Database';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import type { CategoryId } from './categories';
import type { DraftChanges } from './draftChanges';

const SECRET_NAME = 'drafts';

/** Unsaved edits. They stay on this device, under the open profile's key. */
export interface Draft {
  id: string;
  /** Null for a new record. */
  recordId: string | null;
  /** The category that the editor opened with. */
  category: CategoryId;
  /** The currency that the editor opened with. Absent in drafts of earlier versions. */
  currency?: string | null;
  /** Its values are not validated. */
  changes: DraftChanges;
  /** What was to happen to each added file's unencrypted original, by attachment id. */
  originalChoices: Record<string, 'keep' | 'delete'>;
}

/** Newest first. */
export async function listDrafts(
  session: Session,
  reader: SqlReader = session.vault.database,
): Promise<Draft[]> {
  return (await readLocalSecret<Draft[]>(reader, getProfileLog(session), SECRET_NAME)) ?? [];
}

/** Null removes the draft and leaves its files, which an open editor may still be adding. */
export async function replaceDraft(
  transaction: Transaction,
  session: Session,
  draftId: string,
  draft: Draft | null,
): Promise<void> {
  const stored = await listDrafts(session, transaction);
  const others = stored.filter(({ id }) => id !== draftId);
  if (draft === null && others.length === stored.length) return;
  const drafts = draft ? [draft, ...others] : others;
  const value = drafts.length > 0 ? drafts : null;
  await writeLocalSecret(transaction, getProfileLog(session), SECRET_NAME, value);
}

/** Runs `replaceDraft` in a transaction of its own. */
export function writeDraft(session: Session, draftId: string, draft: Draft | null): Promise<void> {
  return session.vault.database.runTransaction((transaction) =>
    replaceDraft(transaction, session, draftId, draft),
  );
}

/** Deletes the encrypted files that neither a saved record nor a stored draft holds. */
export async function deleteOrphanedAttachments(session: Session): Promise<void> {
  const attachments = (await listDrafts(session)).flatMap(
    ({ changes }) => changes.attachments.items,
  );
  await discardUnsavedAttachments(
    session,
    attachments.map(({ id }) => id),
  );
}

/** Deletes the draft, if it is stored, and those of its files that were not saved. */
export async function deleteDraft(session: Session, draftId: string): Promise<void> {
  await writeDraft(session, draftId, null);
  await deleteOrphanedAttachments(session);
}
