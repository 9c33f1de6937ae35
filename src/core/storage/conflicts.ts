import type { SqlReader, Transaction } from './Database';
import type { FieldConflict } from './entity';
import type { EntityLog } from './entityLog';
import { readLocalSecret, writeLocalSecret } from './localData';
import type { Version } from './version';

/**
 * A conflict that a merge resolved on this device, kept until the user reviews it. The field
 * `deletedAt` means that the record was deleted on one device and edited on another.
 */
export interface Conflict extends FieldConflict {
  recordId: string;
  detectedAt: number;
  /** The field's version after the merge. A later edit settles the conflict. */
  mergedVersion: Version;
}

export async function readConflicts(reader: SqlReader, log: EntityLog): Promise<Conflict[]> {
  return (await readLocalSecret<Conflict[]>(reader, log, 'conflicts')) ?? [];
}

/** Drops the stored conflicts that match `isObsolete`, then adds or replaces `newConflicts`. */
export async function storeConflicts(
  transaction: Transaction,
  log: EntityLog,
  newConflicts: readonly Conflict[],
  isObsolete: (conflict: Conflict) => boolean,
): Promise<void> {
  const stored = await readConflicts(transaction, log);
  const conflicts = [...stored.filter((conflict) => !isObsolete(conflict)), ...newConflicts];
  const byField = new Map(conflicts.map((item) => [`${item.recordId}/${item.field}`, item]));
  await writeLocalSecret(transaction, log, 'conflicts', [...byField.values()]);
}
