import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '../services/subscription';
import type { Connection, PeerAddress } from '../services/transport';
import type { Vault } from '../vault/vault';
import { ActiveSyncs } from './ActiveSyncs';
import { listPeerDevices, type PairedDevice } from './devices';
import { connectToAddress } from './handshake';
import { NetworkPresence } from './NetworkPresence';
import { DEFAULT_SYNC_PORT, diagnoseNetwork } from './peerAddress';
import {
  acceptPeerConnection,
  openPeerConnection,
  type PeerConnection,
  type SyncEndpoint,
} from './peerConnection';
import { PeerTracker, type Candidate } from './PeerTracker';
import { getFailureCode, IDLE_SYNC_STATUS, type SyncStatusListener } from './syncStatus';

export const DEBOUNCE_MS = 2_000;
export const RETRY_INTERVAL_MS = 60_000;
const MAX_PENDING_HANDSHAKE_COUNT = 8;

/** Accepts and starts syncs during one period in the foreground. */
export class SyncRunner {
  private readonly activeSyncs: ActiveSyncs;
  private readonly peers: PeerTracker;
  private readonly roundMutex = new Mutex();
  private readonly pendingConnections = new Set<Connection>();
  private presence: NetworkPresence | null = null;
  private cancelScheduledRound: Unsubscribe | null = null;
  private isClosed = false;

  constructor(
    private readonly vault: Vault,
    private readonly staticPrivateKey: Uint8Array,
    private readonly onStatusChange: SyncStatusListener,
  ) {
    this.activeSyncs = new ActiveSyncs(vault);
    this.peers = new PeerTracker(vault);
  }

  async open(): Promise<void> {
    this.presence = await NetworkPresence.open(this.vault.services, {
      onConnection: (connection) => void this.acceptConnection(connection),
      onServicesChange: (lostAddresses) => {
        this.peers.forgetAddresses(lostAddresses);
        this.reportStatus({});
        this.scheduleRound(0);
      },
    });
    this.reportStatus({ listenPort: this.presence.port, failureCode: null });
    this.scheduleRound(0);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.cancelScheduledRound?.();
    this.activeSyncs.closeAllExcept([]);
    for (const connection of this.pendingConnections) connection.close();
    this.staticPrivateKey.fill(0);
    this.onStatusChange(IDLE_SYNC_STATUS);
    await this.presence?.close();
  }

  handleVaultChange(): void {
    this.activeSyncs.closeAllExcept(listPeerDevices(this.vault).map(({ id }) => id));
    this.scheduleRound(DEBOUNCE_MS);
  }

  /** Syncs with every peer that answers, or only at `address`. Reports when none does. */
  syncNow(address?: PeerAddress): Promise<void> {
    this.reportStatus({ failureCode: null });
    return this.roundMutex.runExclusive(async () => {
      await this.activeSyncs.waitUntilIdle();
      const devices = listPeerDevices(this.vault);
      const reachedIds = await this.syncWithDevices(devices, address);
      await this.activeSyncs.waitUntilIdle();
      if (reachedIds.size > 0) return;
      this.reportStatus({ failureCode: await diagnoseNetwork(this.vault.services.transport) });
    });
  }

  private scheduleRound(delayMs: number): void {
    this.cancelScheduledRound?.();
    this.cancelScheduledRound = null;
    if (this.isClosed) return;
    this.cancelScheduledRound = this.vault.services.clock.startTimer(() => {
      this.cancelScheduledRound = null;
      this.runAutomaticRound().catch((error: unknown) => this.reportFailure(error));
    }, delayMs);
  }

  private runAutomaticRound(): Promise<void> {
    return this.roundMutex.runExclusive(async () => {
      await this.activeSyncs.waitUntilIdle();
      const devices = await this.peers.listOutdatedDevices();
      const reachedIds = await this.syncWithDevices(devices);
      if (reachedIds.size < devices.length) this.scheduleRetry();
    });
  }

  private scheduleRetry(): void {
    if (!this.cancelScheduledRound) this.scheduleRound(RETRY_INTERVAL_MS);
  }

  /** Returns the ids of the devices that answered, whether or not their sync succeeded. */
  private async syncWithDevices(
    devices: PairedDevice[],
    typedAddress?: PeerAddress,
  ): Promise<Set<string>> {
    const candidates = typedAddress
      ? [{ address: typedAddress, devices }]
      : await this.peers.listCandidates(devices, this.presence?.discoveredAddresses ?? []);
    const reachedIds = new Set<string>();
    for (const candidate of candidates) {
      const remainingDevices = candidate.devices.filter(({ id }) => !reachedIds.has(id));
      const deviceId = await this.syncAtAddress({ ...candidate, devices: remainingDevices });
      if (deviceId) reachedIds.add(deviceId);
    }
    for (const { id } of devices) {
      if (this.activeSyncs.hasSync(id)) reachedIds.add(id);
      else if (!typedAddress && !reachedIds.has(id)) this.peers.forgetDevice(id);
    }
    this.reportStatus({});
    return reachedIds;
  }

  /** An advertisement has no device id, so each device's key is tried in turn. */
  private async syncAtAddress({ address, devices }: Candidate): Promise<string | null> {
    for (const device of devices) {
      if (this.isClosed) return null;
      try {
        const connection = await connectToAddress(this.vault.services, address);
        const handshake = openPeerConnection(this.getEndpoint(), connection, device);
        await this.runSync(await this.trackHandshake(connection, handshake));
        return device.id;
      } catch (error) {
        const code = getFailureCode(error);
        if (code === 'unreachable' || code === 'timeout') return null;
        if (code === 'handshakeFailed') continue;
        this.peers.forgetDevice(device.id);
        this.reportFailure(error);
        return device.id;
      }
    }
    return null;
  }

  private async acceptConnection(connection: Connection): Promise<void> {
    if (this.isClosed || this.pendingConnections.size >= MAX_PENDING_HANDSHAKE_COUNT) {
      return connection.close();
    }
    try {
      const handshake = acceptPeerConnection(this.getEndpoint(), connection);
      await this.runSync(await this.trackHandshake(connection, handshake));
    } catch (error) {
      // Anything on the network can connect, so only an authenticated peer's failure is shown.
      if (getFailureCode(error) === 'newerVersion') this.reportFailure(error);
    }
  }

  private trackHandshake(
    connection: Connection,
    handshake: Promise<PeerConnection>,
  ): Promise<PeerConnection> {
    this.pendingConnections.add(connection);
    if (this.isClosed) connection.close();
    return handshake.finally(() => this.pendingConnections.delete(connection));
  }

  private async runSync(connection: PeerConnection): Promise<void> {
    const { deviceId } = connection;
    if (this.isClosed) return connection.channel.close();
    this.reportStatus({ activity: { deviceId, progress: null } });
    try {
      const outcome = await this.activeSyncs.runSync(connection, (progress) =>
        this.reportStatus({ activity: { deviceId, progress } }),
      );
      this.peers.recordOutcome(outcome);
      this.reportStatus({ failureCode: null });
    } catch (error) {
      if (!this.activeSyncs.hasSync(deviceId)) this.reportFailure(error);
    } finally {
      if (!this.activeSyncs.hasSync(deviceId)) this.reportStatus({ activity: null });
    }
  }

  private getEndpoint(): SyncEndpoint {
    const { vault, staticPrivateKey } = this;
    return { vault, staticPrivateKey, listenPort: this.presence?.port ?? DEFAULT_SYNC_PORT };
  }

  private reportFailure(error: unknown): void {
    const failureCode = getFailureCode(error);
    // The surviving connection may have taken its snapshot before this device's latest edit.
    if (failureCode === 'duplicateConnection') return this.scheduleRound(DEBOUNCE_MS);
    this.reportStatus({ failureCode });
    this.scheduleRetry();
  }

  private reportStatus(changes: Parameters<SyncStatusListener>[0]): void {
    if (this.isClosed) return;
    this.onStatusChange({ ...changes, nearbyDeviceIds: this.peers.listNearbyDeviceIds() });
  }
}
