import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useLocale } from '../../components/componentContext';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { CardList } from '../../components/screens/CardList';
import { TabScreen } from '../../components/screens/TabScreen';
import { formatMoney } from '../../core/money/formatMoney';
import { addDays } from '../../core/schedule/calendarDate';
import { formatMonthYear } from '../../core/schedule/formatDate';
import { sumAmountsDue } from '../../core/schedule/sumAmountsDue';
import { listTimeline, type TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useAppNavigation } from '../../state/navigation';
import { useConverter } from '../../state/useRates';
import { usePermission } from '../../state/vaultHooks';
import { ChangeDateSheet } from './ChangeDateSheet';
import { NotificationsBanner } from './NotificationsBanner';
import { TimelineRow } from './TimelineRow';
import { usePaymentActions } from './usePaymentActions';
import { UPCOMING_DAY_COUNT, useTimeline } from './useTimeline';

const PROJECTION_DAY_COUNT = 60;

function useAmountDueCaption(items: readonly TimelineItem[], today: CalendarDate): string {
  const converter = useConverter();
  const locale = useLocale();
  return useMemo(() => {
    const endDate = addDays(today, UPCOMING_DAY_COUNT);
    const upcomingItems = items.filter(({ date }) => date >= today && date <= endDate);
    const due = converter && sumAmountsDue(upcomingItems, converter);
    if (!due || due.total.eq(0)) return 'Payments, renewals and expiries';
    const amount = formatMoney(due.total, converter.currency, locale);
    const caption = `${amount} due in the next ${UPCOMING_DAY_COUNT} days`;
    return due.isComplete ? caption : `${caption}, plus amounts without an exchange rate`;
  }, [items, today, converter, locale]);
}

export function RemindersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const canEdit = usePermission('canEdit');
  const { items, today } = useTimeline(listTimeline, PROJECTION_DAY_COUNT);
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
        subtitle={caption}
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
              <EmptyState
                icon={Bell}
                title="Nothing to remind you of"
                message="Give a record a due, renewal or expiry date and it shows here."
                action={canEdit ? { label: 'Add a bill', onPress: addBill } : undefined}
              />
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
