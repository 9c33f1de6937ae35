import { analyzeScan, extractScanFields } from './extractScanFields';
import { PASSPORT_LINES } from './testing/recognizedDocuments';

// In each case below, "|" separates recognised lines.

describe('a field is not filled from', () => {
  test.each([
    ['accountNumber', 'Account Number 06 2000 12345678'],
    ['accountNumber', 'Account number 1234 56O7 8901'],
    ['accountNumber', 'Account number 1234 5678-9'],
    ['accountNumber', 'Account number 1234 **** 5678'],
    ['accountNumber', 'Account number 12345678 90 days notice'],
    ['accountNumber', 'Account number 1234 5678 12 January 2027'],
    ['phone', 'Phone 0345 300 00O0'],
    ['value', 'Ending balance $4 512.09'],
    ['value', 'Ending balance $4, 512.09'],
  ])('a number whose end is unclear: %s in %j', (key, text) => {
    expect(extractScanFields(text.split('|'), 'bankAccount')).not.toHaveProperty(key);
  });

  test.each([
    'New Balance £250.10 DR',
    'Balance £250.10 OD',
    'Closing Balance - $120.00',
    'Balance - 120.00',
  ])('an overdrawn balance: %j', (line) => {
    expect(extractScanFields([line], 'bankAccount')).toEqual({});
  });

  test.each([
    ['healthInsurance', 'Sum Insured Rs. 5 Lakh'],
    ['healthInsurance', 'Cover amount $1.5 million'],
    ['bill', 'Total 1,234.56 kWh'],
    ['bill', 'Total 1,234.56 KWH'],
  ] as const)('a numeral with a scale or unit: %s, %j', (category, line) => {
    expect(extractScanFields([line], category)).toEqual({});
  });

  test.each([
    ['bankAccount', 'Branch Code: 01234'],
    ['bankAccount', 'Nominee Registered: Yes'],
    ['bankAccount', 'Branch|Important information'],
    ['bankAccount', 'Millbank House'],
    ['creditCard', 'MEMBER SINCE|09/15'],
    ['creditCard', 'Issued by Sutton Bank pursuant to a license from Visa'],
    ['healthInsurance', 'Member Benefits'],
    ['healthInsurance', 'PCP Name: Dr Adam Grey'],
    ['healthInsurance', 'Policy 2026-2027'],
    ['idCard', 'Name of Father / Legal Guardian|KRISHNA MENON'],
    ['idCard', 'Place of birth Sex'],
    ['bill', 'Read by 20 Jan 2027'],
    ['bill', 'Past due date 12/15/2026'],
    ['bill', 'Next meter reading due 25 Feb 2027'],
  ] as const)('a heading or another subject’s value: %s, %j', (category, text) => {
    expect(extractScanFields(text.split('|'), category)).toEqual({});
  });

  test('a card’s product name', () => {
    const lines = ['WORLD TRAVELLER', '5555 5555 5555 4444'];
    expect(extractScanFields(lines, 'creditCard')).not.toHaveProperty('holder');
  });

  test('a passport name in which a filler was read as K', () => {
    const zoneLines = PASSPORT_LINES.map((line) => line.replace('ANNA<', 'ANNAK'));
    const lines = ['ERIKSSON', 'ANNA MARIA', ...zoneLines];
    expect(extractScanFields(lines, 'idCard')).not.toHaveProperty('holder');
  });
});

test.each([
  ['Your account number is 0123 4567.', { accountNumber: '0123 4567' }],
  ['Account holder: Ayşe Yılmaz', { holder: 'Ayşe Yılmaz' }],
  ['Kontoinhaber: Łukasz Wiśniewski', { holder: 'Łukasz Wiśniewski' }],
  ['Name: RAVI MENON S/O KRISHNA MENON', { holder: 'RAVI MENON' }],
  ['Call us on 0345 300 0000 24 hours a day', { phone: '0345 300 0000' }],
  ['Kontostand 1.234,56 EUR', { value: '1234.56', currency: 'EUR' }],
])('reads exactly the value in %j', (line, expectedFields) => {
  expect(extractScanFields([line], 'bankAccount')).toEqual(expectedFields);
});

test('offers both readings of an S or B in an IFSC’s branch code', () => {
  const [finding] = analyzeScan(['IFSC: UTIB0SBS001'], 'bankAccount').findings;
  expect(finding?.reading).toEqual({
    status: 'ambiguous',
    candidates: ['UTIB0585001', 'UTIB0SBS001'],
  });
});

test('leaves a birth date whose short year reads as the future to the user', () => {
  const [finding] = analyzeScan(['DOB 14/03/30'], 'idCard', { today: '2027-01-11' }).findings;
  expect(finding?.reading.status).toBe('unverified');
});
