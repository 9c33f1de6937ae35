import { createContext, type ReactNode } from 'react';

import { SIZES, SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { SharedEdge } from './SharedEdge';

/** The height of what floats over the bottom of the screen. */
export const BottomClearanceContext = createContext(0);

/** Fits the templates inside it above the floating tab bar, or beside the sidebar. */
export function TabBarClearance({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  const clearance = isWide ? 0 : SIZES.tabBar + SPACING.sm;
  return (
    <BottomClearanceContext value={clearance}>
      <SharedEdge edge={isWide ? 'left' : null}>{children}</SharedEdge>
    </BottomClearanceContext>
  );
}
