import { normalizeText } from '../../../core/text/normalizeText';

const MAX_SUGGESTION_COUNT = 12;

function findTag(tags: readonly string[], name: string): string | undefined {
  return tags.find((tag) => normalizeText(tag) === normalizeText(name));
}

/** Appends each name once, in the spelling that `knownTags` already has for it. */
export function addTags(tags: string[], names: string[], knownTags: readonly string[]): string[] {
  const result = [...tags];
  for (const name of names.map((text) => text.trim())) {
    if (name !== '' && !findTag(result, name)) result.push(findTag(knownTags, name) ?? name);
  }
  return result;
}

export function suggestTags(knownTags: readonly string[], tags: string[], text: string): string[] {
  const query = normalizeText(text);
  return knownTags
    .filter((tag) => normalizeText(tag).includes(query) && !findTag(tags, tag))
    .slice(0, MAX_SUGGESTION_COUNT);
}
