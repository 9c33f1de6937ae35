import type { ReactNode } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import type { SyncProgress } from '../../core/sync/syncProgress';

export function SyncProgressBar({ progress }: { progress: SyncProgress | null }): ReactNode {
  const fraction = progress ? progress.completedCount / Math.max(progress.totalCount, 1) : 0;
  return <ProgressBar fraction={fraction} accessibilityLabel="Sync progress" />;
}
