import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { filterInSteps, runInSlices, SlicedRun, STEP_SIZE } from './computation';
import { skipYieldsInBackground } from './yieldToEventLoop';

/** Filters `itemCount` numbers on a clock that advances by `itemDurationMs` for each. */
function createFilter(itemCount: number, itemDurationMs = 1) {
  const services = { clock: new FakeClock({ timeMs: 0 }) };
  const items = Array.from({ length: itemCount }, (_, index) => index);
  const isIncluded = jest.fn(() => {
    services.clock.advanceTime(itemDurationMs);
    return true;
  });
  return { services, items, isIncluded, computation: filterInSteps(items, isIncluded) };
}

const appLifecycle = new FakeAppLifecycle();
skipYieldsInBackground(appLifecycle);

afterEach(() => {
  appLifecycle.setAppState('active');
  jest.useRealTimers();
});

test('a list of one step ends in the first slice, however slow the device', () => {
  const { computation, services, items } = createFilter(STEP_SIZE);
  expect(new SlicedRun(computation, services).result).toEqual(items);
});

test('fast steps share the first slice', () => {
  const { computation, services } = createFilter(STEP_SIZE * 3, 0);
  expect(new SlicedRun(computation, services).isDone).toBe(true);
});

test('a timer runs between slices', async () => {
  const { computation, services, isIncluded } = createFilter(STEP_SIZE * 3);
  let callCountAtTimer;
  setTimeout(() => (callCountAtTimer = isIncluded.mock.calls.length), 0);

  await runInSlices(computation, services);

  expect(callCountAtTimer).toBe(STEP_SIZE);
});

test('a paused run does no more work', async () => {
  const { computation, services, isIncluded } = createFilter(STEP_SIZE * 3);

  await new SlicedRun(computation, services).resume(() => true);

  expect(isIncluded).toHaveBeenCalledTimes(STEP_SIZE);
});

test('a paused run resumes to the whole result', async () => {
  const { computation, services, items } = createFilter(STEP_SIZE * 3);
  const run = new SlicedRun(computation, services);
  await run.resume(() => true);

  await run.resume();

  expect(run.result).toEqual(items);
});

test('a run ends without timers once the app moves to the background', async () => {
  jest.useFakeTimers();
  const { computation, services, items } = createFilter(STEP_SIZE * 3);
  const result = runInSlices(computation, services);

  appLifecycle.setAppState('background');

  expect(await result).toEqual(items);
});
