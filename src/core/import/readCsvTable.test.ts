import fc from 'fast-check';

import { catchValidationError } from '../../../tests/support/catchValidationError';
import { encodeUtf8 } from '../encoding';
import { ValidationError } from '../errors';
import { assertValidRecord } from '../records/validation/assertValidRecord';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from './limits';
import { IMPORT_ERROR_MESSAGES } from './messages';
import { parseImportFile } from './parseImportFile';
import { readCsvTable, readCsvTableInBatches } from './readCsvTable';

const SHEET =
  'Name,Type,Balance,Due date,Notes\nCafé fund,Savings,"1,200.50",2027-01-31,"a\nb"\nRent,Bill,(900),31/01/2027,\n';

function createRows(rowCount: number) {
  return encodeUtf8(`Name,Balance\n${'A,1\n'.repeat(rowCount)}`);
}

test.each([
  ['an .xlsx file', Buffer.from('PK\x03\x04\x14\0', 'latin1'), 'workbookFile'],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbookFile'],
  ['a KeePass database', Buffer.from('03d9a29a67fb4bb5', 'hex'), 'keePassDatabase'],
  ['a PDF', Buffer.from('%PDF-1.7\n'), 'notCsv'],
  ['JSON', Buffer.from('{\n  "items": []\n}'), 'notCsv'],
  ['Windows-1252', Buffer.from(SHEET, 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from(`\ufeff${SHEET}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 without a byte order mark', Buffer.from(SHEET, 'utf16le'), 'notUtf8'],
  ['an empty file', Buffer.alloc(0), 'noRows'],
  ['a header alone', Buffer.from('Name,Balance\n,\n'), 'noRows'],
  ['a file over the size limit', Buffer.alloc(MAX_IMPORT_BYTES + 1), 'fileTooLarge'],
  ['one row over the row limit', createRows(MAX_IMPORT_ROW_COUNT + 1), 'tooManyRows'],
  ['501 columns', Buffer.from(`${'a,'.repeat(500)}a\n`.repeat(2)), 'tooManyColumns'],
])('refuses %s', (_name, bytes, expectedCode) => {
  expect(catchValidationError(() => readCsvTable(bytes)).code).toBe(expectedCode);
});

test('accepts a file at the row limit', () => {
  expect(readCsvTable(createRows(MAX_IMPORT_ROW_COUNT)).rows).toHaveLength(MAX_IMPORT_ROW_COUNT);
});

test('names the row of an unclosed quote', () => {
  const bytes = encodeUtf8('Name,Balance\nA,1\n"B,2\nC,3');
  expect(catchValidationError(() => readCsvTable(bytes))).toMatchObject({
    code: 'unbalancedQuote',
    details: { rowNumber: 3 },
  });
});

test('numbers rows as a spreadsheet does', () => {
  const { rows } = readCsvTable(encodeUtf8('Name,Notes\n\nA,"x\ny"\nB,z'));
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 4]);
});

describe('a file of several batches', () => {
  const names = Array.from({ length: 8000 }, (_, index) => `Name ${index}`);

  test.each(['\n', '\r\n', '\r'])(
    'keeps every row and its number with the newline %j',
    async (newline) => {
      const lines = ['Name,Notes', ...names.map((name) => `${name},"a\n""b"" c"`)];
      const { rows } = await readCsvTableInBatches(encodeUtf8(lines.join(newline)));
      expect(rows).toEqual(
        names.map((name, index) => ({ rowNumber: index + 2, cells: [name, 'a\n"b" c'] })),
      );
    },
  );

  test('keeps a byte order mark that starts a row, wherever a batch ends', () => {
    const markedNames = names.map((name) => `\ufeff${name}`);
    const { rows } = readCsvTable(encodeUtf8(['Name', ...markedNames].join('\n')));
    expect(rows.map(({ cells }) => cells[0])).toEqual(markedNames);
  });

  test('keeps a cell that is longer than a batch', () => {
    const notes = 'é, "€"\n'.repeat(30_000);
    const text = `Name,Notes\nA,"${notes.replaceAll('"', '""')}"\nB,c`;
    expect(readCsvTable(encodeUtf8(text)).rows.map(({ cells }) => cells)).toEqual([
      ['A', notes],
      ['B', 'c'],
    ]);
  });

  test('names the row of a quote that a later batch never closes', () => {
    const bytes = encodeUtf8(['Name', ...names, '"Open', ...names].join('\n'));
    expect(catchValidationError(() => readCsvTable(bytes)).details).toEqual({
      rowNumber: names.length + 2,
    });
  });

  test('reports progress before it ends', async () => {
    const onProgress = jest.fn();
    await readCsvTableInBatches(createRows(20_000), onProgress);
    const [parsedLength, totalLength] = onProgress.mock.calls[0];
    expect(parsedLength).toBeLessThan(totalLength);
  });
});

test('keeps the first row of a sheet that has no headings', () => {
  const { headers, rows } = readCsvTable(encodeUtf8('Savings,Bank,100\nCar,Vehicle,200'));
  expect(headers).toEqual(['Column 1', 'Column 2', 'Column 3']);
  expect(rows).toHaveLength(2);
});

describe('any input gives valid records or a worded error', () => {
  const parameters = { seed: 9, numRuns: 1000, interruptAfterTimeLimit: 3000 };

  function assertHandled(bytes: Uint8Array) {
    try {
      const { records, skippedRows } = parseImportFile(bytes, 'en-US');
      records.forEach(assertValidRecord);
      expect(records.length + skippedRows.length).toBeGreaterThan(0);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      expect(IMPORT_ERROR_MESSAGES).toHaveProperty(error.code);
    }
  }

  test('random bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 200 }), assertHandled), parameters);
  });

  test.each([
    SHEET,
    'url,username,password,totp,extra,name,grouping,fav\nhttp://sn,,,,"NoteType:Passport\nNumber:1",P,,0',
    'Name,Category,Value,Currency,Due date,Custom fields,Due day,Kinfolio format\nA,Loan,1.5,EUR,2027-01-31,[],31,1',
  ])('mutations of %j', (sample) => {
    const insertion = fc.oneof(
      fc.constantFrom(',', '"', '\n', '\r', ';', '-', '9', '(', '$', '__proto__', 'constructor'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(sample.length), fc.nat(4), insertion), { maxLength: 5 });
    const mutations = edits.map((editList) =>
      editList.reduce(
        (text, [index, length, inserted]) =>
          text.slice(0, index) + inserted + text.slice(index + length),
        sample,
      ),
    );
    fc.assert(fc.property(mutations.map(encodeUtf8), assertHandled), parameters);
  });
});
