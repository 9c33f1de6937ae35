import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { InlineAction } from '../../../components/InlineAction';
import { AttachmentIcon } from '../../../components/record/AttachmentRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Attachment } from '../../../core/records/record';
import { formatFileSize } from '../../../core/text/formatFileSize';
import { useLayout } from '../../../theme/useLayout';

interface RemovableAttachmentRowProps {
  attachment: Attachment;
  note?: string;
  onRemove: () => void;
}

export function RemovableAttachmentRow({
  attachment,
  note,
  onRemove,
}: RemovableAttachmentRowProps): ReactNode {
  const { name, size } = attachment;
  const { isLargeText } = useLayout();
  const removeLabel = `Remove ${name}`;
  return (
    <Row
      leading={<AttachmentIcon attachment={attachment} />}
      title={name}
      subtitle={`${formatFileSize(size)} · encrypted`}
      maxLineCount={2}
      controls={
        isLargeText ? (
          <InlineAction label="Remove" accessibilityLabel={removeLabel} onPress={onRemove} />
        ) : (
          <IconButton variant="plain" icon={X} label={removeLabel} onPress={onRemove} />
        )
      }
    >
      {note ? (
        <Text variant="secondary" color="textBody">
          {note}
        </Text>
      ) : null}
    </Row>
  );
}
