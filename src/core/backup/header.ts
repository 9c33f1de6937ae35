import { Type, type Static } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';

import { DEVICE_ID_PATTERN, UUID_PATTERN } from '../crypto/identifiers';
import { RecoverySlotSchema } from '../crypto/keySlots';
import { decodeUtf8, tryParseJson } from '../encoding';
import { BackupError } from './BackupError';

export const FORMAT_NAME = 'kinfolio-backup';
export const FORMAT_VERSION = 1;

const MAX_TIME_MS = 253_402_300_799_999;

/** Ids become path segments, so nothing but a UUID may pass. */
const UuidSchema = Type.String({ pattern: `^${UUID_PATTERN}$` });

const VersionSchema = Type.Object({
  format: Type.Literal(FORMAT_NAME),
  formatVersion: Type.Integer({ minimum: 1 }),
});

const HeaderSchema = Type.Object({
  ...VersionSchema.properties,
  vaultId: UuidSchema,
  deviceId: Type.String({ pattern: `^${DEVICE_ID_PATTERN}$` }),
  createdAt: Type.Number({ minimum: 0, maximum: MAX_TIME_MS }),
  recoverySlot: RecoverySlotSchema,
  attachmentIds: Type.Array(UuidSchema),
  /** Files that records name but that the writing device did not hold. */
  missingAttachmentIds: Type.Array(UuidSchema),
});

/** Plaintext, and not authenticated until the body has been opened. */
export type BackupHeader = Static<typeof HeaderSchema>;

export function parseHeader(bytes: Uint8Array): BackupHeader {
  const value = tryParseJson(decodeUtf8(bytes));
  if (Value.Check(VersionSchema, value) && value.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion must be at most ${FORMAT_VERSION}, received ${value.formatVersion}`;
    throw new BackupError('backupNewerFormat', message);
  }
  if (Value.Check(HeaderSchema, value)) return value;
  throw new BackupError('backupDamaged', 'header.json does not match its schema');
}
