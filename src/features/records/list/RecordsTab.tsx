import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { MAX_COLUMNS_WIDTH } from '../../../components/screens/Columns';
import { TabBarClearance } from '../../../components/screens/TabBarClearance';
import { TabScreen } from '../../../components/screens/TabScreen';
import { forEachInSteps, type Computation } from '../../../core/computation';
import type { CategoryId } from '../../../core/records/categories';
import type { RecordSummary } from '../../../core/records/record';
import { formatCount } from '../../../core/text/formatCount';
import { useAppNavigation } from '../../../state/navigation';
import { useComputation } from '../../../state/useComputation';
import { usePermission, useSummaries } from '../../../state/vaultHooks';
import { useTrashCounts } from '../recordHooks';
import { CategoryGrid } from './CategoryGrid';
import { RecordListView } from './RecordListScreen';

/** From this width the sidebar, a list and a record fit side by side. */
const MIN_THREE_PANE_WIDTH = 1000;

interface RecordCounts {
  counts: Map<CategoryId, number>;
  damagedCount: number;
}

function* countByCategoryInSteps(summaries: readonly RecordSummary[]): Computation<RecordCounts> {
  const counts = new Map<CategoryId, number>();
  let damagedCount = 0;
  yield* forEachInSteps(summaries, ({ category, isUnreadable }) => {
    if (isUnreadable) damagedCount += 1;
    else counts.set(category, (counts.get(category) ?? 0) + 1);
  });
  return { counts, damagedCount };
}

function describeCounts({ counts }: RecordCounts): string {
  const recordCount = [...counts.values()].reduce((sum, count) => sum + count, 0);
  if (recordCount === 0) return 'No records yet';
  return `${formatCount(recordCount, 'record')} in ${formatCount(counts.size, 'category', 'categories')}`;
}

function describeTrash(ownCount: number, otherCount: number): string {
  const parts = [
    ownCount > 0 && formatCount(ownCount, 'record'),
    otherCount > 0 && `${formatCount(otherCount, 'record')} in other profiles`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Empty';
}

function CategoryOverview({ onSelect }: { onSelect: (category: CategoryId) => void }): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  const summaries = useSummaries();
  const { ownCount, otherCount } = useTrashCounts();
  const { data, isPending } = useComputation(
    useCallback(() => countByCategoryInSteps(summaries), [summaries]),
  );
  const damagedCount = data?.damagedCount ?? 0;

  return (
    <TabScreen
      title="Records"
      maxWidth={MAX_COLUMNS_WIDTH}
      subtitle={data && !isPending ? describeCounts(data) : 'Updating…'}
      actions={
        canEdit && (
          <IconButton
            icon={Plus}
            label="Add a record"
            variant="filled"
            onPress={() => navigation.navigate('NewRecord')}
          />
        )
      }
    >
      {damagedCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(damagedCount, 'record is', 'records are')} damaged.`}
          message="The rest of your vault is fine."
          action={{ label: 'Review', onPress: () => navigation.navigate('DamagedRecords') }}
        />
      )}
      <CategoryGrid counts={data?.counts} onSelect={onSelect} />
      <Card>
        {canEdit && (
          <Row
            leading={<IconTile icon={FileInput} accent="gray" />}
            title="Import"
            subtitle="From a spreadsheet or another app"
            hasChevron
            onPress={() => navigation.navigate('Import')}
          />
        )}
        <Row
          leading={<IconTile icon={Trash} accent="gray" />}
          title="Trash"
          subtitle={describeTrash(ownCount, otherCount)}
          hasChevron
          onPress={() => navigation.navigate('Trash')}
        />
      </Card>
    </TabScreen>
  );
}

export function RecordsTab(): ReactNode {
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const [inlineCategory, setInlineCategory] = useState<CategoryId | null>(null);

  function openCategory(category: CategoryId): void {
    if (width >= MIN_THREE_PANE_WIDTH) setInlineCategory(category);
    else navigation.navigate('RecordList', { category });
  }

  if (inlineCategory) {
    return (
      <TabBarClearance>
        <RecordListView category={inlineCategory} onBack={() => setInlineCategory(null)} />
      </TabBarClearance>
    );
  }
  return <CategoryOverview onSelect={openCategory} />;
}
