import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { OpenFile } from './useImportFlow';

/** Says that the user's plaintext file remains, and deletes it where the system allows that. */
export function OriginalFileNotice({
  file: { name, deleteOriginal },
}: {
  file: OpenFile;
}): ReactNode {
  const [status, setStatus] = useState<'present' | 'deleted' | 'refused'>('present');
  const [isConfirming, setIsConfirming] = useState(false);
  const canDelete = deleteOriginal !== undefined && status === 'present';

  async function deleteFile(): Promise<void> {
    const isDeleted = await deleteOriginal?.().catch(() => false);
    setStatus(isDeleted ? 'deleted' : 'refused');
    setIsConfirming(false);
  }

  return (
    <>
      {status === 'deleted' ? (
        <Banner tone="success" message={`${name} was deleted.`} />
      ) : (
        <Banner
          tone="warning"
          title={
            status === 'refused'
              ? 'Kinfolio couldn’t delete the file.'
              : 'The original file remains.'
          }
          message={`Anyone who opens ${name} can read it.${canDelete ? '' : ' Delete it in your Files app.'}`}
          action={canDelete ? { label: 'Delete', onPress: () => setIsConfirming(true) } : undefined}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Delete ${name}?`}
        message="The imported records stay in your vault. Rows that were skipped or left out are only in this file. This can’t be undone."
        confirmLabel="Delete file"
        isDestructive
        onConfirm={deleteFile}
      />
    </>
  );
}
