import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AsyncContent } from '../../../components/AsyncContent';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { hasErrorCode } from '../../../core/errors';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { usePermission } from '../../../state/vaultHooks';
import { useRecord, useSummary } from '../recordHooks';
import { DamagedRecord } from './DamagedRecord';
import { RecordContent } from './RecordContent';

interface RecordDetailViewProps {
  recordId: string;
  /** False in the detail pane of a split view. */
  hasBackButton?: boolean;
  onClose: () => void;
}

export function RecordDetailView({
  recordId,
  hasBackButton,
  onClose,
}: RecordDetailViewProps): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  const canShare = usePermission('canShare');
  const summary = useSummary(recordId);
  const query = useRecord(recordId);

  function renderContent(): ReactNode {
    if (!summary) {
      return (
        <EmptyState
          icon={FileX}
          title="This record is gone"
          message="It was deleted for good, here or on a paired device. Earlier backups keep a copy."
          action={{ label: 'Close', onPress: onClose }}
          actionVariant="tonal"
        />
      );
    }
    if (hasErrorCode(query.error, 'unreadableRow'))
      return <DamagedRecord summary={summary} onPurged={onClose} />;
    return (
      <AsyncContent query={query} errorTitle="This record didn’t open">
        {(record) => <RecordContent record={record} onClose={onClose} />}
      </AsyncContent>
    );
  }

  const actions = summary && query.data?.deletedAt === null && (
    <>
      {canShare && (
        <IconButton
          icon={Share}
          label="Share"
          onPress={() => navigation.navigate('CreateShare', { recordIds: [recordId] })}
        />
      )}
      {canEdit && (
        <Button
          label="Edit"
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('RecordEditor', { recordId })}
        />
      )}
    </>
  );

  return (
    <DetailScreen onBack={hasBackButton ? onClose : undefined} actions={actions}>
      {renderContent()}
    </DetailScreen>
  );
}

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>): ReactNode {
  const navigation = useAppNavigation();
  const { recordId } = route.params;

  function closeScreen(): void {
    // A write can finish after the user has already gone back.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <RecordDetailView key={recordId} recordId={recordId} hasBackButton onClose={closeScreen} />
  );
}
