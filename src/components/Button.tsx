import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { OPACITIES } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'text',
  tonal: 'brand',
  text: 'text',
  danger: 'onPrimary',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** The height of a touch target, for headers and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTextCramped } = useLayout();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isTextCramped && styles.cramped,
        styles[variant],
        isDisabled && !isLoading && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && !isTextCramped && <Icon icon={icon} color={color} />}
      <Text variant={isCompact ? 'action' : 'button'} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  cramped: { paddingHorizontal: spacing.md },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tonal: { backgroundColor: colors.brandTint },
  text: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.danger },
  dangerText: { minHeight: sizes.touchTarget },
  disabled: { opacity: OPACITIES.disabled },
  label: { flexShrink: 1 },
}));
