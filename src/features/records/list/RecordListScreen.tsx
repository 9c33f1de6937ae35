import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { CATEGORY_APPEARANCES } from '../../../components/CategoryIcon';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import type { CategoryId } from '../../../core/records/categories';
import { getTemplate } from '../../../core/records/templates';
import { formatCount } from '../../../core/text/formatCount';
import { lowercaseName } from '../../../core/text/lowercaseName';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { usePermission } from '../../../state/vaultHooks';
import { EMPTY_FILTER, ListFilters } from './ListFilters';
import { NoMatches } from './NoMatches';
import { RecordResults } from './RecordResults';
import { useCategoryRecords } from './useCategoryRecords';

export function RecordListView({
  category,
  onBack,
}: {
  category: CategoryId;
  onBack: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  const { singularName, pluralName, titlePlaceholder } = getTemplate(category);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { summaries, matches, isPending } = useCategoryRecords(category, useDeferredValue(filter));
  const hasRecords = summaries.length > 0;
  const countText = formatCount(summaries.length, 'record');
  const subtitle =
    matches.length < summaries.length
      ? `${formatCount(matches.length, 'match', 'matches')} in ${countText}`
      : countText;
  const openEditor = (): void => navigation.navigate('RecordEditor', { category });

  const empty = hasRecords ? (
    <NoMatches onClear={() => setFilter(EMPTY_FILTER)} />
  ) : (
    <EmptyState
      icon={CATEGORY_APPEARANCES[category].icon}
      title="Nothing here yet"
      message={
        canEdit
          ? `Add a record such as “${titlePlaceholder}”, so that your family can find it when it matters.`
          : 'This profile has no records in this category.'
      }
      action={
        canEdit ? { label: `Add ${lowercaseName(singularName)}`, onPress: openEditor } : undefined
      }
    />
  );

  return (
    <RecordResults
      title={pluralName}
      subtitle={hasRecords ? subtitle : undefined}
      backLabel="Records"
      onBack={onBack}
      action={
        canEdit && (
          <IconButton icon={Plus} label="Add a record" variant="filled" onPress={openEditor} />
        )
      }
      summaries={matches}
      isPending={isPending}
      empty={empty}
    >
      {hasRecords && (
        <ListFilters
          category={category}
          summaries={summaries}
          filter={filter}
          onChange={setFilter}
        />
      )}
    </RecordResults>
  );
}

export function RecordListScreen({ route }: ScreenProps<'RecordList'>): ReactNode {
  const navigation = useAppNavigation();
  const { category } = route.params;
  return <RecordListView key={category} category={category} onBack={navigation.goBack} />;
}
