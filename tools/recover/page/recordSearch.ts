import { CATEGORY_IDS } from '../../../src/core/records/categories';
import { listTemplateFields } from '../../../src/core/records/listRecordFields';
import type { VaultRecord } from '../../../src/core/records/record';
import { sortByTitle } from '../../../src/core/records/search';
import { getTemplate } from '../../../src/core/records/templates';
import { describeWithoutSecret, findProfileLabel } from '../../../src/core/summary/recordDetails';
import type { SummaryOptions } from '../../../src/core/summary/summaryEntry';
import { normalizeText } from '../../../src/core/text/normalizeText';

function createSearchText(record: VaultRecord, { profiles, locale }: SummaryOptions): string {
  const { pluralName } = getTemplate(record.category);
  const terms = [
    record.title,
    pluralName,
    findProfileLabel(profiles, record.profileId),
    ...record.tags,
    ...listTemplateFields(record, locale).map((field) => describeWithoutSecret(field)?.text),
    ...record.customFields.map(({ label, value, isSecret }) =>
      isSecret ? label : `${label} ${value}`,
    ),
    ...record.attachments.map(({ name }) => name),
  ];
  return normalizeText(terms.join(' '));
}

/** Returns a function that finds the records with every word of a query, in display order. */
export function createRecordSearch(
  records: readonly VaultRecord[],
  options: SummaryOptions,
): (query: string) => VaultRecord[] {
  const getRank = ({ category }: VaultRecord): number => CATEGORY_IDS.indexOf(category);
  const sortedRecords = sortByTitle(records).sort((left, right) => getRank(left) - getRank(right));
  let searchTexts: string[] | undefined;
  return (query) => {
    const words = normalizeText(query).split(' ').filter(Boolean);
    if (words.length === 0) return sortedRecords;
    const texts = (searchTexts ??= sortedRecords.map((record) =>
      createSearchText(record, options),
    ));
    return sortedRecords.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
