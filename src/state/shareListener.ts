import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../core/services/subscription';
import { watchSharesWhileLocked } from '../core/sharing/watchShares';
import type { Runtime } from './runtime';
import { setStatus } from './sessionSlice';

/** Lets received shares expire while the lock screen shows. `showVault` covers an unlocked vault. */
export function createShareListener({ services, openingMutex }: Runtime): Middleware {
  const { middleware, startListening } = createListenerMiddleware();
  let stopWatching: Unsubscribe | null = null;
  startListening({
    actionCreator: setStatus,
    effect({ payload: { state } }) {
      stopWatching?.();
      const isLocked = state === 'locked' || state === 'recoveryRequired';
      stopWatching = isLocked ? watchSharesWhileLocked(services, openingMutex) : null;
    },
  });
  return middleware;
}
