import { useFocusEffect } from '@react-navigation/native';

import { countVaultRecords } from '../core/profiles/freeLimits';
import { listProfiles } from '../core/profiles/profile';
import type { Session } from '../core/profiles/session';
import type { Query } from './useQuery';
import { useVaultQuery } from './vaultHooks';

export interface PurchaseStatus {
  isUnlocked: boolean;
  recordCount: number;
  profileCount: number;
}

async function loadStatus(session: Session): Promise<PurchaseStatus> {
  const { vault } = session;
  return {
    isUnlocked: await vault.services.entitlements.isUnlocked(),
    recordCount: await countVaultRecords(vault.database, session),
    profileCount: listProfiles(vault).length,
  };
}

/** Also reloads when the screen regains focus, because a purchase changes nothing in the vault. */
export function usePurchaseStatus(): Query<PurchaseStatus> {
  const query = useVaultQuery(loadStatus, ['record', 'profile']);
  useFocusEffect(query.refetch);
  return query;
}
