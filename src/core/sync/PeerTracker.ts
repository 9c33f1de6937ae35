import { hasAttachmentFile } from '../attachments/attachmentStore';
import type { PeerAddress } from '../services/transport';
import type { Vault } from '../vault/vault';
import { listPeerDevices, type PairedDevice } from './devices';
import { formatPeerAddress } from './peerAddress';
import { readStateDigest } from './replicaState';
import { readSyncResults } from './syncResults';
import type { SyncOutcome } from './syncWithPeer';

/** An address to try, and the devices that may be behind it, most likely first. */
export interface Candidate {
  address: PeerAddress;
  devices: PairedDevice[];
}

/** What each nearby peer held when it last synced. It decides who needs another sync. */
export class PeerTracker {
  private readonly outcomesByDeviceId = new Map<string, SyncOutcome>();

  constructor(private readonly vault: Vault) {}

  listNearbyDeviceIds(): string[] {
    return [...this.outcomesByDeviceId.keys()];
  }

  recordOutcome(outcome: SyncOutcome): void {
    this.outcomesByDeviceId.set(outcome.result.deviceId, outcome);
  }

  forgetDevice(deviceId: string): void {
    this.outcomesByDeviceId.delete(deviceId);
  }

  forgetAddresses(addresses: readonly PeerAddress[]): void {
    const keys = addresses.map(formatPeerAddress);
    for (const [deviceId, { result }] of this.outcomesByDeviceId) {
      if (keys.includes(formatPeerAddress(result.address))) this.forgetDevice(deviceId);
    }
  }

  /** Omits a peer whose digest equals this device's, so that one sync never causes another. */
  async listOutdatedDevices(): Promise<PairedDevice[]> {
    const stateDigest = await readStateDigest(this.vault);
    const outdatedDevices: PairedDevice[] = [];
    for (const device of listPeerDevices(this.vault)) {
      const peerState = this.outcomesByDeviceId.get(device.id)?.peerState;
      const isCurrent =
        peerState?.stateDigest === stateDigest &&
        !(await this.hasAnyFile(peerState.missingFileIds));
      if (!isCurrent) outdatedDevices.push(device);
    }
    return outdatedDevices;
  }

  /** Discovered addresses come first, because an absent host costs a whole connect timeout. */
  async listCandidates(
    devices: readonly PairedDevice[],
    discoveredAddresses: readonly PeerAddress[],
  ): Promise<Candidate[]> {
    const results = await readSyncResults(this.vault);
    const knownAddresses = results
      .filter(({ deviceId }) => devices.some(({ id }) => id === deviceId))
      .map(({ address }) => address);
    const addressesByKey = new Map(
      [...discoveredAddresses, ...knownAddresses].map((item) => [formatPeerAddress(item), item]),
    );
    return [...addressesByKey].map(([key, address]) => {
      const likelyId = results.find((item) => formatPeerAddress(item.address) === key)?.deviceId;
      const getRank = ({ id }: PairedDevice): number => Number(id !== likelyId);
      return {
        address,
        devices: [...devices].sort((left, right) => getRank(left) - getRank(right)),
      };
    });
  }

  private async hasAnyFile(attachmentIds: readonly string[]): Promise<boolean> {
    for (const id of attachmentIds) if (await hasAttachmentFile(this.vault, id)) return true;
    return false;
  }
}
