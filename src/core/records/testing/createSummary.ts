import { normalizeText } from '../../text/normalizeText';
import type { RecordSummary } from '../record';

/** A bank account summary whose id is its title. */
export function createSummary(
  title: string,
  overrides: Partial<RecordSummary> = {},
): RecordSummary {
  return {
    id: title,
    profileId: 'profile',
    category: 'bankAccount',
    title,
    searchText: normalizeText(title),
    ...overrides,
  };
}
