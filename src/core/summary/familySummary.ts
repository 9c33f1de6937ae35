import { getCountryName } from '../money/countries';
import { DecimalSum } from '../money/DecimalSum';
import { formatMoney } from '../money/formatMoney';
import type { VaultRecord } from '../records/record';
import { sortByTitle } from '../records/search';
import { processInBatches } from '../yieldToEventLoop';
import type { Detail } from './recordDetails';
import { createSummaryEntry, type SummaryEntry, type SummaryOptions } from './summaryEntry';
import {
  SECTION_DEFINITIONS,
  type SectionDefinition,
  type SummarySectionId,
} from './summarySections';

export interface SummarySection {
  /** Accounts have one section for each country, so only `title` is unique. */
  id: SummarySectionId;
  title: string;
  /** What to do with the entries, or that there are none. */
  advice: string;
  country: string | null;
  /** What is owned and owed. Currencies are not converted, so no rate can make it wrong. */
  totals: Detail[];
  entries: SummaryEntry[];
}

export type FamilySummary = SummarySection[];

type RecordGroup = Pick<SummarySection, 'title' | 'country'> & { records: VaultRecord[] };

/** The country with the most records first, and records without a country last. */
function groupByCountry(title: string, records: readonly VaultRecord[]): RecordGroup[] {
  const groups = new Map<string | null, VaultRecord[]>();
  for (const record of records) {
    const group = groups.get(record.country);
    if (group) group.push(record);
    else groups.set(record.country, [record]);
  }
  const getRank = (group: RecordGroup): number => (group.country ? group.records.length : 0);
  const otherTitle = groups.size > 1 ? `${title}: no country given` : title;
  return [...groups]
    .map(([country, group]) => ({
      title: country ? `${title}: ${getCountryName(country)}` : otherTitle,
      country,
      records: group,
    }))
    .sort((left, right) => getRank(right) - getRank(left));
}

function describeTotal(label: string, records: readonly VaultRecord[], locale: string): Detail[] {
  const sums = new Map<string, DecimalSum>();
  for (const { currency, value } of records) {
    if (currency === null || value === null) continue;
    const sum = sums.get(currency) ?? new DecimalSum();
    sum.addAmount(value);
    sums.set(currency, sum);
  }
  const amounts = [...sums].map(([currency, sum]) => formatMoney(sum.getTotal(), currency, locale));
  return amounts.length > 0 ? [{ label, text: amounts.join(' + ') }] : [];
}

function describeTotals(records: readonly VaultRecord[], locale: string): Detail[] {
  return [
    ...describeTotal(
      'Owned',
      records.filter(({ isLiability }) => !isLiability),
      locale,
    ),
    ...describeTotal(
      'Owed',
      records.filter(({ isLiability }) => isLiability),
      locale,
    ),
  ];
}

async function createSections(
  definition: SectionDefinition,
  sortedRecords: readonly VaultRecord[],
  options: SummaryOptions,
): Promise<SummarySection[]> {
  const { id, title, advice, emptyText, includesRecord, isUrgent = () => false } = definition;
  const matches = sortedRecords.filter(includesRecord);
  if (matches.length === 0) {
    return emptyText
      ? [{ id, title, advice: emptyText, country: null, totals: [], entries: [] }]
      : [];
  }
  const ordered = [...matches.filter(isUrgent), ...matches.filter((record) => !isUrgent(record))];
  const groups =
    id === 'accounts'
      ? groupByCountry(title, ordered)
      : [{ title, country: null, records: ordered }];

  const sections: SummarySection[] = [];
  for (const { records, ...heading } of groups) {
    const entries: SummaryEntry[] = [];
    await processInBatches(records, (batch) => {
      entries.push(...batch.map((record) => createSummaryEntry(record, definition, options)));
    });
    const totals = id === 'accounts' ? describeTotals(records, options.locale) : [];
    sections.push({ ...heading, id, advice, totals, entries });
  }
  return sections;
}

/** What an executor needs first. Records in Trash are left out. */
export async function createFamilySummary(
  records: readonly VaultRecord[],
  options: SummaryOptions,
): Promise<FamilySummary> {
  const sortedRecords = sortByTitle(records.filter(({ deletedAt }) => deletedAt === null));
  const summary: FamilySummary = [];
  for (const definition of SECTION_DEFINITIONS) {
    summary.push(...(await createSections(definition, sortedRecords, options)));
  }
  return summary;
}
