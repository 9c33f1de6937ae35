import { CATEGORY_IDS } from '../categories';
import { createRecordValues, getFieldDefinition, getTemplate, isFieldOffered } from './index';

describe.each(CATEGORY_IDS)('%s', (categoryId) => {
  const { fields, subtitleFieldKey } = getTemplate(categoryId);

  test('has unique keys and labels', () => {
    expect(new Set(fields.map(({ key }) => key)).size).toBe(fields.length);
    expect(new Set(fields.map(({ label }) => label)).size).toBe(fields.length);
  });

  test('has notes', () => {
    expect(getFieldDefinition(categoryId, 'notes').type).toBe('multiline');
  });

  test('has a subtitle field that is not secret', () => {
    expect(getFieldDefinition(categoryId, subtitleFieldKey).isSecret).toBeUndefined();
  });
});

test.each([
  ['bill', [7, 1]],
  ['idCard', [180, 30, 7]],
])('a new %s reminds %j days ahead', (categoryId, expected) => {
  expect(createRecordValues(categoryId).reminderOffsetsDays).toEqual(expected);
});

test.each([
  ['US', ['routingNumber']],
  ['GB', ['sortCode']],
  ['IN', ['ifsc']],
  ['AU', ['bsb']],
  ['DE', []],
])('offers a bank account in %s the codes %j', (country, expected) => {
  const keys = ['routingNumber', 'sortCode', 'ifsc', 'bsb'];
  expect(
    keys.filter((key) => isFieldOffered(getFieldDefinition('bankAccount', key), country)),
  ).toEqual(expected);
});

// Sync can merge a field into a record whose category changed, which must not unmask it.
test('a key that is secret in one template is secret in all', () => {
  const fields = CATEGORY_IDS.flatMap((category) => getTemplate(category).fields);
  const secretKeys = new Set(fields.filter(({ isSecret }) => isSecret).map(({ key }) => key));
  expect(fields.filter(({ key, isSecret }) => secretKeys.has(key) && !isSecret)).toEqual([]);
});
