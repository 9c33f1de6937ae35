import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AsyncContent } from '../../../components/AsyncContent';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import {
  AttachmentPreview,
  getPreviewType,
  NoPreview,
} from '../../../components/record/AttachmentPreview';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { ConfirmTaskSheet } from '../../../components/sheets/ConfirmTaskSheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast/useToast';
import { exportAttachment } from '../../../core/attachments/exportAttachment';
import { hasErrorCode } from '../../../core/errors';
import type { Attachment } from '../../../core/records/record';
import { writeRecords } from '../../../core/records/recordStore';
import { useSession } from '../../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { useDecryptedFile } from '../../../state/useDecryptedFile';
import { usePermission } from '../../../state/vaultHooks';
import { SPACING } from '../../../theme/metrics';
import { useRecord } from '../recordHooks';
import { useHasAttachmentFile } from './AttachmentLink';
import { RestoreFromBackup } from './RestoreFromBackup';

function DecryptedPreview({ attachment }: { attachment: Attachment }): ReactNode {
  const pathQuery = useDecryptedFile(attachment);
  if (hasErrorCode(pathQuery.error, 'decryptionFailed')) {
    return (
      <ScrollView>
        <RestoreFromBackup title="This file is damaged" subject="file" />
      </ScrollView>
    );
  }
  return <AttachmentPreview attachment={attachment} pathQuery={pathQuery} />;
}

function AttachmentView({
  recordId,
  attachment,
}: {
  recordId: string;
  attachment: Attachment;
}): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const canEdit = usePermission('canEdit');
  const canExport = usePermission('canExport');
  const { showToast } = useToast();
  const fileQuery = useHasAttachmentFile(attachment.id);
  const [openSheet, setOpenSheet] = useState<'export' | 'remove' | null>(null);
  const hasPreview = getPreviewType(attachment) !== 'none';
  const exportAction = { label: 'Save a copy', onPress: () => setOpenSheet('export') };

  async function removeAttachment(): Promise<void> {
    await writeRecords(session, (writer) =>
      writer.editRecord(recordId, ({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== attachment.id),
      })),
    );
    showToast({ message: `${attachment.name} removed` });
    navigation.goBack();
  }

  function renderFile(hasFile: boolean): ReactNode {
    if (hasFile && hasPreview) return <DecryptedPreview attachment={attachment} />;
    if (hasFile) return <NoPreview action={canExport ? exportAction : undefined} />;
    return (
      <EmptyState
        icon={RefreshCw}
        title="Not on this device yet"
        message="This file was added on another device. Sync with that device to get it."
        action={{ label: 'Open Sync', onPress: () => navigation.navigate('Sync') }}
      />
    );
  }

  return (
    <DetailScreen
      onBack={navigation.goBack}
      isScrollable={!(hasPreview && fileQuery.data)}
      actions={
        <>
          {canEdit && (
            <IconButton icon={Trash} label="Remove file" onPress={() => setOpenSheet('remove')} />
          )}
          {canExport && hasPreview && fileQuery.data && (
            <IconButton icon={Download} {...exportAction} />
          )}
        </>
      }
    >
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {attachment.name}
      </Text>
      <AsyncContent query={fileQuery}>{renderFile}</AsyncContent>
      <ConfirmTaskSheet
        isOpen={openSheet === 'export'}
        onClose={() => setOpenSheet(null)}
        title="Save a copy outside Kinfolio?"
        message={`The copy of ${attachment.name} won’t be encrypted. Anyone who can reach it can open it.`}
        confirmLabel="Choose where to save"
        runTask={() => exportAttachment(session, attachment)}
      />
      <ConfirmTaskSheet
        isOpen={openSheet === 'remove'}
        onClose={() => setOpenSheet(null)}
        title={`Remove ${attachment.name}?`}
        message="The file is erased here and on paired devices, and History can’t put it back. Backups that you already made keep their copies."
        confirmLabel="Remove for good"
        isDestructive
        runTask={removeAttachment}
      />
    </DetailScreen>
  );
}

export function AttachmentScreen({ route }: ScreenProps<'Attachment'>): ReactNode {
  const navigation = useAppNavigation();
  const { recordId, attachmentId } = route.params;
  const query = useRecord(recordId);
  const attachment = query.data?.attachments.find(({ id }) => id === attachmentId);
  if (attachment)
    return <AttachmentView key={attachmentId} recordId={recordId} attachment={attachment} />;

  return (
    <DetailScreen onBack={navigation.goBack}>
      <AsyncContent query={query} errorTitle="This file didn’t open">
        {() => <EmptyState icon={FileX} title="This file was removed" />}
      </AsyncContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACING.xs } });
