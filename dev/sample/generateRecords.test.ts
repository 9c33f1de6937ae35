import { CATEGORY_IDS } from '../../src/core/records/categories';
import { assertValidRecord } from '../../src/core/records/validation/assertValidRecord';
import { generateRecords } from './generateRecords';

test('generates only valid records', () => {
  expect(() => generateRecords(2000, 1).forEach(assertValidRecord)).not.toThrow();
});

test('covers every category', () => {
  const categories = generateRecords(500, 1).map(({ category }) => category);
  expect(new Set(categories)).toEqual(new Set(CATEGORY_IDS));
});

test('repeats its records for the same seed', () => {
  expect(generateRecords(20, 7)).toEqual(generateRecords(20, 7));
});

test('varies its records with the seed', () => {
  expect(generateRecords(20, 7)).not.toEqual(generateRecords(20, 8));
});
