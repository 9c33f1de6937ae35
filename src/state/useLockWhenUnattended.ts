import { useEffect } from 'react';

import { useAppDispatch } from './hooks';
import { lockApp, startAutoLock } from './sessionThunks';

/** Applies auto-lock to a screen outside the vault while it holds an accepted recovery code. */
export function useLockWhenUnattended(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isEnabled) return dispatch(startAutoLock(() => void dispatch(lockApp())));
  }, [dispatch, isEnabled]);
}
