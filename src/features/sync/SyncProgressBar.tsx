import type { ReactNode } from 'react';

import { TaskProgressBar } from '../../components/ProgressBar';
import type { SyncProgress } from '../../core/sync/syncProgress';

export function SyncProgressBar({ progress }: { progress: SyncProgress | null }): ReactNode {
  const fraction = progress ? progress.completedCount / Math.max(progress.totalCount, 1) : 0;
  return <TaskProgressBar fraction={fraction} accessibilityLabel="Sync progress" />;
}
