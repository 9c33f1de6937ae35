import { sortByKeyInSteps } from '../collections';
import {
  filterInSteps,
  forEachBatchInSteps,
  forEachInSteps,
  runToCompletion,
  type Computation,
} from '../computation';
import { memoizeByKey } from '../text/memoizeByKey';
import { normalizeText } from '../text/normalizeText';
import type { RecordSummary } from './record';
import { SearchBlock, type RankedMatches } from './SearchBlock';

type Titled = Pick<RecordSummary, 'title'>;

export interface RecordFilter {
  query?: string;
  /** A record must have all of them. */
  tags?: readonly string[];
  kind?: string | null;
}

export interface TagCount {
  tag: string;
  count: number;
}

const SORT_KEY_NUMBER_WIDTH = 12;

// Weak, so that both caches are collected with the summaries when the vault locks.
const blocksByList = new WeakMap<readonly RecordSummary[], SearchBlock[]>();
const sortKeys = new WeakMap<Titled, string>();

/** Builds each block on its first visit. */
function forEachBlockInSteps(
  summaries: readonly RecordSummary[],
  visitBlock?: (block: SearchBlock) => void,
): Computation<void> {
  const blocks = blocksByList.get(summaries) ?? [];
  blocksByList.set(summaries, blocks);
  return forEachBatchInSteps(summaries, (batch, batchIndex) => {
    const block = (blocks[batchIndex] ??= new SearchBlock(batch));
    visitBlock?.(block);
  });
}

/** Indexing takes several times as long as a search, so a screen does it before the first one. */
export function indexSummariesInSteps(summaries: readonly RecordSummary[]): Computation<void> {
  return forEachBlockInSteps(summaries);
}

function* matchQueryInSteps(
  summaries: readonly RecordSummary[],
  normalizedQuery: string,
): Computation<RecordSummary[]> {
  const matches: RankedMatches = { prefix: [], title: [], field: [] };
  yield* forEachBlockInSteps(summaries, (block) => block.collectMatches(normalizedQuery, matches));
  return matches.prefix.concat(matches.title, matches.field);
}

/**
 * Returns the summaries that match every word and filter. Title matches come first; otherwise the
 * order of `summaries` is kept. The first search of an array indexes it, so pass the same array,
 * unchanged, on each keystroke.
 */
export function* searchRecordsInSteps(
  summaries: readonly RecordSummary[],
  { query = '', tags = [], kind }: RecordFilter,
): Computation<readonly RecordSummary[]> {
  const normalizedQuery = normalizeText(query);
  let matches = normalizedQuery ? yield* matchQueryInSteps(summaries, normalizedQuery) : summaries;
  if (kind) matches = yield* filterInSteps(matches, (summary) => summary.kind === kind);
  const normalizeTag = memoizeByKey(normalizeText);
  for (const requiredTag of tags.map(normalizeTag)) {
    const isRequiredTag = (tag: string): boolean => normalizeTag(tag) === requiredTag;
    matches = yield* filterInSteps(
      matches,
      (summary) => summary.tags?.some(isRequiredTag) ?? false,
    );
  }
  return matches;
}

function padNumber(digits: string): string {
  return digits.padStart(SORT_KEY_NUMBER_WIDTH, '0');
}

function getSortKey(summary: Titled): string {
  let key = sortKeys.get(summary);
  if (key === undefined) {
    key = normalizeText(summary.title).replace(/\d+/g, padNumber);
    sortKeys.set(summary, key);
  }
  return key;
}

/** Ignores case and accents, and puts "Flat 2" before "Flat 10". */
export function sortByTitleInSteps<Item extends Titled>(
  items: readonly Item[],
): Computation<Item[]> {
  return sortByKeyInSteps(items, getSortKey);
}

export function sortByTitle<Item extends Titled>(items: readonly Item[]): Item[] {
  return runToCompletion(sortByTitleInSteps(items));
}

/** The tags in use, most used first. Spellings that differ only in case are one tag. */
export function* listTagsInSteps(summaries: readonly RecordSummary[]): Computation<TagCount[]> {
  const normalizeTag = memoizeByKey(normalizeText);
  const countsByKey = new Map<string, TagCount>();
  function countTag(tag: string): void {
    const entry = countsByKey.get(normalizeTag(tag));
    if (entry) entry.count += 1;
    else countsByKey.set(normalizeTag(tag), { tag, count: 1 });
  }
  yield* forEachInSteps(summaries, ({ tags }) => tags?.forEach(countTag));
  const byName = yield* sortByKeyInSteps([...countsByKey.values()], ({ tag }) => normalizeTag(tag));
  return yield* sortByKeyInSteps(byName, ({ count }) => -count);
}
