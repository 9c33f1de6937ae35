import { writeAuditEvent } from '../audit/auditLog';
import { createId } from '../crypto/identifiers';
import { VaultError } from '../errors';
import {
  assertPermission,
  assertSessionActive,
  getProfileLog,
  type Session,
} from '../profiles/session';
import { getFieldValues } from '../storage/entity';
import { readCollection } from '../storage/readEntities';
import { writeEntities } from '../storage/writeEntities';
import { MAX_LABEL_LENGTH } from './limits';
import type { SharePlan } from './planShare';

const MAX_TITLE_LENGTH = 120;

export type ShareMethod = 'qr' | 'file';
export type ShareStatus = 'active' | 'expired' | 'revoked';

interface ShareTerms {
  id: string;
  method: ShareMethod;
  recipientLabel: string;
  /** Kept, so that a lock while the file is being sent does not make it useless. */
  passcode: string;
  createdAt: number;
  expiresAt: number;
}

interface StoredShare extends ShareTerms {
  /** The titles are those at the time of sharing. */
  records: SharePlan['records'];
  includesSecrets: boolean;
  attachmentCount: number;
  /** The package was offered to the share sheet, which does not report whether it was sent. */
  isExported: boolean;
}

export interface SentShare extends StoredShare {
  /** Differs from `id`, which the revocation uses: entity ids are unique across logs. */
  entityId: string;
  profileId: string;
  revokedAt: number | null;
}

export function getShareStatus(share: SentShare, nowMs: number): ShareStatus {
  if (share.revokedAt !== null) return 'revoked';
  return nowMs >= share.expiresAt ? 'expired' : 'active';
}

export async function saveSentShare(
  session: Session,
  plan: SharePlan,
  terms: ShareTerms,
): Promise<SentShare> {
  const { vault, profileId } = session;
  const entityId = createId(vault.services.crypto);
  const values = {
    ...terms,
    recipientLabel: terms.recipientLabel.trim().slice(0, MAX_LABEL_LENGTH),
    records: plan.records.map(({ id, title }) => ({ id, title: title.slice(0, MAX_TITLE_LENGTH) })),
    includesSecrets: plan.includesSecrets,
    attachmentCount: plan.attachments.length,
    isExported: false,
  } satisfies StoredShare;
  await vault.database.runTransaction(async (transaction) => {
    assertPermission(session, 'canShare');
    await writeEntities(transaction, getProfileLog(session), 'share', [{ id: entityId, values }]);
    await writeAuditEvent(transaction, vault, 'shareCreated', terms.id);
  });
  return { ...values, entityId, profileId, revokedAt: null };
}

export function markShareExported(session: Session, share: SentShare): Promise<void> {
  return session.vault.database.runTransaction((transaction) =>
    writeEntities(transaction, getProfileLog(session, share.profileId), 'share', [
      { id: share.entityId, values: { isExported: true } },
    ]),
  );
}

/** The audit trail, newest first: every profile's for the owner, and a member's own. */
export async function listSentShares(session: Session): Promise<SentShare[]> {
  assertSessionActive(session);
  const { database, log } = session.vault;
  const revocations = await readCollection(database, log, 'revocation');
  const shares: SentShare[] = [];
  for (const profileLog of session.profileLogs.values()) {
    for (const [entityId, entity] of await readCollection(database, profileLog, 'share')) {
      if (!entity?.registers.id) continue;
      const stored = getFieldValues<StoredShare>(entity);
      // A damaged revocation has lost its time, and still counts.
      const revokedAt = revocations.has(stored.id)
        ? (revocations.get(stored.id)?.updatedAt ?? stored.createdAt)
        : null;
      shares.push({ ...stored, entityId, profileId: profileLog.id, revokedAt });
    }
  }
  return shares.reverse().sort((left, right) => right.createdAt - left.createdAt);
}

/** It needs no `canShare`: a profile that lost the permission can still end what it shared. */
export async function revokeShare(session: Session, shareId: string): Promise<void> {
  const { vault } = session;
  const share = (await listSentShares(session)).find(({ id }) => id === shareId);
  if (!share) throw new VaultError('notFound', `share ${shareId} does not exist`);
  if (share.revokedAt !== null) return;
  const values = { revokedAt: vault.services.clock.getTimeMs() };
  await vault.database.runTransaction(async (transaction) => {
    await writeEntities(transaction, vault.log, 'revocation', [{ id: shareId, values }]);
    await writeAuditEvent(transaction, vault, 'shareRevoked', shareId);
  });
}
