import { useCallback } from 'react';

import { useSession } from '../../state/hooks';
import { useVaultValue } from '../../state/vaultHooks';

/** The profile's records outside Trash. Zero for a profile that the session cannot open. */
export function useRecordCount(profileId: string): number {
  const { profileLogs } = useSession();
  const readCount = useCallback(
    () => profileLogs.get(profileId)?.index.getActiveSummaries().length ?? 0,
    [profileLogs, profileId],
  );
  return useVaultValue(readCount, ['record']);
}
