import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface FieldProps extends FieldMessageProps {
  label: string;
  /** A standalone field with its own border. By default a field is a row of a `Card`. */
  isOutlined?: boolean;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  /** Buttons at the end. */
  trailing?: ReactNode;
  /** Extends the touch target of an input to its label and padding. */
  onPressBackground?: () => void;
  children: ReactNode;
}

/** The label, value and message layout of every field. */
export function FieldFrame({
  label,
  error,
  hint,
  isOutlined,
  isFocused,
  trailing,
  onPressBackground,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const validLabelColor: ColorName = isFocused ? 'brand' : 'textMuted';
  const content = (
    <>
      <Text variant="label" color={error ? 'danger' : validLabelColor}>
        {label}
      </Text>
      {children}
    </>
  );

  return (
    <View
      style={[
        isOutlined && styles.outlined,
        isOutlined && isFocused && styles.focused,
        Boolean(error) && styles.invalid,
      ]}
    >
      <View style={styles.row}>
        {onPressBackground ? (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onPressBackground}
            style={styles.main}
          >
            {content}
          </Pressable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error || hint ? (
        <View style={styles.message}>
          <FieldMessage error={error} hint={hint} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  outlined: {
    borderRadius: radii.banner,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.row,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingEnd: sizes.cardPadding },
  message: { marginTop: -6, paddingHorizontal: sizes.cardPadding, paddingBottom: 10 },
}));
