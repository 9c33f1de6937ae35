import { sortByKey } from '../collections';
import { memoizeByKey } from '../text/memoizeByKey';
import { normalizeText } from '../text/normalizeText';
import type { CategoryId } from './categories';
import type { RecordSummary } from './record';

type Titled = Pick<RecordSummary, 'title'>;

export interface RecordFilter {
  query?: string;
  category?: CategoryId | null;
  /** A record must have all of them. */
  tags?: readonly string[];
  kind?: string | null;
}

export interface TagCount {
  tag: string;
  count: number;
}

const SORT_KEY_NUMBER_WIDTH = 12;

// Keyed by summary, so that the keys are collected with the summaries when the vault locks.
const sortKeys = new WeakMap<Titled, string>();

/** The length of the shortest prefix of `text` that holds every word, or -1 when one is absent. */
function findMatchEnd(text: string, words: readonly string[]): number {
  let matchEnd = 0;
  // An indexed loop allocates no closure or iterator per record, which matters without a JIT.
  for (let index = 0; index < words.length; index++) {
    const word = words[index] as string;
    const offset = text.indexOf(word);
    if (offset === -1) return -1;
    if (offset + word.length > matchEnd) matchEnd = offset + word.length;
  }
  return matchEnd;
}

function filterByTags(
  summaries: readonly RecordSummary[],
  tags: readonly string[],
): readonly RecordSummary[] {
  const normalizeTag = memoizeByKey(normalizeText);
  return tags.map(normalizeTag).reduce((matches, requiredTag) => {
    const isRequiredTag = (tag: string): boolean => normalizeTag(tag) === requiredTag;
    return matches.filter((summary) => summary.tags?.some(isRequiredTag));
  }, summaries);
}

/**
 * Returns the records outside Trash that match every word and filter. Title matches come first;
 * otherwise the order of `summaries` is kept, so sort once and not on each keystroke.
 */
export function searchRecords(
  summaries: readonly RecordSummary[],
  { query = '', category, tags = [], kind }: RecordFilter,
): RecordSummary[] {
  const normalizedQuery = normalizeText(query);
  const words = normalizedQuery === '' ? [] : [...new Set(normalizedQuery.split(' '))];
  const prefixMatches: RecordSummary[] = [];
  const titleMatches: RecordSummary[] = [];
  const fieldMatches: RecordSummary[] = [];
  // One pass matches and ranks, because a large vault's summaries do not fit the CPU cache.
  filterByTags(summaries, tags).forEach((summary) => {
    const { searchText } = summary;
    const matchEnd = findMatchEnd(searchText, words);
    if (matchEnd === -1 || summary.deletedAt !== undefined) return;
    if ((category && summary.category !== category) || (kind && summary.kind !== kind)) return;
    // `searchText` starts with the title, so no title has to be normalised on a keystroke.
    if (matchEnd > summary.title.length) fieldMatches.push(summary);
    else if (searchText.startsWith(normalizedQuery)) prefixMatches.push(summary);
    else titleMatches.push(summary);
  });
  return prefixMatches.concat(titleMatches, fieldMatches);
}

function padNumber(digits: string): string {
  return digits.padStart(SORT_KEY_NUMBER_WIDTH, '0');
}

export function getSortKey(summary: Titled): string {
  let key = sortKeys.get(summary);
  if (key === undefined) {
    key = normalizeText(summary.title).replace(/\d+/g, padNumber);
    sortKeys.set(summary, key);
  }
  return key;
}

/** Ignores case and accents, and puts "Flat 2" before "Flat 10". */
export function sortByTitle<Item extends Titled>(summaries: readonly Item[]): Item[] {
  return sortByKey(summaries, getSortKey);
}

/** The tags in use outside Trash, most used first. Spellings that differ only in case are one tag. */
export function listTags(summaries: readonly RecordSummary[]): TagCount[] {
  const normalizeTag = memoizeByKey(normalizeText);
  const countsByKey = new Map<string, TagCount>();
  for (const { tags, deletedAt } of summaries) {
    if (!tags || deletedAt !== undefined) continue;
    for (const tag of tags) {
      const entry = countsByKey.get(normalizeTag(tag));
      if (entry) entry.count += 1;
      else countsByKey.set(normalizeTag(tag), { tag, count: 1 });
    }
  }
  return [...countsByKey.values()].sort(
    (left, right) =>
      right.count - left.count || (normalizeTag(left.tag) < normalizeTag(right.tag) ? -1 : 1),
  );
}
