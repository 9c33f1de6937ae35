import { createTestRecordValues } from '../../../../tests/support/createTestVault';
import type { RecordValues } from '../../../core/records/record';
import { listInputs } from './formInputs';
import { applyText, changeCountry, listErrors, updateAnchorDay } from './recordForm';

function findInput(values: RecordValues, label: string) {
  return listInputs(values).find((input) => input.label === label)!;
}

function typeText(values: RecordValues, label: string, text: string, locale = 'en-US') {
  return applyText(values, findInput(values, label), text, locale);
}

const account = createTestRecordValues();

describe('applyText', () => {
  test.each([
    ['1.234,56', 'en-US', '1234.56'],
    ['₹1,23,456.78', 'en-US', '123456.78'],
    ['1,234', 'en-US', '1234'],
    ['1,234', 'de-DE', '1.234'],
    ['-20', 'en-US', '-20'],
    [' ', 'en-US', null],
  ])('reads the amount %p in %s as %p', (text, locale, expected) => {
    expect(typeText(account, 'Balance', text, locale).value).toBe(expected);
  });

  test('stores an IBAN without spaces, in upper case', () => {
    expect(typeText(account, 'IBAN', 'gb82 west 1234 5698 7654 32').fields).toEqual({
      iban: 'GB82WEST12345698765432',
    });
  });

  test('stores a password with its spaces', () => {
    expect(typeText(account, 'Password', ' pw ').fields.password).toBe(' pw ');
  });

  test('removes a field that is emptied', () => {
    const values = createTestRecordValues({ fields: { institution: 'Harbour Bank' } });
    expect(typeText(values, 'Bank', '').fields).toEqual({});
  });

  test('leaves every other value exactly as stored', () => {
    const values = createTestRecordValues({ value: '10.50', fields: { notes: ' indented\n' } });
    expect(typeText(values, 'Title', 'Renamed')).toEqual({ ...values, title: 'Renamed' });
  });
});

describe('listErrors', () => {
  test.each([
    ['Title', '  ', 'Give this record a name.'],
    ['Balance', '12abc', 'Enter a number in digits, with at most one decimal point or comma.'],
    ['IBAN', 'GB00TEST', 'A UK IBAN has 22 characters. This has 8.'],
    ['Sort code', '20-41', 'A sort code has 6 digits. This has 4.'],
    ['Due date', '02/30/2027', 'That date isn’t in the calendar. Check the day and month.'],
    ['Two-factor key', 'JBSWY3DPEHPK3PX1', expect.stringContaining('A to Z')],
  ])('names the cause when %s is %p', (label, text, expectedMessage) => {
    const errors = listErrors(typeText(account, label, text), 'en-US');
    expect([...errors]).toEqual([[findInput(account, label).name, expectedMessage]]);
  });

  test('refuses a field past the length limit', () => {
    const errors = listErrors(typeText(account, 'Notes', 'x'.repeat(100_001)), 'en-US');
    expect(errors.get('field.notes')).toMatch(/can have up to/);
  });

  test('refuses a negative payment, which would lower the monthly bills', () => {
    const bill = typeText(createTestRecordValues({ category: 'bill' }), 'Amount', '-84.20');
    expect(listErrors(bill, 'en-US').get('property.paymentAmount')).toMatch(/minus sign/);
  });

  test('asks for the currency of an amount that has none', () => {
    const errors = listErrors({ ...account, currency: null, value: '5' }, 'en-US');
    expect(errors.get('property.value')).toBe('Choose the currency of this amount.');
  });

  test('orders errors as the screen does', () => {
    const values = { ...account, title: '', dueDate: 'soon', fields: { iban: 'x' } };
    expect([...listErrors(values, 'en-US').keys()]).toEqual([
      'property.title',
      'field.iban',
      'property.dueDate',
    ]);
  });
});

describe('listInputs', () => {
  test('labels a key of another template as that template does', () => {
    const values = createTestRecordValues({ fields: { securityCode: '318' } });
    expect(findInput(values, 'Security code')).toMatchObject({
      section: 'unmatched',
      isSecret: true,
    });
  });

  test('treats a key of no template as secret', () => {
    const values = createTestRecordValues({ fields: { futureKey: 'text' } });
    expect(findInput(values, 'Future key').isSecret).toBe(true);
  });

  test('offers a value that the category does not have', () => {
    const values = createTestRecordValues({ category: 'contact', value: '5' });
    expect(findInput(values, 'Value').name).toBe('property.value');
  });
});

describe('changeCountry', () => {
  test('selects the country’s currency while there is no amount', () => {
    expect(changeCountry(account, 'GB').currency).toBe('GBP');
  });

  test('keeps the currency of an entered amount', () => {
    expect(changeCountry({ ...account, value: '100' }, 'GB').currency).toBe('USD');
  });
});

describe('updateAnchorDay', () => {
  const bill = createTestRecordValues({ category: 'bill', dueDate: '2027-02-28', anchorDay: 31 });

  test.each([
    ['2027-02-28', 31],
    ['2027-03-15', 15],
    [null, null],
  ])('for due date %p gives %p', (dueDate, expectedAnchorDay) => {
    expect(updateAnchorDay(bill, { ...bill, dueDate }).anchorDay).toBe(expectedAnchorDay);
  });
});
