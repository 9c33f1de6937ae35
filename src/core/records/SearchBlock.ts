import type { RecordSummary } from './record';

export interface RankedMatches {
  /** The title starts with the query. */
  prefix: RecordSummary[];
  /** The title holds every word. */
  title: RecordSummary[];
  field: RecordSummary[];
}

/** Normalised text has no line break, so no word matches across two records. */
const RECORD_SEPARATOR = '\n';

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

/**
 * The search text of a batch of records as one string. Native `indexOf` skips the records that do
 * not match, and reads memory in order, whereas a large vault's summaries miss the CPU cache.
 */
export class SearchBlock {
  private readonly text: string;
  /** Where each record's text starts, followed by the end of the last one. */
  private readonly offsets = [0];
  /** `searchText` starts with the title. */
  private readonly titleLengths: number[] = [];

  constructor(private readonly summaries: readonly RecordSummary[]) {
    let offset = 0;
    const texts = summaries.map(({ searchText, searchTitleLength, title }) => {
      offset += searchText.length + RECORD_SEPARATOR.length;
      this.offsets.push(offset);
      this.titleLengths.push(searchTitleLength ?? title.length);
      return searchText;
    });
    this.text = texts.join(RECORD_SEPARATOR);
  }

  /** Appends the records that hold every word of `normalizedQuery`, which must not be empty. */
  collectMatches(normalizedQuery: string, matches: RankedMatches): void {
    const { summaries, text, offsets, titleLengths } = this;
    const [firstWord = '', ...otherWords] = new Set(normalizedQuery.split(' '));
    let index = 0;
    let wordOffset = text.indexOf(firstWord);
    while (wordOffset !== -1) {
      while ((offsets[index + 1] as number) <= wordOffset) index++;
      const start = offsets[index] as number;
      const end = offsets[index + 1] as number;
      const firstWordEnd = wordOffset + firstWord.length - start;
      const otherWordsEnd =
        otherWords.length === 0 ? 0 : findMatchEnd(text.slice(start, end), otherWords);
      wordOffset = text.indexOf(firstWord, end);
      if (otherWordsEnd === -1) continue;

      const summary = summaries[index] as RecordSummary;
      const titleLength = titleLengths[index] as number;
      if (firstWordEnd > titleLength || otherWordsEnd > titleLength) matches.field.push(summary);
      else if (text.startsWith(normalizedQuery, start)) matches.prefix.push(summary);
      else matches.title.push(summary);
    }
  }
}
