import { useState, type ReactNode } from 'react';

import { Section } from '../../../components/Section';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Attachment } from '../../../core/records/record';
import { RemovableAttachmentRow } from './RemovableAttachmentRow';

interface SavedAttachmentsProps {
  files: Attachment[];
  onRemove: (attachmentId: string) => void;
}

export function SavedAttachments({ files, onRemove }: SavedAttachmentsProps): ReactNode {
  const [fileToRemove, setFileToRemove] = useState<Attachment | null>(null);
  return (
    <>
      {files.length > 0 && (
        <Section label="Files">
          {files.map((file) => (
            <RemovableAttachmentRow
              key={file.id}
              attachment={file}
              onRemove={() => setFileToRemove(file)}
            />
          ))}
        </Section>
      )}
      <ConfirmSheet
        isOpen={fileToRemove !== null}
        onClose={() => setFileToRemove(null)}
        title="Remove this file?"
        message={`${fileToRemove?.name} is deleted for good when you save. Existing backups keep their copy.`}
        confirmLabel="Remove file"
        isDestructive
        onConfirm={() => {
          if (fileToRemove) onRemove(fileToRemove.id);
          setFileToRemove(null);
        }}
      />
    </>
  );
}
