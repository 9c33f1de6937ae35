import { addTags, suggestTags } from './tags';

test('addTags reuses the spelling of a known tag', () => {
  expect(addTags([], [' cafe '], ['Café'])).toEqual(['Café']);
});

test('addTags skips empty and repeated names', () => {
  expect(addTags(['joint'], ['JOINT', ' ', 'kids', 'Kids'], [])).toEqual(['joint', 'kids']);
});

test('suggestTags lists the matching tags that the record lacks', () => {
  expect(suggestTags(['savings', 'travel', 'kids'], ['travel'], 'AV')).toEqual(['savings']);
});
