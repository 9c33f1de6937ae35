import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';

/** The distance from the window's bottom edge to the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}
