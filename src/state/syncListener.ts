import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { applyDeferredChanges } from '../core/sync/applyDeferredChanges';
import { SyncEngine } from '../core/sync/SyncEngine';
import { getFailureCode, type SyncStatusListener } from '../core/sync/syncStatus';
import type { Runtime } from './runtime';
import { setStatus } from './sessionSlice';
import { updateSyncState } from './syncSlice';

/**
 * Runs automatic sync while the vault is unlocked. That includes the profile picker, where a device
 * whose profile is blocked must be able to receive the owner's PIN reset.
 */
export function createSyncListener(runtime: Runtime): Middleware {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    actionCreator: setStatus,
    async effect({ payload: { state } }, { dispatch }) {
      const reportStatus: SyncStatusListener = (changes) => dispatch(updateSyncState(changes));
      const vault = state === 'open' || state === 'selectingProfile' ? runtime.vault : null;
      if (runtime.syncEngine?.vault !== vault) {
        void runtime.syncEngine?.stop();
        runtime.syncEngine = vault && new SyncEngine(vault, reportStatus);
      } else if (vault?.session) {
        await applyDeferredChanges(vault.session).catch((error: unknown) =>
          reportStatus({ failureCode: getFailureCode(error) }),
        );
      }
    },
  });
  return middleware;
}
