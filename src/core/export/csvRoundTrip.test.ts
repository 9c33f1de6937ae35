import fc from 'fast-check';
import Papa from 'papaparse';

import { generateRecords } from '../../../dev/sample/generateRecords';
import { createTestRecordValues, createTestVault } from '../../../tests/support/createTestVault';
import { readAllRecords } from '../../../tests/support/readAllRecords';
import { encodeUtf8 } from '../encoding';
import { importRecords } from '../import/importRecords';
import { parseImportFile } from '../import/parseImportFile';
import type { Session } from '../profiles/session';
import { CATEGORY_IDS } from '../records/categories';
import type { RecordValues } from '../records/record';
import { getRecordValues } from '../records/recordRegisters';
import { getTemplate } from '../records/templates';
import type { FieldType } from '../records/templates/types';
import { RECURRENCES } from '../schedule/types';
import { createCsvFormatter } from './createCsvFormatter';
import { escapeCell, unescapeCell } from './csvFormat';
import { exportCsv } from './exportCsv';

const SPECIAL_CHARACTERS = [...'=+-@\'",; \t\r\n[0\\\ufeff'];
const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SPECIAL_CHARACTERS), minLength: 1 }),
  fc.string({ unit: 'grapheme', minLength: 1 }),
);
const amount = fc.constantFrom('0', '-1234.5', '12.345', '1.234', '0.00000042', '9'.repeat(30));

const STORED_VALUES: Partial<Record<FieldType, fc.Arbitrary<string>>> = {
  amount,
  decimal: amount,
  digits: fc.constant('0042'),
  phone: fc.constant('+44 20 7946 0123'),
  email: fc.constant('asha@example.com'),
  url: fc.constant('https://example.com/?a=1;=2'),
  date: fc.constant('2027-03-04'),
  monthYear: fc.constant('2029-08'),
  iban: fc.constant('GB82WEST12345698765432'),
  bic: fc.constant('NWBKGB2L'),
  ifsc: fc.constant('SBIN0001234'),
  sortCode: fc.constant('010203'),
  bsb: fc.constant('062000'),
  routingNumber: fc.constant('021000021'),
  cardNumber: fc.constant('4111111111111111'),
};

const recordValues = fc.constantFrom(...CATEGORY_IDS).chain((category) =>
  fc
    .record({
      title: text.filter((title) => title.trim() !== ''),
      fields: fc.record(
        Object.fromEntries(
          getTemplate(category).fields.map(({ key, type }) => [key, STORED_VALUES[type] ?? text]),
        ),
        { requiredKeys: [] },
      ),
      customFields: fc.array(
        fc.record({ id: fc.uuid(), label: text, value: text, isSecret: fc.boolean() }),
      ),
      tags: fc.uniqueArray(text, { maxLength: 3 }),
      country: fc.constantFrom(null, 'IN', 'NA'),
      currency: fc.constantFrom('KWD', 'EUR', 'JPY'),
      value: fc.option(amount),
      paymentAmount: fc.option(amount),
      isLiability: fc.boolean(),
      isLiquid: fc.boolean(),
      isInvestment: fc.boolean(),
      recurrence: fc.constantFrom(...RECURRENCES),
      reminderOffsetsDays: fc.uniqueArray(fc.nat(730), { maxLength: 3 }),
      totpSecret: fc.constantFrom(
        null,
        'jbsw y3dp ehpk 3pxp',
        'otpauth://totp/?secret=JBSWY3DPEHPK3PXP&digits=8',
      ),
      schedule: fc.constantFrom({}, { dueDate: '2027-02-28', anchorDay: 31 }),
    })
    .map(({ schedule, ...values }) =>
      createTestRecordValues({ ...values, ...schedule, category } as RecordValues),
    ),
);

function formatCsv(records: RecordValues[]) {
  const categories = new Set(records.map(({ category }) => category));
  const { header, formatRecords } = createCsvFormatter({ categories, includesSecrets: true });
  return header + formatRecords(records);
}

/** The vault's records without their generated ids, in a fixed order. */
async function readComparableRecords(session: Session) {
  const records = await readAllRecords(session, 'profile');
  return records
    .map(getRecordValues)
    .map(({ fields, customFields, ...values }) =>
      JSON.stringify([
        values,
        Object.entries(fields).sort(),
        customFields.map(({ id, ...field }) => field),
      ]),
    )
    .sort();
}

async function assertRoundTrip(records: RecordValues[], locale: string) {
  const [source, target] = [await createTestVault(), await createTestVault()];
  await importRecords(source.session, records);
  await exportCsv(source.session, { scope: 'profile', includesSecrets: true });
  const parsed = parseImportFile(source.services.shareSheet.sharedFiles[0]!.bytes, locale);
  await importRecords(target.session, parsed.records);
  expect(parsed.records).toHaveLength(records.length);
  expect(await readComparableRecords(target.session)).toEqual(
    await readComparableRecords(source.session),
  );
}

test('export with secrets, then import into an empty vault, gives the same records', async () => {
  const recordLists = fc.array(recordValues, { minLength: 1, maxLength: 60, size: 'max' });
  const locales = fc.constantFrom('en-US', 'de-DE', 'en-IN');
  await fc.assert(fc.asyncProperty(recordLists, locales, assertRoundTrip), {
    seed: 9,
    numRuns: 10,
    endOnFailure: true,
  });
});

test('generated household records survive the round trip', () =>
  assertRoundTrip(generateRecords(300, 4), 'fr-FR'));

test('unescaping reverses escaping', () => {
  fc.assert(
    fc.property(text, (value) => unescapeCell(escapeCell(value)) === value),
    { seed: 9, numRuns: 2000 },
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ["'x", "''x"],
  [' pw ', "' pw "],
  ['a;=1+1', "a;'=1+1"],
  ['0042', "'0042"],
])('the password %j is written as %j and read back', (password, expectedCell) => {
  const csv = formatCsv([createTestRecordValues({ fields: { password } })]);
  expect(Papa.parse<{ Password: string }>(csv, { header: true }).data[0]?.Password).toBe(
    expectedCell,
  );
  expect(parseImportFile(encodeUtf8(csv), 'en-US').records[0]?.fields.password).toBe(password);
});

test('KWD 12.345 is read back in a locale with a decimal comma', () => {
  const csv = formatCsv([createTestRecordValues({ currency: 'KWD', value: '12.345' })]);
  expect(parseImportFile(encodeUtf8(csv), 'de-DE').records[0]?.value).toBe('12.345');
});

test('an export that a German spreadsheet saved again keeps its amounts and dates', () => {
  const csv =
    'Name;Category;Currency;Value;Due date;Kinfolio format\nFlat;Loan;KWD;12,345;01.02.2027;1';
  expect(parseImportFile(encodeUtf8(csv), 'en-US').records).toMatchObject([
    { value: '12.345', dueDate: '2027-02-01' },
  ]);
});
