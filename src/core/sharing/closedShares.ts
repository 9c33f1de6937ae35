import { MINUTE_MS } from '../durations';
import type { SqlReader, Transaction } from '../storage/Database';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import { readEntities } from '../storage/readEntities';
import type { Vault } from '../vault/vault';

export const CLOSED_SHARES_SECRET = 'closedShares';

/** How far the recipient's clock may be behind the sender's. */
const CLOCK_SKEW_MS = 10 * MINUTE_MS;
/** Smaller clock movements are not recorded, which limits writes and ignores network corrections. */
const CLOCK_RESOLUTION_MS = 60_000;

type CloseReason = 'expired' | 'revoked';

export interface ShareLifetime {
  id: string;
  createdAt: number;
  expiresAt: number;
}

/** What this device remembers so that a share that ended stays so. */
interface ClosedShares {
  reasonsById: Record<string, CloseReason>;
  lastSeenTimeMs: number;
  clockRollbacks: { fromMs: number; toMs: number }[];
}

function observeClock(state: ClosedShares, nowMs: number): ClosedShares {
  const { lastSeenTimeMs, clockRollbacks } = state;
  if (Math.abs(nowMs - lastSeenTimeMs) < CLOCK_RESOLUTION_MS) return state;
  const rollbacks = nowMs < lastSeenTimeMs ? [{ fromMs: lastSeenTimeMs, toMs: nowMs }] : [];
  return { ...state, lastSeenTimeMs: nowMs, clockRollbacks: [...clockRollbacks, ...rollbacks] };
}

/**
 * A rollback counts only against shares that existed at the time it went back to. A plain maximum
 * would let one accidental jump into the future refuse every later share.
 */
function hasExpired(share: ShareLifetime, state: ClosedShares, nowMs: number): boolean {
  return (
    nowMs >= share.expiresAt ||
    state.clockRollbacks.some(
      ({ fromMs, toMs }) => fromMs >= share.expiresAt && !isFromFuture(share, toMs),
    )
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
    reasonsById: {},
    lastSeenTimeMs: 0,
    clockRollbacks: [],
  };
  const openShares = shares.filter(({ id }) => !stored.reasonsById[id]);
  const revocations = await readEntities(
    reader,
    vault.log,
    openShares.map(({ id }) => id),
  );
  const nowMs = vault.services.clock.getTimeMs();
  let state = observeClock(stored, nowMs);
  for (const share of openShares) {
    if (revocations.has(share.id)) state = addReason(state, share.id, 'revoked');
    else if (hasExpired(share, state, nowMs)) state = addReason(state, share.id, 'expired');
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
