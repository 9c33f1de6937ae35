import { runInSlices } from '../computation';
import { deriveIdentifier } from '../crypto/encryption';
import type { ProfileLog, Session } from '../profiles/session';
import { toCalendarDate } from '../schedule/calendarDate';
import type { CalendarDate } from '../schedule/types';
import type { SqlReader } from '../storage/Database';
import { areValuesEqual, getFieldValues } from '../storage/entity';
import { readCollection, readEntities } from '../storage/readEntities';
import { writeEntities } from '../storage/writeEntities';
import { getVaultSettings } from '../vault/vaultSettings';
import { createConverter, type Converter } from './converter';
import { readRates } from './rateStore';
import { getSignedAmount, subtotalRecordsInSteps, sumByCurrency, type Subtotal } from './subtotals';

const PRICE_SIGNIFICANT_DIGITS = 18;

/** One register, so that two devices' snapshots of a day never mix. */
export interface SnapshotTotals {
  /** Assets minus liabilities, by currency. */
  subtotals: Record<string, string>;
  /** That day's preferred currency. */
  currency: string;
  /** The value in `currency` of one unit of each subtotal's currency that had a rate. */
  prices: Record<string, string>;
}

export interface Snapshot {
  date: CalendarDate;
  totals: SnapshotTotals;
}

/** The profile's snapshots up to `endDate`, newest first. Damaged rows are skipped. */
export async function readSnapshots(
  reader: SqlReader,
  log: ProfileLog,
  endDate: CalendarDate,
): Promise<Snapshot[]> {
  const entities = await readCollection(reader, log, 'snapshot');
  return [...entities.values()]
    .flatMap((entity) => (entity ? getFieldValues<Snapshot>(entity) : []))
    .filter(({ date }) => date <= endDate)
    .sort((left, right) => (left.date < right.date ? 1 : -1));
}

function getSnapshotId(log: ProfileLog, date: CalendarDate): string {
  return deriveIdentifier(log, `snapshot/${date}`);
}

/** Tries `date` itself first, so that a save does not decrypt years of daily snapshots. */
async function readLatestSnapshot(
  reader: SqlReader,
  log: ProfileLog,
  date: CalendarDate,
): Promise<Snapshot | undefined> {
  const id = getSnapshotId(log, date);
  const entity = (await readEntities(reader, log, [id])).get(id);
  return entity ? getFieldValues<Snapshot>(entity) : (await readSnapshots(reader, log, date))[0];
}

function computeTotals(values: readonly Subtotal[], converter: Converter): SnapshotTotals {
  const sums = [...sumByCurrency(values, getSignedAmount)];
  const totals: SnapshotTotals = { subtotals: {}, currency: converter.currency, prices: {} };
  // Sorted, because totals are compared as JSON.
  for (const [currency, sum] of sums.sort(([left], [right]) => (left < right ? -1 : 1))) {
    totals.subtotals[currency] = sum.toFixed();
    const rate = converter.getRate(currency);
    if (rate) totals.prices[currency] = rate.price.prec(PRICE_SIGNIFICANT_DIGITS).toFixed();
  }
  return totals;
}

/**
 * Stores today's totals for each profile that the session can open, where they have changed. It
 * skips a profile whose records change meanwhile, so call it again after each change.
 */
export async function writeSnapshots(session: Session): Promise<void> {
  const { vault } = session;
  if (vault.isReadOnly) return;
  const converter = createConverter(
    await readRates(vault),
    getVaultSettings(vault).preferredCurrency,
  );
  const date = toCalendarDate(vault.services.clock.getTimeMs());
  for (const log of session.profileLogs.values()) {
    const summaries = log.index.getActiveSummaries();
    const { values } = await runInSlices(subtotalRecordsInSteps(summaries), vault.services);
    const totals = computeTotals(values, converter);
    await vault.database.runTransaction(async (transaction) => {
      if (log.index.getActiveSummaries() !== summaries) return;
      const latest = await readLatestSnapshot(transaction, log, date);
      const isUnchanged = latest
        ? areValuesEqual(latest.totals, totals)
        : Object.keys(totals.subtotals).length === 0;
      if (isUnchanged) return;
      const id = getSnapshotId(log, date);
      await writeEntities(transaction, log, 'snapshot', [{ id, values: { date, totals } }]);
    });
  }
}
