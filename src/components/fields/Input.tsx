import { useContext, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { ActivityContext } from '../componentContext';

/** For codes and secrets, which the keyboard must neither correct nor suggest. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A bare themed text input. Autofill is off, so the system never offers to store vault data. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactNode {
  const styles = useStyles();
  const recordActivity = useContext(ActivityContext);
  const { colors, colorScheme } = useTheme();
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...font } = TEXT_STYLES[variant];
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.brand}
      onChange={recordActivity}
      {...inputProps}
      style={[styles.input, font, { minHeight: lineHeight }, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: { minWidth: 0, padding: 0, color: colors.text },
}));
