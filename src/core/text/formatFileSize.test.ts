import { formatFileSize } from './formatFileSize';

test.each([
  [512, '512 bytes'],
  [2_440_000, '2.4 MB'],
  [999_900, '1 MB'],
  [100_000_000, '100 MB'],
])('shows %d bytes as "%s"', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
