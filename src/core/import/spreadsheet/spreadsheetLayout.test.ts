import { catchValidationError } from '../../../../tests/support/catchValidationError';
import { SKIP_REASONS } from '../messages';
import { parseLines } from '../testing/parseLines';

const CLEAN_LINES = [
  'Name,Type,Balance,Currency,Due date',
  'Joint account,Savings,12500.5,EUR,',
  'Flat,Mortgage,180000,EUR,2027-02-01',
  'Power,Bill,84.2,EUR,2027-01-28',
];
const cleanRecords = parseLines(CLEAN_LINES).records;

function replaceInRows(replacements: Record<string, string>) {
  return CLEAN_LINES.map((line) =>
    Object.entries(replacements).reduce((text, [from, to]) => text.replace(from, to), line),
  );
}

test('reads the clean sheet', () => {
  expect(cleanRecords).toMatchObject([
    {
      title: 'Joint account',
      category: 'bankAccount',
      value: '12500.5',
      fields: { kind: 'Savings' },
    },
    { title: 'Flat', category: 'loan', value: '180000', isLiability: true, dueDate: '2027-02-01' },
    { title: 'Power', category: 'bill', value: null, paymentAmount: '84.2', currency: 'EUR' },
  ]);
});

test.each([
  [
    'semicolons and decimal commas',
    CLEAN_LINES.map((line) => line.replaceAll(',', ';').replace('.', ',')),
  ],
  ['tabs', CLEAN_LINES.map((line) => line.replaceAll(',', '\t'))],
  ['a delimiter line', ['sep=;', ...CLEAN_LINES.map((line) => line.replaceAll(',', ';'))]],
  ['title rows', ['Our money', 'Updated,2027-01-01', '', ...CLEAN_LINES]],
  ['empty rows', CLEAN_LINES.flatMap((line) => [line, ',,,,', ''])],
  ['empty columns', CLEAN_LINES.map((line) => `,${line},,`)],
  ['spaces around cells', CLEAN_LINES.map((line) => line.replaceAll(',', ' , '))],
  ['mixed line endings', CLEAN_LINES.map((line, index) => (index % 2 ? line : `${line}\r`))],
  ['carriage returns alone', [CLEAN_LINES.join('\r')]],
  [
    'other letter case',
    replaceInRows({ Name: 'NAME', 'Due date': 'due_date', Savings: 'SAVINGS', EUR: 'eur' }),
  ],
  ['German headings', ['Bezeichnung,Art,Saldo,Währung,Fällig am', ...CLEAN_LINES.slice(1)]],
  ['day-first dates', replaceInRows({ '2027-02-01': '01/02/2027', '2027-01-28': '28/01/2027' })],
  ['month-first dates', replaceInRows({ '2027-02-01': '2/1/27', '2027-01-28': '1/28/27' })],
  ['month names', replaceInRows({ '2027-02-01': '"Feb 1, 2027"', '2027-01-28': '28-Jan-27' })],
  [
    'grouped amounts',
    replaceInRows({ '12500.5': '"€12.500,50"', '180000': '180.000', '84.2': '"84,20"' }),
  ],
  ['day numbers', replaceInRows({ '2027-02-01': '46419', '2027-01-28': '46415' })],
  ['full-width letters', replaceInRows({ EUR: 'ＥＵＲ' })],
  ['a total row', [...CLEAN_LINES, 'Total,,192584.7,EUR,']],
  ['a repeated header', [...CLEAN_LINES, CLEAN_LINES[0]!]],
])('%s give the same records', (_name, lines) => {
  expect(parseLines(lines).records).toEqual(cleanRecords);
});

test('asks for the date order when no date shows it', () => {
  const lines = ['Name,Due date', 'Rent,03/04/2027'];
  expect(catchValidationError(() => parseLines(lines))).toMatchObject({
    code: 'dateOrderRequired',
    details: { example: '03/04/2027' },
  });
});

test.each([
  ['Total assets,,900', SKIP_REASONS.total],
  [',Subtotal,900', SKIP_REASONS.total],
  ['Net worth,,900', SKIP_REASONS.total],
  ['Checked in March,,', SKIP_REASONS.heading],
  [',Savings,900', SKIP_REASONS.noTitle],
  ['Deposit,Savings,1,200', SKIP_REASONS.extraCells],
])('skips the row %j with its reason', (row, reason) => {
  expect(parseLines(['Name,Type,Balance', row])).toMatchObject({
    records: [],
    skippedRows: [{ rowNumber: 2, reason }],
  });
});

test('a name that starts with "Total" is a record when the row has a type', () => {
  expect(parseLines(['Name,Type,Balance', 'Total Gym,Subscription,30']).records).toHaveLength(1);
});

test('a heading row gives its category to the rows under it', () => {
  const { records } = parseLines(['Name,Balance', 'Credit cards,', 'Sapphire,120']);
  expect(records).toMatchObject([{ category: 'creditCard', isLiability: true }]);
});

test('a row with a field over the length limit is skipped and the others are read', () => {
  const { records, skippedRows } = parseLines(['Name,Notes', `A,${'x'.repeat(100_001)}`, 'B,y']);
  expect(records).toMatchObject([{ title: 'B' }]);
  expect(skippedRows[0]?.reason).toContain('100,000');
});
