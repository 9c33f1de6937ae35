import { useCallback, useMemo } from 'react';

import type { NetWorth } from '../../core/money/computeNetWorth';
import { computeTrend, type TrendPoint } from '../../core/money/computeTrend';
import { readSnapshots } from '../../core/money/snapshots';
import type { Session } from '../../core/profiles/session';
import { listScopeLogs } from '../../core/records/readRecords';
import { useAppSelector } from '../../state/hooks';
import { useToday } from '../../state/useNow';
import type { Query } from '../../state/useQuery';
import { useConverter } from '../../state/useRates';
import { useVaultQuery } from '../../state/vaultHooks';

/** Ends at the live total, so the line never lags behind the figure above it. */
export function useTrend({ total }: NetWorth): Query<TrendPoint[]> {
  const scope = useAppSelector((state) => state.session.scope);
  const today = useToday();
  const converter = useConverter();
  const loadSnapshots = useCallback(
    (session: Session) =>
      Promise.all(
        listScopeLogs(session, scope).map((log) =>
          readSnapshots(session.vault.database, log, today),
        ),
      ),
    [scope, today],
  );
  const query = useVaultQuery(loadSnapshots, ['snapshot', 'profile']);
  const snapshotLists = query.data;
  const data = useMemo(() => {
    if (!snapshotLists || !converter) return undefined;
    return computeTrend(snapshotLists, converter, { date: today, amount: total });
  }, [snapshotLists, converter, today, total]);
  return { ...query, data };
}
