import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useHaptics } from './componentContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

interface ChipProps {
  label: string;
  /** Without it the chip is a plain tag. */
  onPress?: PressHandler;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const haptics = useHaptics();
  const color = isSelected ? 'onPrimary' : 'text';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="calloutStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
    </View>
  );
  if (!onPress) return pill;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      style={styles.target}
      onPress={() => {
        haptics.playFeedback('selection');
        return onPress();
      }}
    >
      {pill}
    </Touchable>
  );
}

interface ChipRowProps {
  /** Wraps onto further lines. By default the row scrolls sideways, to the screen's edges. */
  isWrapping?: boolean;
  children: ReactNode;
}

export function ChipRow({ isWrapping, children }: ChipRowProps): ReactNode {
  const styles = useStyles();
  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: 5,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -sizes.screenInset,
    marginVertical: -5,
  },
  scrollerContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: sizes.screenInset },
}));
