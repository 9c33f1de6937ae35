import { normalizeText } from '../text/normalizeText';
import type { RecordSummary } from './record';

export interface DuplicateMatch {
  summary: RecordSummary;
  reason: 'sameNumber' | 'sameTitle';
}

function getTitleKey({ profileId, category, title }: RecordSummary): string {
  return `title/${profileId}/${category}/${normalizeText(title)}`;
}

function getNumberKeys({ profileId, numberHashes = [] }: RecordSummary): string[] {
  return numberHashes.map((hash) => `number/${profileId}/${hash}`);
}

/** Finds duplicates within a profile in constant time per candidate, for bulk import. */
export class DuplicateIndex {
  private readonly summariesByKey = new Map<string, RecordSummary[]>();

  constructor(summaries: readonly RecordSummary[] = []) {
    for (const summary of summaries) this.addSummary(summary);
  }

  addSummary(summary: RecordSummary): void {
    if (summary.deletedAt !== undefined || summary.isUnreadable) return;
    for (const key of [getTitleKey(summary), ...getNumberKeys(summary)]) {
      const group = this.summariesByKey.get(key);
      if (group) group.push(summary);
      else this.summariesByKey.set(key, [summary]);
    }
  }

  /** A number match takes precedence over a title match. A record never matches itself. */
  findDuplicate(candidate: RecordSummary): DuplicateMatch | null {
    for (const key of getNumberKeys(candidate)) {
      const summary = this.findByKey(key, candidate.id);
      if (summary) return { summary, reason: 'sameNumber' };
    }
    const summary = this.findByKey(getTitleKey(candidate), candidate.id);
    return summary ? { summary, reason: 'sameTitle' } : null;
  }

  private findByKey(key: string, excludedId: string): RecordSummary | undefined {
    return this.summariesByKey.get(key)?.find(({ id }) => id !== excludedId);
  }
}

/** Finds a record of the candidate's profile with the same number, or category and title. */
export function findDuplicate(
  summaries: readonly RecordSummary[],
  candidate: RecordSummary,
): DuplicateMatch | null {
  const candidateHashes = new Set(candidate.numberHashes);
  const isCandidateHash = (hash: string): boolean => candidateHashes.has(hash);
  // searchText starts with the normalised title, which spares normalising every title here.
  const title = normalizeText(candidate.title);
  const possibleMatches = summaries.filter(
    ({ searchText, numberHashes }) =>
      searchText.startsWith(title) || numberHashes?.some(isCandidateHash),
  );
  return new DuplicateIndex(possibleMatches).findDuplicate(candidate);
}
