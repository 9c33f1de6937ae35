import type { ReactNode } from 'react';

import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { Row } from '../Row';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Other names that a search finds it by. */
  aliases?: readonly string[];
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'isDismissible' | 'isFullHeight'> {
  options: readonly Option<Value>[];
  /** Makes the options radio buttons; null checks none. Without it they are a menu of actions. */
  selectedValue?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => unknown;
}

export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function renderOption(option: Option<Value>): ReactNode {
    const key = String(option.value);
    const rowProps = {
      title: option.label,
      subtitle: option.description,
      leading: option.leading,
      onPress: () => {
        sheetProps.onClose();
        return onSelect(option.value);
      },
    };
    return selectedValue === undefined ? (
      <Row key={key} {...rowProps} titleColor={option.isDestructive ? 'danger' : 'text'} />
    ) : (
      <ChoiceRow key={key} {...rowProps} role="radio" isChecked={option.value === selectedValue} />
    );
  }

  return (
    <Sheet {...sheetProps}>
      <Card>{options.map(renderOption)}</Card>
      {children}
    </Sheet>
  );
}
