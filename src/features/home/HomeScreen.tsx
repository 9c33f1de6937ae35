import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { Columns, MAX_COLUMNS_WIDTH } from '../../components/screens/Columns';
import { TabScreen } from '../../components/screens/TabScreen';
import { FeatureSlot } from '../../state/feature';
import { useAppSelector } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { usePermission } from '../../state/vaultHooks';
import { useLayout } from '../../theme/useLayout';
import { FirstRecordPrompt } from './FirstRecordPrompt';
import { HiddenNetWorthCard } from './HiddenNetWorthCard';
import { HomeHeader } from './HomeHeader';
import { RevealedOverview } from './RevealedOverview';
import { ScopeSwitch } from './ScopeSwitch';
import { useScopedSummaries } from './useNetWorth';

function EmptyOverview(): ReactNode {
  return (
    <>
      <FirstRecordPrompt />
      <FeatureSlot name="HomeNotices" />
    </>
  );
}

function HiddenOverview(): ReactNode {
  return (
    <Columns
      start={
        <>
          <HiddenNetWorthCard />
          <FeatureSlot name="HomeNotices" />
        </>
      }
      end={<FeatureSlot name="HomeTimeline" areAmountsVisible={false} />}
    />
  );
}

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const summaries = useScopedSummaries();
  const canEdit = usePermission('canEdit');
  const isRevealed = useAppSelector((state) => state.session.isNetWorthRevealed);
  const isEmpty = summaries.length === 0;
  // Large text needs the full width, so the header then sits under the buttons.
  const { isLargeText } = useLayout();
  const header = <HomeHeader isEmpty={isEmpty} />;

  function renderOverview(): ReactNode {
    if (isEmpty) return <EmptyOverview />;
    return isRevealed ? <RevealedOverview summaries={summaries} /> : <HiddenOverview />;
  }

  return (
    <TabScreen
      maxWidth={isEmpty ? undefined : MAX_COLUMNS_WIDTH}
      header={!isLargeText && header}
      actions={
        <>
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
          {canEdit && (
            <IconButton
              icon={Plus}
              label="Add record"
              variant="filled"
              onPress={() => navigation.navigate('NewRecord')}
            />
          )}
        </>
      }
    >
      {isLargeText && header}
      <ScopeSwitch />
      {renderOverview()}
    </TabScreen>
  );
}
