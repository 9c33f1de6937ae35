import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { IconButton } from '../IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, VERBATIM_INPUT_PROPS } from './Input';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput | null>;
  value: string;
  onChangeText: (text: string) => void;
  /** Monospaced and uncorrected, for identifiers. */
  isMono?: boolean;
  /** Masked, with a button that shows it. A multiline input cannot be masked. */
  isSecret?: boolean;
  /** An `InlineAction`, a plain `IconButton` or a `Chip`. */
  trailing?: ReactNode;
}

export function TextField({
  ref,
  label,
  error,
  hint,
  isOutlined,
  isSecret = false,
  isMono = isSecret,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const isMaskable = isSecret && !inputProps.multiline;
  const hasValue = inputProps.value !== '';
  const revealButton = isMaskable && hasValue && (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOff : Eye}
      label={`${isRevealed ? 'Hide' : 'Show'} ${label}`}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isOutlined={isOutlined}
      isFocused={isFocused}
      onPressBackground={() => inputRef.current?.focus()}
      trailing={
        (trailing || revealButton) && (
          <>
            {trailing}
            {revealButton}
          </>
        )
      }
    >
      <Input
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error}
        variant={isMono && hasValue ? 'mono' : 'body'}
        secureTextEntry={isMaskable && !isRevealed}
        {...(isMono || isSecret ? VERBATIM_INPUT_PROPS : undefined)}
        {...inputProps}
        style={inputProps.multiline && styles.multiline}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 64, textAlignVertical: 'top' } });
