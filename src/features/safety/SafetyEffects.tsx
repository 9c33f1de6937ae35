import { useEffect } from 'react';

import { initializeAcknowledgedKit } from '../../core/kit/kitAcknowledgement';
import { useVault } from '../../state/hooks';

export function SafetyEffects(): null {
  const vault = useVault();
  useEffect(() => {
    // After a failure, such as a lock or a full disk, the next session runs it again.
    initializeAcknowledgedKit(vault).catch(() => undefined);
  }, [vault]);
  return null;
}
