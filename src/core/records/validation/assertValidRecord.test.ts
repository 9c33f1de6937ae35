import { catchValidationError } from '../../../../tests/support/catchValidationError';
import { createRecordValues } from '../templates';
import { assertValidRecord } from './assertValidRecord';
import { describeValidationError } from './messages';

function createValues(overrides) {
  return {
    ...createRecordValues('bankAccount', { country: 'GB', currency: 'GBP' }),
    title: 'Savings',
    ...overrides,
  };
}

function createCustomFields(count, value) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    label: 'Label',
    value,
    isSecret: false,
  }));
}

function createTags(count) {
  return Array.from({ length: count }, (_, index) => `tag ${index}`);
}

test('accepts a record at its limits', () => {
  const values = createValues({
    fields: { notes: 'x'.repeat(100_000) },
    customFields: createCustomFields(200, 'x'),
    tags: createTags(100),
  });
  expect(() => assertValidRecord(values)).not.toThrow();
});

test('accepts a field that the template lacks', () => {
  expect(() => assertValidRecord(createValues({ fields: { vin: 'X' } }))).not.toThrow();
});

test.each([
  [{ title: ' ' }, 'titleRequired', 'title'],
  [{ category: 'pet' }, 'invalidCategory', 'category'],
  [{ value: '1,000' }, 'invalidAmount', 'value'],
  [{ paymentAmount: '1e3' }, 'invalidAmount', 'paymentAmount'],
  [{ value: '1', currency: null }, 'currencyRequired', 'currency'],
  [{ currency: 'ZZZ' }, 'invalidCurrency', 'currency'],
  [{ country: 'UK' }, 'invalidCountry', 'country'],
  [{ dueDate: '2027-02-30' }, 'invalidDate', 'dueDate'],
  [{ anchorDay: 32 }, 'invalidDate', 'anchorDay'],
  [{ recurrence: 'daily' }, 'invalidRecurrence', 'recurrence'],
  [{ reminderOffsetsDays: [-1] }, 'invalidReminderOffset', 'reminderOffsetsDays'],
  [{ totpSecret: '123456' }, 'totpSecretTooShort', 'totpSecret'],
  [{ fields: { iban: 'GB00TEST' } }, 'ibanLength', 'iban'],
])('rejects %j as %s', (overrides, code, fieldKey) => {
  expect(catchValidationError(() => assertValidRecord(createValues(overrides)))).toMatchObject({
    code,
    details: { fieldKey },
  });
});

test.each([
  ['A field can have up to 100,000 characters.', { fields: { notes: 'x'.repeat(100_001) } }],
  ['A record can have up to 200 custom fields.', { customFields: createCustomFields(201, 'x') }],
  ['A record can have up to 100 tags.', { tags: createTags(101) }],
  [
    'A record can hold up to 1 MB of text. Attach long text as a file.',
    { customFields: createCustomFields(4, '₹'.repeat(100_000)) },
  ],
])('names the limit: %s', (expectedMessage, overrides) => {
  expect(
    describeValidationError(catchValidationError(() => assertValidRecord(createValues(overrides)))),
  ).toBe(expectedMessage);
});
