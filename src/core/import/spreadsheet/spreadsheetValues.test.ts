import { parseRecord } from '../testing/parseLines';

const HEADER = 'Name,Type,Balance';

test.each([
  ['Checking', 'bankAccount'],
  ['CREDIT CARD', 'creditCard'],
  ['Car loan', 'loan'],
  ['Car insurance', 'autoInsurance'],
  ['Car', 'vehicle'],
  ['401(k)', 'retirement'],
  ['Property tax', 'bill'],
  ['Real estate', 'property'],
  ['Stocks', 'investment'],
  ['Term Life', 'lifeInsurance'],
  ['LIC', 'lifeInsurance'],
  ['Mediclaim', 'healthInsurance'],
  ['Haftpflichtversicherung', 'homeInsurance'],
  ['Home equity line', 'loan'],
  ['Home equity', 'property'],
  ['Car finance', 'loan'],
  ['Baufinanzierung', 'loan'],
  ['Autokredit', 'loan'],
  ['S&S ISA', 'investment'],
  ['Wertpapierdepot', 'investment'],
  ['Riester-Rente', 'retirement'],
])('the type %j is a %s', (type, category) => {
  expect(parseRecord(HEADER, `Ours,${type},1`).category).toBe(category);
});

test('an unknown type gets the default category and is kept', () => {
  expect(parseRecord(HEADER, 'Ours,Rainy day,1')).toMatchObject({
    category: 'bankAccount',
    customFields: [{ label: 'Type', value: 'Rainy day' }],
  });
});

test.each(['1200', '-1200', '(1200)', '"($1,200.00)"'])('a loan of %s is owed', (balance) => {
  expect(parseRecord(HEADER, `Ours,Loan,${balance}`)).toMatchObject({
    value: '1200',
    isLiability: true,
  });
});

test('a negative bank balance is an overdraft', () => {
  expect(parseRecord(HEADER, 'Ours,Checking,(40)')).toMatchObject({
    value: '-40',
    isLiability: false,
  });
});

test('an amount in a column of debts is owed, whatever the name', () => {
  const record = parseRecord('Name,Assets,Liabilities', 'Uncle Raj,,500');
  expect(record).toMatchObject({ value: '500', isLiability: true, isLiquid: false });
});

test('the amount of a life policy is its cover and not an asset', () => {
  const record = parseRecord(HEADER, 'Ours,Life insurance,500000');
  expect(record).toMatchObject({ value: null, fields: { coverAmount: '500000' } });
});

test('the heading of a payment column gives the recurrence', () => {
  expect(parseRecord('Name,Annual cost', 'Water,300').recurrence).toBe('yearly');
});

test.each([
  ['Name,Balance,Currency', 'A,5,inr', 'en-US', 'INR'],
  ['Name,Balance,Currency', 'A,$5,CAD', 'en-US', 'CAD'],
  ['Name,Balance', 'A,£5', 'en-US', 'GBP'],
  ['Name,Balance', 'A,Rs. 5', 'en-US', 'INR'],
  ['Name,Balance', 'A,$5', 'en-AU', 'AUD'],
  ['Name,Balance (EUR)', 'A,5', 'en-US', 'EUR'],
  ['Name,Balance', 'A,5', 'en-GB', 'GBP'],
])('%j with %j in %s is in %s', (header, row, locale, currency) => {
  expect(parseRecord(header, row, locale)).toMatchObject({ value: '5', currency });
});

test.each(['A,5,Doubloons', 'A,€5,USD'])(
  'the amount in %j is not given a guessed currency',
  (row) => {
    const { value, customFields } = parseRecord('Name,Balance,Currency', row);
    expect(value).toBeNull();
    expect(customFields.map(({ label }) => label)).toContain('Balance');
  },
);

test.each([
  ['en-US', '1234'],
  ['de-DE', '1.234'],
])('the locale %s decides an amount that no other value explains', (locale, value) => {
  expect(parseRecord('Name,Balance', 'A,"1,234"', locale).value).toBe(value);
});

test.each([
  ['Balance', '12abc', false],
  ['Due date', '31 Feb 2027', false],
  ['IBAN', 'GB00TEST', true],
  ['Account number', '4.24242E+15', true],
  ['Colour', 'Green', false],
  ['Phone banking PIN', '0042', true],
  ['Reference', '4111 1111 1111 1111', true],
])('%s %j becomes a custom field', (label, value, isSecret) => {
  const { customFields } = parseRecord(`Name,Type,${label}`, `Ours,Savings,${value}`);
  expect(customFields).toMatchObject([{ label, value, isSecret }]);
});

test('a heading that names a field of the category fills it, with leading zeros', () => {
  const { fields } = parseRecord('Name,Bank,Account #,Sort code', 'Ours,Acme,00123456,01-02-03');
  expect(fields).toEqual({ institution: 'Acme', accountNumber: '00123456', sortCode: '010203' });
});

test.each([
  ['UK', 'GB'],
  ['Britain', 'GB'],
  ['U.S.A.', 'US'],
  ['UAE', 'AE'],
  ['Holland', 'NL'],
  ['Czech Republic', 'CZ'],
])('the country %j is %s', (text, expectedCode) => {
  expect(parseRecord('Name,Country,Balance', `Savings,${text},1`).country).toBe(expectedCode);
});
