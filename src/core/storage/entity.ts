import { compareVersions, type Version } from './version';

export const VAULT_LOG_ID = 'vault';

/** `record`, `snapshot` and `share` belong to a profile's log; the others to the vault log. */
export const COLLECTIONS = [
  'record',
  'snapshot',
  'share',
  'profile',
  'settings',
  'device',
  'rate',
  'audit',
  'revocation',
] as const;

export type Collection = (typeof COLLECTIONS)[number];

/** JSON values by field name. Null clears a field. */
export type FieldValues = Record<string, unknown>;

type Register = [value: unknown, version: Version];
type FieldChange = [oldValue: unknown, newValue: unknown, oldVersion: Version | null];

/** Everything that syncs. Each field is a last-writer-wins register. */
export interface Entity {
  /** The highest version applied. */
  version: Version;
  /** The wall-clock time of that change. */
  updatedAt: number;
  registers: Record<string, Register>;
}

/** The decrypted body of one write to one entity. */
export interface ChangeSet {
  version: Version;
  /** The entity's version as the writer saw it. */
  baseVersion: Version | null;
  changedAt: number;
  changes: Record<string, FieldChange>;
}

/** Two devices wrote different values to a field without seeing each other's. */
export interface FieldConflict {
  field: string;
  discardedValue: unknown;
}

export interface MergeResult {
  entity: Entity;
  conflicts: FieldConflict[];
  /** True when a change set was written without knowledge of one applied before it. */
  isConcurrent: boolean;
}

export function areValuesEqual(left: unknown, right: unknown): boolean {
  if (!left || !right || typeof left !== 'object') return left === right;
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the fields that are not cleared. */
export function getFieldValues<Values = FieldValues>({ registers }: Entity): Values {
  const values: FieldValues = {};
  for (const field in registers) {
    const value = registers[field]?.[0];
    if (value !== null) values[field] = value;
  }
  return values as Values;
}

/** The resulting entity is the same for any order or grouping of the same change sets. */
export function mergeChangeSets(
  baseEntity: Entity | null,
  changeSets: readonly ChangeSet[],
): MergeResult {
  const registers = baseEntity ? { ...baseEntity.registers } : {};
  const entity = {
    version: baseEntity?.version ?? '',
    updatedAt: baseEntity?.updatedAt ?? 0,
    registers,
  };
  const conflicts = new Map<string, FieldConflict>();
  let isConcurrent = false;

  for (const { version, baseVersion, changedAt, changes } of [...changeSets].sort(
    compareVersions,
  )) {
    isConcurrent ||= (baseVersion ?? '') !== entity.version;
    // `for…in` and indexing allocate no iterator for each field, which matters without a JIT.
    for (const field in changes) {
      const change = changes[field] as FieldChange;
      const incoming: Register = [change[1], version];
      const current = registers[field];
      if (!current) {
        registers[field] = incoming;
        continue;
      }
      const [, , oldVersion] = change;
      const [kept, discarded] = current[1] > version ? [current, incoming] : [incoming, current];
      registers[field] = kept;
      if (current[1] === oldVersion) continue;
      if (areValuesEqual(kept[0], discarded[0])) conflicts.delete(field);
      else conflicts.set(field, { field, discardedValue: discarded[0] });
    }
    if (version > entity.version) Object.assign(entity, { version, updatedAt: changedAt });
  }
  return { entity, conflicts: [...conflicts.values()], isConcurrent };
}
