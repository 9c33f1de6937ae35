import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import type { ShareStatus } from '../../core/sharing/sentShares';

const BADGES = {
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  revoked: { label: 'Revoked', tone: 'danger' },
} as const;

export function StatusBadge({ status }: { status: ShareStatus }): ReactNode {
  return <Badge {...BADGES[status]} />;
}
