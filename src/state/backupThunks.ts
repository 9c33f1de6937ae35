import type { RestorePlan } from '../core/backup/restore/prepareRestore';
import { restoreBackup } from '../core/backup/restore/restoreBackup';
import type { RecoveryPins } from '../core/vault/recoverVault';
import { lockVault } from '../core/vault/vault';
import { findVaultDirectory } from '../core/vault/vaultDirectories';
import type { ProgressListener } from '../core/yieldToEventLoop';
import { setRestoreToastDue } from './backupSlice';
import { disableBiometricUnlock } from './deviceSettingsSlice';
import { setPendingRoute } from './sessionSlice';
import { enterSession, lockApp } from './sessionThunks';
import type { AppThunk } from './store';

/** Restores `plan` and shows the restored vault. `pins` are null after the vault PIN. */
export function restoreAndEnterVault(
  plan: RestorePlan,
  pins: RecoveryPins | null,
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { navigatorKey } = getState().session;
    const previousDirectory = await findVaultDirectory(services.fileSystem);
    const session = await restoreBackup(services, plan, pins, onProgress).catch(
      async (error: unknown) => {
        // A failure at the switch itself leaves a vault that is whole, but locked.
        const hasSwitched = (await findVaultDirectory(services.fileSystem)) !== previousDirectory;
        if (hasSwitched || plan.session?.vault.session === null) await dispatch(lockApp());
        throw error;
      },
    );
    // The stored biometric key belongs to the old PIN. If it stays, unlocking discards it.
    if (pins) await dispatch(disableBiometricUnlock()).catch(() => undefined);

    const wasLockedMeanwhile = getState().session.navigatorKey !== navigatorKey;
    if (wasLockedMeanwhile || services.appLifecycle.getAppState() === 'background') {
      await lockVault(session.vault);
      return dispatch(lockApp());
    }
    if (pins && !plan.replacingKitId) {
      dispatch(setPendingRoute({ name: 'FamilySummary', params: { isAfterRestore: true } }));
    }
    await dispatch(enterSession(session));
    dispatch(setRestoreToastDue(true));
  };
}
