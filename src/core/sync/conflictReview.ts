import { assertPermission, type Session } from '../profiles/session';
import type { CategoryId } from '../records/categories';
import { readRecordHistory } from '../records/history';
import { describeRegister } from '../records/historyDescription';
import { restoreRegisters } from '../records/historyRestore';
import { findSummary } from '../records/readRecords';
import { parseRegisterName } from '../records/recordRegisters';
import { readConflicts, storeConflicts, type Conflict } from '../storage/conflicts';
import type { Entity, FieldValues } from '../storage/entity';
import { readEntities } from '../storage/readEntities';
import { getVersionDeviceId } from '../storage/version';

/** A conflict that a merge resolved, in the user's terms. The texts may be secret. */
export interface ReviewableConflict {
  recordId: string;
  registerName: string;
  recordTitle: string;
  category: CategoryId;
  detectedAt: number;
  /** The record was deleted on one device and edited on another. */
  isDeletion: boolean;
  label: string;
  isSecret: boolean;
  /** Null for a value that was cleared. */
  keptText: string | null;
  discardedText: string | null;
  keptDeviceId: string;
  /** What `takeDiscardedValue` writes. */
  discardedRegisters: FieldValues;
}

type ConflictKey = Pick<ReviewableConflict, 'recordId' | 'registerName'>;

/** Two marks of one payment are one payment, and a removed file cannot come back. */
const UNREVIEWABLE_REGISTER_KINDS = ['payment', 'attachment'];

function describeConflict(
  session: Session,
  { recordId, field: registerName, discardedValue, detectedAt, mergedVersion }: Conflict,
  entity: Entity | null | undefined,
): ReviewableConflict | null {
  const summary = findSummary(session, recordId);
  const register = entity?.registers[registerName];
  if (!summary || !register) return null;
  if (UNREVIEWABLE_REGISTER_KINDS.includes(parseRegisterName(registerName).kind)) return null;
  const [keptValue, keptVersion] = register;
  if (keptVersion !== mergedVersion) return null;

  const { category, title: recordTitle, currency = null } = summary;
  const context = { category, currency, locale: session.vault.services.device.getInfo().locale };
  const kept = describeRegister(registerName, keptValue, context);
  const discarded = describeRegister(registerName, discardedValue, context);
  if (!kept || !discarded || kept.text === discarded.text) return null;
  return {
    recordId,
    registerName,
    recordTitle,
    category,
    detectedAt,
    isDeletion: registerName === 'deletedAt',
    label: keptValue === null ? discarded.label : kept.label,
    isSecret: kept.isSecret || discarded.isSecret,
    keptText: kept.text,
    discardedText: discarded.text,
    keptDeviceId: getVersionDeviceId(keptVersion),
    discardedRegisters: { [registerName]: discardedValue },
  };
}

/** The conflicts in every profile that the session can open, newest first. */
export async function listConflicts(session: Session): Promise<ReviewableConflict[]> {
  const { database } = session.vault;
  const reviewableConflicts: ReviewableConflict[] = [];
  for (const log of [...session.profileLogs.values()]) {
    const conflicts = await readConflicts(database, log);
    const recordIds = conflicts.map(({ recordId }) => recordId);
    const entities = await readEntities(database, log, recordIds);
    for (const conflict of conflicts) {
      const reviewable = describeConflict(session, conflict, entities.get(conflict.recordId));
      if (reviewable) reviewableConflicts.push(reviewable);
    }
  }
  return reviewableConflicts.sort((left, right) => right.detectedAt - left.detectedAt);
}

/**
 * Returns null for a settled conflict. It consults History, which knows the currency of a losing
 * amount and whether a field was ever secret, at a cost that the whole list cannot afford.
 */
export async function readConflict(
  session: Session,
  { recordId, registerName }: ConflictKey,
): Promise<ReviewableConflict | null> {
  const conflict = (await listConflicts(session)).find(
    (item) => item.recordId === recordId && item.registerName === registerName,
  );
  if (!conflict || conflict.isDeletion) return conflict ?? null;
  const { locale } = session.vault.services.device.getInfo();
  const change = (await readRecordHistory(session, recordId, locale))
    .flatMap(({ changes }) => changes)
    .find((item) => item.registerName === registerName && item.isDiscarded);
  const isSecret = conflict.isSecret || change?.isSecret === true;
  const { text, registers } = change?.newValue ?? {};
  if (!text || !registers) return { ...conflict, isSecret };
  return { ...conflict, isSecret, discardedText: text, discardedRegisters: registers };
}

/** Keeps the merged values and takes the conflicts off this device's list. History keeps both. */
export function dismissConflicts(session: Session, keys: readonly ConflictKey[]): Promise<void> {
  const names = new Set(keys.map(({ recordId, registerName }) => `${recordId}/${registerName}`));
  return session.vault.database.runTransaction(async (transaction) => {
    for (const log of [...session.profileLogs.values()]) {
      await storeConflicts(transaction, log, [], ({ recordId, field }) =>
        names.has(`${recordId}/${field}`),
      );
    }
  });
}

/** Writes the losing value as a new edit, which then wins on every device. */
export async function takeDiscardedValue(
  session: Session,
  conflict: ReviewableConflict,
): Promise<void> {
  assertPermission(session, 'canEdit');
  await restoreRegisters(session, conflict.recordId, conflict.discardedRegisters);
  await dismissConflicts(session, [conflict]);
}
