import { TEST_PIN } from '../../dev/testPin';
import { createTestVault } from '../../tests/support/createTestVault';
import { waitUntil } from '../../tests/support/waitUntil';
import { MINUTE_MS } from '../core/durations';
import { getProfileLog } from '../core/profiles/session';
import { readLocalValue, writeLocalValue } from '../core/storage/localData';
import { DEFAULT_DEVICE_SETTINGS, writeDeviceSettings } from '../core/vault/deviceSettings';
import { writeFailedAttemptCount } from '../core/vault/keystoreItems';
import { storeBiometricKey } from '../core/vault/unlockMethods';
import { unlockWithBiometrics, unlockWithPin, verifyVaultPin } from '../core/vault/unlockVault';
import { yieldToEventLoop } from '../core/yieldToEventLoop';
import { createRuntime } from './runtime';
import { setPendingRoute } from './sessionSlice';
import { leaveProfile, lockApp } from './sessionThunks';
import { createStore } from './store';
import { unlockApp } from './unlockThunks';

const isZeroed = (key) => key.every((byte) => byte === 0);

async function startApp(settings = {}) {
  const { services, vault } = await createTestVault();
  await storeBiometricKey(vault, 'setup');
  await writeDeviceSettings(services.settingsStore, { ...DEFAULT_DEVICE_SETTINGS, ...settings });
  await services.restartProcess();
  const runtime = createRuntime(services);
  const { dispatch, getState } = createStore(runtime);
  await dispatch(lockApp());

  const unlockedVaults = [];
  const submitPin = (beforeResult = () => undefined) =>
    dispatch(
      unlockApp(async () => {
        const result = await unlockWithPin(runtime.services, TEST_PIN);
        unlockedVaults.push(result.vault);
        beforeResult();
        return result.vault;
      }),
    );
  const getStatus = () => getState().session.status.state;
  return { services, runtime, dispatch, getState, getStatus, submitPin, unlockedVaults };
}

async function startUnlockedApp() {
  const app = await startApp();
  await app.submitPin();
  return app;
}

describe('unlocking', () => {
  test('ends locked when the screen turned off meanwhile', async () => {
    const { services, submitPin, getStatus, unlockedVaults } = await startApp();
    await submitPin(() => services.appLifecycle.turnScreenOff());
    expect(getStatus()).toBe('locked');
    expect(isZeroed(unlockedVaults[0].log.key)).toBe(true);
  });

  test('ends locked when the app was suspended past the delay meanwhile', async () => {
    const { services, submitPin, getStatus } = await startApp();
    await submitPin(() => {
      services.appLifecycle.setAppState('background');
      services.clock.setTime(services.clock.getTimeMs() + MINUTE_MS);
      services.appLifecycle.setAppState('active');
    });
    expect(getStatus()).toBe('locked');
  });

  test('twice at once unlocks one vault', async () => {
    const { submitPin, unlockedVaults } = await startApp();
    await Promise.all([submitPin(), submitPin()]);
    expect(unlockedVaults).toHaveLength(1);
  });

  test('stays open when a biometric result arrives before the app is active again', async () => {
    const { services, runtime, dispatch, getStatus } = await startApp({ autoLockSeconds: 0 });
    services.biometrics.answerPrompt = () => {
      services.appLifecycle.setAppState('background');
      return true;
    };
    await dispatch(unlockApp(async () => (await unlockWithBiometrics(runtime.services, '')).vault));
    services.appLifecycle.setAppState('active');
    expect(getStatus()).toBe('open');
  });

  test('zeroes the keys when the profile fails to open', async () => {
    const { services, submitPin, unlockedVaults } = await startApp();
    await expect(submitPin(() => services.faults.failWrite(1))).rejects.toThrow('Injected');
    expect(isZeroed(unlockedVaults[0].log.key)).toBe(true);
  });
});

describe('locking', () => {
  test.each([
    ['a lock', lockApp],
    ['leaving the profile', leaveProfile],
  ])('after %s still waits for unsaved work', async (_name, closeFirst) => {
    const { runtime, dispatch, submitPin } = await startUnlockedApp();
    const { database } = runtime.vault;
    runtime.beforeCloseTasks.add(async () => {
      runtime.beforeCloseTasks.clear();
      await yieldToEventLoop();
      await database.runTransaction((transaction) => writeLocalValue(transaction, 'draft', 'text'));
    });
    await Promise.all([dispatch(closeFirst()), dispatch(lockApp())]);
    await submitPin();
    expect(await readLocalValue(runtime.vault.database, 'draft')).toBe('text');
  });

  test('zeroes the keys when a task never settles', async () => {
    const { services, runtime, dispatch } = await startUnlockedApp();
    runtime.beforeCloseTasks.add(() => new Promise(() => undefined));
    const locking = dispatch(lockApp());
    services.clock.advanceTime(5_000);
    await locking;
    expect(isZeroed(runtime.vault.log.key)).toBe(true);
  });

  test('zeroes the keys when a transaction never settles', async () => {
    const { services, runtime, dispatch } = await startUnlockedApp();
    void runtime.vault.database.runTransaction(() => new Promise(() => undefined));
    void dispatch(lockApp());
    // The timeout for queued writes starts when the one for unsaved work has expired.
    for (const timeoutMs of [5_000, 30_000]) {
      services.clock.advanceTime(timeoutMs);
      await yieldToEventLoop();
    }
    expect(isZeroed(runtime.vault.log.key)).toBe(true);
  });

  test('does not wipe while a right fifth PIN is being checked', async () => {
    const { services, runtime, dispatch, getStatus } = await startUnlockedApp();
    await writeFailedAttemptCount(services, 4);
    const deriveKey = services.crypto.derivePbkdf2Key;
    let locking;
    jest.spyOn(services.crypto, 'derivePbkdf2Key').mockImplementationOnce(async (...inputs) => {
      locking = dispatch(lockApp());
      await Promise.race([locking, new Promise((resolve) => setTimeout(resolve, 500))]);
      return deriveKey(...inputs);
    });
    await verifyVaultPin(runtime.vault, TEST_PIN);
    await locking;
    expect(getStatus()).toBe('locked');
  });

  test('shows the PIN pad when the keystore was unavailable only in the background', async () => {
    const { services, getStatus } = await startUnlockedApp();
    const getItem = jest.spyOn(services.keystore, 'getItem');
    services.keystore.isAvailable = false;
    services.appLifecycle.turnScreenOff();
    await waitUntil(() => getItem.mock.calls.length > 0);
    services.keystore.isAvailable = true;
    services.appLifecycle.setAppState('active');
    await waitUntil(() => getStatus() !== 'loading');
    expect(getStatus()).toBe('locked');
  });

  test('drops the pending route, which another profile could otherwise open', async () => {
    const { dispatch, getState } = await startUnlockedApp();
    dispatch(setPendingRoute({ name: 'FamilySummary' }));
    await dispatch(lockApp());
    expect(getState().session.pendingRoute).toBeNull();
  });
});

test('leaving a profile keeps its key until a long transaction commits', async () => {
  const { services, runtime, dispatch } = await startUnlockedApp();
  const { key } = getProfileLog(runtime.session);
  const transaction = runtime.vault.database.runTransaction(async () => {
    await yieldToEventLoop();
    services.clock.advanceTime(10_000);
    await yieldToEventLoop();
    return isZeroed(key);
  });
  await dispatch(leaveProfile());
  expect(await transaction).toBe(false);
});
