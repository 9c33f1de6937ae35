import { createTestRecordValues } from '../../../tests/support/createTestVault';
import { applyDraft, diffDraft } from './draftChanges';

const customField = { id: 'a', label: 'Code', value: '1', isSecret: true };
const base = createTestRecordValues({
  fields: { institution: 'Harbour Bank', password: 'stored-secret' },
  tags: ['joint'],
  customFields: [customField],
});

test('equal values have no changes', () => {
  expect(diffDraft(base, structuredClone(base))).toBeNull();
});

test('changes hold no untouched value', () => {
  expect(JSON.stringify(diffDraft(base, { ...base, title: 'New' }))).not.toContain('stored-secret');
});

test('applying the changes to the base gives the edited values', () => {
  const edited = {
    ...base,
    country: null,
    fields: { institution: 'Spree Bank', notes: 'Added' },
    tags: ['kids'],
    customFields: [{ ...customField, value: '2' }],
  };
  expect(applyDraft(base, diffDraft(base, edited)!)).toEqual(edited);
});

test('applying the changes keeps what changed in the record meanwhile', () => {
  const changes = diffDraft(base, { ...base, title: 'New', tags: ['joint', 'kids'] })!;
  const synced = { ...base, fields: { notes: 'Synced' }, tags: ['savings'] };
  expect(applyDraft(synced, changes)).toEqual({
    ...synced,
    title: 'New',
    tags: ['savings', 'kids'],
  });
});
