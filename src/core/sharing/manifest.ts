import { Type, type Static } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';

import { decodeJson, encodeJson } from '../encoding';
import { CATEGORY_IDS } from '../records/categories';
import type { Attachment, RecordValues } from '../records/record';
import { createRecordValues, getFieldDefinition } from '../records/templates';
import { assertValidRecord } from '../records/validation/assertValidRecord';
import { RECURRENCES } from '../schedule/types';
import { processInBatches } from '../processInBatches';
import { compressBytes, decompressBytes } from './compression';
import { MAX_MANIFEST_BYTES, MAX_PACKAGE_BYTES, MAX_RECORD_COUNT } from './limits';
import { ShareError } from './ShareError';

const OptionalText = Type.Optional(Type.String());

const SharedRecordSchema = Type.Object({
  category: Type.Union(CATEGORY_IDS.map((id) => Type.Literal(id))),
  title: Type.String(),
  fields: Type.Object({}, { additionalProperties: Type.String() }),
  customFields: Type.Array(
    Type.Object({ label: Type.String(), value: Type.String(), isSecret: Type.Boolean() }),
  ),
  tags: Type.Array(Type.String(), { uniqueItems: true }),
  attachments: Type.Array(
    Type.Object({
      name: Type.String(),
      mimeType: Type.String(),
      size: Type.Integer({ minimum: 0, maximum: MAX_PACKAGE_BYTES }),
    }),
  ),
  country: OptionalText,
  currency: OptionalText,
  value: OptionalText,
  paymentAmount: OptionalText,
  isLiability: Type.Optional(Type.Boolean()),
  dueDate: OptionalText,
  recurrence: Type.Optional(Type.Union(RECURRENCES.map((name) => Type.Literal(name)))),
  totpSecret: OptionalText,
});

const ManifestSchema = Type.Object({
  senderName: Type.String({ minLength: 1, maxLength: 200 }),
  includesSecrets: Type.Boolean(),
  records: Type.Array(SharedRecordSchema, { minItems: 1, maxItems: MAX_RECORD_COUNT }),
});

export type SharedRecord = Static<typeof SharedRecordSchema>;
export type Manifest = Static<typeof ManifestSchema>;

/** Lists each property, so that no id, key, history or later addition leaves the vault unnoticed. */
export function toSharedRecord(values: RecordValues, includesSecrets: boolean): SharedRecord {
  const { category, title, tags } = values;
  // A key that the template lacks came from another category, where it may be a secret.
  const isSecretKey = (key: string): boolean => {
    const definition = getFieldDefinition(category, key);
    return !definition || definition.isSecret === true;
  };
  return {
    category,
    title,
    fields: Object.fromEntries(
      Object.entries(values.fields).filter(([key]) => includesSecrets || !isSecretKey(key)),
    ),
    customFields: values.customFields
      .filter(({ isSecret }) => includesSecrets || !isSecret)
      .map(({ label, value, isSecret }) => ({ label, value, isSecret })),
    tags,
    attachments: values.attachments.map(({ name, mimeType, size }) => ({ name, mimeType, size })),
    country: values.country ?? undefined,
    currency: values.currency ?? undefined,
    value: values.value ?? undefined,
    paymentAmount: values.paymentAmount ?? undefined,
    isLiability: values.isLiability || undefined,
    dueDate: values.dueDate ?? undefined,
    recurrence: values.recurrence === 'none' ? undefined : values.recurrence,
    totpSecret: includesSecrets ? (values.totpSecret ?? undefined) : undefined,
  };
}

export function fromSharedRecord(
  record: SharedRecord,
  attachments: Attachment[] = [],
): RecordValues {
  return {
    ...createRecordValues(record.category),
    title: record.title,
    fields: record.fields,
    customFields: record.customFields.map((field, index) => ({ ...field, id: String(index) })),
    tags: record.tags,
    attachments,
    country: record.country ?? null,
    currency: record.currency ?? null,
    value: record.value ?? null,
    paymentAmount: record.paymentAmount ?? null,
    isLiability: record.isLiability ?? false,
    dueDate: record.dueDate ?? null,
    recurrence: record.recurrence ?? 'none',
    totpSecret: record.totpSecret ?? null,
  };
}

export async function encodeManifest(manifest: Manifest): Promise<Uint8Array> {
  const json = encodeJson(manifest);
  if (json.length > MAX_MANIFEST_BYTES) {
    const message = `manifest must be at most ${MAX_MANIFEST_BYTES} bytes, received ${json.length}`;
    throw new ShareError('shareHasTooMuchText', message);
  }
  return compressBytes(json);
}

/** Anyone can make a package, so an authentic manifest is still untrusted input. */
export async function decodeManifest(compressedBytes: Uint8Array): Promise<Manifest> {
  try {
    const manifest = decodeJson(await decompressBytes(compressedBytes, MAX_MANIFEST_BYTES));
    if (!Value.Check(ManifestSchema, manifest)) throw new TypeError('schema does not match');
    await processInBatches(manifest.records, (records) => {
      for (const record of records) assertValidRecord(fromSharedRecord(record));
    });
    return manifest;
  } catch {
    // The cause is dropped, because a JSON syntax error quotes the plaintext.
    throw new ShareError('shareDamaged', 'manifest is invalid');
  }
}
