import { sortByTitle } from './search';
import { SORT_BATCH_SIZE, sortInBatches } from './sortInBatches';
import { createSummary } from './testing/createSummary';

// Unordered, with repeated titles, across three batches.
const SUMMARIES = Array.from({ length: SORT_BATCH_SIZE * 2.5 }, (_, index) =>
  createSummary(`${index % 3 ? 'Flat' : 'Écu'} ${(index * 7919) % 1009}`, { id: String(index) }),
);

test('gives the order of sortByTitle', async () => {
  expect(await sortInBatches(SUMMARIES, [], () => false)).toEqual(sortByTitle(SUMMARIES));
});

test('updates a previous result with added and removed summaries', async () => {
  const changed = [
    ...SUMMARIES.slice(10),
    ...['Zoo', 'Flat 500', 'Art'].map((title) => createSummary(title)),
  ];

  const sorted = await sortInBatches(changed, sortByTitle(SUMMARIES), () => false);

  expect(sorted).toEqual(sortByTitle(changed));
});

test('sorts only one batch after a save', async () => {
  const isCancelled = jest.fn(() => false);

  await sortInBatches([...SUMMARIES, createSummary('New')], sortByTitle(SUMMARIES), isCancelled);

  expect(isCancelled).toHaveBeenCalledTimes(1);
});

test('stops when a timer cancels it', async () => {
  let isCancelled = false;
  const sorting = sortInBatches(SUMMARIES, [], () => isCancelled);

  setTimeout(() => (isCancelled = true), 0);

  expect(await sorting).toBeNull();
});
