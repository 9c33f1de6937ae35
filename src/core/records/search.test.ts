import { listTags, searchRecords, sortByTitle } from './search';
import { createSummary } from './testing/createSummary';

const SUMMARIES = [
  createSummary('Mortgage', {
    category: 'loan',
    searchText: 'mortgage credit agricole 4242',
    tags: ['Home', 'Joint'],
  }),
  createSummary('Store credit', { kind: 'Savings', tags: ['joint'] }),
  createSummary('Crédit Agricole'),
  createSummary('Old credit card', { deletedAt: 1, tags: ['Old'] }),
];

test.each([
  [
    'ranks title prefixes, then titles, then fields',
    { query: 'CRÉD' },
    ['Crédit Agricole', 'Store credit', 'Mortgage'],
  ],
  ['requires every word, in any order', { query: ' 4242  agricole' }, ['Mortgage']],
  [
    'lists everything outside Trash for a blank query',
    { query: ' ' },
    ['Mortgage', 'Store credit', 'Crédit Agricole'],
  ],
  ['treats punctuation as text', { query: '.*' }, []],
  ['filters by category', { query: 'credit', category: 'loan' }, ['Mortgage']],
  ['filters by kind', { kind: 'Savings' }, ['Store credit']],
  ['matches a tag in any case', { tags: ['JOINT'] }, ['Mortgage', 'Store credit']],
  ['requires every tag', { tags: ['Joint', 'Home'] }, ['Mortgage']],
])('%s', (_description, filter, expectedTitles) => {
  expect(searchRecords(SUMMARIES, filter).map(({ title }) => title)).toEqual(expectedTitles);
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

test('lists the tags outside Trash, most used first', () => {
  expect(listTags(SUMMARIES)).toEqual([
    { tag: 'Joint', count: 2 },
    { tag: 'Home', count: 1 },
  ]);
});
