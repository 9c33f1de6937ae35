import { FakeClock } from './FakeClock';

test('fires due timers in order, each at its own time', () => {
  const clock = new FakeClock({ timeMs: 1000 });
  const firedAtMs: number[] = [];
  for (const delayMs of [30, 10, 99])
    clock.startTimer(() => firedAtMs.push(clock.getTimeMs()), delayMs);
  clock.advanceTime(50);
  expect(firedAtMs).toEqual([1010, 1030]);
});

test('does not fire a cancelled timer', () => {
  const clock = new FakeClock();
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 10);
  cancelTimer();
  clock.advanceTime(10);
  expect(callback).not.toHaveBeenCalled();
});

test('keeps monotonic time when the wall clock is set back', () => {
  const clock = new FakeClock({ timeMs: 1000 });
  clock.advanceTime(50);
  clock.setTime(0);
  expect([clock.getTimeMs(), clock.getMonotonicMs()]).toEqual([0, 50]);
});

test('shortens a pending timer by the advanced time while following another clock', () => {
  const baseClock = new FakeClock({ timeMs: 1000 });
  const clock = new FakeClock({ baseClock });
  const callback = jest.fn();
  clock.startTimer(callback, 100);
  clock.advanceTime(60);
  baseClock.advanceTime(40);
  expect(callback).toHaveBeenCalledTimes(1);
});
