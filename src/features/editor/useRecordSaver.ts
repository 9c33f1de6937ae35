import { useRef, useState } from 'react';

import { createId } from '../../core/crypto/identifiers';
import { findIntroducedDuplicate, mergeIntoRecord } from '../../core/records/draftDuplicates';
import type { DuplicateMatch } from '../../core/records/duplicates';
import { mergeRecordValues, type MergeChange } from '../../core/records/mergeRecordValues';
import { findSummary, getRecord } from '../../core/records/readRecords';
import { convertToNewRecord, saveDraft, type RecordEdit } from '../../core/records/saveDraft';
import { useServices, useSession } from '../../state/hooks';
import type { StoredDraft } from './drafts/useStoredDraft';

export interface Duplicate extends DuplicateMatch {
  edit: RecordEdit;
  /** What a merge would change in the existing record. */
  changes: MergeChange[];
}

export interface RecordSaver {
  isSaving: boolean;
  error: unknown;
  clearError: () => void;
  duplicate: Duplicate | null;
  /** The edit of a record that sync deleted for good while the editor was open. */
  deletedRecordEdit: RecordEdit | null;
  /** Saves, or sets `duplicate` or `deletedRecordEdit` for the user to decide. */
  saveEdit: (edit: RecordEdit) => Promise<void>;
  mergeDuplicate: (duplicate: Duplicate) => Promise<void>;
  keepBoth: (duplicate: Duplicate) => Promise<void>;
  saveAsNewRecord: (edit: RecordEdit) => Promise<void>;
  /** Returns to the form from `duplicate` or `deletedRecordEdit`. */
  cancelSave: () => void;
}

export function useRecordSaver(
  { finishDraft }: StoredDraft,
  onSaved: (recordId: string) => void,
): RecordSaver {
  const session = useSession();
  const { crypto } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);
  const [deletedRecordEdit, setDeletedRecordEdit] = useState<RecordEdit | null>(null);
  // Stays set after a save, because Save can still be pressed while the screen slides away.
  const isBlockedRef = useRef(false);

  /** `step` resolves to the id of the saved record, or null when nothing was written. */
  async function runStep(step: () => Promise<string | null>): Promise<void> {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    setIsSaving(true);
    setError(null);
    const savedId = await step().catch((cause: unknown) => {
      setError(cause);
      setDuplicate(null);
      return null;
    });
    isBlockedRef.current = savedId !== null;
    setIsSaving(false);
    if (savedId === null) return;
    setDuplicate(null);
    onSaved(savedId);
  }

  function saveEdit(edit: RecordEdit): Promise<void> {
    return runStep(async () => {
      const isDeleted = edit.recordId !== null && !findSummary(session, edit.recordId);
      setDeletedRecordEdit(isDeleted ? edit : null);
      if (isDeleted) return null;
      const match = findIntroducedDuplicate(session, edit);
      if (!match) return finishDraft(() => saveDraft(session, edit));
      const existing = await getRecord(session, match.summary.id);
      const { changes } = mergeRecordValues(existing, edit.edited, () => createId(crypto));
      setDuplicate({ ...match, edit, changes });
      return null;
    });
  }

  return {
    isSaving,
    error,
    clearError: () => setError(null),
    duplicate,
    deletedRecordEdit,
    saveEdit,
    mergeDuplicate: ({ summary, edit }) =>
      runStep(async () => {
        await finishDraft(() => mergeIntoRecord(session, summary.id, edit));
        return summary.id;
      }),
    keepBoth: ({ edit }) => runStep(() => finishDraft(() => saveDraft(session, edit))),
    saveAsNewRecord: (edit) => saveEdit(convertToNewRecord(session, edit)),
    cancelSave() {
      setDuplicate(null);
      setDeletedRecordEdit(null);
    },
  };
}
