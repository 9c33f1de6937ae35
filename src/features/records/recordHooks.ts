import { useCallback } from 'react';

import type { Session } from '../../core/profiles/session';
import {
  findSummary,
  getRecord,
  listScopeLogs,
  type RecordScope,
} from '../../core/records/readRecords';
import type { RecordSummary, VaultRecord } from '../../core/records/record';
import { useSession } from '../../state/hooks';
import type { Query } from '../../state/useQuery';
import { useProfiles, useVaultQuery, useVaultValue } from '../../state/vaultHooks';

export function useRecord(recordId: string): Query<VaultRecord> {
  const load = useCallback((session: Session) => getRecord(session, recordId), [recordId]);
  return useVaultQuery(load, ['record']);
}

/** Undefined once the record has been deleted for good. */
export function useSummary(recordId: string): RecordSummary | undefined {
  const session = useSession();
  const read = useCallback(() => findSummary(session, recordId), [session, recordId]);
  return useVaultValue(read, ['record']);
}

export function useTrashedSummaries(scope: RecordScope): readonly RecordSummary[] {
  const session = useSession();
  const read = useCallback(
    () => listScopeLogs(session, scope).flatMap(({ index }) => index.getTrashedSummaries()),
    [session, scope],
  );
  return useVaultValue(read, ['record']);
}

/** The size of the open profile's Trash, and of the others' that the owner can open. */
export function useTrashCounts(): { ownCount: number; otherCount: number } {
  const ownCount = useTrashedSummaries('profile').length;
  return { ownCount, otherCount: useTrashedSummaries('family').length - ownCount };
}

/** Returns a function that names a record's profile, unless that is the open one. */
export function useOtherProfileName(): (record: { profileId: string }) => string | undefined {
  const session = useSession();
  const otherProfiles = useProfiles().filter(({ id }) => id !== session.profileId);
  return ({ profileId }) => otherProfiles.find(({ id }) => id === profileId)?.name;
}
