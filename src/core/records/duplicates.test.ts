import { DuplicateIndex, findDuplicate } from './duplicates';
import { createSummary } from './testing/createSummary';

const EXISTING = createSummary('Crédit Agricole', { numberHashes: ['hash'] });

test('matches the same category and normalised title', () => {
  expect(findDuplicate([EXISTING], createSummary(' credit  agricole'))).toEqual({
    summary: EXISTING,
    reason: 'sameTitle',
  });
});

test('prefers a number match, in any category, to a title match', () => {
  const candidate = createSummary('Visa', {
    id: 'new',
    category: 'creditCard',
    numberHashes: ['hash'],
  });
  const summaries = [createSummary('Visa', { category: 'creditCard' }), EXISTING];
  expect(findDuplicate(summaries, candidate)).toEqual({ summary: EXISTING, reason: 'sameNumber' });
});

test.each([
  ['the record itself', {}],
  ['another profile', { id: 'second', profileId: 'secondProfile' }],
  ['a record in Trash', { id: 'second', deletedAt: 1 }],
  ['the same title in another category', { id: 'second', category: 'loan', numberHashes: [] }],
])('does not match %s', (_description, overrides) => {
  expect(findDuplicate([{ ...EXISTING, ...overrides }], EXISTING)).toBeNull();
});

test('the index matches a summary added during an import', () => {
  const index = new DuplicateIndex();
  index.addSummary(EXISTING);
  expect(index.findDuplicate({ ...EXISTING, id: 'new' }).summary).toBe(EXISTING);
});
