import { useCallback } from 'react';

import { useLocale } from '../../../components/componentContext';
import type { Session } from '../../../core/profiles/session';
import { readRecordHistory, type HistoryEntry } from '../../../core/records/history';
import type { Query } from '../../../state/useQuery';
import { useVaultQuery } from '../../../state/vaultHooks';

export function useRecordHistory(recordId: string): Query<HistoryEntry[]> {
  const locale = useLocale();
  const load = useCallback(
    (session: Session) => readRecordHistory(session, recordId, locale),
    [recordId, locale],
  );
  return useVaultQuery(load, ['record']);
}
