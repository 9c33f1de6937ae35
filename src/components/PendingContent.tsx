import type { ReactNode } from 'react';
import { View } from 'react-native';

const PENDING_STYLE = { opacity: 0.4 };

/** Dims an earlier result while the current one is being computed, without moving the layout. */
export function PendingContent({
  isPending,
  children,
}: {
  isPending: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View aria-busy={isPending} style={isPending && PENDING_STYLE}>
      {children}
    </View>
  );
}
