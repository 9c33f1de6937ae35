import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback, useMemo, type ReactNode } from 'react';

import { useLocale } from '../../components/componentContext';
import { EmptyState } from '../../components/EmptyState';
import { PendingContent } from '../../components/PendingContent';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useComputation } from '../../state/useComputation';
import { useConverter } from '../../state/useRates';
import { useProfiles } from '../../state/vaultHooks';
import { BreakdownRow } from './BreakdownRow';
import { BreakdownSummary } from './BreakdownSummary';
import { createBreakdown } from './createBreakdown';
import { listBreakdownItemsInSteps, type BreakdownItem } from './listBreakdownItems';
import { useNetWorth, useScopedSummaries } from './useNetWorth';

export function BreakdownScreen({ route }: ScreenProps<'Breakdown'>): ReactNode {
  const figure = route.params;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const summaries = useScopedSummaries();
  const query = useNetWorth(summaries);
  const converter = useConverter();
  const profiles = useProfiles();
  const isFamilyScope = useAppSelector((state) => state.session.scope === 'family');
  const netWorth = query.data;

  const breakdown = useMemo(
    () => netWorth && createBreakdown(figure, netWorth, locale),
    [figure, netWorth, locale],
  );
  const listItems = useCallback(
    function* () {
      if (!breakdown || !converter) return [];
      return yield* listBreakdownItemsInSteps(summaries, breakdown.sections, converter);
    },
    [summaries, breakdown, converter],
  );
  const { data: items = [], isPending: areItemsPending } = useComputation(listItems);
  const isPending = query.isPending || areItemsPending;

  function renderRow(item: BreakdownItem): ReactNode {
    const profile = isFamilyScope ? profiles.find(({ id }) => id === item.summary.profileId) : null;
    return (
      converter && <BreakdownRow item={item} converter={converter} profileName={profile?.name} />
    );
  }

  return (
    <DetailScreen
      title={breakdown?.title}
      subtitle={isFamilyScope ? 'Whole family' : undefined}
      backLabel="Home"
      onBack={navigation.goBack}
      list={
        <CardList
          query={query}
          items={items}
          getKey={({ key }) => key}
          getSectionLabel={({ sectionLabel }) => sectionLabel}
          renderRow={renderRow}
          empty={
            isPending ? (
              <Skeleton />
            ) : (
              <EmptyState
                icon={Inbox}
                title="No records here"
                message="Records that count towards this figure will be listed here."
              />
            )
          }
        />
      }
    >
      {breakdown && netWorth && (
        <PendingContent isPending={query.isPending}>
          <BreakdownSummary breakdown={breakdown} currency={netWorth.currency} />
        </PendingContent>
      )}
    </DetailScreen>
  );
}
