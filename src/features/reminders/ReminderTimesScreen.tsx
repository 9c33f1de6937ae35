import Bell from 'lucide-react-native/icons/bell';
import { useMemo, useState, type ReactNode } from 'react';

import { CategoryIcon } from '../../components/CategoryIcon';
import { EmptyState } from '../../components/EmptyState';
import { describeOffsets, ReminderOffsetsSheet } from '../../components/ReminderOffsetsSheet';
import { Row } from '../../components/Row';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Skeleton } from '../../components/Skeleton';
import { useErrorToast } from '../../components/toast/useErrorToast';
import { patchRecord } from '../../core/records/recordStore';
import { hasTimelineDate } from '../../core/schedule/timeline';
import { useAppSelector, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useSortedSummaries } from '../../state/useSortedSummaries';
import { usePermission, useSummaries } from '../../state/vaultHooks';

export function ReminderTimesScreen(): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const canEdit = usePermission('canEdit');
  const summaries = useSummaries(useAppSelector((state) => state.session.scope));
  const datedSummaries = useMemo(() => summaries.filter(hasTimelineDate), [summaries]);
  const sorted = useSortedSummaries(datedSummaries);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = datedSummaries.find(({ id }) => id === selectedId);

  function saveOffsets(reminderOffsetsDays: number[]): void {
    if (!selected) return;
    patchRecord(session, selected.id, { reminderOffsetsDays }).catch(showError);
  }

  return (
    <>
      <DetailScreen
        title="Reminder times"
        subtitle="Each alert comes at 9:00 in the morning"
        backLabel="Reminders"
        onBack={() => navigation.goBack()}
        list={
          <CardList
            items={sorted ?? []}
            getKey={({ id }) => id}
            renderRow={({ id, category, title, reminderOffsetsDays = [] }) => (
              <Row
                leading={<CategoryIcon category={category} />}
                title={title}
                subtitle={describeOffsets(reminderOffsetsDays)}
                maxLineCount={2}
                hasChevron={canEdit}
                onPress={canEdit ? () => setSelectedId(id) : undefined}
              />
            )}
            empty={sorted ? <EmptyState icon={Bell} title="No record has a date" /> : <Skeleton />}
          />
        }
      />
      <ReminderOffsetsSheet
        isOpen={selected !== undefined}
        onClose={() => setSelectedId(null)}
        title={selected?.title}
        offsetsDays={selected?.reminderOffsetsDays ?? []}
        onChange={saveOffsets}
      />
    </>
  );
}
