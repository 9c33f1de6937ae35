import { useState, type ReactNode } from 'react';

import { PickerField } from '../../../components/fields/PickerField';
import { describeOffsets, ReminderOffsetsSheet } from '../../../components/ReminderOffsetsSheet';

interface RemindersFieldProps {
  offsetsDays: number[];
  onChange: (offsetsDays: number[]) => void;
}

export function RemindersField(props: RemindersFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Reminders"
        valueLabel={describeOffsets(props.offsetsDays)}
        onPress={() => setIsOpen(true)}
      />
      <ReminderOffsetsSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
