import { useState, type ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import { Button } from '../../components/Button';
import { useLocale } from '../../components/componentContext';
import { describeError, type MessagesByCode } from '../../components/describeError';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/sheets/Sheet';
import { useExclusiveHandler } from '../../components/useExclusiveHandler';
import { ValidationError } from '../../core/errors';
import { formatDecimal } from '../../core/money/formatMoney';
import { parseAmount } from '../../core/money/parseAmount';
import { describeValidationError } from '../../core/records/validation/messages';

interface AmountSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  label: string;
  /** The stored decimal string that the field starts with. */
  initialAmount: string | null;
  keyboardType: KeyboardTypeOptions;
  /** Shows the amount as it was understood. */
  describeAmount: (amount: string) => string | undefined;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (amount: string) => Promise<void>;
  errorMessages?: MessagesByCode;
  /** The button's label while the field holds `initialAmount`. */
  unchangedLabel?: string;
  trailing?: ReactNode;
  /** Further buttons, under Save. */
  children?: ReactNode;
}

function tryParseAmount(text: string, locale: string): string | null {
  try {
    return parseAmount(text, locale);
  } catch {
    return null;
  }
}

/** Asks for one number. */
export function AmountSheet(props: AmountSheetProps): ReactNode {
  const { onClose, initialAmount, errorMessages = {}, unchangedLabel = 'Save' } = props;
  const locale = useLocale();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const initialText = initialAmount === null ? '' : formatDecimal(initialAmount, locale);
  const text = typedText ?? initialText;
  const amount = tryParseAmount(text, locale);

  function changeText(newText: string | null): void {
    setTypedText(newText);
    setError(undefined);
  }

  if (!props.isOpen && (typedText !== null || error)) changeText(null);

  const saveAmount = useExclusiveHandler(async () => {
    try {
      await props.onSave(parseAmount(text, locale));
      onClose();
    } catch (cause) {
      const isInputError = cause instanceof ValidationError && !(cause.code in errorMessages);
      setError(isInputError ? describeValidationError(cause) : describeError(cause, errorMessages));
    }
  });

  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={onClose}
      title={props.title}
      message={props.message}
      isDismissible={text === initialText}
    >
      <TextField
        isOutlined
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        label={props.label}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={saveAmount}
        keyboardType={props.keyboardType}
        returnKeyType="done"
        error={error}
        hint={amount === null ? undefined : props.describeAmount(amount)}
        trailing={props.trailing}
      />
      <Button label={text === initialText ? unchangedLabel : 'Save'} onPress={saveAmount} />
      {props.children}
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
