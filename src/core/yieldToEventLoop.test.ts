import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { skipYieldsInBackground, yieldToEventLoop } from './yieldToEventLoop';

const appLifecycle = new FakeAppLifecycle();
skipYieldsInBackground(appLifecycle);

// Fake timers that never advance behave as Android's do in the background.
beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  appLifecycle.setAppState('active');
  jest.useRealTimers();
});

test('a yield in the background needs no timer', async () => {
  appLifecycle.setAppState('background');
  await expect(yieldToEventLoop()).resolves.toBeUndefined();
});

test('a pending yield ends when the app moves to the background', async () => {
  const pendingYield = yieldToEventLoop();
  appLifecycle.setAppState('background');
  await expect(pendingYield).resolves.toBeUndefined();
});

test('a yield waits for a timer again once the app is active', () => {
  appLifecycle.setAppState('background');
  appLifecycle.setAppState('active');
  void yieldToEventLoop();
  expect(jest.getTimerCount()).toBe(1);
});
