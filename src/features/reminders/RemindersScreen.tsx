import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useLocale } from '../../components/componentContext';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { CardList } from '../../components/screens/CardList';
import { TabScreen } from '../../components/screens/TabScreen';
import { Skeleton } from '../../components/Skeleton';
import { formatMonthYear } from '../../core/schedule/formatDate';
import { listTimelineInSteps, type TimelineItem } from '../../core/schedule/timeline';
import { useAppNavigation } from '../../state/navigation';
import { usePermission } from '../../state/vaultHooks';
import { ChangeDateSheet } from './ChangeDateSheet';
import { NotificationsBanner } from './NotificationsBanner';
import { TimelineRow } from './TimelineRow';
import { useAmountDueCaption } from './useAmountDueCaption';
import { usePaymentActions } from './usePaymentActions';
import { useTimeline } from './useTimeline';

const PROJECTION_DAY_COUNT = 60;

export function RemindersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const canEdit = usePermission('canEdit');
  const { items, today, isPending } = useTimeline(listTimelineInSteps, PROJECTION_DAY_COUNT);
  const { markOccurrencePaid } = usePaymentActions();
  const [changedItem, setChangedItem] = useState<TimelineItem | null>(null);
  const caption = useAmountDueCaption(items, today);

  function renderControl(item: TimelineItem): ReactNode {
    const { summary, date, isPayable } = item;
    if (!canEdit || date > today || (date === today && !isPayable)) return null;
    const label = isPayable ? 'Mark paid' : 'Change';
    return (
      <Button
        isCompact
        variant="tonal"
        label={label}
        accessibilityLabel={`${label}, ${summary.title}`}
        onPress={() => (isPayable ? markOccurrencePaid(summary.id, date) : setChangedItem(item))}
      />
    );
  }

  const openTimes = (): void => navigation.navigate('ReminderTimes');
  const addBill = (): void => navigation.navigate('RecordEditor', { category: 'bill' });

  return (
    <>
      <TabScreen
        title="Reminders"
        subtitle={isPending || caption === null ? 'Updating…' : caption}
        actions={
          items.length > 0 && (
            <IconButton icon={SlidersHorizontal} label="Reminder times" onPress={openTimes} />
          )
        }
        list={
          <CardList
            items={items}
            getKey={({ id }) => id}
            getSectionLabel={({ date }) =>
              date < today ? 'Overdue' : formatMonthYear(date.slice(0, 7), locale)
            }
            renderRow={(item) => (
              <TimelineRow item={item} today={today} control={renderControl(item)} />
            )}
            empty={
              isPending ? (
                <Skeleton />
              ) : (
                <EmptyState
                  icon={Bell}
                  title="Nothing to remind you of"
                  message="Give a record a due, renewal or expiry date and it shows here."
                  action={canEdit ? { label: 'Add a bill', onPress: addBill } : undefined}
                />
              )
            }
          />
        }
      >
        {items.length > 0 && <NotificationsBanner />}
      </TabScreen>
      <ChangeDateSheet item={changedItem} today={today} onClose={() => setChangedItem(null)} />
    </>
  );
}
