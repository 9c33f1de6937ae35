import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { RecordRow } from '../../../components/RecordRow';
import { CardList } from '../../../components/screens/CardList';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { useAppNavigation } from '../../../state/navigation';
import { useSummaries } from '../../../state/vaultHooks';

export function DamagedRecordsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const summaries = useSummaries();
  const damaged = useMemo(() => summaries.filter(({ isUnreadable }) => isUnreadable), [summaries]);
  return (
    <DetailScreen
      title="Damaged records"
      backLabel="Records"
      onBack={navigation.goBack}
      list={
        <CardList
          items={damaged}
          getKey={({ id }) => id}
          renderRow={(summary) => (
            <RecordRow
              summary={summary}
              subtitle="Open it to repair it"
              hasChevron
              onPress={() => navigation.navigate('RecordDetail', { recordId: summary.id })}
            />
          )}
          empty={
            <EmptyState icon={CircleCheck} tone="success" title="No damaged records are left" />
          }
        />
      }
    />
  );
}
