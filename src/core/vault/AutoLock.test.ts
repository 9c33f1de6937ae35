import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { MINUTE_MS, SECOND_MS } from '../durations';
import { AutoLock } from './AutoLock';

function startAutoLock(delayMs) {
  const clock = new FakeClock({ timeMs: Date.UTC(2027, 0, 11) });
  const appLifecycle = new FakeAppLifecycle();
  const autoLock = new AutoLock({ clock, appLifecycle });
  const lock = jest.fn(() => autoLock.stopWatching());
  autoLock.startWatching(() => delayMs, lock);

  // Only the wall clock moves, as on a sleeping phone whose timers are paused.
  function simulateBackground(durationMs) {
    appLifecycle.setAppState('background');
    clock.setTime(clock.getTimeMs() + durationMs);
    appLifecycle.setAppState('active');
  }
  return { clock, appLifecycle, autoLock, lock, simulateBackground };
}

test.each([
  [MINUTE_MS, MINUTE_MS - 1, 0],
  [MINUTE_MS, MINUTE_MS, 1],
  [15 * MINUTE_MS, 14 * MINUTE_MS, 0],
  [0, 0, 1],
])(
  'with a delay of %d ms, %d ms in the background locks %d times',
  (delayMs, durationMs, count) => {
    const { lock, simulateBackground } = startAutoLock(delayMs);
    simulateBackground(durationMs);
    expect(lock).toHaveBeenCalledTimes(count);
  },
);

test('locks at once when the screen turns off', () => {
  const { appLifecycle, lock } = startAutoLock(15 * MINUTE_MS);
  appLifecycle.turnScreenOff();
  expect(lock).toHaveBeenCalled();
});

test('locks when the wall clock went backwards in the background', () => {
  const { lock, simulateBackground } = startAutoLock(15 * MINUTE_MS);
  simulateBackground(-MINUTE_MS);
  expect(lock).toHaveBeenCalled();
});

test('locks at the next touch when the wall clock went backwards in the foreground', () => {
  const { clock, autoLock, lock } = startAutoLock(MINUTE_MS);
  clock.setTime(clock.getTimeMs() - MINUTE_MS);
  autoLock.recordActivity();
  expect(lock).toHaveBeenCalled();
});

test('a system prompt that only makes the app inactive does not lock', () => {
  const { appLifecycle, lock } = startAutoLock(0);
  appLifecycle.setAppState('inactive');
  appLifecycle.setAppState('active');
  expect(lock).not.toHaveBeenCalled();
});

test.each([
  [20 * SECOND_MS, 0],
  [2 * MINUTE_MS, 1],
])('%d ms in a picker locks %d times with an immediate delay', async (durationMs, count) => {
  const { autoLock, lock, simulateBackground } = startAutoLock(0);
  await autoLock.runExempt(async () => simulateBackground(durationMs));
  expect(lock).toHaveBeenCalledTimes(count);
});

test('a result that arrives just before the app is active again does not lock', async () => {
  const { clock, appLifecycle, autoLock, lock } = startAutoLock(0);
  await autoLock.runExempt(async () => appLifecycle.setAppState('background'));
  clock.advanceTime(100);
  appLifecycle.setAppState('active');
  expect(lock).not.toHaveBeenCalled();
});

test('the exemption ends when the call returns', async () => {
  const { clock, appLifecycle, autoLock, lock } = startAutoLock(0);
  await autoLock.runExempt(async () => appLifecycle.setAppState('background'));
  clock.advanceTime(5 * SECOND_MS);
  expect(lock).toHaveBeenCalled();
});

test('locks after 5 idle minutes in the foreground', () => {
  const { clock, lock } = startAutoLock(MINUTE_MS);
  clock.advanceTime(5 * MINUTE_MS);
  expect(lock).toHaveBeenCalled();
});

test('activity restarts the idle timeout', () => {
  const { clock, autoLock, lock } = startAutoLock(MINUTE_MS);
  clock.advanceTime(4 * MINUTE_MS);
  autoLock.recordActivity();
  clock.advanceTime(4 * MINUTE_MS);
  expect(lock).not.toHaveBeenCalled();
});

test('the first touch after a computer slept past the idle timeout locks', () => {
  const { clock, autoLock, lock } = startAutoLock(MINUTE_MS);
  clock.setTime(clock.getTimeMs() + 5 * MINUTE_MS);
  autoLock.recordActivity();
  expect(lock).toHaveBeenCalled();
});

test('only the most recent target locks', () => {
  const { appLifecycle, autoLock, lock } = startAutoLock(MINUTE_MS);
  const laterLock = jest.fn();
  autoLock.startWatching(() => MINUTE_MS, laterLock);
  appLifecycle.turnScreenOff();
  expect([lock, laterLock].map(({ mock }) => mock.calls.length)).toEqual([0, 1]);
});

test('a target applies again when a later one is removed', () => {
  const { appLifecycle, autoLock, lock } = startAutoLock(MINUTE_MS);
  const removeTarget = autoLock.startWatching(() => MINUTE_MS, jest.fn());
  removeTarget();
  appLifecycle.turnScreenOff();
  expect(lock).toHaveBeenCalled();
});
