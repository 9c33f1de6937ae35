import { writeAuditEvent } from '../audit/auditLog';
import { generateCrockfordText, normalizeCrockfordText } from '../crypto/crockford';
import { createRecoverySlot } from '../crypto/keySlots';
import { generateRecoveryCode, splitRecoveryCode } from '../crypto/recoveryCode';
import { ValidationError, VaultError } from '../errors';
import { assertOwner, getProfileLog, type Session } from '../profiles/session';
import type { Services } from '../services';
import type { Transaction } from '../storage/Database';
import type { EntityLog } from '../storage/entityLog';
import { readLocalSecret, writeLocalSecret, writeLocalValue } from '../storage/localData';
import { assertWritable } from '../storage/writeEntities';
import type { Vault } from './vault';
import { writeVaultSettings } from './vaultSettings';

const KIT_ID_LENGTH = 4;

/** A code that has been shown but not typed back. Confirming erases it permanently. */
export interface PendingKit {
  code: string;
  kitId: string;
  createdAt: number;
  /** The two groups to type back, in ascending order. */
  checkGroupIndexes: [number, number];
}

export function generateKit({ crypto, clock }: Services): PendingKit {
  const [first = 0, second = 0] = crypto.getRandomBytes(2);
  return {
    code: generateRecoveryCode(crypto),
    kitId: generateCrockfordText(crypto, KIT_ID_LENGTH),
    createdAt: clock.getTimeMs(),
    checkGroupIndexes: [first % 4, 4 + (second % 4)],
  };
}

export function getCurrentKitId(vault: Vault): string {
  return vault.keySlots.getSlot('recovery').kitId;
}

export function writePendingKit(
  transaction: Transaction,
  ownerLog: EntityLog,
  kit: PendingKit | null,
): Promise<void> {
  return writeLocalSecret(transaction, ownerLog, 'pendingKit', kit);
}

/** Stores the kit that this device's users know to be valid. Sync can bring a different one. */
export function writeAcknowledgedKitId(transaction: Transaction, kitId: string): Promise<void> {
  return writeLocalValue(transaction, 'acknowledgedKitId', kitId);
}

/** Null for every profile but the owner. A new vault's first kit has the current `kitId`. */
export async function readPendingKit(session: Session): Promise<PendingKit | null> {
  if (!session.isOwner) return null;
  return readLocalSecret<PendingKit>(session.vault.database, getProfileLog(session), 'pendingKit');
}

/** Returns the pending kit, making one if needed. The current code works until it is confirmed. */
export async function beginKitReplacement(session: Session): Promise<PendingKit> {
  const { vault } = session;
  assertOwner(session);
  assertWritable(vault);
  const pendingKit = await readPendingKit(session);
  if (pendingKit) return pendingKit;
  let kit = generateKit(vault.services);
  while (kit.kitId === getCurrentKitId(vault)) kit = generateKit(vault.services);
  await vault.database.runTransaction((transaction) =>
    writePendingKit(transaction, getProfileLog(session), kit),
  );
  return kit;
}

export async function cancelKitReplacement(session: Session): Promise<void> {
  const kit = await readPendingKit(session);
  if (!kit || kit.kitId === getCurrentKitId(session.vault)) return;
  await session.vault.database.runTransaction((transaction) =>
    writePendingKit(transaction, getProfileLog(session), null),
  );
}

/** `typedGroups` answer `checkGroupIndexes`. A replacement takes effect in the same transaction. */
export async function confirmKit(session: Session, typedGroups: [string, string]): Promise<void> {
  const { vault } = session;
  const { crypto, clock } = vault.services;
  assertOwner(session);
  const kit = await readPendingKit(session);
  if (!kit) throw new VaultError('notFound', 'no kit is pending');
  const groups = splitRecoveryCode(kit.code);
  kit.checkGroupIndexes.forEach((groupIndex, answerIndex) => {
    if (normalizeCrockfordText(typedGroups[answerIndex] ?? '') === groups[groupIndex]) return;
    const groupNumber = groupIndex + 1;
    throw new ValidationError('kitGroupMismatch', `group ${groupNumber} differs`, { groupNumber });
  });

  const ownerLog = getProfileLog(session);
  const keys = { masterKey: vault.log.key, ownerKey: ownerLog.key };
  const isReplacement = kit.kitId !== getCurrentKitId(vault);
  const newSlot = isReplacement ? await createRecoverySlot(crypto, kit, keys) : null;
  const confirmedKit = { kitId: kit.kitId, confirmedAt: clock.getTimeMs() };
  await vault.database.runTransaction(async (transaction) => {
    await writeVaultSettings(transaction, vault, { confirmedKit });
    if (newSlot) await vault.keySlots.writeSlot(transaction, 'recovery', newSlot);
    await writePendingKit(transaction, ownerLog, null);
    await writeAcknowledgedKitId(transaction, kit.kitId);
    await writeAuditEvent(transaction, vault, newSlot ? 'kitReplaced' : 'kitConfirmed', kit.kitId);
  });
}
