import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { DateField } from '../../components/fields/DateField';
import { InputGroup } from '../../components/fields/InputGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useToast } from '../../components/toast/useToast';
import { isCalendarDate } from '../../core/schedule/calendarDate';
import { changeTimelineDate } from '../../core/schedule/payments';
import type { TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useSession } from '../../state/hooks';

interface ChangeDateSheetProps {
  /** Null closes the sheet. */
  item: TimelineItem | null;
  today: CalendarDate;
  onClose: () => void;
}

/** Moves or clears the date of an overdue item that does not recur. */
export function ChangeDateSheet({ item, today, onClose }: ChangeDateSheetProps): ReactNode {
  const session = useSession();
  const { showToast } = useToast();
  const [date, setDate] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeDate(value: string): void {
    setDate(value);
    setErrorMessage(undefined);
  }

  function closeSheet(): void {
    changeDate('');
    onClose();
  }

  async function saveDate(newDate: CalendarDate | null): Promise<void> {
    if (!item) return;
    const target = { recordId: item.summary.id, fieldKey: item.fieldKey };
    try {
      await changeTimelineDate(session, target, newDate);
      closeSheet();
      showToast({
        message: newDate === null ? 'Date cleared' : 'Date changed',
        action: { label: 'Undo', onPress: () => changeTimelineDate(session, target, item.date) },
      });
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  async function saveTypedDate(): Promise<void> {
    if (isCalendarDate(date)) await saveDate(date);
    else setErrorMessage(date === '' ? 'Enter the new date.' : 'That isn’t a date. Check it.');
  }

  return (
    <Sheet
      isOpen={item !== null}
      onClose={closeSheet}
      isDismissible={date === ''}
      title={item?.summary.title ?? ''}
      message="This date has passed. Set the next one, or clear it if it’s dealt with."
    >
      <InputGroup onSubmit={saveTypedDate}>
        <DateField
          isOutlined
          label="New date"
          value={date}
          today={today}
          error={errorMessage}
          onChange={changeDate}
        />
      </InputGroup>
      <Button label="Save date" onPress={saveTypedDate} />
      <Button label="Clear the date" variant="outlined" onPress={() => saveDate(null)} />
      <Button label="Cancel" variant="text" onPress={closeSheet} />
    </Sheet>
  );
}
