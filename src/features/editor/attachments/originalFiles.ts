import type { Draft } from '../../../core/records/draftStore';
import type { Attachment } from '../../../core/records/record';
import type { PickedFile } from '../../../core/services/filePicker';

/** The unencrypted file that an attachment was picked from. */
export interface OriginalFile {
  attachment: Attachment;
  deleteOriginal?: PickedFile['deleteOriginal'];
  /** `undecided` only where `deleteOriginal` exists. */
  choice: 'undecided' | 'keep' | 'delete';
}

export function getOriginalChoices(originals: readonly OriginalFile[]): Draft['originalChoices'] {
  return Object.fromEntries(
    originals.map(({ attachment, choice }) => [
      attachment.id,
      choice === 'delete' ? 'delete' : 'keep',
    ]),
  );
}

/** The picker's access to an original cannot be stored, so none of these has `deleteOriginal`. */
export function listDraftOriginals({ changes, originalChoices }: Draft): OriginalFile[] {
  return changes.attachments.items.flatMap((attachment) => {
    const choice = originalChoices[attachment.id];
    return choice ? { attachment, choice } : [];
  });
}

export function describeOriginal({ choice, deleteOriginal }: OriginalFile): string | undefined {
  if (choice === 'undecided') return undefined;
  if (choice === 'keep') return 'The unencrypted original remains where it was.';
  return deleteOriginal
    ? 'The original is deleted when you save.'
    : 'Kinfolio can no longer delete the original. Delete it yourself after you save.';
}
