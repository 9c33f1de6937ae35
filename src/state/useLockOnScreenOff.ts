import { useEffect } from 'react';

import { useAppDispatch, useServices } from './hooks';
import { lockApp } from './sessionThunks';

/** For a screen outside the vault, where auto-lock is off, while it holds an accepted code. */
export function useLockOnScreenOff(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    return appLifecycle.addScreenOffListener(() => void dispatch(lockApp()));
  }, [appLifecycle, dispatch, isEnabled]);
}
