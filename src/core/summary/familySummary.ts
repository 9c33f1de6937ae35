import { groupBy, sortByKeyInSteps } from '../collections';
import { filterInSteps, forEachInSteps, runToCompletion, type Computation } from '../computation';
import { getCountryName } from '../money/countries';
import { DecimalSum } from '../money/DecimalSum';
import { formatMoney } from '../money/formatMoney';
import type { VaultRecord } from '../records/record';
import { sortByTitleInSteps } from '../records/search';
import { mapInBatches } from '../processInBatches';
import { yieldToEventLoop } from '../yieldToEventLoop';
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

/** One record's position in one section. It is small, so that the record itself can be collected. */
export interface SummaryListing extends Pick<
  VaultRecord,
  'title' | 'country' | 'currency' | 'value' | 'isLiability'
> {
  sectionId: SummarySectionId;
  isUrgent: boolean;
  entry: SummaryEntry;
}

type ListingGroup = Pick<SummarySection, 'title' | 'country'> & { listings: SummaryListing[] };

/** The country with the most records first, and records without a country last. */
function groupByCountry(title: string, listings: readonly SummaryListing[]): ListingGroup[] {
  const groups = groupBy(listings, ({ country }) => country);
  const getRank = (group: ListingGroup): number => (group.country ? group.listings.length : 0);
  const otherTitle = groups.size > 1 ? `${title}: no country given` : title;
  return [...groups]
    .map(([country, group]) => ({
      title: country ? `${title}: ${getCountryName(country)}` : otherTitle,
      country,
      listings: group,
    }))
    .sort((left, right) => getRank(right) - getRank(left));
}

function* describeTotalsInSteps(
  listings: readonly SummaryListing[],
  locale: string,
): Computation<Detail[]> {
  const sumsByLabel = { Owned: new Map<string, DecimalSum>(), Owed: new Map<string, DecimalSum>() };
  yield* forEachInSteps(listings, ({ currency, value, isLiability }) => {
    if (currency === null || value === null) return;
    const sums = isLiability ? sumsByLabel.Owed : sumsByLabel.Owned;
    const sum = sums.get(currency) ?? new DecimalSum();
    sum.addAmount(value);
    sums.set(currency, sum);
  });
  return Object.entries(sumsByLabel).flatMap(([label, sums]) => {
    const amounts = [...sums].map(([currency, sum]) =>
      formatMoney(sum.getTotal(), currency, locale),
    );
    return amounts.length > 0 ? [{ label, text: amounts.join(' + ') }] : [];
  });
}

function* createSectionsInSteps(
  { id, title, advice, emptyText }: SectionDefinition,
  allListings: readonly SummaryListing[],
  locale: string,
): Computation<SummarySection[]> {
  const matches = yield* filterInSteps(allListings, ({ sectionId }) => sectionId === id);
  if (matches.length === 0) {
    return emptyText
      ? [{ id, title, advice: emptyText, country: null, totals: [], entries: [] }]
      : [];
  }
  const matchesByTitle = yield* sortByTitleInSteps(matches);
  const ordered = yield* sortByKeyInSteps(matchesByTitle, ({ isUrgent }) => (isUrgent ? 0 : 1));
  const groups =
    id === 'accounts'
      ? groupByCountry(title, ordered)
      : [{ title, country: null, listings: ordered }];
  const sections: SummarySection[] = [];
  for (const { listings, ...heading } of groups) {
    const totals = id === 'accounts' ? yield* describeTotalsInSteps(listings, locale) : [];
    sections.push({ ...heading, id, advice, totals, entries: listings.map(({ entry }) => entry) });
  }
  return sections;
}

/** One listing for each section that includes `record`, and none for a record in Trash. */
export function createListings(record: VaultRecord, options: SummaryOptions): SummaryListing[] {
  const { title, country, currency, value, isLiability, deletedAt } = record;
  if (deletedAt !== null) return [];
  return SECTION_DEFINITIONS.filter(({ includesRecord }) => includesRecord(record)).map(
    (definition) => ({
      title,
      country,
      currency,
      value,
      isLiability,
      sectionId: definition.id,
      isUrgent: definition.isUrgent?.(record) ?? false,
      entry: createSummaryEntry(record, definition, options),
    }),
  );
}

/** `runComputation` runs the sorting of one section. */
export async function groupListings(
  listings: readonly SummaryListing[],
  locale: string,
  runComputation: (
    computation: Computation<SummarySection[]>,
  ) => SummarySection[] | Promise<SummarySection[]>,
): Promise<FamilySummary> {
  const summary: FamilySummary = [];
  for (const definition of SECTION_DEFINITIONS) {
    await yieldToEventLoop();
    summary.push(...(await runComputation(createSectionsInSteps(definition, listings, locale))));
  }
  return summary;
}

/** What an executor needs first. Records in Trash are left out. */
export async function createFamilySummary(
  records: readonly VaultRecord[],
  options: SummaryOptions,
): Promise<FamilySummary> {
  const listings = await mapInBatches(records, (record) => createListings(record, options));
  return groupListings(listings.flat(), options.locale, runToCompletion);
}
