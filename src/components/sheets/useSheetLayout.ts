import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useKeyboardHeight } from '../useKeyboardHeight';

const MIN_TABLET_SIDE = 600;

interface SheetLayout {
  /** False where the sheet touches the screen's edges, because enlarged text needs the room. */
  isDetached: boolean;
  topInset: number;
  bottomInset: number;
  marginHorizontal: number;
  /** Keeps the content above the home bar where the sheet extends under it. */
  paddingBottom: number;
}

export function useSheetLayout(): SheetLayout {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isLargeText } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isDetached = isTablet || !isLargeText;
  const margin = isDetached ? SPACING.sm : 0;
  const bottomInset = Math.max(keyboardHeight, isTablet ? insets.bottom : 0) + margin;
  return {
    isDetached,
    topInset: insets.top + SPACING.xl,
    bottomInset,
    marginHorizontal: Math.max(margin, (width - SIZES.maxNarrowWidth) / 2),
    paddingBottom: Math.max(SPACING.lg, insets.bottom - bottomInset),
  };
}
