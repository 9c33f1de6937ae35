import type { Vault } from '../vault/vault';
import type { PeerConnection } from './peerConnection';
import { SyncError } from './SyncError';
import type { SyncProgressListener } from './syncProgress';
import { syncWithPeer, type SyncOutcome } from './syncWithPeer';

interface ActiveSync {
  connection: PeerConnection;
  outcome: Promise<SyncOutcome>;
}

/** The running syncs, at most one for each peer. */
export class ActiveSyncs {
  private readonly syncsByDeviceId = new Map<string, ActiveSync>();

  constructor(private readonly vault: Vault) {}

  /** Of two simultaneous connections, the one that the lower device id started survives. */
  async runSync(
    connection: PeerConnection,
    onProgress: SyncProgressListener,
  ): Promise<SyncOutcome> {
    const { deviceId, channel } = connection;
    const duplicateError = new SyncError('duplicateConnection', `${deviceId} is connected twice`);
    const existing = this.syncsByDeviceId.get(deviceId)?.connection;
    if (existing && this.getInitiatorId(existing) < this.getInitiatorId(connection)) {
      await channel.refusePeer('duplicateConnection');
      throw duplicateError;
    }
    existing?.channel.close(duplicateError);

    const sync = { connection, outcome: syncWithPeer(this.vault, connection, onProgress) };
    this.syncsByDeviceId.set(deviceId, sync);
    try {
      return await sync.outcome;
    } finally {
      if (this.syncsByDeviceId.get(deviceId) === sync) this.syncsByDeviceId.delete(deviceId);
    }
  }

  async waitUntilIdle(): Promise<void> {
    while (this.syncsByDeviceId.size > 0) {
      await Promise.allSettled([...this.syncsByDeviceId.values()].map(({ outcome }) => outcome));
    }
  }

  hasSync(deviceId: string): boolean {
    return this.syncsByDeviceId.has(deviceId);
  }

  closeAllExcept(keptDeviceIds: readonly string[]): void {
    for (const [deviceId, { connection }] of this.syncsByDeviceId) {
      if (!keptDeviceIds.includes(deviceId)) connection.channel.close();
    }
  }

  private getInitiatorId({ channel, deviceId }: PeerConnection): string {
    return channel.isInitiator ? this.vault.deviceId : deviceId;
  }
}
