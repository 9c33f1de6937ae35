import { useState, type ReactNode } from 'react';

import { Row } from '../../components/Row';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';

interface ChoiceSettingRowProps<Value> {
  title: string;
  leading: ReactNode;
  /** Shown above the options. */
  message?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function ChoiceSettingRow<Value>(props: ChoiceSettingRowProps<Value>): ReactNode {
  const { title, leading, message, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        leading={leading}
        title={title}
        trailingSubtext={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={message}
        options={options}
        selectedValue={value}
        onSelect={(newValue) => newValue !== value && onChange(newValue)}
      />
    </>
  );
}
