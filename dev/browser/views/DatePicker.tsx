import { type ReactElement, useState } from 'react';

import type { DatePickerProps } from '../../../src/core/services/nativeViewProps';

/** A date input changes on each keystroke, so a button commits its value. */
export function DatePicker({
  date,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  const [typedDate, setTypedDate] = useState(date);
  return (
    <form
      className="date-picker"
      style={{ colorScheme, color: accentColor }}
      onSubmit={(event) => {
        event.preventDefault();
        onSelect(typedDate);
      }}
    >
      <input
        type="date"
        aria-label="Calendar date"
        required
        max="9999-12-31"
        value={typedDate}
        onChange={(event) => setTypedDate(event.target.value)}
      />
      <button>Set date</button>
    </form>
  );
}
