import { areValuesEqual } from '../storage/entity';
import type { Attachment, CustomField, RecordValues } from './record';

interface ListChanges<Item> {
  removedKeys: string[];
  /** Added and changed items. */
  items: Item[];
}

type FieldEntry = [key: string, value: string];

/** What a user changed in a record, to be applied later to that record as it is then. */
export interface DraftChanges {
  scalars: Partial<Omit<RecordValues, 'fields' | 'customFields' | 'tags' | 'attachments'>>;
  fields: ListChanges<FieldEntry>;
  customFields: ListChanges<CustomField>;
  tags: ListChanges<string>;
  attachments: ListChanges<Attachment>;
}

const getEntryKey = ([key]: FieldEntry): string => key;
const getId = ({ id }: { id: string }): string => id;

function diffList<Item>(
  base: Item[],
  edited: Item[],
  getKey: (item: Item) => string,
): ListChanges<Item> {
  const baseItems = new Map(base.map((item) => [getKey(item), item]));
  const editedKeys = new Set(edited.map(getKey));
  return {
    removedKeys: [...baseItems.keys()].filter((key) => !editedKeys.has(key)),
    items: edited.filter((item) => !areValuesEqual(baseItems.get(getKey(item)) ?? null, item)),
  };
}

function applyListChanges<Item>(
  base: Item[],
  { removedKeys, items }: ListChanges<Item>,
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map([...base, ...items].map((item) => [getKey(item), item]));
  for (const key of removedKeys) itemsByKey.delete(key);
  return [...itemsByKey.values()];
}

/** Returns null when `edited` equals `base`. */
export function diffDraft(base: RecordValues, edited: RecordValues): DraftChanges | null {
  const { fields, customFields, tags, attachments, ...scalars } = edited;
  const scalarEntries = Object.entries(scalars).filter(
    ([name, value]) => !areValuesEqual(base[name as keyof RecordValues], value),
  );
  const lists = {
    fields: diffList(Object.entries(base.fields), Object.entries(fields), getEntryKey),
    customFields: diffList(base.customFields, customFields, getId),
    tags: diffList(base.tags, tags, String),
    attachments: diffList(base.attachments, attachments, getId),
  };
  const hasListChange = Object.values(lists).some(
    ({ removedKeys, items }) => removedKeys.length + items.length > 0,
  );
  if (scalarEntries.length === 0 && !hasListChange) return null;
  return { scalars: Object.fromEntries(scalarEntries), ...lists };
}

export function applyDraft(base: RecordValues, changes: DraftChanges): RecordValues {
  const fieldEntries = applyListChanges(Object.entries(base.fields), changes.fields, getEntryKey);
  return {
    ...base,
    ...changes.scalars,
    fields: Object.fromEntries(fieldEntries),
    customFields: applyListChanges(base.customFields, changes.customFields, getId),
    tags: applyListChanges(base.tags, changes.tags, String),
    attachments: applyListChanges(base.attachments, changes.attachments, getId),
  };
}
