import { CATEGORY_IDS } from './categories';
import { changeCategory } from './changeCategory';
import { createRecordValues, getFieldDefinition, getTemplate } from './templates';
import { assertValidRecord } from './validation/assertValidRecord';

const SAMPLE_VALUES_BY_TYPE = {
  digits: '0123',
  phone: '020 7946 0123',
  email: 'a@example.com',
  url: 'example.com',
  date: '2027-01-31',
  monthYear: '2029-08',
  amount: '10.5',
  decimal: '2.5',
  iban: 'GB82WEST12345698765432',
  bic: 'NWBKGB2L',
  ifsc: 'SBIN0001234',
  sortCode: '040004',
  bsb: '062000',
  routingNumber: '021000021',
  cardNumber: '4242424242424242',
};

const createId = () => 'id';

function createFullRecord(categoryId) {
  const entries = getTemplate(categoryId).fields.map(({ key, type, choices }) => [
    key,
    choices?.[0] ?? SAMPLE_VALUES_BY_TYPE[type] ?? key,
  ]);
  return {
    ...createRecordValues(categoryId, { currency: 'GBP' }),
    title: 'Title',
    fields: Object.fromEntries(entries),
  };
}

function listSecrets({ category, fields, customFields }) {
  return [
    ...Object.keys(fields)
      .filter((key) => getFieldDefinition(category, key).isSecret)
      .map((key) => fields[key]),
    ...customFields.filter(({ isSecret }) => isSecret).map(({ value }) => value),
  ];
}

describe.each(CATEGORY_IDS)('%s', (categoryId) => {
  test('changes to any category as a valid record with every value', () => {
    const values = createFullRecord(categoryId);
    for (const targetId of CATEGORY_IDS) {
      const changed = changeCategory(values, targetId, createId);
      assertValidRecord(changed);
      const keptValues = [
        ...Object.values(changed.fields),
        ...changed.customFields.map(({ value }) => value),
      ];
      expect(keptValues.sort()).toEqual(Object.values(values.fields).sort());
    }
  });

  test('keeps its secrets secret in any category', () => {
    const values = createFullRecord(categoryId);
    for (const targetId of CATEGORY_IDS) {
      expect(listSecrets(changeCategory(values, targetId, createId))).toEqual(
        expect.arrayContaining(listSecrets(values)),
      );
    }
  });
});

test('a balance leaves net worth as a custom field when the new category has no value', () => {
  const values = { ...createRecordValues('bankAccount', { currency: 'EUR' }), value: '1000' };
  expect(changeCategory(values, 'bill', createId)).toMatchObject({
    value: null,
    customFields: [{ label: 'Balance', value: '1000 EUR' }],
  });
});

test('an account changed to a loan counts as a liability', () => {
  expect(changeCategory(createRecordValues('bankAccount'), 'loan', createId)).toMatchObject({
    isLiability: true,
    isLiquid: false,
  });
});
