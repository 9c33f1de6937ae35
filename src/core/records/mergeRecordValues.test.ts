import { mergeRecordValues } from './mergeRecordValues';
import { createRecordValues } from './templates';

function mergeLoans(existingOverrides, incomingOverrides) {
  const loan = {
    ...createRecordValues('loan', { country: 'US', currency: 'USD' }),
    title: 'Mortgage',
  };
  return mergeRecordValues(
    { ...loan, ...existingOverrides },
    { ...loan, ...incomingOverrides },
    () => 'newId',
  );
}

test('applies non-empty values and keeps the rest', () => {
  const { values } = mergeLoans(
    { value: '100', fields: { institution: 'Old', holder: 'Asha' } },
    { fields: { institution: 'New', holder: '', notes: 'Fixed' } },
  );
  expect(values.fields).toEqual({ institution: 'New', holder: 'Asha', notes: 'Fixed' });
  expect(values.value).toBe('100');
});

test('lists what is added and what is replaced', () => {
  const { changes } = mergeLoans(
    { fields: { institution: 'Old' } },
    { value: '5', fields: { institution: 'New' } },
  );
  expect(changes).toEqual([
    { label: 'Balance owed', type: 'added' },
    { label: 'Lender', type: 'replaced' },
  ]);
});

test('labels a replaced title as the editor does', () => {
  const { changes } = mergeLoans({}, { title: 'Home loan' });
  expect(changes).toEqual([{ label: 'Title', type: 'replaced' }]);
});

test('joins tags and attachments', () => {
  const { values } = mergeLoans(
    { tags: ['Home'], attachments: [{ id: 'a' }] },
    { tags: ['home', 'Joint'], attachments: [{ id: 'b' }] },
  );
  expect(values).toMatchObject({
    tags: ['Home', 'Joint'],
    attachments: [{ id: 'a' }, { id: 'b' }],
  });
});

test('the defaults of a new record change nothing', () => {
  const existing = {
    country: 'IN',
    currency: 'INR',
    value: '100',
    isLiability: false,
    dueDate: '2027-01-31',
    recurrence: 'yearly',
    reminderOffsetsDays: [3],
  };
  expect(mergeLoans(existing, { title: 'mortgage' }).changes).toEqual([]);
});

test('takes the new currency when every amount is replaced', () => {
  expect(mergeLoans({ currency: 'EUR', value: '100' }, { value: '110' }).values).toMatchObject({
    currency: 'USD',
    value: '110',
  });
});

test('never relabels an amount with another currency', () => {
  expect(
    mergeLoans({ currency: 'INR', value: '900000' }, { paymentAmount: '110' }).values,
  ).toMatchObject({
    currency: 'INR',
    value: '900000',
    paymentAmount: null,
    customFields: [{ label: 'Instalment (USD)', value: '110' }],
  });
});

test('updates a custom field by label and keeps it secret', () => {
  const { values } = mergeLoans(
    { customFields: [{ id: 'a', label: 'Code', value: '1', isSecret: true }] },
    { customFields: [{ id: 'b', label: 'code', value: '2', isSecret: false }] },
  );
  expect(values.customFields).toEqual([{ id: 'a', label: 'Code', value: '2', isSecret: true }]);
});

test('keeps the fields of another category as custom fields', () => {
  expect(
    mergeLoans({}, { category: 'creditCard', fields: { securityCode: '123' } }).values,
  ).toMatchObject({
    category: 'loan',
    customFields: [{ label: 'Security code', value: '123', isSecret: true }],
  });
});

test('never stores the value of an asset as the balance of a debt', () => {
  expect(
    mergeLoans({ value: '900' }, { category: 'bankAccount', isLiability: false, value: '50' })
      .values,
  ).toMatchObject({
    value: '900',
    customFields: [{ label: 'Balance (USD)', value: '50' }],
  });
});
