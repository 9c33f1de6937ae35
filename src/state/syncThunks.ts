import type { Unsubscribe } from '../core/services/subscription';
import type { PeerAddress } from '../core/services/transport';
import { SyncEngine } from '../core/sync/SyncEngine';
import { getFailureCode } from '../core/sync/syncStatus';
import type { Vault } from '../core/vault/vault';
import type { AppThunk } from './store';
import { updateSyncState } from './syncSlice';

/** Runs automatic sync until the returned function is called. */
export function startAutomaticSync(vault: Vault): AppThunk<Unsubscribe> {
  return (dispatch, _getState, runtime) => {
    const engine = new SyncEngine(vault, (changes) => dispatch(updateSyncState(changes)));
    runtime.syncEngine = engine;
    return () => {
      runtime.syncEngine = null;
      void engine.stop();
    };
  };
}

/** Never rejects: a failure goes to `failureCode`. */
export function syncNow(address?: PeerAddress): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const engine = runtime.syncEngine;
    dispatch(updateSyncState({ isManualSyncRunning: true }));
    try {
      await engine?.syncNow(address);
    } catch (error) {
      const wasStopped = runtime.syncEngine !== engine;
      if (!wasStopped) dispatch(updateSyncState({ failureCode: getFailureCode(error) }));
    }
    dispatch(updateSyncState({ isManualSyncRunning: false }));
  };
}
