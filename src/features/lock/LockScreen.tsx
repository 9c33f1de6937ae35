import type { ReactNode } from 'react';

import { useAppSelector } from '../../state/hooks';
import { PinUnlockScreen } from './PinUnlockScreen';
import { UnopenableVaultScreen } from './UnopenableVaultScreen';

export function LockScreen(): ReactNode {
  const status = useAppSelector((state) => state.session.status);
  switch (status.state) {
    case 'locked':
      return <PinUnlockScreen initialAttemptCount={status.failedAttemptCount} />;
    case 'recoveryRequired':
    case 'newerFormat':
    case 'failed':
      return <UnopenableVaultScreen cause={status.state} />;
    default:
      return null;
  }
}
