import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Attachment } from '../../../core/records/record';
import { formatFileSize } from '../../../core/text/formatFileSize';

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
  const { name, size, mimeType } = attachment;
  return (
    <Row
      leading={<IconTile icon={mimeType.startsWith('image/') ? Image : FileText} />}
      title={name}
      subtitle={`${formatFileSize(size)} · encrypted`}
      maxLineCount={2}
      controls={<IconButton variant="plain" icon={X} label={`Remove ${name}`} onPress={onRemove} />}
    >
      {note ? (
        <Text variant="secondary" color="textBody">
          {note}
        </Text>
      ) : null}
    </Row>
  );
}
