import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No records match"
      message="Try fewer words, or the last 4 digits of a number. Passwords and other hidden details are never searched."
      action={{ label: 'Start over', onPress: onClear }}
      actionVariant="tonal"
    />
  );
}
