import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import type { Attachment } from '../../core/records/record';
import { formatFileSize } from '../../core/text/formatFileSize';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import type { PressHandler } from '../Touchable';
import { getPreviewType } from './AttachmentPreview';

const ICONS = { image: Image, pdf: FileText, none: File };

export function AttachmentIcon({ attachment }: { attachment: Attachment }): ReactNode {
  return <IconTile icon={ICONS[getPreviewType(attachment)]} accent="gray" />;
}

interface AttachmentRowProps {
  attachment: Attachment;
  /** Sync has not delivered the file. */
  isMissing?: boolean;
  onPress: PressHandler;
}

export function AttachmentRow({ attachment, isMissing, onPress }: AttachmentRowProps): ReactNode {
  return (
    <Row
      leading={<AttachmentIcon attachment={attachment} />}
      title={attachment.name}
      subtitle={`${formatFileSize(attachment.size)} · ${isMissing ? 'not on this device yet' : 'encrypted'}`}
      maxLineCount={2}
      hasChevron
      onPress={onPress}
    />
  );
}
