import { getDaysInMonth, splitCalendarDate } from '../schedule/calendarDate';
import { skipPaidOccurrences } from '../schedule/getNextDueDate';
import { areValuesEqual, type Entity, type FieldValues } from '../storage/entity';
import type { Attachment, CustomField, Payment, RecordValues, VaultRecord } from './record';

// A record is stored as one register per scalar property, and one for each template field
// (`field.KEY`), tag (`tag.TEXT`), custom field (`custom.ID`), attachment (`attachment.ID`) and
// payment (`payment.DUE_DATE`), so that concurrent edits to different ones all survive.

/** A property that holds its default is stored as null. */
const SCALAR_DEFAULTS = {
  category: null,
  title: '',
  country: null,
  currency: null,
  value: null,
  paymentAmount: null,
  isLiability: false,
  isLiquid: false,
  isInvestment: false,
  dueDate: null,
  recurrence: 'none',
  anchorDay: null,
  reminderOffsetsDays: [],
  totpSecret: null,
  createdAt: 0,
  valueUpdatedAt: null,
  deletedAt: null,
} satisfies Partial<Record<keyof VaultRecord, unknown>>;

export type ScalarRegisterName = keyof typeof SCALAR_DEFAULTS;

export type RegisterName =
  | { kind: 'scalar'; key: ScalarRegisterName }
  | { kind: 'field' | 'tag' | 'custom' | 'attachment' | 'payment'; key: string };

/** `position` orders a list; it is assigned once, so removing an item rewrites no other. */
type Positioned<Item> = Omit<Item, 'id'> & { position: number };

export function parseRegisterName(name: string): RegisterName {
  const dotIndex = name.indexOf('.');
  if (dotIndex === -1) return { kind: 'scalar', key: name as ScalarRegisterName };
  return { kind: name.slice(0, dotIndex), key: name.slice(dotIndex + 1) } as RegisterName;
}

function encodeRegisters(record: RecordValues & Partial<VaultRecord>): FieldValues {
  const registers: FieldValues = {};
  for (const name in SCALAR_DEFAULTS) {
    const defaultValue = SCALAR_DEFAULTS[name as ScalarRegisterName];
    const value = record[name as ScalarRegisterName] ?? defaultValue;
    if (!areValuesEqual(value, defaultValue)) registers[name] = value;
  }
  for (const [key, value] of Object.entries(record.fields)) {
    if (value !== '') registers[`field.${key}`] = value;
  }
  for (const tag of record.tags) registers[`tag.${tag}`] = true;
  for (const { id, label, value, isSecret } of record.customFields) {
    registers[`custom.${id}`] = { label, value, isSecret };
  }
  for (const { id, ...attachment } of record.attachments)
    registers[`attachment.${id}`] = attachment;
  for (const { dueDate, ...payment } of record.payments ?? []) {
    registers[`payment.${dueDate}`] = payment;
  }
  return registers;
}

/** Returns the registers that differ between `base` and `edited`, to be written onto `entity`. */
export function diffRegisters(
  entity: Entity | null,
  base: RecordValues | null,
  edited: RecordValues,
): FieldValues {
  const baseRegisters = base ? encodeRegisters(base) : {};
  const editedRegisters = encodeRegisters(edited);
  const getPosition = (name: string): number | undefined =>
    (entity?.registers[name]?.[0] as { position?: number } | null | undefined)?.position;
  let lastPosition = Math.max(
    0,
    ...Object.keys(entity?.registers ?? {}).map((name) => getPosition(name) ?? 0),
  );

  const changes: FieldValues = {};
  for (const name in { ...baseRegisters, ...editedRegisters }) {
    const value = editedRegisters[name] ?? null;
    if (areValuesEqual(baseRegisters[name] ?? null, value)) continue;
    const isListItem = value && (name.startsWith('custom.') || name.startsWith('attachment.'));
    changes[name] = isListItem
      ? { ...value, position: getPosition(name) ?? ++lastPosition }
      : value;
  }
  return changes;
}

function sortByPosition<Item extends { id: string }>(items: [string, Positioned<Item>][]): Item[] {
  return items
    .sort(
      ([leftId, left], [rightId, right]) =>
        left.position - right.position || (leftId < rightId ? -1 : 1),
    )
    .map(([id, { position, ...item }]) => ({ id, ...item }) as unknown as Item);
}

/** A merge can pair one device's `dueDate` with another's `anchorDay`; the visible one decides. */
function reconcileAnchorDay({ dueDate, anchorDay }: VaultRecord): number | null {
  if (!dueDate || anchorDay === null) return anchorDay;
  const { year, month, day } = splitCalendarDate(dueDate);
  return Math.min(anchorDay, getDaysInMonth(year, month)) === day ? anchorDay : day;
}

export function decodeRecord(id: string, profileId: string, entity: Entity): VaultRecord {
  const scalars: FieldValues = { ...SCALAR_DEFAULTS };
  const fields: Record<string, string> = {};
  const tags: string[] = [];
  const customFields: [string, Positioned<CustomField>][] = [];
  const attachments: [string, Positioned<Attachment>][] = [];
  const payments: Payment[] = [];

  for (const name in entity.registers) {
    const value = entity.registers[name]?.[0];
    if (value === null) continue;
    const { kind, key } = parseRegisterName(name);
    if (kind === 'scalar') scalars[key] = value;
    else if (kind === 'field') fields[key] = value as string;
    else if (kind === 'tag') tags.push(key);
    else if (kind === 'custom') customFields.push([key, value as Positioned<CustomField>]);
    else if (kind === 'attachment') attachments.push([key, value as Positioned<Attachment>]);
    else payments.push({ ...(value as Payment), dueDate: key });
  }

  const record: VaultRecord = {
    id,
    profileId,
    updatedAt: entity.updatedAt,
    fields,
    tags: tags.sort(),
    customFields: sortByPosition(customFields),
    attachments: sortByPosition(attachments),
    payments: payments.sort((left, right) => (left.dueDate < right.dueDate ? 1 : -1)),
    // Last, because V8 gives every object that extends a leading spread a hidden class of its own.
    ...(scalars as Pick<VaultRecord, ScalarRegisterName>),
  };
  record.anchorDay = reconcileAnchorDay(record);
  const { dueDate, recurrence, anchorDay } = record;
  if (dueDate && payments.length > 0) {
    const paidDueDates = new Set(
      payments.filter(({ isPaid }) => isPaid).map((item) => item.dueDate),
    );
    record.dueDate = skipPaidOccurrences({ dueDate, recurrence, anchorDay }, paidDueDates);
  }
  return record;
}

/** Drops the identity, timestamps and payments of `record`. */
export function getRecordValues(record: VaultRecord): RecordValues {
  const { id, profileId, createdAt, updatedAt, valueUpdatedAt, deletedAt, payments, ...values } =
    record;
  return values;
}
