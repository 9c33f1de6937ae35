import { useCallback, useEffect } from 'react';

import { storeRecordCounts } from '../../core/profiles/freeLimits';
import { useBeforeProfileClose, useSession } from '../../state/hooks';
import { useVaultRevision } from '../../state/vaultHooks';

export function RecordCountEffect(): null {
  const session = useSession();
  const revision = useVaultRevision(['record']);
  // A failure keeps the previous counts, and the next change or opening tries again.
  const storeCounts = useCallback(
    () => storeRecordCounts(session).catch(() => undefined),
    [session],
  );
  useBeforeProfileClose(storeCounts);
  useEffect(() => void storeCounts(), [storeCounts, revision]);
  return null;
}
