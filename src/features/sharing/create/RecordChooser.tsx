import Search from 'lucide-react-native/icons/search';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { ChoiceMark } from '../../../components/ChoiceRow';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { RecordRow } from '../../../components/RecordRow';
import { CardList } from '../../../components/screens/CardList';
import { FormScreen } from '../../../components/screens/FormScreen';
import { Skeleton } from '../../../components/Skeleton';
import { findSummary } from '../../../core/records/readRecords';
import { searchRecordsInSteps } from '../../../core/records/search';
import { useSession } from '../../../state/hooks';
import { useComputation } from '../../../state/useComputation';
import { useSortedSummaries } from '../../../state/useSortedSummaries';
import { useSummaries } from '../../../state/vaultHooks';

interface RecordChooserProps {
  initialRecordIds: readonly string[];
  onConfirm: (recordIds: string[]) => void;
  onClose: () => void;
}

function NoRecordsState({ isVaultEmpty }: { isVaultEmpty: boolean }): ReactNode {
  return isVaultEmpty ? (
    <EmptyState title="No records yet" message="Add a record, then share it from here." />
  ) : (
    <EmptyState icon={Search} title="No matches" message="Try another word." />
  );
}

export function RecordChooser({
  initialRecordIds,
  onConfirm,
  onClose,
}: RecordChooserProps): ReactNode {
  const session = useSession();
  // The owner can arrive with another profile's record, which must be listed to be unticked.
  const hasForeignRecord = initialRecordIds.some(
    (id) => findSummary(session, id)?.profileId !== session.profileId,
  );
  const summaries = useSummaries(hasForeignRecord ? 'family' : 'profile');
  const [recordIds, setRecordIds] = useState(() =>
    initialRecordIds.filter((id) => {
      const summary = findSummary(session, id);
      return summary && summary.deletedAt === undefined;
    }),
  );
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const readableSummaries = useMemo(
    () => summaries.filter(({ isUnreadable }) => !isUnreadable),
    [summaries],
  );
  const sortedSummaries = useSortedSummaries(readableSummaries);
  const { data: matches = [], isPending } = useComputation(
    useCallback(
      () => searchRecordsInSteps(sortedSummaries ?? [], { query }),
      [sortedSummaries, query],
    ),
  );
  const isLoading = !sortedSummaries || isPending;

  function toggleRecord(recordId: string): void {
    setRecordIds((ids) =>
      ids.includes(recordId) ? ids.filter((id) => id !== recordId) : [...ids, recordId],
    );
  }

  return (
    <FormScreen
      title={recordIds.length === 0 ? 'Choose records' : `${recordIds.length} selected`}
      onClose={onClose}
      saveLabel="Next"
      isSaveDisabled={recordIds.length === 0}
      onSave={() => onConfirm(recordIds)}
      list={
        <CardList
          items={matches}
          getKey={({ id }) => id}
          renderRow={(summary) => {
            const isChecked = recordIds.includes(summary.id);
            return (
              <RecordRow
                summary={summary}
                isAmountHidden
                role="checkbox"
                aria-checked={isChecked}
                trailing={<ChoiceMark role="checkbox" isChecked={isChecked} />}
                onPress={() => toggleRecord(summary.id)}
              />
            );
          }}
          empty={
            isLoading ? <Skeleton /> : <NoRecordsState isVaultEmpty={summaries.length === 0} />
          }
        />
      }
    >
      <SearchField label="Search records" value={text} onChangeText={setText} />
    </FormScreen>
  );
}
