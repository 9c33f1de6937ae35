import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { applyDeferredChanges } from '../core/sync/applyDeferredChanges';
import { SyncEngine } from '../core/sync/SyncEngine';
import { getFailureCode, type SyncStatusListener } from '../core/sync/syncStatus';
import type { Runtime } from './runtime';
import { setStatus } from './sessionSlice';
import { updateSyncState } from './syncSlice';

function stopSyncEngine(runtime: Runtime): void {
  void runtime.syncEngine?.stop();
  runtime.syncEngine = null;
}

/** A merge uses the profile keys until it commits, so they must not be zeroed before that. */
async function waitForMerge(runtime: Runtime): Promise<void> {
  stopSyncEngine(runtime);
  await runtime.vault?.database.readSnapshot(() => Promise.resolve());
}

/**
 * Runs automatic sync while the vault is unlocked. That includes the profile picker, where a device
 * whose profile is blocked must be able to receive the owner's PIN reset.
 */
export function createSyncListener(runtime: Runtime): Middleware {
  runtime.beforeCloseTasks.add(() => waitForMerge(runtime));
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    actionCreator: setStatus,
    async effect({ payload: { state } }, { dispatch }) {
      const reportStatus: SyncStatusListener = (changes) => dispatch(updateSyncState(changes));
      const vault = state === 'open' || state === 'selectingProfile' ? runtime.vault : null;
      if (runtime.syncEngine?.vault !== vault) {
        stopSyncEngine(runtime);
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
