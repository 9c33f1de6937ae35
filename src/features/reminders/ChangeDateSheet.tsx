import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { DateField } from '../../components/fields/DateField';
import { Sheet } from '../../components/sheets/Sheet';
import { useToast } from '../../components/toast/useToast';
import { isCalendarDate } from '../../core/schedule/calendarDate';
import { changeTimelineDate } from '../../core/schedule/payments';
import type { TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useSession } from '../../state/hooks';

interface ChangeDateProps<Item = TimelineItem> {
  item: Item;
  today: CalendarDate;
  onClose: () => void;
}

function ChangeDateForm({ item, today, onClose }: ChangeDateProps): ReactNode {
  const session = useSession();
  const { showToast } = useToast();
  const [date, setDate] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const target = { recordId: item.summary.id, fieldKey: item.fieldKey };

  function undoChange(): Promise<unknown> {
    return changeTimelineDate(session, target, item.date);
  }

  async function saveDate(newDate: CalendarDate | null): Promise<void> {
    if (newDate !== null && !isCalendarDate(newDate)) return setErrorMessage('Enter the new date.');
    try {
      await changeTimelineDate(session, target, newDate);
      onClose();
      const message = newDate === null ? 'Date cleared' : 'Date changed';
      showToast({ message, action: { label: 'Undo', onPress: undoChange } });
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <>
      <DateField
        isOutlined
        label="New date"
        value={date}
        today={today}
        error={errorMessage}
        onChange={(value) => {
          setDate(value);
          setErrorMessage(undefined);
        }}
      />
      <Button label="Save date" onPress={() => saveDate(date)} />
      <Button label="Clear the date" variant="outlined" onPress={() => saveDate(null)} />
    </>
  );
}

/** Moves or clears the date of an overdue item that does not recur. */
export function ChangeDateSheet({
  item,
  ...props
}: ChangeDateProps<TimelineItem | null>): ReactNode {
  return (
    <Sheet
      isOpen={item !== null}
      onClose={props.onClose}
      title={item?.summary.title ?? ''}
      message="This date has passed. Set the next one, or clear it if it’s dealt with."
    >
      {item && <ChangeDateForm key={item.id} item={item} {...props} />}
    </Sheet>
  );
}
