import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { InlineAction } from '../../../components/InlineAction';
import { RecordRow } from '../../../components/RecordRow';
import { CardList } from '../../../components/screens/CardList';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import type { RecordSummary } from '../../../core/records/record';
import { formatTimeAgo } from '../../../core/schedule/formatDate';
import { formatCount } from '../../../core/text/formatCount';
import { useAppNavigation } from '../../../state/navigation';
import { useNow } from '../../../state/useNow';
import { usePermission } from '../../../state/vaultHooks';
import { RecordSplitView, useOpenRecord } from '../list/RecordSplitView';
import { useOtherProfileName, useTrashCounts, useTrashedSummaries } from '../recordHooks';
import { PurgeSheet } from './PurgeSheet';
import { useTrashActions, type NamedRecords } from './useTrashActions';

export function TrashScreen(): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  const nowMs = useNow();
  const pane = useOpenRecord();
  const { restoreFromTrash } = useTrashActions();
  const [recordsToPurge, setRecordsToPurge] = useState<NamedRecords>([]);
  const getOtherProfileName = useOtherProfileName();
  const { ownCount, otherCount } = useTrashCounts();
  // Emptying Trash erases what is listed, so an owner with records of their own starts with those.
  const [isFamilyScope, setIsFamilyScope] = useState(ownCount === 0 && otherCount > 0);
  const trashed = useTrashedSummaries(isFamilyScope ? 'family' : 'profile');
  const summaries = useMemo(
    () => [...trashed].sort((left, right) => (right.deletedAt ?? 0) - (left.deletedAt ?? 0)),
    [trashed],
  );
  const hasRecords = summaries.length > 0;

  function describeDeletion(summary: RecordSummary): string {
    const deletion = `Deleted ${formatTimeAgo(summary.deletedAt ?? nowMs, nowMs)}`;
    return [getOtherProfileName(summary), deletion].filter(Boolean).join(' · ');
  }

  const renderRow = (summary: RecordSummary): ReactNode => (
    <RecordRow
      summary={summary}
      isAmountHidden
      subtitle={describeDeletion(summary)}
      isSelected={summary.id === pane.recordId}
      onPress={() => pane.openRecord(summary.id)}
      controls={
        canEdit && (
          <InlineAction
            label="Restore"
            accessibilityLabel={`Restore ${summary.title}`}
            onPress={() => restoreFromTrash([summary])}
          />
        )
      }
    />
  );

  return (
    <RecordSplitView pane={pane} hasRecords={hasRecords}>
      <DetailScreen
        title="Trash"
        subtitle={
          hasRecords
            ? `${formatCount(summaries.length, 'record')} · kept until you empty Trash`
            : undefined
        }
        onBack={navigation.goBack}
        actions={
          canEdit &&
          hasRecords && (
            <Button
              label="Empty Trash"
              variant="outlined"
              isCompact
              onPress={() => setRecordsToPurge(summaries)}
            />
          )
        }
        list={
          <CardList
            items={summaries}
            getKey={({ id }) => id}
            renderRow={renderRow}
            empty={
              <EmptyState
                icon={Trash}
                title="Trash is empty"
                message="Deleted records wait here until you restore them or delete them for good."
              />
            }
          />
        }
      >
        {otherCount > 0 && (
          <ChipRow>
            <Chip
              label="Whole family"
              icon={Users}
              isSelected={isFamilyScope}
              onPress={() => setIsFamilyScope(!isFamilyScope)}
            />
          </ChipRow>
        )}
      </DetailScreen>
      <PurgeSheet
        records={recordsToPurge}
        onClose={() => setRecordsToPurge([])}
        onPurged={pane.closeRecord}
      />
    </RecordSplitView>
  );
}
