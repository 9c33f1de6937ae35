import fc from 'fast-check';

import { createFileNameAllocator } from './fileNames';

test.each([
  ['Will.pdf', 'Will.pdf'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['C:\\Users\\a.txt', 'C__Users_a.txt'],
  ['..', 'attachment'],
  ['NUL.txt', '_NUL.txt'],
  ['line\nbreak.txt', 'line_break.txt'],
  ['invoice\u202efdp.exe', 'invoicefdp.exe'],
  ['वसीयत.pdf', 'वसीयत.pdf'],
])('%j becomes %j', (name, expectedFileName) => {
  expect(createFileNameAllocator()(name)).toBe(expectedFileName);
});

test('names that differ only in case get different file names', () => {
  const allocateFileName = createFileNameAllocator();

  const fileNames = ['scan.pdf', 'SCAN.PDF', 'scan.pdf'].map(allocateFileName);

  expect(fileNames).toEqual(['scan.pdf', 'SCAN (2).PDF', 'scan (3).pdf']);
});

test('any text becomes one visible path segment of at most 255 bytes', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
    (name) => {
      const fileName = createFileNameAllocator()(name);

      expect(fileName).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    },
  );
  fc.assert(property, { seed: 1 });
});
