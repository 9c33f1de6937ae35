import type Big from 'big.js';

import { filterInSteps, runInSlices, type Computation } from '../computation';
import { computeNetWorthInSteps, type NetWorth } from '../money/computeNetWorth';
import { computeTrend, type TrendPoint } from '../money/computeTrend';
import { createConverter, type Rates } from '../money/converter';
import { readRates } from '../money/rateStore';
import { readSnapshots } from '../money/snapshots';
import type { Session } from '../profiles/session';
import {
  CATEGORY_IDS_BY_GROUP,
  type CategoryGroupId,
  type CategoryId,
} from '../records/categories';
import { listScopeLogs, type RecordScope } from '../records/readRecords';
import type { RecordSummary, VaultRecord } from '../records/record';
import { forEachRecordBatch } from '../records/recordBatches';
import { getVaultSettings } from '../vault/vaultSettings';
import {
  getExportSource,
  type ExportOptions,
  type ExportResult,
  type ExportSource,
} from './exportSource';
import { sharePlaintextFile } from './sharePlaintextFile';

/** About 1,300 pages. The whole report is one string and one web view, so memory bounds it. */
export const MAX_LISTED_RECORD_COUNT = 5000;

interface ReportMoney {
  netWorth: NetWorth;
  /** What each group of categories adds to net worth, for the groups that add anything. */
  groupTotals: { group: CategoryGroupId; amount: Big }[];
  trend: TrendPoint[];
  /** The time of the oldest rate in use, or null when nothing is converted. */
  ratesUpdatedAt: number | null;
}

interface ReportOptions extends ExportOptions {
  /** False for a report of totals alone, which decrypts no record. */
  listsRecords: boolean;
}

export interface ReportData extends ExportSource, ExportResult, ReportMoney {
  /** Empty unless `listsRecords` is set. */
  records: VaultRecord[];
  includesSecrets: boolean;
  locale: string;
}

function* computeTotalsInSteps(
  summaries: readonly RecordSummary[],
  rates: Rates,
  currency: string,
): Computation<Pick<ReportMoney, 'netWorth' | 'groupTotals'>> {
  const groupTotals: ReportMoney['groupTotals'] = [];
  for (const group of Object.keys(CATEGORY_IDS_BY_GROUP) as CategoryGroupId[]) {
    const categories: readonly CategoryId[] = CATEGORY_IDS_BY_GROUP[group];
    const members = yield* filterInSteps(summaries, ({ category }) =>
      categories.includes(category),
    );
    const { total } = yield* computeNetWorthInSteps(members, rates, currency);
    if (!total.eq(0)) groupTotals.push({ group, amount: total });
  }
  return { netWorth: yield* computeNetWorthInSteps(summaries, rates, currency), groupTotals };
}

async function readMoney(
  session: Session,
  scope: RecordScope,
  { summaries, today }: ExportSource,
): Promise<ReportMoney> {
  const { vault } = session;
  const { preferredCurrency } = getVaultSettings(vault);
  const rates = await readRates(vault);
  const converter = createConverter(rates, preferredCurrency);
  const { netWorth, groupTotals } = await runInSlices(
    computeTotalsInSteps(summaries, rates, preferredCurrency),
    vault.services,
  );
  const snapshotLists = await Promise.all(
    listScopeLogs(session, scope).map((log) => readSnapshots(vault.database, log, today)),
  );
  const rateTimes = netWorth.foreignCurrencies.flatMap(
    (currency) => converter.getRate(currency)?.updatedAt ?? [],
  );
  return {
    netWorth,
    groupTotals,
    trend: computeTrend(snapshotLists, converter, { date: today, amount: netWorth.total }),
    ratesUpdatedAt: rateTimes.length > 0 ? Math.min(...rateTimes) : null,
  };
}

/** `renderHtml` is passed in because it draws with the theme, which core cannot import. */
export async function exportReport(
  session: Session,
  { scope, includesSecrets, listsRecords }: ReportOptions,
  renderHtml: (data: ReportData) => Promise<string>,
): Promise<ExportResult> {
  const { printer, device } = session.vault.services;
  const source = getExportSource(session, scope);
  const { summaries } = source;
  const records: VaultRecord[] = [];
  const { unreadableCount } = listsRecords
    ? await forEachRecordBatch(session, summaries, (batch) => void records.push(...batch))
    : { unreadableCount: summaries.filter(({ isUnreadable }) => isUnreadable).length };
  const result = { recordCount: summaries.length - unreadableCount, unreadableCount };
  const money = await readMoney(session, scope, source);
  const { locale } = device.getInfo();
  const page = await renderHtml({
    ...source,
    ...money,
    ...result,
    records,
    includesSecrets,
    locale,
  });
  const file = await printer.renderPdf(page, `Kinfolio report ${source.today}.pdf`);
  await sharePlaintextFile(session, file, 'reportExported');
  return result;
}
