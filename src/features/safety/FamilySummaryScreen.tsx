import Eye from 'lucide-react-native/icons/eye';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressRow } from '../../components/ProgressRow';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import type { Session } from '../../core/profiles/session';
import type { FamilySummary, SummarySection } from '../../core/summary/familySummary';
import { readFamilySummary } from '../../core/summary/sessionSummary';
import type { SummaryEntry } from '../../core/summary/summaryEntry';
import { formatCount } from '../../core/text/formatCount';
import { authenticateUser } from '../../state/authentication';
import { useAppDispatch, useAppSelector, useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { setNetWorthRevealed } from '../../state/sessionSlice';
import { useProgress } from '../../state/useProgress';
import { usePermission, useVaultQuery } from '../../state/vaultHooks';
import { PrintSummaryButton } from './PrintSummaryButton';
import { SummaryFilter, type SummaryTopic } from './SummaryFilter';
import { SummaryEntryRow, SummaryHeadingRow } from './SummaryRows';

interface SummaryItem {
  section: SummarySection;
  /** Null for the section's heading. */
  entry: SummaryEntry | null;
}

function listItems(summary: FamilySummary, topic: SummaryTopic | null): SummaryItem[] {
  if (summary.every(({ entries }) => entries.length === 0)) return [];
  return summary
    .filter(({ id }) => topic?.sectionIds.includes(id) ?? true)
    .flatMap((section) => [null, ...section.entries].map((entry) => ({ section, entry })));
}

export function FamilySummaryScreen({ route }: ScreenProps<'FamilySummary'>): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { isOwner } = useSession();
  const canEdit = usePermission('canEdit');
  const canExport = usePermission('canExport');
  const isRevealed = useAppSelector((state) => state.session.isNetWorthRevealed);
  const areAmountsVisible = isRevealed || route.params?.isAfterRestore === true;
  const { fraction, runWithProgress } = useProgress();
  const loadSummary = useCallback(
    (session: Session) => runWithProgress((onProgress) => readFamilySummary(session, onProgress)),
    [runWithProgress],
  );
  const query = useVaultQuery(loadSummary, ['record', 'profile']);
  const { summary, unreadableCount = 0 } = query.data ?? {};
  const [topic, setTopic] = useState<SummaryTopic | null>(null);
  const items = useMemo(() => listItems(summary ?? [], topic), [summary, topic]);
  const hasAmounts = useMemo(() => items.some(({ entry }) => entry?.amount), [items]);

  async function revealAmounts(): Promise<boolean> {
    if (areAmountsVisible) return true;
    const isAuthenticated = await dispatch(authenticateUser('show the amounts'));
    if (isAuthenticated) dispatch(setNetWorthRevealed(true));
    return isAuthenticated;
  }

  const addAction = { label: 'Add a record', onPress: () => navigation.navigate('NewRecord') };
  return (
    <DetailScreen
      title="Family summary"
      subtitle={
        isOwner
          ? 'What to do first, for whoever has to step in'
          : 'What to do first, from your own records'
      }
      onBack={navigation.goBack}
      actions={
        canExport &&
        summary &&
        items.length > 0 && <PrintSummaryButton summary={summary} revealAmounts={revealAmounts} />
      }
      list={
        <CardList
          query={query}
          loading={
            <Card>
              <ProgressRow label="Reading the records" fraction={fraction ?? 0} />
            </Card>
          }
          items={items}
          getKey={({ section, entry }) => `${section.title}/${entry?.recordId}`}
          getCardKey={({ section }) => section.title}
          renderRow={({ section, entry }) =>
            entry ? (
              <SummaryEntryRow entry={entry} areAmountsVisible={areAmountsVisible} />
            ) : (
              <SummaryHeadingRow section={section} areAmountsVisible={areAmountsVisible} />
            )
          }
          empty={
            <EmptyState
              icon={ScrollText}
              title="Nothing to summarise yet"
              message="Contacts, the will, policies, accounts and bills appear here as you add them."
              action={canEdit ? addAction : undefined}
            />
          }
        />
      }
    >
      {items.length > 0 && <SummaryFilter topic={topic} onChange={setTopic} />}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={`This leaves out ${formatCount(unreadableCount, 'damaged record')}. A backup may have a good copy.`}
        />
      )}
      {hasAmounts && !areAmountsVisible && (
        <Banner
          tone="brand"
          icon={Eye}
          message="Amounts are hidden."
          action={{ label: 'Show amounts', onPress: async () => void (await revealAmounts()) }}
        />
      )}
    </DetailScreen>
  );
}
