import Big from 'big.js';

import { deriveIdentifier } from '../crypto/encryption';
import { DAY_MS } from '../durations';
import { ValidationError } from '../errors';
import { assertPermission, type Session } from '../profiles/session';
import type { RateTable } from '../services/rateSource';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import { assertWritable, writeEntities } from '../storage/writeEntities';
import type { Vault } from '../vault/vault';
import type { ManualRate, Rates } from './converter';
import { isCurrencyCode } from './currencies';
import { isPlainDecimal } from './parseAmount';

export const RATE_TABLE_SECRET = 'rates';
/** The same for every vault, so that the request says nothing about this one. */
const REQUESTED_BASE = 'USD';
const MAX_MANUAL_RATE = 1e12;
const STALE_AGE_MS = 7 * DAY_MS;

export function isRateStale(updatedAt: number, nowMs: number): boolean {
  return nowMs - updatedAt > STALE_AGE_MS;
}

export function readRateTable(vault: Vault): Promise<RateTable | null> {
  return readLocalSecret<RateTable>(vault.database, vault.log, RATE_TABLE_SECRET);
}

export function listManualRates(vault: Vault): ManualRate[] {
  const entities = vault.log.index.getCollection<{ rate?: ManualRate }>('rate');
  return [...entities.values()].flatMap(({ rate }) => rate ?? []);
}

export async function readRates(vault: Vault): Promise<Rates> {
  return { table: await readRateTable(vault), manualRates: listManualRates(vault) };
}

/** Replaces the fetched table. Any failure rejects and keeps the stored one. */
export async function refreshRates(vault: Vault, urlTemplate: string | null): Promise<void> {
  assertWritable(vault);
  const table = await vault.services.rateSource.fetchRates(REQUESTED_BASE, urlTemplate);
  const rates = Object.values(table.rates);
  if (rates.length === 0 || !rates.every((rate) => Number(rate) > 0)) {
    throw new ValidationError('rateResponseInvalid', 'rates must be non-empty and positive');
  }
  await vault.database.runTransaction((transaction) =>
    writeLocalSecret(transaction, vault.log, RATE_TABLE_SECRET, table),
  );
}

/** Refreshes a table that is missing, a day old or, after a clock change, dated in the future. */
export async function refreshRatesIfDue(vault: Vault, urlTemplate: string | null): Promise<void> {
  const { clock, rateSource } = vault.services;
  if (vault.isReadOnly || !rateSource.isConfigured(urlTemplate)) return;
  const table = await readRateTable(vault);
  const ageMs = table ? clock.getTimeMs() - table.fetchedAt : Infinity;
  if (ageMs >= DAY_MS || ageMs < 0) await refreshRates(vault, urlTemplate);
}

/** The whole rate is one register, so concurrent edits never combine parts of two rates. */
async function writeManualRate(
  session: Session,
  currency: string,
  rate: ManualRate | null,
): Promise<void> {
  assertPermission(session, 'canEdit');
  const { database, log } = session.vault;
  const id = deriveIdentifier(log, `rate/${currency}`);
  await database.runTransaction((transaction) =>
    writeEntities(transaction, log, 'rate', [{ id, values: { rate } }]),
  );
}

export async function setManualRate(
  session: Session,
  { currency, amount, referenceCurrency, referenceAmount }: Omit<ManualRate, 'updatedAt'>,
): Promise<void> {
  if (currency === referenceCurrency || ![currency, referenceCurrency].every(isCurrencyCode)) {
    throw new ValidationError(
      'invalidCurrency',
      'currency and referenceCurrency must be two different ISO 4217 codes',
    );
  }
  if (![amount, referenceAmount].every((value) => isPlainDecimal(value) && new Big(value).gt(0))) {
    throw new ValidationError('rateNotPositive', 'amount and referenceAmount must be above 0');
  }
  const price = Number(referenceAmount) / Number(amount);
  if (Math.max(price, 1 / price) > MAX_MANUAL_RATE) {
    throw new ValidationError(
      'rateOutOfRange',
      `the rate and its inverse must be at most ${MAX_MANUAL_RATE}`,
    );
  }
  const updatedAt = session.vault.services.clock.getTimeMs();
  const rate = { currency, amount, referenceCurrency, referenceAmount, updatedAt };
  await writeManualRate(session, currency, rate);
}

export function clearManualRate(session: Session, currency: string): Promise<void> {
  return writeManualRate(session, currency, null);
}
