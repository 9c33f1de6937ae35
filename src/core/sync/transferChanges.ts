import { concatBytes } from '../encoding';
import { selectChangeSets } from '../storage/changeSetTable';
import type { KeySlotRow } from '../storage/KeySlotTable';
import type { ChangeSetRow } from '../storage/rowEncryption';
import { mergeRemoteChanges, type RemoteChanges } from '../vault/mergeRemoteChanges';
import type { Vault } from '../vault/vault';
import { assertValidKeySlot, type Message } from './messages';
import { readReplicaState, type ReplicaState } from './replicaState';
import type { ReceivedMessage, SecureChannel } from './SecureChannel';
import { SyncError } from './SyncError';
import type { SyncProgressListener } from './syncProgress';

const PAGE_ROW_COUNT = 250;
/** A push ends with the change set that passes this, which keeps it under the message limit. */
const PUSH_PAYLOAD_LENGTH = 1024 * 1024;

/** A joining device commits once for this much, and not for each push, because a commit is slow. */
const COMMIT_PAYLOAD_LENGTH = 4 * 1024 * 1024;

interface SequenceRange {
  logId: string;
  deviceId: string;
  /** Exclusive. */
  afterSequence: number;
  lastSequence: number;
}

export function countRecordChanges(rows: readonly ChangeSetRow[]): number {
  return rows.filter(({ collection }) => collection === 'record').length;
}

function listMissingRanges(state: ReplicaState, pull: Message<'pull'>): SequenceRange[] {
  const deletedIds = [...state.deletedProfileIds, ...pull.deletedProfileIds];
  return Object.entries(state.versionVector)
    .filter(([logId]) => !deletedIds.includes(logId))
    .flatMap(([logId, sequences]) =>
      Object.entries(sequences).map(([deviceId, lastSequence]) => {
        const afterSequence = pull.versionVector[logId]?.[deviceId] ?? 0;
        return { logId, deviceId, afterSequence, lastSequence };
      }),
    )
    .filter(({ afterSequence, lastSequence }) => afterSequence < lastSequence);
}

/** Returns the rows of one push: none at the end of the range, or if its log was just deleted. */
function readNextRows(vault: Vault, range: SequenceRange): Promise<ChangeSetRow[]> {
  const clauses = `WHERE log_id = ? AND device_id = ? AND sequence > ? AND sequence <= ?
    ORDER BY sequence LIMIT ?`;
  const bounds = [range.logId, range.deviceId, range.afterSequence, range.lastSequence];
  return vault.database.readSnapshot(async (reader) => {
    // The lengths come first, because a page of large bodies is hundreds of times one push.
    const lengths = await reader.selectRows<{ bodyLength: number | null }>(
      `SELECT length(body) AS bodyLength FROM change_sets ${clauses}`,
      [...bounds, PAGE_ROW_COUNT],
    );
    let rowCount = 0;
    let payloadLength = 0;
    for (const { bodyLength } of lengths) {
      if (payloadLength >= PUSH_PAYLOAD_LENGTH) break;
      payloadLength += bodyLength ?? 0;
      rowCount += 1;
    }
    return selectChangeSets(reader, clauses, [...bounds, rowCount]);
  });
}

/** Answers the peer's pull, and returns the number of record changes sent. */
export async function sendChanges(
  vault: Vault,
  channel: SecureChannel,
  onProgress?: SyncProgressListener,
): Promise<number> {
  const pull = await channel.readMessage('pull');
  const state = await readReplicaState(vault);
  const ranges = listMissingRanges(state, pull);
  const totalCount = ranges.reduce((sum, item) => sum + item.lastSequence - item.afterSequence, 0);
  let completedCount = 0;
  let recordChangeCount = 0;

  for (const range of ranges) {
    const { logId, deviceId } = range;
    while (range.afterSequence < range.lastSequence) {
      const rows = await readNextRows(vault, range);
      if (rows.length === 0) break;
      const changeSets = rows.map(({ collection, entityId, attachmentChanges, body }) => ({
        collection,
        entityId,
        attachmentChanges,
        bodyLength: body?.length ?? null,
      }));
      const firstSequence = range.afterSequence + 1;
      await channel.sendMessage(
        { type: 'push', logId, deviceId, firstSequence, changeSets, totalCount },
        concatBytes(rows.flatMap(({ body }) => (body ? [body] : []))),
      );
      range.afterSequence += rows.length;
      completedCount += rows.length;
      recordChangeCount += countRecordChanges(rows);
      onProgress?.({ stage: 'sending', completedCount, totalCount });
    }
  }

  const keySlots = state.keySlots.filter(
    ({ id, version }) =>
      version > (pull.keySlotVersions[id] ?? '') &&
      !pull.deletedProfileIds.some((profileId) => id.endsWith(profileId)),
  );
  await channel.sendMessage({ type: 'pushEnd', keySlots });
  return recordChangeCount;
}

function decodePush(push: ReceivedMessage<'push'>): ChangeSetRow[] {
  const { logId, deviceId, firstSequence, payload } = push;
  let offset = 0;
  const rows = push.changeSets.map(
    ({ collection, entityId, attachmentChanges, bodyLength }, index) => {
      const body = bodyLength === null ? null : payload.slice(offset, offset + bodyLength);
      offset += bodyLength ?? 0;
      const sequence = firstSequence + index;
      return { logId, deviceId, sequence, collection, entityId, attachmentChanges, body };
    },
  );
  if (offset !== payload.length) {
    throw new SyncError(
      'invalidMessage',
      `payload has ${payload.length} bytes, expected ${offset}`,
    );
  }
  return rows;
}

/** Pulls everything that this device lacks, passes on each push, and returns the key slots. */
async function pullChanges(
  vault: Vault,
  channel: SecureChannel,
  onPush: (changeSets: ChangeSetRow[]) => unknown,
  onProgress?: SyncProgressListener,
): Promise<KeySlotRow[]> {
  const { versionVector, keySlots, deletedProfileIds } = await readReplicaState(vault);
  const keySlotVersions = Object.fromEntries(keySlots.map(({ id, version }) => [id, version]));
  await channel.sendMessage({ type: 'pull', versionVector, keySlotVersions, deletedProfileIds });

  let completedCount = 0;
  for (;;) {
    const message = await channel.readMessage('push', 'pushEnd');
    if (message.type === 'pushEnd') {
      message.keySlots.forEach(assertValidKeySlot);
      return message.keySlots;
    }
    const { logId, deviceId, firstSequence, totalCount } = message;
    const sequences = (versionVector[logId] ??= {});
    const expectedSequence = (sequences[deviceId] ?? 0) + 1;
    if (firstSequence !== expectedSequence) {
      const text = `firstSequence must be ${expectedSequence}, received ${firstSequence}`;
      throw new SyncError('invalidMessage', text);
    }
    sequences[deviceId] = firstSequence + message.changeSets.length - 1;
    await onPush(decodePush(message));
    completedCount += message.changeSets.length;
    onProgress?.({ stage: 'receiving', completedCount, totalCount });
  }
}

/** Pulls everything that this device lacks, and stores none of it. */
export async function receiveChanges(
  vault: Vault,
  channel: SecureChannel,
  onProgress?: SyncProgressListener,
): Promise<RemoteChanges> {
  const pushes: ChangeSetRow[][] = [];
  const keySlots = await pullChanges(vault, channel, (rows) => pushes.push(rows), onProgress);
  return { changeSets: pushes.flat(), keySlots };
}

/** Pulls and stores a whole vault, in bounded memory. A failure must discard `stagedVault`. */
export async function receiveWholeVault(
  stagedVault: Vault,
  channel: SecureChannel,
  onProgress?: SyncProgressListener,
): Promise<void> {
  const changeSets: ChangeSetRow[] = [];
  let payloadLength = 0;

  async function storePush(rows: ChangeSetRow[]): Promise<void> {
    for (const row of rows) {
      changeSets.push(row);
      payloadLength += row.body?.length ?? 0;
    }
    if (payloadLength < COMMIT_PAYLOAD_LENGTH) return;
    payloadLength = 0;
    await mergeRemoteChanges(stagedVault, { changeSets: changeSets.splice(0), keySlots: [] });
  }

  const keySlots = await pullChanges(stagedVault, channel, storePush, onProgress);
  await mergeRemoteChanges(stagedVault, { changeSets, keySlots });
}
