import { encodeUtf8 } from '../../encoding';
import { ValidationError } from '../../errors';
import type { RecordValues } from '../record';

export const MAX_FIELD_LENGTH = 100_000;
const MAX_CUSTOM_FIELD_COUNT = 200;
const MAX_TAG_COUNT = 100;
const MAX_RECORD_BYTES = 1_000_000;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function assertWithinLimit(code: string, name: string, actual: number, limit: number): void {
  if (actual <= limit) return;
  throw new ValidationError(code, `${name} must be at most ${limit}, received ${actual}`, {
    limit,
    actual,
  });
}

export function assertFieldLength(text: string): void {
  assertWithinLimit('fieldTooLong', 'text.length', text.length, MAX_FIELD_LENGTH);
}

export function assertRecordLimits(values: RecordValues): void {
  const { title, fields, customFields, tags, totpSecret } = values;
  assertWithinLimit(
    'tooManyCustomFields',
    'customFields.length',
    customFields.length,
    MAX_CUSTOM_FIELD_COUNT,
  );
  assertWithinLimit('tooManyTags', 'tags.length', tags.length, MAX_TAG_COUNT);

  const texts = [title, totpSecret ?? '', ...Object.values(fields), ...tags];
  for (const { label, value } of customFields) texts.push(label, value);
  let totalLength = 0;
  for (const text of texts) {
    assertFieldLength(text);
    totalLength += text.length;
  }

  if (totalLength * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_RECORD_BYTES) return;
  const byteCount = texts.reduce((sum, text) => sum + encodeUtf8(text).length, 0);
  assertWithinLimit('recordTooLarge', 'Record size in bytes', byteCount, MAX_RECORD_BYTES);
}
