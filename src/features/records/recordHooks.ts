import { useCallback } from 'react';

import { getProfileLog, type Session } from '../../core/profiles/session';
import { findSummary, getRecord } from '../../core/records/readRecords';
import type { RecordSummary, VaultRecord } from '../../core/records/record';
import { useSession } from '../../state/hooks';
import type { Query } from '../../state/useQuery';
import { useVaultQuery, useVaultValue } from '../../state/vaultHooks';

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

export function useTrashedSummaries(): readonly RecordSummary[] {
  const session = useSession();
  const read = useCallback(() => getProfileLog(session).index.getTrashedSummaries(), [session]);
  return useVaultValue(read, ['record']);
}
