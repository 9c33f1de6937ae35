import { formatCount } from './formatCount';

test.each([
  [0, '0 records'],
  [1, '1 record'],
  [50_000, '50,000 records'],
])('counts %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'record')).toBe(expected);
});
