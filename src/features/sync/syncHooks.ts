import type { Session } from '../../core/profiles/session';
import { listConflicts, type ReviewableConflict } from '../../core/sync/conflictReview';
import { listPeerDevices, readSyncKey, type PairedDevice } from '../../core/sync/devices';
import { readSyncResults, type LastSync } from '../../core/sync/syncResults';
import type { Query } from '../../state/useQuery';
import { useVaultQuery } from '../../state/vaultHooks';

export interface SyncOverview {
  /** False before the first pairing, and after a restore. */
  isPaired: boolean;
  peerDevices: PairedDevice[];
  /** Newest first. */
  results: LastSync[];
}

async function readSyncOverview({ vault }: Session): Promise<SyncOverview> {
  const syncKey = await readSyncKey(vault);
  syncKey?.fill(0);
  const results = await readSyncResults(vault);
  return { isPaired: syncKey !== null, peerDevices: listPeerDevices(vault), results };
}

export function useSyncOverview(): Query<SyncOverview> {
  return useVaultQuery(readSyncOverview, ['device', 'localSecret']);
}

export function useConflicts(): Query<ReviewableConflict[]> {
  return useVaultQuery(listConflicts, ['record', 'localSecret']);
}
