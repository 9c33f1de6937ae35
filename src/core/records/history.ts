import type { Session } from '../profiles/session';
import {
  areValuesEqual,
  getFieldValues,
  type ChangeSet,
  type Entity,
  type FieldValues,
} from '../storage/entity';
import { readHistory } from '../storage/readEntities';
import { getVersionDeviceId } from '../storage/version';
import type { CategoryId } from './categories';
import { describeRegister, type RegisterDescription } from './historyDescription';
import { getRecordLog, readRecordEntity } from './readRecords';
import type { CustomField, Payment } from './record';
import { parseRegisterName } from './recordRegisters';
import { getFieldDefinition } from './templates';

export interface HistoryValue {
  text: string;
  /** What `restoreRegisters` writes to put this value back; null when that is not offered. */
  registers: FieldValues | null;
}

export interface FieldChange {
  registerName: string;
  label: string;
  isSecret: boolean;
  /** Null when the register was empty. */
  oldValue: HistoryValue | null;
  newValue: HistoryValue | null;
  /** A concurrent edit on another device won over `newValue`. */
  isDiscarded: boolean;
}

export interface HistoryEntry {
  id: string;
  kind: 'creation' | 'edit' | 'payment';
  changedAt: number;
  deviceId: string;
  /** Empty for the creation. */
  changes: FieldChange[];
}

interface HistoryContext {
  entity: Entity;
  locale: string;
  /** Every category that the record has had. */
  categories: Set<CategoryId>;
  /** Custom fields that were secret in any version. */
  secretRegisterNames: Set<string>;
  /** `NAME/VERSION` of each value that a later edit saw and replaced. */
  supersededKeys: Set<string>;
}

/** A value that has its meaning only together with another register. */
const DEPENDENCY_BY_REGISTER: Record<string, string> = {
  value: 'currency',
  paymentAmount: 'currency',
  dueDate: 'anchorDay',
};

function createContext(
  entity: Entity,
  changeSets: readonly ChangeSet[],
  locale: string,
): HistoryContext {
  const categories = new Set([entity.registers.category?.[0] as CategoryId]);
  const secretRegisterNames = new Set<string>();
  const supersededKeys = new Set<string>();
  for (const { changes } of changeSets) {
    for (const [name, [oldValue, newValue, oldVersion]] of Object.entries(changes)) {
      supersededKeys.add(`${name}/${oldVersion}`);
      for (const value of [oldValue, newValue]) {
        if (name === 'category' && value) categories.add(value as CategoryId);
        if ((value as CustomField | null)?.isSecret) secretRegisterNames.add(name);
      }
    }
  }
  return { entity, locale, categories, secretRegisterNames, supersededKeys };
}

function wasEverSecret(name: string, { categories, secretRegisterNames }: HistoryContext): boolean {
  const { kind, key } = parseRegisterName(name);
  if (kind !== 'field') return secretRegisterNames.has(name);
  return [...categories].some((category) => getFieldDefinition(category, key)?.isSecret);
}

function getDependencyName(name: string, state: FieldValues): string | undefined {
  const { kind, key } = parseRegisterName(name);
  if (kind !== 'field') return DEPENDENCY_BY_REGISTER[name];
  const isAmount = getFieldDefinition(state.category as CategoryId, key)?.type === 'amount';
  return isAmount && state.currency ? 'currency' : undefined;
}

function getRestorableRegisters(
  name: string,
  state: FieldValues,
  { registers }: Entity,
): FieldValues | null {
  const getCurrentValue = (registerName: string): unknown => registers[registerName]?.[0] ?? null;
  const isPaid = (payment: unknown): boolean => (payment as Payment | null)?.isPaid === true;
  const { kind } = parseRegisterName(name);
  // A removed attachment's file is erased.
  if (name === 'deletedAt' || kind === 'attachment') return null;
  // The due date would stay past the unpaid occurrence; only `undoPayment` moves it back.
  if (kind === 'payment' && !isPaid(state[name])) return null;
  // The schedule skips a due date that has been paid.
  if (name === 'dueDate' && isPaid(getCurrentValue(`payment.${state.dueDate as string}`))) {
    return null;
  }
  const dependencyName = getDependencyName(name, state);
  const names = dependencyName ? [name, dependencyName] : [name];
  if (names.every((item) => areValuesEqual(state[item] ?? null, getCurrentValue(item))))
    return null;
  return Object.fromEntries(names.map((item) => [item, state[item] ?? null]));
}

function describeChange(
  name: string,
  version: string,
  { before, after }: { before: FieldValues; after: FieldValues },
  context: HistoryContext,
): FieldChange | null {
  const { entity, locale } = context;
  const describeState = (state: FieldValues): RegisterDescription | null =>
    describeRegister(name, state[name], {
      category: (state.category ?? entity.registers.category?.[0]) as CategoryId,
      currency: (state.currency ?? null) as string | null,
      locale,
    });
  const oldDescription = describeState(before);
  const newDescription = describeState(after);
  if (!oldDescription || !newDescription) return null;

  const [currentValue, currentVersion] = entity.registers[name] ?? [];
  const isDiscarded =
    currentVersion !== version &&
    !context.supersededKeys.has(`${name}/${version}`) &&
    !areValuesEqual(currentValue, after[name]);
  const createValue = (text: string | null, state: FieldValues): HistoryValue | null =>
    text === null ? null : { text, registers: getRestorableRegisters(name, state, entity) };
  const { label, isSecret } = newDescription.text === null ? oldDescription : newDescription;
  return {
    registerName: name,
    label,
    isSecret:
      isSecret ||
      (before[name] !== null && oldDescription.isSecret) ||
      wasEverSecret(name, context),
    oldValue: name === 'deletedAt' ? null : createValue(oldDescription.text, before),
    newValue: createValue(newDescription.text, after),
    isDiscarded,
  };
}

function getEntryKind({ baseVersion, changes }: ChangeSet): HistoryEntry['kind'] {
  if (baseVersion === null) return 'creation';
  return Object.keys(changes).some((name) => name.startsWith('payment.')) ? 'payment' : 'edit';
}

function listShownRegisters(changeSet: ChangeSet): string[] {
  const kind = getEntryKind(changeSet);
  if (kind === 'creation') return [];
  // A payment advances the due date, which is not an edit of its own.
  return Object.keys(changeSet.changes).filter((name) => kind === 'edit' || name !== 'dueDate');
}

function describeHistory(
  entity: Entity,
  changeSets: readonly ChangeSet[],
  locale: string,
): HistoryEntry[] {
  const context = createContext(entity, changeSets, locale);
  const entries: HistoryEntry[] = [];
  // The registers that give a value its meaning, replayed from the oldest change set.
  const { category, currency } = getFieldValues(entity);
  const replayedValues: FieldValues = { category, currency };

  for (const changeSet of changeSets) {
    const { version, changedAt } = changeSet;
    const kind = getEntryKind(changeSet);
    const states = { before: { ...replayedValues }, after: { ...replayedValues } };
    for (const [name, [oldValue, newValue]] of Object.entries(changeSet.changes)) {
      states.before[name] = oldValue;
      states.after[name] = newValue;
      if (['category', 'currency', 'anchorDay'].includes(name)) replayedValues[name] = newValue;
    }
    const changes = listShownRegisters(changeSet).flatMap(
      (name) => describeChange(name, version, states, context) ?? [],
    );
    if (kind === 'creation' || changes.length > 0) {
      entries.push({
        id: version,
        kind,
        changedAt,
        deviceId: getVersionDeviceId(version),
        changes,
      });
    }
  }
  return entries.reverse();
}

/** The record's changes, newest first, formatted for `locale`. */
export async function readRecordHistory(
  session: Session,
  recordId: string,
  locale: string,
): Promise<HistoryEntry[]> {
  const { database } = session.vault;
  const log = getRecordLog(session, recordId);
  const changeSets = await readHistory(database, log, recordId);
  return describeHistory(await readRecordEntity(database, log, recordId), changeSets, locale);
}
