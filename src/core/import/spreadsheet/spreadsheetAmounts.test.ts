import { parseLines, parseRecord } from '../testing/parseLines';

test.each([
  ['Name,Amount (in lakhs)', 'Flat,85.5', '8550000'],
  ['Name,Value in crores', 'Flat,1.2', '12000000'],
  ['Name,Balance ($000)', 'Savings,12.5', '12500'],
  ['Name,Balance (Dr/Cr)', 'Savings,12.5', '12.5'],
  ['Name,Balance (401k)', 'Savings,12.5', '12.5'],
  ['Name,Value', 'Gold,Rs. 8.5 Lakh', '850000'],
  ['Name,Value (lakhs)', 'Flat,1.2 crore', '12000000'],
])('under %j, the row %j is worth %s', (header, row, expectedValue) => {
  expect(parseRecord(header, row, 'en-IN').value).toBe(expectedValue);
});

test('"Cr" in a cell is not guessed to be crore or credit', () => {
  expect(parseRecord('Name,Value', 'Savings,1.2 Cr', 'en-IN').value).toBeNull();
});

test.each(['Betrag in €', 'Saldo €', 'Kontostand am 31.12.2026', 'Balance as of 1/5/27'])(
  'the heading %j names the balance',
  (header) => {
    expect(parseRecord(`Name;${header}`, 'Girokonto;3.412,80', 'de-DE').value).toBe('3412.8');
  },
);

test.each([
  ['Bill,Amount', ''],
  ['Name,Amount,Frequency', ',Monthly'],
  ['Name,Amount,Due date', ',1/18/27'],
])('in a list of bills headed %j, every amount is a payment', (header, lastCell) => {
  const rows = ['Netflix', 'Car payment', 'Mortgage'].map((name) => `${name},410${lastCell}`);
  expect(parseLines([header, ...rows]).records).toMatchObject([
    { category: 'bill', value: null, paymentAmount: '410' },
    { category: 'bill', value: null, paymentAmount: '410' },
    { category: 'loan', value: null, paymentAmount: '410' },
  ]);
});

test('in a list of accounts and bills, the amount of an account is its balance', () => {
  const { records } = parseLines(['Name,Amount,Frequency', 'Savings,5000,', 'Rent,900,Monthly']);
  expect(records).toMatchObject([{ value: '5000' }, { value: null, paymentAmount: '900' }]);
});

test('a row with only a payment, among accounts, is a bill', () => {
  expect(parseRecord('Name,Balance,Monthly DD', 'Netflix,,10.99')).toMatchObject({
    category: 'bill',
    paymentAmount: '10.99',
  });
});

test('an unsupported frequency is kept as text and not read as monthly', () => {
  expect(parseRecord('Bill,Amount,Frequency', 'Daycare,600,Bi-weekly')).toMatchObject({
    recurrence: 'none',
    customFields: [{ label: 'Frequency', value: 'Bi-weekly' }],
  });
});
