import { openProfile } from '../core/profiles/openProfile';
import { listProfiles } from '../core/profiles/profile';
import { endSession, type Session } from '../core/profiles/session';
import { watchShares } from '../core/sharing/watchShares';
import { readDeviceSettings } from '../core/vault/deviceSettings';
import { getCurrentKitId, readPendingKit } from '../core/vault/emergencyKit';
import { lockVault, type Vault } from '../core/vault/vault';
import { inspectVault } from '../core/vault/vaultStatus';
import { finishAuthentication } from './authentication';
import { setDeviceSettings } from './deviceSettingsSlice';
import { setBiometricPromptDue, setReadOnly, setStatus } from './sessionSlice';
import type { AppThunk } from './store';

function loadStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(setReadOnly(services.device.isCompromised()));
      const status = await inspectVault(services);
      dispatch(setDeviceSettings(await readDeviceSettings(services.settingsStore)));
      dispatch(setStatus(status));
    } catch {
      dispatch(setStatus({ state: 'failed' }));
    }
  };
}

/** Unmounts every screen at once, and resolves when their unsaved work is stored. */
function closeScreens(): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { beforeCloseTasks, services }) => {
    const tasks = [...beforeCloseTasks].map((runTask) => runTask());
    dispatch(finishAuthentication(false));
    dispatch(setStatus({ state: 'loading' }));
    return Promise.allSettled([...tasks, services.clipboard.clearSensitiveText()]);
  };
}

/** Locks the vault, if one is unlocked, and leaves the cover showing. */
export function stopApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    runtime.stopWatchingVault?.();
    runtime.stopWatchingVault = null;
    const { vault } = runtime;
    if (!vault) return;
    await dispatch(closeScreens());
    // lockVault zeroes the keys even when closing the database fails.
    await lockVault(vault).catch(() => undefined);
  };
}

/** Locks and shows what is on the device now. It also starts the app, and follows a wipe. */
export function lockApp({ promptsBiometrics = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(setBiometricPromptDue(promptsBiometrics));
    await dispatch(stopApp());
    await dispatch(loadStatus());
  };
}

function watchVault(vault: Vault): AppThunk {
  return (dispatch, getState, runtime) => {
    runtime.stopWatchingVault?.();
    const removeChangeListener = vault.changeFeed.addListener(({ collection }) => {
      const { status } = getState().session;
      if (collection !== 'profile' || status.state !== 'open') return;
      const wasDeleted = !listProfiles(vault).some(({ id }) => id === status.profileId);
      if (wasDeleted) void dispatch(leaveProfile());
    });
    // Not a session effect: received shares must also expire while the profile picker shows.
    const stopWatchingShares = watchShares(vault);
    runtime.stopWatchingVault = () => {
      stopWatchingShares();
      removeChangeListener();
      runtime.autoLock.stopWatching();
    };
    runtime.autoLock.startWatching(
      () => getState().deviceSettings.autoLockSeconds * 1000,
      () => void dispatch(lockApp({ promptsBiometrics: true })),
    );
  };
}

/** Shows an open profile, whether it was just created, unlocked, restored or switched to. */
export function enterSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const { vault, profileId } = session;
    const isKitSetupPending = (await readPendingKit(session))?.kitId === getCurrentKitId(vault);
    runtime.vault = vault;
    runtime.session = session;
    dispatch(setStatus({ state: 'open', profileId, isKitSetupPending }));
    dispatch(watchVault(vault));
  };
}

/** Shows the profile picker, which is skipped while there is one profile without a PIN. */
export function enterVault(vault: Vault): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const [profile, ...otherProfiles] = listProfiles(vault);
    if (profile && !profile.hasPin && otherProfiles.length === 0) {
      try {
        const result = await openProfile(vault, profile.id);
        if (result.status === 'opened') return await dispatch(enterSession(result.session));
      } catch (error) {
        await lockVault(vault);
        throw error;
      }
    }
    runtime.vault = vault;
    dispatch(setStatus({ state: 'selectingProfile' }));
    dispatch(watchVault(vault));
  };
}

/** Closes the open profile and shows the profile picker. The vault stays unlocked. */
export function leaveProfile(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const { vault } = runtime;
    if (!vault) return;
    await dispatch(closeScreens());
    endSession(vault);
    const wasLockedMeanwhile = runtime.stopWatchingVault === null;
    if (!wasLockedMeanwhile) dispatch(setStatus({ state: 'selectingProfile' }));
  };
}
