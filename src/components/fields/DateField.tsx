import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';

import { isCalendarDate } from '../../core/schedule/calendarDate';
import { formatLongDate, formatNumericDate } from '../../core/schedule/formatDate';
import { getDateOrder, parseDate, type DateOrder } from '../../core/schedule/parseDate';
import type { CalendarDate } from '../../core/schedule/types';
import { useTheme } from '../../theme/ThemeProvider';
import { useLocale, useNativeViews } from '../componentContext';
import { describeError } from '../describeError';
import { IconButton } from '../IconButton';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

const PLACEHOLDERS: Record<DateOrder, string> = {
  dmy: 'DD/MM/YYYY',
  mdy: 'MM/DD/YYYY',
  ymd: 'YYYY-MM-DD',
};

/** The widest placeholder, at the default text size. */
const PLACEHOLDER_WIDTH = 116;
/** The screen's insets, the field's padding and the calendar button. */
const RESERVED_WIDTH = 110;

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD, an empty string, or typed text that is not a date, which the form must refuse. */
  value: string;
  onChange: (value: string) => void;
  /** Where the calendar opens while there is no date. */
  today: CalendarDate;
}

function readDate(text: string, order: DateOrder): { value: string; error?: string } {
  if (text.trim() === '') return { value: '' };
  try {
    return { value: parseDate(text, order) };
  } catch (error) {
    const formatMessage = `Enter the date as ${PLACEHOLDERS[order]}.`;
    return {
      value: text,
      error: describeError(error, {
        invalidDate: formatMessage,
        ambiguousDate: formatMessage,
        ambiguousYear: 'Enter all four digits of the year.',
        nonexistentDate: 'That date doesn’t exist. Check the day and month.',
      }),
    };
  }
}

export function DateField({
  value,
  onChange,
  today,
  error,
  hint,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const locale = useLocale();
  const { width } = useWindowDimensions();
  const { colors, colorScheme } = useTheme();
  const { DatePicker } = useNativeViews();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const order = getDateOrder(locale);
  const date = isCalendarDate(value) ? value : null;
  const isTyping = typedText !== null && readDate(typedText, order).value === value;
  const formattedText = date ? formatNumericDate(date, locale) : value;

  function togglePicker(): void {
    Keyboard.dismiss();
    // The iOS calendar opens with today selected, and reports no tap on the selected date.
    if (Platform.OS === 'ios' && !isPickerOpen && value === '') onChange(today);
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View>
      <TextField
        {...fieldProps}
        value={isTyping ? typedText : formattedText}
        placeholder={PLACEHOLDERS[order]}
        maxFontSizeMultiplier={Math.max(1, (width - RESERVED_WIDTH) / PLACEHOLDER_WIDTH)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        error={error ?? (isTyping ? undefined : readDate(value, order).error)}
        hint={isTyping && date ? formatLongDate(date, locale) : hint}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(readDate(text, order).value);
        }}
        onBlur={() => setTypedText(null)}
        trailing={
          <IconButton
            variant="plain"
            icon={Calendar}
            color={isPickerOpen ? 'brand' : 'text'}
            label={`Calendar for ${fieldProps.label}`}
            onPress={togglePicker}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          date={date ?? today}
          colorScheme={colorScheme}
          accentColor={colors.brand}
          onSelect={(selectedDate) => {
            // The inline iOS calendar also reports a change of month or year, so it stays open.
            if (Platform.OS !== 'ios') setIsPickerOpen(false);
            onChange(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
