import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { RecordSaver } from './useRecordSaver';

export function DeletedRecordSheet({ saver }: { saver: RecordSaver }): ReactNode {
  const edit = saver.deletedRecordEdit;
  const erasedParts = edit?.base.attachments.length ? 'history and earlier files' : 'history';
  return (
    <ConfirmSheet
      isOpen={edit !== null}
      onClose={saver.cancelSave}
      title="This record was deleted"
      message={`Another device deleted it for good while you were editing. You can save the details in this form as a new record, without its ${erasedParts}.`}
      confirmLabel="Save as new record"
      cancelLabel="Keep editing"
      onConfirm={async () => {
        if (edit) await saver.saveAsNewRecord(edit);
      }}
    />
  );
}
