import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '../services/subscription';
import type { PeerAddress } from '../services/transport';
import type { VaultChange } from '../storage/ChangeFeed';
import { assertWritable } from '../storage/writeEntities';
import type { Vault } from '../vault/vault';
import { readSyncKey } from './devices';
import { SyncRunner } from './SyncRunner';
import { getFailureCode, type SyncStatusListener } from './syncStatus';

/**
 * Devices write these by themselves, also in reaction to a sync, so they travel with the next sync
 * and never start one.
 */
const PASSIVE_COLLECTIONS: readonly VaultChange['collection'][] = ['snapshot', 'audit'];

/** Syncs automatically while the vault is unlocked, this device is paired and the app is active. */
export class SyncEngine {
  private readonly runnerMutex = new Mutex();
  private readonly subscriptions: Unsubscribe[];
  private runner: SyncRunner | null = null;
  private isStopped = false;

  constructor(
    readonly vault: Vault,
    private readonly onStatusChange: SyncStatusListener,
  ) {
    this.subscriptions = [
      vault.services.appLifecycle.addAppStateListener(() => void this.updateRunner()),
      vault.changeFeed.addListener((change) => this.handleVaultChange(change)),
    ];
    void this.updateRunner();
  }

  /** Resolves when the attempt has ended. Its outcome is in the status. */
  async syncNow(address?: PeerAddress): Promise<void> {
    assertWritable(this.vault);
    await this.updateRunner();
    await this.runner?.syncNow(address);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    return this.updateRunner();
  }

  private handleVaultChange({ source, collection }: VaultChange): void {
    if (source === 'device' || PASSIVE_COLLECTIONS.includes(collection)) return;
    if (collection === 'device') void this.updateRunner();
    this.runner?.handleVaultChange();
  }

  private isAllowedToRun(): boolean {
    const isInBackground = this.vault.services.appLifecycle.getAppState() === 'background';
    return !this.isStopped && !isInBackground && !this.vault.isReadOnly;
  }

  private updateRunner(): Promise<void> {
    return this.runnerMutex.runExclusive(async () => {
      try {
        if (!this.isAllowedToRun()) await this.closeRunner();
        else if (!this.runner) await this.openRunner();
      } catch (error) {
        if (!this.isStopped) this.onStatusChange({ failureCode: getFailureCode(error) });
      }
    });
  }

  /** A device that never paired opens no socket, and so causes no permission prompt. */
  private async openRunner(): Promise<void> {
    const staticPrivateKey = await readSyncKey(this.vault);
    if (!staticPrivateKey) return;
    const runner = new SyncRunner(this.vault, staticPrivateKey, this.onStatusChange);
    await runner.open();
    this.runner = runner;
  }

  private async closeRunner(): Promise<void> {
    const { runner } = this;
    this.runner = null;
    await runner?.close();
  }
}
