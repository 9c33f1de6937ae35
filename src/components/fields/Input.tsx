import { useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { ActivityContext, InertContext } from '../componentContext';
import { useInputGroup } from './InputGroup';

/** For codes and secrets, which the keyboard must neither correct nor suggest. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

/** Takes an input out of the keyboard's focus order. */
export const INERT_INPUT_PROPS = { editable: false, tabIndex: -1 } satisfies TextInputProps;

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
  variant?: TextVariant;
}

/** A bare themed text input. Autofill is off, so the system never offers to store vault data. */
export function Input({ ref, variant = 'body', style, ...inputProps }: InputProps): ReactNode {
  const styles = useStyles();
  const recordActivity = useContext(ActivityContext);
  const isInert = useContext(InertContext);
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const handleReturn = useInputGroup(inputRef);
  const hasDefaultReturn = !inputProps.multiline && !inputProps.onSubmitEditing;
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...font } = TEXT_STYLES[variant];
  return (
    <TextInput
      ref={inputRef}
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.brand}
      onChange={recordActivity}
      {...(hasDefaultReturn && { submitBehavior: 'submit', onSubmitEditing: handleReturn })}
      {...inputProps}
      {...(isInert && INERT_INPUT_PROPS)}
      style={[styles.input, font, { minHeight: lineHeight }, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: { minWidth: 0, padding: 0, color: colors.text },
}));
