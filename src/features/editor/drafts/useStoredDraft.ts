import { useEffect, useEffectEvent, useRef } from 'react';

import {
  deleteDraft,
  deleteOrphanedAttachments,
  writeDraft,
  type Draft,
} from '../../../core/records/draftStore';
import { useBeforeProfileClose, useSession } from '../../../state/hooks';

export interface StoredDraft {
  /** Runs `save`, which deletes the stored draft, and stores none after it. A lock waits for it. */
  finishDraft: <Result>(save: () => Promise<Result>) => Promise<Result>;
  discardDraft: () => Promise<void>;
}

/**
 * Stores the editor's changes on entering the background and before the profile closes. It also
 * stores them when the files change, because only a stored draft keeps its files from cleanup.
 */
export function useStoredDraft(
  draft: Omit<Draft, 'changes'>,
  changes: Draft['changes'] | null,
): StoredDraft {
  const session = useSession();
  const { appLifecycle } = session.vault.services;
  const isFinishedRef = useRef(false);
  const pendingSaveRef = useRef<Promise<unknown>>(Promise.resolve());

  async function storeChanges(): Promise<void> {
    await pendingSaveRef.current;
    if (isFinishedRef.current) return;
    await writeDraft(session, draft.id, changes && { ...draft, changes });
  }

  // The form still holds the changes after a failed write, and the next trigger tries again.
  const storeChangesQuietly = useEffectEvent(() => void storeChanges().catch(() => undefined));

  useBeforeProfileClose(storeChanges);

  useEffect(
    () =>
      appLifecycle.addAppStateListener((state) => {
        // iOS can end an app from the app switcher, where its state is still `inactive`.
        if (state !== 'active') storeChangesQuietly();
      }),
    [appLifecycle],
  );

  const attachmentCount = changes?.attachments.items.length ?? 0;
  const originalChoicesKey = JSON.stringify(draft.originalChoices);
  useEffect(() => {
    if (attachmentCount > 0) storeChangesQuietly();
  }, [attachmentCount, originalChoicesKey]);

  async function discardDraft(): Promise<void> {
    isFinishedRef.current = true;
    // A draft that remains is offered when the profile next opens, and can be discarded then.
    await deleteDraft(session, draft.id).catch(() => undefined);
  }

  return {
    discardDraft,
    finishDraft(save) {
      const pendingSave = save().then(async (result) => {
        isFinishedRef.current = true;
        // A file that was attached and removed again is otherwise deleted when the profile opens.
        await deleteOrphanedAttachments(session).catch(() => undefined);
        return result;
      });
      pendingSaveRef.current = pendingSave.catch(() => undefined);
      return pendingSave;
    },
  };
}
