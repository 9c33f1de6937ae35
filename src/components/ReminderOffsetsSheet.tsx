import { useState, type ReactNode } from 'react';

import { MAX_REMINDER_OFFSET_DAYS } from '../core/records/validation/assertValidRecord';
import { formatCount } from '../core/text/formatCount';
import { normalizeDigits } from '../core/text/normalizeDigits';
import { Button } from './Button';
import { Chip, ChipRow } from './Chip';
import { TextField } from './fields/TextField';
import { InlineAction } from './InlineAction';
import { Sheet } from './sheets/Sheet';

const SUGGESTED_OFFSETS_DAYS = [0, 1, 3, 7, 14, 30, 60, 90, 180];

interface ReminderOffsetsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  offsetsDays: number[];
  onChange: (offsetsDays: number[]) => void;
}

function sortOffsets(offsetsDays: number[]): number[] {
  return [...new Set(offsetsDays)].sort((left, right) => right - left);
}

function describeOffset(dayCount: number): string {
  return dayCount === 0 ? 'On the day' : `${formatCount(dayCount, 'day')} before`;
}

export function describeOffsets(offsetsDays: readonly number[]): string {
  return offsetsDays.map(describeOffset).join(', ') || 'None';
}

/** Chooses how many days ahead a record's reminders fire. */
export function ReminderOffsetsSheet({
  isOpen,
  onClose,
  title = 'Reminders',
  offsetsDays,
  onChange,
}: ReminderOffsetsSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function toggleOffset(dayCount: number): void {
    const others = offsetsDays.filter((other) => other !== dayCount);
    onChange(offsetsDays.includes(dayCount) ? others : sortOffsets([...others, dayCount]));
  }

  /** Returns false when the typed text is not a valid interval. */
  function addTypedOffset(): boolean {
    const digits = normalizeDigits(text.trim());
    if (!/^\d*$/.test(digits) || Number(digits) > MAX_REMINDER_OFFSET_DAYS) {
      setError(`Enter a number of days from 0 to ${MAX_REMINDER_OFFSET_DAYS}.`);
      return false;
    }
    if (digits !== '') onChange(sortOffsets([...offsetsDays, Number(digits)]));
    setText('');
    return true;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={text === ''}
      title={title}
      message="Kinfolio reminds you at 9:00 on each day that you choose."
    >
      <ChipRow isWrapping>
        {sortOffsets([...SUGGESTED_OFFSETS_DAYS, ...offsetsDays])
          .reverse()
          .map((dayCount) => (
            <Chip
              key={dayCount}
              label={describeOffset(dayCount)}
              isSelected={offsetsDays.includes(dayCount)}
              onPress={() => toggleOffset(dayCount)}
            />
          ))}
      </ChipRow>
      <TextField
        isOutlined
        label="Another number of days"
        keyboardType="number-pad"
        value={text}
        error={error}
        onChangeText={(typedText) => {
          setText(typedText);
          setError(undefined);
        }}
        onSubmitEditing={addTypedOffset}
        trailing={text !== '' && <InlineAction label="Add" onPress={addTypedOffset} />}
      />
      <Button label="Done" onPress={() => addTypedOffset() && onClose()} />
    </Sheet>
  );
}
