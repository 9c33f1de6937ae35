import type { RestorePlan } from '../core/backup/restore/prepareRestore';
import { restoreBackup } from '../core/backup/restore/restoreBackup';
import type { RecoveryPins } from '../core/vault/recoverVault';
import type { Vault } from '../core/vault/vault';
import type { ProgressListener } from '../core/progress';
import { setRestoreToastDue } from './backupSlice';
import { disableBiometricUnlock } from './deviceSettingsSlice';
import { setPendingRoute } from './sessionSlice';
import { lockApp } from './sessionThunks';
import type { AppThunk } from './store';
import { unlockApp } from './unlockThunks';

/** Restores `plan` and shows the restored vault. `pins` are null after the vault PIN. */
export function restoreAndEnterVault(
  plan: RestorePlan,
  pins: RecoveryPins | null,
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    async function restoreVault(): Promise<Vault> {
      const { vault } = await restoreBackup(services, plan, pins, onProgress);
      // The stored biometric key belongs to the old PIN. If it stays, unlocking discards it.
      if (pins) await dispatch(disableBiometricUnlock()).catch(() => undefined);
      return vault;
    }

    const isShown = await dispatch(unlockApp(restoreVault)).catch(async (error: unknown) => {
      // A failure at the switch itself leaves the previous vault whole, but locked.
      if (plan.session?.vault.session === null) await dispatch(lockApp());
      throw error;
    });
    if (!isShown) return;
    if (pins && !plan.replacingKitId) {
      dispatch(setPendingRoute({ name: 'FamilySummary', params: { isAfterRestore: true } }));
    }
    dispatch(setRestoreToastDue(true));
  };
}
