import { DAY_MS } from '../../core/durations';
import { systemClock } from './systemClock';

const THIRTY_DAYS_MS = 30 * DAY_MS;

jest.useFakeTimers();

test('waits for a delay that exceeds the limit of setTimeout', () => {
  const callback = jest.fn();
  systemClock.startTimer(callback, THIRTY_DAYS_MS);
  jest.advanceTimersByTime(THIRTY_DAYS_MS - 1);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('cancels a long timer after its first timeout has elapsed', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.startTimer(callback, THIRTY_DAYS_MS);
  jest.advanceTimersByTime(THIRTY_DAYS_MS - 1);
  cancelTimer();
  jest.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});
