import { encodeUtf8 } from './encoding';
import {
  extractScanFields,
  generateTotpCode,
  getNextDueDate,
  parseAmount,
  parseIban,
  parseImportFile,
  parseTotpConfig,
  ValidationError,
} from './index';

test('parseAmount returns a plain decimal', () => {
  expect(parseAmount('-1.234,5', 'de-DE')).toBe('-1234.5');
});

test('parseIban returns upper case without spaces', () => {
  expect(parseIban('de89 3704 0044 0532 0130 00')).toBe('DE89370400440532013000');
});

test('generateTotpCode accepts the result of parseTotpConfig', () => {
  const config = parseTotpConfig('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ');
  expect(generateTotpCode(config, 59_000)).toBe('287082');
});

test('getNextDueDate returns a calendar date', () => {
  const schedule = { dueDate: '2027-02-28', recurrence: 'monthly', anchorDay: 31 };
  expect(getNextDueDate(schedule)).toBe('2027-03-31');
});

test('extractScanFields returns values by field key', () => {
  const fields = extractScanFields(['IBAN DE89 3704 0044 0532 0130 00'], 'bankAccount');
  expect(fields).toMatchObject({ iban: 'DE89370400440532013000' });
});

test('parseImportFile returns records and skipped rows', () => {
  const bytes = encodeUtf8('name,url,username,password\nMail,https://example.com,maya,secret\n');
  expect(parseImportFile(bytes, 'en-US')).toMatchObject({
    records: [{ title: 'Mail' }],
    skippedRows: [],
  });
});

test.each([
  ['parseAmount', () => parseAmount('abc', 'en-US')],
  ['parseIban', () => parseIban('DE00')],
  ['parseTotpConfig', () => parseTotpConfig('!')],
  ['getNextDueDate', () => getNextDueDate({ dueDate: '2027-02-30', recurrence: 'monthly' })],
  ['parseImportFile', () => parseImportFile(new Uint8Array(), 'en-US')],
])('%s throws ValidationError on bad input', (_name, callFunction) => {
  expect(callFunction).toThrow(ValidationError);
});
