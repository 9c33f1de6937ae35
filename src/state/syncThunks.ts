import type { PeerAddress } from '../core/services/transport';
import { getFailureCode } from '../core/sync/syncStatus';
import type { AppThunk } from './store';
import { updateSyncState } from './syncSlice';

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
