import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS, FLOATING_SHADOW, SIZES, SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useKeyboardHeight } from '../useKeyboardHeight';
import type { ToastOptions } from './useToast';

/** Keeps the toast above the keyboard, the tab bar and a footer button. */
export function ToastPositioner({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const { isLargeText } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  // The library's container already applies the bottom inset on iOS.
  const appliedInset = Platform.OS === 'ios' ? insets.bottom : 0;
  // A footer button grows with its label.
  const footerHeight = SIZES.tabBar + (isLargeText ? SPACING.md : 0);
  const clearance = Math.max(keyboardHeight, Math.max(insets.bottom, SPACING.lg) + footerHeight);
  const width = Math.min(windowWidth - 2 * SIZES.screenInset, SIZES.maxNarrowWidth);

  return (
    <View style={[styles.positioner, { width, marginBottom: clearance - appliedInset }]}>
      {children}
    </View>
  );
}

interface ToastMessageProps extends ToastOptions {
  onHide: () => void;
}

export function ToastMessage({ message, tone, action, onHide }: ToastMessageProps): ReactNode {
  const styles = useStyles();
  const { isTextCramped } = useLayout();
  return (
    <Animated.View
      entering={FadeInDown.duration(DURATIONS_MS.entrance)}
      style={[styles.toast, isTextCramped ? action && styles.stacked : styles.columns]}
    >
      {tone && !isTextCramped && (
        <Icon icon={tone === 'danger' ? CircleAlert : CircleCheck} color="onPrimary" />
      )}
      <Text
        role="alert"
        variant="callout"
        color="onPrimary"
        style={[styles.message, !isTextCramped && styles.messageColumn]}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onHide();
            return action.onPress();
          }}
        >
          <Text variant="action" color="onPrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  positioner: { pointerEvents: 'box-none', paddingBottom: spacing.md },
  toast: {
    minHeight: 48,
    paddingHorizontal: 20,
    borderRadius: 24,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  stacked: { paddingBottom: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { paddingVertical: spacing.md },
  messageColumn: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
