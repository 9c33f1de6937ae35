import { useEffect } from 'react';

import { SECOND_MS } from '../core/durations';
import { useAppDispatch, useAppSelector, useServices } from './hooks';
import { lockApp } from './sessionThunks';

/**
 * Locks when the screen turns off, and on returning after the auto-lock delay. It is for a screen
 * outside the vault, where auto-lock is off, while that screen holds an accepted recovery code.
 */
export function useLockWhenUnattended(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock } = useServices();
  const delayMs = useAppSelector((state) => state.deviceSettings.autoLockSeconds) * SECOND_MS;

  useEffect(() => {
    if (!isEnabled) return;
    let backgroundTimeMs: number | null = null;
    const subscriptions = [
      appLifecycle.addScreenOffListener(() => void dispatch(lockApp())),
      appLifecycle.addAppStateListener((state) => {
        if (state === 'background') backgroundTimeMs ??= clock.getTimeMs();
        if (state !== 'active' || backgroundTimeMs === null) return;
        const elapsedMs = clock.getTimeMs() - backgroundTimeMs;
        backgroundTimeMs = null;
        if (elapsedMs < 0 || elapsedMs >= delayMs) void dispatch(lockApp());
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, clock, delayMs, dispatch, isEnabled]);
}
