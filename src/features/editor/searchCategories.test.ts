import { CATEGORY_IDS } from '../../core/records/categories';
import { searchCategories } from './searchCategories';

function listMatches(query: string) {
  return searchCategories(query).flatMap(({ categories }) => categories);
}

test('an empty query lists every category', () => {
  expect(listMatches('')).toEqual(CATEGORY_IDS);
});

test.each([
  ['passport', 'idCard'],
  ['MORTGAGE', 'loan'],
  ['password', 'digitalAccount'],
  ['insurance life', 'lifeInsurance'],
])('%p finds %s', (query, expectedCategory) => {
  expect(listMatches(query)).toContain(expectedCategory);
});

test('a group without a match is left out', () => {
  expect(searchCategories('crypto').map(({ name }) => name)).toEqual(['Money']);
});
