import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '../../../core/services/nativeViewProps';

/** Local noon, because a daylight saving transition can skip midnight. */
function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function InlineCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      style={styles.calendar}
      value={parseCalendarDate(props.date)}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onSelect(formatCalendarDate(date))}
    />
  );
}

/** Android refuses to remove a dialog in the background, where auto-lock unmounts its screen. */
function closeDialog(): void {
  DateTimePickerAndroid.dismiss('date').catch(() => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      closeDialog();
    });
  });
}

// The library's Android component reopens its dialog, losing the selection, whenever a callback
// changes identity. The imperative API opens it once.
function CalendarDialog({ date, onSelect, onDismiss }: DatePickerProps): null {
  const reportSelection = useEffectEvent((value: Date) => onSelect(formatCalendarDate(value)));
  const reportDismissal = useEffectEvent(() => onDismiss());
  const getInitialDate = useEffectEvent(() => parseCalendarDate(date));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, value) => reportSelection(value),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    });
    return closeDialog;
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'android' ? CalendarDialog : InlineCalendar;

const styles = StyleSheet.create({
  // The library fixes the view at its intrinsic size, so it does not stretch to its parent's width.
  calendar: { alignSelf: 'center' },
});
