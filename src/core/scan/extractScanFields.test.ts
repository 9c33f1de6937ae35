import type { CategoryId } from '../records/categories';
import { analyzeScan, extractScanFields } from './extractScanFields';
import {
  BANK_LETTER_LINES,
  BILL_LINES,
  CARD_LINES,
  INSURANCE_CARD_LINES,
} from './testing/recognizedDocuments';

function getReading(lines: string[], category: CategoryId, key: string) {
  return analyzeScan(lines, category).findings.find((finding) => finding.key === key)?.reading;
}

describe('a payment card', () => {
  test('gives its issuer, number, name, expiry and network', () => {
    expect(extractScanFields(CARD_LINES, 'creditCard')).toEqual({
      institution: 'Harbour Bank',
      cardNumber: '4539148803436467',
      holder: 'MAYA R PATEL',
      expiryDate: '2029-08',
      network: 'Visa',
    });
  });

  test.each([
    ['4S39 l488 O343 6467', '4539148803436467'],
    ['3782 822463 1OOO5', '378282246310005'],
    ['| 5555-5555-5555-4444 1', '5555555555554444'],
    ['Card number: 4539148803436467 08/29', '4539148803436467'],
  ])('reads the number in %j', (line, expectedNumber) => {
    expect(extractScanFields([line], 'creditCard').cardNumber).toBe(expectedNumber);
  });

  test.each([
    ['fails the Luhn check', ['4539 1488 0343 6461'], 'invalid'],
    ['passes Luhn at a length that its network lacks', ['4539 1488 0343 649'], 'unverified'],
    ['is stacked on four lines', ['4539', '1488', '0343', '6467'], 'unverified'],
    ['is one of two', ['4539 1488 0343 6467', '4111 1111 1111 1111'], 'ambiguous'],
  ])('leaves a number that %s to the user', (_, lines, expectedStatus) => {
    expect(getReading(lines, 'creditCard', 'cardNumber')?.status).toBe(expectedStatus);
  });

  test('does not fill a start date as the expiry', () => {
    expect(extractScanFields(['VALID FROM 09/24'], 'creditCard')).toEqual({});
  });
});

describe('bank details', () => {
  test('come from a letter', () => {
    expect(extractScanFields(BANK_LETTER_LINES, 'bankAccount')).toEqual({
      institution: 'Westminster Bank plc',
      holder: 'Maya Patel',
      sortCode: '123456',
      accountNumber: '98765432',
      iban: 'GB82WEST12345698765432',
      bic: 'WESTGB2L',
    });
  });

  test.each([
    [['G882 WE5T I234 S698 7654 32'], { iban: 'GB82WEST12345698765432' }],
    [['IBAN DE89 37O4 OO44', '0532 0130 00'], { iban: 'DE89370400440532013000' }],
    [['FR14 2004 1010 0505 OOO1 3M02 606'], { iban: 'FR1420041010050500013M02606' }],
    [['nl91 abna 0417 1643 00'], { iban: 'NL91ABNA0417164300' }],
    [['IFSC Code: S8INOOO1234'], { ifsc: 'SBIN0001234' }],
    [['HDFC0001234'], { ifsc: 'HDFC0001234' }],
    [['BSB: 062-000 Acc No: 0012 3456'], { bsb: '062000', accountNumber: '0012 3456' }],
    [['Routing number (ABA): O21OOOO21'], { routingNumber: '021000021' }],
    [['Your account number is 00123456.'], { accountNumber: '00123456' }],
  ])('are read from %j', (lines, expectedFields) => {
    expect(extractScanFields(lines, 'bankAccount')).toEqual(expectedFields);
  });

  test.each([
    ['under each label', ['Sort code', '20-41-63', 'Account number', '55779911']],
    ['in a row under a header', ['Sort code Account number', '20-41-63 55779911']],
    ['in a second column', ['Sort code', 'Account number', '20-41-63', '55779911']],
    ['before the labels', ['55779911', '20-41-63', 'Sort code', 'Account number']],
    ['in the opposite order', ['Account number', 'Sort code', '20-41-63', '55779911']],
  ])('are paired with values %s', (_, lines) => {
    expect(extractScanFields(lines, 'bankAccount')).toEqual({
      sortCode: '204163',
      accountNumber: '55779911',
    });
  });

  test.each([
    ['iban', 'IBAN GB82 WEST 1234 5698 7654 33'],
    ['iban', 'IBAN GB82 WEST 1234 5698 7654 3'],
    ['routingNumber', 'Routing 021000022'],
  ])('report a failed %s in %j', (key, line) => {
    expect(getReading([line], 'bankAccount', key)?.status).toBe('invalid');
  });

  test.each([
    'Account number XXXX1234',
    'Account number ****1234',
    'Account number 1234O678',
    'Account number ending in 1234',
    'Reference 4539 1488 0343 6467',
  ])('are not filled from %j', (line) => {
    expect(extractScanFields([line], 'bankAccount')).toEqual({});
  });
});

describe('a bill', () => {
  test('gives its provider, number, amount, currency and due date', () => {
    expect(extractScanFields(BILL_LINES, 'bill')).toEqual({
      institution: 'Northern Light Energy',
      accountNumber: '8500 1234 77',
      paymentAmount: '84.2',
      currency: 'GBP',
      dueDate: '2027-02-23',
    });
  });

  test.each([
    ['Amount due: $1,234.56', '1234.56', 'USD'],
    ['Rechnungsbetrag 1.234,56 €', '1234.56', 'EUR'],
    ['Total 1 234,56 EUR', '1234.56', 'EUR'],
    ['Amount payable Rs. 1,23,456/-', '123456', 'INR'],
    ['Total due KWD 12.345', '12.345', 'KWD'],
    ['Please pay £84.20 by 3 March 2027', '84.2', 'GBP'],
  ])('reads the amount in %j', (line, paymentAmount, currency) => {
    expect(extractScanFields([line], 'bill')).toMatchObject({ paymentAmount, currency });
  });

  test.each([
    'Amount due £12.50 CR',
    'Amount due -£12.50',
    'Total 312 kWh',
    'Amount due $8A.20',
    'Amount due $8420',
  ])('takes no amount from %j', (line) => expect(extractScanFields([line], 'bill')).toEqual({}));

  test('prefers the amount due to a total', () => {
    const lines = ['Total $90.00', 'Amount due $40.00'];
    expect(extractScanFields(lines, 'bill').paymentAmount).toBe('40');
  });

  test('reads a dollar sign as the default currency', () => {
    const { findings } = analyzeScan(['Total $90.00'], 'bill', { defaultCurrency: 'AUD' });
    expect(findings).toMatchObject([{ currency: 'AUD' }]);
  });

  test.each([
    '23/02/2027',
    '02/23/27',
    '2027-02-23',
    'Feb 23, 2027',
    '23rd February 2027',
    '23/O2/2O27',
  ])('reads the due date %j', (date) =>
    expect(extractScanFields([`Due date ${date}`], 'bill').dueDate).toBe('2027-02-23'),
  );

  test('offers both readings of an ambiguous day and month', () => {
    expect(getReading(['Due date 03/04/2027'], 'bill', 'dueDate')).toEqual({
      status: 'ambiguous',
      candidates: ['2027-04-03', '2027-03-04'],
    });
  });

  test('returns the lines that filled no field', () => {
    expect(analyzeScan(BILL_LINES, 'bill').unusedLines).toEqual([
      'Your electricity bill',
      'Bill date: 2 February 2027',
      'Previous balance £61.10',
    ]);
  });
});

test('an insurance card gives its insurer, numbers, member, renewal and phone', () => {
  expect(extractScanFields(INSURANCE_CARD_LINES, 'healthInsurance')).toEqual({
    institution: 'Evergreen Mutual',
    insured: 'Maya Patel',
    memberId: 'XGH123456789',
    groupNumber: '004512',
    policyNumber: 'HP-2027-55810',
    renewalDate: '2027-12-31',
    phone: '1-800-555-0142',
  });
});
