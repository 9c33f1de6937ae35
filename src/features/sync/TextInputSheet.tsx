import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { describeError } from '../../components/describeError';
import { TextField } from '../../components/fields/TextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { INPUT_MESSAGES } from './syncText';

interface TextInputSheetProps extends Pick<TextInputProps, 'keyboardType' | 'placeholder'> {
  isOpen: boolean;
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  isMono?: boolean;
  confirmLabel: string;
  /** A rejection is shown beside the field. Otherwise the sheet closes. */
  onSubmit: (text: string) => void | Promise<void>;
  onClose: () => void;
}

/** Asks for one line of text, and keeps it when the sheet is dismissed and opened again. */
export function TextInputSheet({
  isOpen,
  title,
  message,
  initialText = '',
  confirmLabel,
  onSubmit,
  onClose,
  ...fieldProps
}: TextInputSheetProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitText(): Promise<void> {
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error, INPUT_MESSAGES));
    }
  }

  return (
    <ConfirmSheet {...{ isOpen, title, message, confirmLabel, onClose }} onConfirm={submitText}>
      <TextField
        {...fieldProps}
        isOutlined
        autoFocus
        returnKeyType="done"
        value={text}
        error={errorMessage}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={() => void submitText()}
      />
    </ConfirmSheet>
  );
}
