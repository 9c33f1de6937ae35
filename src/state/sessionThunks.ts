import { SECOND_MS } from '../core/durations';
import { listProfiles } from '../core/profiles/profile';
import { endSession } from '../core/profiles/session';
import type { Services } from '../core/services';
import type { Clock } from '../core/services/clock';
import type { Unsubscribe } from '../core/services/subscription';
import { watchShares } from '../core/sharing/watchShares';
import { readDeviceSettings } from '../core/vault/deviceSettings';
import { lockVault, zeroVaultKeys, type Vault } from '../core/vault/vault';
import { inspectVault } from '../core/vault/vaultStatus';
import { finishAuthentication } from './authentication';
import { setDeviceSettings } from './deviceSettingsSlice';
import { setBiometricPromptDue, setReadOnly, setStatus, type AppStatus } from './sessionSlice';
import type { AppThunk } from './store';

const BEFORE_CLOSE_TIMEOUT_MS = 5_000;
/** A transaction that is still running after this fails with `vaultLocked` and rolls back. */
const QUEUED_WRITE_TIMEOUT_MS = 30_000;

/** Resolves when every promise has settled, or after `timeoutMs`. */
function waitUntilSettled(
  clock: Clock,
  promises: Promise<unknown>[],
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.startTimer(resolve, timeoutMs);
    void Promise.allSettled(promises).then(cancelTimeout).then(resolve);
  });
}

function waitUntilActive({ appLifecycle }: Services): Promise<void> {
  return new Promise((resolve) => {
    const removeListener = appLifecycle.addAppStateListener((state) => {
      if (state !== 'active') return;
      removeListener();
      resolve();
    });
  });
}

/** Reads and shows the vault's status, unless a later `lockApp` call has superseded this one. */
function loadStatus(lockNumber: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const { services } = runtime;
    if (runtime.lockCount !== lockNumber) return;
    const wasActive = services.appLifecycle.getAppState() === 'active';
    let status: AppStatus;
    try {
      dispatch(setReadOnly(services.device.isCompromised()));
      status = await inspectVault(services);
      dispatch(setDeviceSettings(await readDeviceSettings(services.settingsStore)));
    } catch {
      // The iOS keychain refuses every call while the device itself is locked.
      const isActive = services.appLifecycle.getAppState() === 'active';
      if (!isActive) await waitUntilActive(services);
      if (!wasActive || !isActive) return dispatch(loadStatus(lockNumber));
      status = { state: 'failed' };
    }
    if (runtime.lockCount === lockNumber) dispatch(setStatus(status));
  };
}

/** Unmounts every screen at once, and resolves when their unsaved work is stored. */
function closeScreens(): AppThunk<Promise<void>> {
  return (dispatch, getState, runtime) => {
    if (getState().session.status.state === 'loading') return runtime.screensClosed;
    const { clipboard, clock } = runtime.services;
    const tasks = [...runtime.beforeCloseTasks].map((runTask) => runTask());
    if (runtime.stopWatchingVault) tasks.push(clipboard.clearSensitiveText());
    dispatch(finishAuthentication(false));
    dispatch(setStatus({ state: 'loading' }));
    runtime.screensClosed = waitUntilSettled(clock, tasks, BEFORE_CLOSE_TIMEOUT_MS);
    return runtime.screensClosed;
  };
}

/** Locks the vault, if one is unlocked, and leaves the cover showing. */
export function stopApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const { vault, services } = runtime;
    const screensClosed = dispatch(closeScreens());
    runtime.lockCount++;
    runtime.autoLock.stopWatching();
    runtime.stopWatchingVault?.();
    runtime.stopWatchingVault = null;
    await screensClosed;
    if (!vault) return;
    const pendingLock = lockVault(vault).catch(() => undefined);
    await waitUntilSettled(services.clock, [pendingLock], QUEUED_WRITE_TIMEOUT_MS);
    zeroVaultKeys(vault);
    await pendingLock;
  };
}

/** Locks and shows the vault's current status. It also starts the app, and follows a wipe. */
export function lockApp({ promptsBiometrics = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    dispatch(setBiometricPromptDue(promptsBiometrics));
    const pendingStop = dispatch(stopApp());
    const lockNumber = runtime.lockCount;
    await pendingStop;
    await dispatch(loadStatus(lockNumber));
  };
}

/** Calls `onLockDue` when auto-lock applies, unless a later call is also in effect. */
export function startAutoLock(onLockDue: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, getState, { autoLock }) =>
    autoLock.startWatching(() => getState().deviceSettings.autoLockSeconds * SECOND_MS, onLockDue);
}

/** Shows an unlocked vault until auto-lock applies, or until the open profile is deleted. */
export function showVault(vault: Vault, status: AppStatus): AppThunk {
  return (dispatch, getState, runtime) => {
    runtime.vault = vault;
    runtime.session = vault.session ?? runtime.session;
    runtime.stopWatchingVault?.();
    const removeChangeListener = vault.changeFeed.addListener(({ collection }) => {
      const { status: current } = getState().session;
      if (collection !== 'profile' || current.state !== 'open') return;
      const wasDeleted = !listProfiles(vault).some(({ id }) => id === current.profileId);
      if (wasDeleted) void dispatch(leaveProfile());
    });
    // Not a session effect: received shares must also expire while the profile picker shows.
    const stopWatchingShares = watchShares(vault);
    runtime.stopWatchingVault = () => {
      stopWatchingShares();
      removeChangeListener();
    };
    dispatch(setStatus(status));
    dispatch(startAutoLock(() => void dispatch(lockApp({ promptsBiometrics: true }))));
  };
}

/** Closes the open profile and shows the profile picker. The vault stays unlocked. */
export function leaveProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const { vault, lockCount, services } = runtime;
    if (!vault || getState().session.status.state !== 'open') return;
    await dispatch(closeScreens());
    const queuedWrites = vault.database.readSnapshot(() => Promise.resolve());
    await waitUntilSettled(services.clock, [queuedWrites], QUEUED_WRITE_TIMEOUT_MS);
    endSession(vault);
    if (runtime.lockCount === lockCount) dispatch(setStatus({ state: 'selectingProfile' }));
  };
}
