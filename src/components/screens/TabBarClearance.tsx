import { createContext, type ReactNode } from 'react';

import { SIZES, SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

/** The height of what floats over the bottom of the screen. */
export const BottomClearanceContext = createContext(0);

/** Keeps the content of the templates inside it clear of the floating tab bar. */
export function TabBarClearance({ children }: { children: ReactNode }): ReactNode {
  const clearance = useLayout().isWide ? 0 : SIZES.tabBar + SPACING.sm;
  return <BottomClearanceContext value={clearance}>{children}</BottomClearanceContext>;
}
