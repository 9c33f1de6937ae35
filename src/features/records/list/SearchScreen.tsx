import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import type { Computation } from '../../../core/computation';
import type { RecordSummary } from '../../../core/records/record';
import {
  indexSummariesInSteps,
  searchRecordsInSteps,
  sortByTitleInSteps,
} from '../../../core/records/search';
import { formatCount } from '../../../core/text/formatCount';
import { useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';
import { useComputation } from '../../../state/useComputation';
import { useProfiles, useSummaries } from '../../../state/vaultHooks';
import { EMPTY_FILTER, type ListFilter } from './ListFilters';
import { NoMatches } from './NoMatches';
import { RecordResults } from './RecordResults';
import { TagChips, useCommonTags } from './TagChips';

/** More matches than this are ranked but not alphabetised, which would delay each keystroke. */
const MAX_SORTED_MATCH_COUNT = 500;

function isFilterActive({ query, tags }: ListFilter): boolean {
  return query.trim() !== '' || tags.length > 0;
}

function* findMatchesInSteps(
  summaries: readonly RecordSummary[],
  filter: ListFilter,
): Computation<readonly RecordSummary[]> {
  if (!isFilterActive(filter)) return [];
  const matches = yield* searchRecordsInSteps(summaries, filter);
  if (matches.length > MAX_SORTED_MATCH_COUNT) return matches;
  return yield* searchRecordsInSteps(yield* sortByTitleInSteps(matches), filter);
}

export function SearchScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { isOwner } = useSession();
  const profiles = useProfiles();
  const [isFamilyScope, setIsFamilyScope] = useState(false);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const summaries = useSummaries(isFamilyScope ? 'family' : 'profile');
  useComputation(useCallback(() => indexSummariesInSteps(summaries), [summaries]));
  const { data: matches = [], isPending } = useComputation(
    useCallback(() => findMatchesInSteps(summaries, deferredFilter), [summaries, deferredFilter]),
  );
  const tags = useCommonTags(summaries);
  const hasScopeChip = isOwner && profiles.length > 1;
  const isActive = isFilterActive(deferredFilter);

  const introduction = (
    <EmptyState
      icon={Search}
      title={summaries.length > 0 ? 'Find any record' : 'Nothing to search yet'}
      message="Search by title, bank, person or tag, or by the last 4 digits of a card or account."
    />
  );

  return (
    <RecordResults
      title="Search"
      subtitle={
        isActive
          ? formatCount(matches.length, 'match', 'matches')
          : formatCount(summaries.length, 'record')
      }
      onBack={navigation.goBack}
      summaries={matches}
      isPending={isPending}
      empty={isActive ? <NoMatches onClear={() => setFilter(EMPTY_FILTER)} /> : introduction}
    >
      <SearchField
        label="Search records"
        autoFocus
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      {(hasScopeChip || tags.length + filter.tags.length > 0) && (
        <ChipRow>
          {hasScopeChip && (
            <Chip
              label="Whole family"
              icon={Users}
              isSelected={isFamilyScope}
              onPress={() => setIsFamilyScope(!isFamilyScope)}
            />
          )}
          <TagChips
            tags={tags}
            selectedTags={filter.tags}
            onChange={(selected) => setFilter({ ...filter, tags: selected })}
          />
        </ChipRow>
      )}
    </RecordResults>
  );
}
