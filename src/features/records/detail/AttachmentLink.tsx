import { useCallback, type ReactNode } from 'react';

import { AttachmentRow } from '../../../components/record/AttachmentRow';
import { hasAttachmentFile } from '../../../core/attachments/attachmentStore';
import type { Session } from '../../../core/profiles/session';
import type { Attachment } from '../../../core/records/record';
import { useAppNavigation } from '../../../state/navigation';
import type { Query } from '../../../state/useQuery';
import { useVaultQuery } from '../../../state/vaultHooks';

export function useHasAttachmentFile(attachmentId: string): Query<boolean> {
  const load = useCallback(
    ({ vault }: Session) => hasAttachmentFile(vault, attachmentId),
    [attachmentId],
  );
  return useVaultQuery(load, ['attachmentFile']);
}

export function AttachmentLink({
  recordId,
  attachment,
}: {
  recordId: string;
  attachment: Attachment;
}): ReactNode {
  const navigation = useAppNavigation();
  const hasFile = useHasAttachmentFile(attachment.id).data;
  return (
    <AttachmentRow
      attachment={attachment}
      isMissing={hasFile === false}
      onPress={() => navigation.navigate('Attachment', { recordId, attachmentId: attachment.id })}
    />
  );
}
