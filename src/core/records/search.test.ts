import fc from 'fast-check';

import { runToCompletion, STEP_SIZE } from '../computation';
import {
  indexSummariesInSteps,
  listTagsInSteps,
  searchRecordsInSteps,
  sortByTitle,
} from './search';
import { createSummary } from './testing/createSummary';

const SUMMARIES = [
  createSummary('Mortgage', {
    searchText: 'mortgage credit agricole 4242',
    tags: ['Home', 'Joint'],
  }),
  createSummary('Store credit', { kind: 'Savings', tags: ['joint'] }),
  createSummary('Crédit Agricole'),
];

function searchRecords(summaries, filter) {
  return runToCompletion(searchRecordsInSteps(summaries, filter));
}

test.each([
  [
    'ranks title prefixes, then titles, then fields',
    { query: 'CRÉD' },
    ['Crédit Agricole', 'Store credit', 'Mortgage'],
  ],
  ['requires every word, in any order', { query: ' 4242  agricole' }, ['Mortgage']],
  [
    'lists everything for a blank query',
    { query: ' ' },
    ['Mortgage', 'Store credit', 'Crédit Agricole'],
  ],
  ['treats punctuation as text', { query: '.*' }, []],
  ['finds no words that are split between two records', { query: '4242 store' }, []],
  ['filters by kind', { kind: 'Savings' }, ['Store credit']],
  ['matches a tag in any case', { tags: ['JOINT'] }, ['Mortgage', 'Store credit']],
  ['requires every tag', { tags: ['Joint', 'Home'] }, ['Mortgage']],
])('%s', (_description, filter, expectedTitles) => {
  expect(searchRecords(SUMMARIES, filter).map(({ title }) => title)).toEqual(expectedTitles);
});

test('finds exactly the records that hold every word, across several blocks', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '東', ' '), maxLength: 6 });
  const summaries = fc
    .sample(text, { seed: 1, numRuns: STEP_SIZE * 2.5 })
    .map((title, index) => createSummary(title, { id: String(index) }));
  const listIds = (items) => items.map(({ id }) => id).sort();

  fc.assert(
    fc.property(text, (query) => {
      const expectedMatches = summaries.filter(({ searchText }) =>
        query.split(' ').every((word) => searchText.includes(word)),
      );
      expect(listIds(searchRecords(summaries, { query }))).toEqual(listIds(expectedMatches));
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('a search of an indexed list reads no search text', () => {
  const getSearchText = jest.fn(() => 'mortgage');
  const summaries = [
    Object.defineProperty(createSummary('Mortgage'), 'searchText', { get: getSearchText }),
  ];
  runToCompletion(indexSummariesInSteps(summaries));
  getSearchText.mockClear();

  expect(searchRecords(summaries, { query: 'mort' })).toHaveLength(1);
  expect(getSearchText).not.toHaveBeenCalled();
});

test('sorts titles by letter and number, ignoring case and accents', () => {
  const summaries = ['Flat 10', 'zoo', 'flat 2', 'Épargne', 'Zoo'].map((title) =>
    createSummary(title),
  );
  expect(sortByTitle(summaries).map(({ title }) => title)).toEqual([
    'Épargne',
    'flat 2',
    'Flat 10',
    'zoo',
    'Zoo',
  ]);
});

test('lists the tags, most used first', () => {
  expect(runToCompletion(listTagsInSteps(SUMMARIES))).toEqual([
    { tag: 'Joint', count: 2 },
    { tag: 'Home', count: 1 },
  ]);
});
