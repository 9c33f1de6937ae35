import { useCallback, useEffect, useRef } from 'react';

import { refreshRatesIfDue } from '../../core/money/rateStore';
import { writeSnapshots } from '../../core/money/snapshots';
import { useAppSelector, useAppState, useBeforeProfileClose, useSession } from '../../state/hooks';
import { useToday } from '../../state/useNow';
import { useConverter } from '../../state/useRates';
import { useVaultRevision } from '../../state/vaultHooks';

/** Keeps the snapshot out of the frames that follow an unlock or a save. */
const SNAPSHOT_DELAY_MS = 2000;

function useRateRefresh(): void {
  const { vault } = useSession();
  const { isRateRefreshEnabled, rateUrlTemplate } = useAppSelector((state) => state.deviceSettings);
  const isInForeground = useAppState() !== 'background';
  useEffect(() => {
    if (!isRateRefreshEnabled || !isInForeground) return;
    // A failure keeps the stored rates, whose age Home shows.
    refreshRatesIfDue(vault, rateUrlTemplate).catch(() => undefined);
  }, [vault, isRateRefreshEnabled, rateUrlTemplate, isInForeground]);
}

function useSnapshots(): void {
  const session = useSession();
  const converter = useConverter();
  const recordRevision = useVaultRevision(['record']);
  const today = useToday();
  const isPendingRef = useRef(false);

  const flushSnapshots = useCallback(async () => {
    if (!isPendingRef.current) return;
    isPendingRef.current = false;
    // After a failure the trend repeats the day before, until the next change or unlock.
    await writeSnapshots(session).catch(() => undefined);
  }, [session]);

  useEffect(() => {
    isPendingRef.current = true;
    return session.vault.services.clock.startTimer(() => void flushSnapshots(), SNAPSHOT_DELAY_MS);
  }, [session, flushSnapshots, converter, recordRevision, today]);
  useBeforeProfileClose(flushSnapshots);
}

export function MoneyEffects(): null {
  useRateRefresh();
  useSnapshots();
  return null;
}
