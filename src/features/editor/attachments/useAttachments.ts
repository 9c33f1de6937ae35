import { useState } from 'react';

import { describeInputError } from '../../../components/describeInputError';
import { useToast } from '../../../components/toast/useToast';
import { MAX_ATTACHMENT_BYTES, storeAttachment } from '../../../core/attachments/attachmentStore';
import type { Draft } from '../../../core/records/draftStore';
import type { Attachment } from '../../../core/records/record';
import type { PickedFile } from '../../../core/services/filePicker';
import type { TemporaryFile } from '../../../core/services/fileSystem';
import { removeQuietly } from '../../../core/storage/files';
import { useServices, useSession } from '../../../state/hooks';
import type { RecordForm } from '../form/useRecordForm';
import { listDraftOriginals, type OriginalFile } from './originalFiles';

export interface Attachments {
  /** The file that is being encrypted. */
  progress: { name: string; fraction: number } | null;
  error: string | undefined;
  originals: OriginalFile[];
  pickFile: (method: 'pickDocument' | 'pickPhoto') => Promise<void>;
  /** Attaches a photo and deletes it. */
  attachPhoto: (photo: TemporaryFile) => Promise<void>;
  removeAttachment: (attachmentId: string) => void;
  setOriginalChoice: (original: OriginalFile, choice: 'keep' | 'delete') => void;
  /** Call only after the record is saved: until then an original is the only lasting copy. */
  deleteOriginals: () => Promise<void>;
}

export function useAttachments({ setValues }: RecordForm, resumedDraft?: Draft): Attachments {
  const session = useSession();
  const { filePicker, fileSystem } = useServices();
  const { showToast } = useToast();
  const [progress, setProgress] = useState<Attachments['progress']>(null);
  const [error, setError] = useState<string>();
  const [originals, setOriginals] = useState(resumedDraft ? listDraftOriginals(resumedDraft) : []);

  async function attachFile(file: TemporaryFile): Promise<Attachment> {
    try {
      setProgress({ name: file.name, fraction: 0 });
      const attachment = await storeAttachment(session, file, (completedCount, totalCount) =>
        setProgress({ name: file.name, fraction: completedCount / totalCount }),
      );
      setValues((values) => ({ ...values, attachments: [...values.attachments, attachment] }));
      return attachment;
    } finally {
      await removeQuietly(fileSystem, file.path);
      setProgress(null);
    }
  }

  async function attachPickedFile(file: PickedFile): Promise<void> {
    const { deleteOriginal } = file;
    const original: OriginalFile = {
      attachment: await attachFile(file),
      deleteOriginal,
      choice: deleteOriginal ? 'undecided' : 'keep',
    };
    setOriginals((current) => [...current, original]);
  }

  async function reportErrors(attach: () => Promise<unknown>): Promise<void> {
    setError(undefined);
    await attach().catch((attachError: unknown) => setError(describeInputError(attachError)));
  }

  return {
    progress,
    error,
    originals,

    pickFile: (method) =>
      reportErrors(async () => {
        const file = await filePicker[method]({ maxBytes: MAX_ATTACHMENT_BYTES });
        if (file) await attachPickedFile(file);
      }),

    attachPhoto: (photo) => reportErrors(() => attachFile(photo)),

    removeAttachment(attachmentId) {
      setValues((values) => ({
        ...values,
        attachments: values.attachments.filter(({ id }) => id !== attachmentId),
      }));
      setOriginals(originals.filter(({ attachment }) => attachment.id !== attachmentId));
    },

    setOriginalChoice: (original, choice) =>
      setOriginals(originals.map((other) => (other === original ? { ...other, choice } : other))),

    async deleteOriginals() {
      const chosen = originals.filter(({ choice }) => choice === 'delete');
      const remainingNames: string[] = [];
      for (const { attachment, deleteOriginal } of chosen) {
        const isDeleted = await deleteOriginal?.().catch(() => false);
        if (!isDeleted) remainingNames.push(attachment.name);
      }
      if (remainingNames.length > 0) {
        const message = `Saved, but the original of ${remainingNames.join(', ')} couldn’t be deleted. It remains where it was.`;
        showToast({ tone: 'danger', message });
      } else if (chosen.length > 0) {
        const message = chosen.length === 1 ? 'Original deleted' : 'Originals deleted';
        showToast({ tone: 'success', message });
      }
    },
  };
}
