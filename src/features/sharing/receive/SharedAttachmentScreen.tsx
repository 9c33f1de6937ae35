import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { AttachmentPreview, getPreviewType } from '../../../components/record/AttachmentPreview';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { Text } from '../../../components/Text';
import type { Attachment } from '../../../core/records/record';
import { getReceivedFilePath, type ReceivedShare } from '../../../core/sharing/receivedShares';
import { useVault } from '../../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { useDecryptedFile } from '../../../state/useDecryptedFile';
import { ReceivedShareLoader } from './ReceivedShareLoader';

interface SharedAttachmentProps {
  share: ReceivedShare;
  attachment: Attachment;
}

function SharedPreview({ share, attachment }: SharedAttachmentProps): ReactNode {
  const sourcePath = getReceivedFilePath(useVault(), share, attachment.id);
  const pathQuery = useDecryptedFile(attachment, sourcePath);
  return <AttachmentPreview attachment={attachment} pathQuery={pathQuery} />;
}

function SharedAttachment({ share, attachment }: SharedAttachmentProps): ReactNode {
  const navigation = useAppNavigation();
  const hasPreview = getPreviewType(attachment) !== 'none';
  return (
    <DetailScreen onBack={navigation.goBack} isScrollable={!hasPreview}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {attachment.name}
      </Text>
      {hasPreview ? (
        <SharedPreview key={attachment.id} share={share} attachment={attachment} />
      ) : (
        <EmptyState
          icon={FileQuestionMark}
          title="Kinfolio can’t show this file"
          message="A shared file can’t be saved or opened in another app. Ask the sender for a photo or a PDF."
        />
      )}
    </DetailScreen>
  );
}

export function SharedAttachmentScreen({ route }: ScreenProps<'SharedAttachment'>): ReactNode {
  const { shareId, attachmentId } = route.params;
  return (
    <ReceivedShareLoader shareId={shareId}>
      {(share) => {
        const attachment = share.records
          .flatMap(({ attachments }) => attachments)
          .find(({ id }) => id === attachmentId);
        return attachment && <SharedAttachment share={share} attachment={attachment} />;
      }}
    </ReceivedShareLoader>
  );
}
