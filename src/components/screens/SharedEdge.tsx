import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface SharedEdgeProps {
  /** The side that touches another pane instead of the screen's edge, if any. */
  edge: 'left' | 'right' | null;
  children: ReactNode;
}

/** Removes the safe area inset at `edge`, which a phone in landscape has on both sides. */
export function SharedEdge({ edge, children }: SharedEdgeProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paneInsets = edge ? { ...insets, [edge]: 0 } : insets;
  return <SafeAreaInsetsContext value={paneInsets}>{children}</SafeAreaInsetsContext>;
}
