import { mergeRemoteChanges } from '../vault/mergeRemoteChanges';
import type { Vault } from '../vault/vault';
import { authorizePeer, type PeerConnection } from './peerConnection';
import type { SecureChannel } from './SecureChannel';
import type { SyncProgressListener } from './syncProgress';
import { storeSyncResult, type SyncResult } from './syncResults';
import { receiveAttachments, sendAttachments, type PeerState } from './transferAttachments';
import { countRecordChanges, receiveChanges, sendChanges } from './transferChanges';

export interface SyncOutcome {
  result: SyncResult;
  peerState: PeerState;
}

/** The initiator receives first. Only one side writes at a time, so neither buffer can fill up. */
async function receiveAndSend<Received, Sent>(
  { isInitiator }: SecureChannel,
  receive: () => Promise<Received>,
  send: () => Promise<Sent>,
): Promise<{ received: Received; sent: Sent }> {
  if (isInitiator) return { received: await receive(), sent: await send() };
  return { sent: await send(), received: await receive() };
}

async function exchangeChanges(
  vault: Vault,
  channel: SecureChannel,
  onProgress?: SyncProgressListener,
): Promise<Pick<SyncResult, 'receivedCount' | 'sentCount'>> {
  const { received, sent: sentCount } = await receiveAndSend(
    channel,
    () => receiveChanges(vault, channel, onProgress),
    () => sendChanges(vault, channel, onProgress),
  );
  // The owner may have removed the peer during the transfer.
  await authorizePeer(vault, channel);
  await mergeRemoteChanges(vault, received, (completedCount, totalCount) =>
    onProgress?.({ stage: 'merging', completedCount, totalCount }),
  );
  return { receivedCount: countRecordChanges(received.changeSets), sentCount };
}

/** Exchanges change sets, key slots and files, stores the result, and closes the connection. */
export async function syncWithPeer(
  vault: Vault,
  { channel, deviceId, address, clockOffsetMs, hasSameChanges }: PeerConnection,
  onProgress?: SyncProgressListener,
): Promise<SyncOutcome> {
  try {
    const counts = hasSameChanges
      ? { receivedCount: 0, sentCount: 0 }
      : await exchangeChanges(vault, channel, onProgress);
    const { received: missingFileCount, sent: peerState } = await receiveAndSend(
      channel,
      () => receiveAttachments(vault, channel, onProgress),
      () => sendAttachments(vault, channel, onProgress),
    );
    if (channel.isInitiator) await channel.readMessage('acknowledge');

    const syncedAt = vault.services.clock.getTimeMs();
    const result = { deviceId, syncedAt, address, clockOffsetMs, missingFileCount, ...counts };
    await storeSyncResult(vault, result);
    if (!channel.isInitiator) {
      await channel.sendMessage({ type: 'acknowledge' });
      channel.closeAfterPeer();
    }
    return { result, peerState };
  } finally {
    channel.close();
  }
}
