import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { StatusIcon } from '../../components/IconTile';
import { PendingContent } from '../../components/PendingContent';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { listTimelineUntilInSteps } from '../../core/schedule/timeline';
import type { SlotProps } from '../../state/feature';
import { useAppNavigation } from '../../state/navigation';
import { useLayout } from '../../theme/useLayout';
import { NotificationsBanner } from './NotificationsBanner';
import { TimelineRow } from './TimelineRow';
import { UPCOMING_DAY_COUNT, useTimeline } from './useTimeline';

const MAX_ROW_COUNTS = { narrow: 5, wide: 8 };

export function HomeTimeline({ areAmountsVisible }: SlotProps['HomeTimeline']): ReactNode {
  const navigation = useAppNavigation();
  const { items, today, isPending } = useTimeline(listTimelineUntilInSteps, UPCOMING_DAY_COUNT);
  const maxRowCount = MAX_ROW_COUNTS[useLayout().isWide ? 'wide' : 'narrow'];
  const hiddenCount = items.length - maxRowCount;
  const openReminders = (): void => navigation.navigate('Tabs', { screen: 'Reminders' });

  return (
    <>
      <PendingContent isPending={isPending}>
        <Section
          heading={`Next ${UPCOMING_DAY_COUNT} days`}
          action={{ label: 'See all', onPress: openReminders }}
        >
          {items.slice(0, maxRowCount).map((item) => (
            <TimelineRow
              key={item.id}
              item={item}
              today={today}
              isAmountVisible={areAmountsVisible}
            />
          ))}
          {hiddenCount > 0 && (
            <Row
              title={`${hiddenCount} more`}
              titleColor="textMuted"
              hasChevron
              onPress={openReminders}
            />
          )}
          {items.length === 0 && isPending && <Skeleton rowCount={maxRowCount} />}
          {items.length === 0 && !isPending && (
            <Row
              leading={<StatusIcon icon={CalendarCheck} tone="success" size={36} />}
              title="Nothing is due"
              subtitle="Payments, renewals and expiries show here."
            />
          )}
        </Section>
      </PendingContent>
      {items.length > 0 && <NotificationsBanner />}
    </>
  );
}
