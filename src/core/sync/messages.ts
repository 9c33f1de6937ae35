import { Type, type Static, type TSchema } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';

import { MAX_ATTACHMENT_BYTES } from '../attachments/attachmentStore';
import { getEncryptedSize } from '../crypto/chunkedEncryption';
import { DEVICE_ID_PATTERN, UUID_PATTERN } from '../crypto/identifiers';
import { KdfParametersSchema } from '../crypto/keyDerivation';
import { RecoverySlotSchema } from '../crypto/keySlots';
import { tryParseJson } from '../encoding';
import { COLLECTIONS, VAULT_LOG_ID } from '../storage/entity';
import type { KeySlotRow } from '../storage/KeySlotTable';
import { SyncError } from './SyncError';

export const PROTOCOL_VERSION = 1;
export const MAX_DEVICE_NAME_LENGTH = 60;

const CLOSED = { additionalProperties: false };

/** Attachment ids become file names, so nothing but a UUID may pass. */
const Uuid = Type.String({ pattern: `^${UUID_PATTERN}$` });
const DeviceId = Type.String({ pattern: `^${DEVICE_ID_PATTERN}$` });
const LogId = Type.String({ pattern: `^(${VAULT_LOG_ID}|${UUID_PATTERN})$` });
const Sha256Hex = Type.String({ pattern: '^[0-9a-f]{64}$' });
const Count = Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER });
const KeySlotId = Type.String({ pattern: `^(recovery|(member|owner)/${UUID_PATTERN})$` });
const Version = Type.String({ pattern: `^[0-9a-z]{9}${DEVICE_ID_PATTERN}$` });
const WrappedKey = Type.String({ pattern: '^[A-Za-z0-9+/]{80}$' });

const ChangeSetHeader = Type.Object({
  collection: Type.Union(COLLECTIONS.map((collection) => Type.Literal(collection))),
  entityId: Type.String({ minLength: 1, maxLength: 200 }),
  attachmentChanges: Type.Array(
    Type.Object(
      {
        id: Uuid,
        size: Type.Integer({ minimum: 0, maximum: getEncryptedSize(MAX_ATTACHMENT_BYTES) }),
        hash: Sha256Hex,
        isRemoved: Type.Boolean(),
      },
      CLOSED,
    ),
  ),
  /** Null for an emptied change set. The bodies follow one another in the payload. */
  bodyLength: Type.Union([Type.Integer({ minimum: 1 }), Type.Null()]),
});

const MESSAGE_SCHEMAS = {
  introduction: Type.Object({
    protocolVersion: Type.Literal(PROTOCOL_VERSION),
    deviceName: Type.String({ minLength: 1, maxLength: MAX_DEVICE_NAME_LENGTH }),
    vault: Type.Union([
      Type.Object({ deviceId: DeviceId, keyProof: Type.String(), isOwner: Type.Boolean() }),
      Type.Null(),
    ]),
  }),
  confirm: Type.Object({}),
  /** The payload is `masterKey`. */
  vaultKey: Type.Object({ vaultId: Uuid }),
  joined: Type.Object({ deviceId: DeviceId }),
  hello: Type.Object({
    protocolVersion: Type.Literal(PROTOCOL_VERSION),
    timeMs: Type.Number(),
    listenPort: Type.Integer({ minimum: 1, maximum: 65_535 }),
    stateDigest: Sha256Hex,
  }),
  pull: Type.Object({
    versionVector: Type.Record(LogId, Type.Record(DeviceId, Count, CLOSED), CLOSED),
    keySlotVersions: Type.Record(KeySlotId, Version, CLOSED),
    deletedProfileIds: Type.Array(Uuid),
  }),
  push: Type.Object({
    logId: LogId,
    deviceId: DeviceId,
    firstSequence: Count,
    changeSets: Type.Array(ChangeSetHeader, { minItems: 1 }),
    /** Of all the pushes that answer this pull. */
    totalCount: Count,
  }),
  pushEnd: Type.Object({
    keySlots: Type.Array(Type.Object({ id: KeySlotId, version: Version, body: Type.String() })),
  }),
  attachmentRequest: Type.Object({ ids: Type.Array(Uuid), stateDigest: Sha256Hex }),
  attachmentStart: Type.Object({ id: Uuid }),
  /** The payload is the next part of the file. */
  attachmentChunk: Type.Object({}),
  attachmentsEnd: Type.Object({}),
  acknowledge: Type.Object({}),
  refuse: Type.Object({
    reason: Type.Union([
      Type.Literal('deviceRemoved'),
      Type.Literal('duplicateConnection'),
      Type.Literal('pairingCancelled'),
      Type.Literal('peerOutdated'),
    ]),
  }),
};

const KEY_SLOT_SCHEMAS: Record<string, TSchema> = {
  recovery: Type.Object({ ...RecoverySlotSchema.properties, wrappedBackupKey: WrappedKey }),
  member: Type.Object({
    kdf: Type.Union([KdfParametersSchema, Type.Null()]),
    wrappedKey: WrappedKey,
  }),
  owner: Type.Object({ wrappedKey: WrappedKey }),
};

export type MessageType = keyof typeof MESSAGE_SCHEMAS;

export type Message<Type extends MessageType = MessageType> = {
  [Name in Type]: { type: Name } & Static<(typeof MESSAGE_SCHEMAS)[Name]>;
}[Type];

const EnvelopeSchema = Type.Object({
  type: Type.String(),
  protocolVersion: Type.Optional(Type.Integer()),
});

/** Throws `newerVersion` before any other check, because a later version may change any field. */
export function parseMessage<Type extends MessageType>(
  text: string,
  expectedTypes: readonly Type[],
): Message<Type> {
  const message = tryParseJson(text);
  if (!Value.Check(EnvelopeSchema, message)) {
    throw new SyncError('invalidMessage', 'message must be an object with a type');
  }
  assertSupportedVersion(message.protocolVersion ?? PROTOCOL_VERSION);
  const type = expectedTypes.find((expectedType) => expectedType === message.type);
  if (!type || !Value.Check(MESSAGE_SCHEMAS[type], message)) {
    throw new SyncError('invalidMessage', `message must be a valid ${expectedTypes.join(' or ')}`);
  }
  return message as Message<Type>;
}

export function assertSupportedVersion(protocolVersion: number): void {
  if (protocolVersion <= PROTOCOL_VERSION) return;
  const message = `protocolVersion must be ${PROTOCOL_VERSION}, received ${protocolVersion}`;
  throw new SyncError('newerVersion', message);
}

export function assertValidKeySlot({ id, body }: KeySlotRow): void {
  const [kind = ''] = id.split('/');
  const schema = KEY_SLOT_SCHEMAS[kind];
  if (!schema || !Value.Check(schema, tryParseJson(body))) {
    throw new SyncError('invalidMessage', `body of key slot ${id} does not match its schema`);
  }
}
