import { useCallback } from 'react';

import { MAX_PROFILE_PIN_ATTEMPTS, readProfileAttemptCount } from '../../core/profiles/openProfile';
import { useVault } from '../../state/hooks';
import { useQuery } from '../../state/useQuery';
import { useVaultRevision } from '../../state/vaultHooks';

/** The stored count of wrong PINs, which a PIN reset clears. Zero until it is read. */
export function useProfileAttemptCount(profileId: string): number {
  const vault = useVault();
  const loadCount = useCallback(
    () => readProfileAttemptCount(vault, profileId),
    [vault, profileId],
  );
  return useQuery(loadCount, useVaultRevision(['keySlot'])).data ?? 0;
}

export function useIsProfileBlocked(profileId: string): boolean {
  return useProfileAttemptCount(profileId) >= MAX_PROFILE_PIN_ATTEMPTS;
}
