import { MINUTE_MS } from '../durations';
import type { SqlReader, Transaction } from '../storage/Database';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import { readEntities } from '../storage/readEntities';
import type { Vault } from '../vault/vault';
import {
  EMPTY_CLOCK_HISTORY,
  observeClock,
  readLockedClockHistory,
  type ClockHistory,
  type ClockRollback,
} from './clockHistory';
import { readExpiredShareIds } from './expiredShareIds';

export const CLOSED_SHARES_SECRET = 'closedShares';

/** How far the recipient's clock may be behind the sender's. */
const CLOCK_SKEW_MS = 10 * MINUTE_MS;

type CloseReason = 'expired' | 'revoked';

export interface ShareLifetime {
  id: string;
  createdAt: number;
  expiresAt: number;
}

/** What this device remembers so that a share that ended stays so. */
interface ClosedShares extends ClockHistory {
  reasonsById: Record<string, CloseReason>;
}

/**
 * A rollback counts only against shares that existed at the time it went back to. A plain maximum
 * would let one accidental jump into the future refuse every later share.
 */
function hasExpired(share: ShareLifetime, rollbacks: ClockRollback[], nowMs: number): boolean {
  return (
    nowMs >= share.expiresAt ||
    rollbacks.some(({ fromMs, toMs }) => fromMs >= share.expiresAt && share.createdAt <= toMs)
  );
}

export function isFromFuture({ createdAt }: ShareLifetime, nowMs: number): boolean {
  return createdAt > nowMs + CLOCK_SKEW_MS;
}

export interface ShareEvaluation {
  /** The stored state, with the current time and the ended ones of the evaluated shares added. */
  state: ClosedShares;
  hasChanged: boolean;
}

/** Finds which of `shares` have ended. It only reads, so it also works on a full disk. */
export async function evaluateShares(
  reader: SqlReader,
  vault: Vault,
  shares: readonly ShareLifetime[],
): Promise<ShareEvaluation> {
  const stored = (await readLocalSecret<ClosedShares>(reader, vault.log, CLOSED_SHARES_SECRET)) ?? {
    ...EMPTY_CLOCK_HISTORY,
    reasonsById: {},
  };
  const openShares = shares.filter(({ id }) => !stored.reasonsById[id]);
  const revocations = await readEntities(
    reader,
    vault.log,
    openShares.map(({ id }) => id),
  );
  const lockedHistory = await readLockedClockHistory(vault.services.settingsStore);
  const expiredIds = await readExpiredShareIds(vault.services.settingsStore);
  const nowMs = vault.services.clock.getTimeMs();
  let state = observeClock(stored, nowMs);
  const rollbacks = [...state.clockRollbacks, ...observeClock(lockedHistory, nowMs).clockRollbacks];
  for (const share of openShares) {
    const isExpired = expiredIds.includes(share.id) || hasExpired(share, rollbacks, nowMs);
    if (revocations.has(share.id)) state = addReason(state, share.id, 'revoked');
    else if (isExpired) state = addReason(state, share.id, 'expired');
  }
  return { state, hasChanged: state !== stored };
}

function addReason(state: ClosedShares, id: string, reason: CloseReason): ClosedShares {
  return { ...state, reasonsById: { ...state.reasonsById, [id]: reason } };
}

export async function saveEvaluation(
  transaction: Transaction,
  vault: Vault,
  { state, hasChanged }: ShareEvaluation,
): Promise<void> {
  if (hasChanged) await writeLocalSecret(transaction, vault.log, CLOSED_SHARES_SECRET, state);
}
