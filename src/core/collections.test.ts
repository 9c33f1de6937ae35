import { sortByKeyInSteps } from './collections';
import { runToCompletion, STEP_SIZE } from './computation';

test.each([0, 1, STEP_SIZE, STEP_SIZE * 7])('sorts %i items stably', (length) => {
  const items = Array.from({ length }, (_, index) => ({ index, key: (index * 7919) % 2503 }));

  const sorted = runToCompletion(sortByKeyInSteps(items, ({ key }) => key));

  expect(sorted).toEqual([...items].sort((left, right) => left.key - right.key));
});
