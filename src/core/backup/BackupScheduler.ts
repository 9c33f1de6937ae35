import type { Unsubscribe } from '../services/subscription';
import type { VaultChange } from '../storage/ChangeFeed';
import { getCurrentKitId } from '../vault/emergencyKit';
import type { Vault } from '../vault/vault';
import { BACKUP_TRIGGER_COLLECTIONS, countStoredRecords } from './changeMarker';
import { runDueBackups } from './runBackups';

/** From the first edit, so that continuous editing cannot postpone the backup. */
export const LOCAL_BACKUP_DELAY_MS = 15_000;
/** From the last edit, because a complete copy can be large. */
export const OUTSIDE_COPY_DELAY_MS = 60_000;

const FLUSH_TIMEOUT_MS = 2_000;
const MAX_FLUSH_RECORD_COUNT = 5_000;
const TRIGGERS: readonly VaultChange['collection'][] = [
  ...BACKUP_TRIGGER_COLLECTIONS,
  'keySlot',
  'attachmentFile',
];

/** Decides when automatic backups run while a profile is open. */
export class BackupScheduler {
  private subscriptions: Unsubscribe[] = [];
  private cancelLocalTimer: Unsubscribe | null = null;
  private cancelOutsideTimer: Unsubscribe | null = null;
  private kitId: string;

  constructor(private readonly vault: Vault) {
    this.kitId = getCurrentKitId(vault);
  }

  /** Also catches up on a missed day or missed edits, and resolves when it has. */
  startWatching(): Promise<void> {
    const { changeFeed, services } = this.vault;
    this.subscriptions = [
      changeFeed.addListener((change) => this.handleChange(change)),
      services.appLifecycle.addAppStateListener((state) => {
        if (state === 'background') void this.flushEdits();
        // While edits are pending, their own timers are about to run.
        if (state === 'active' && !this.cancelOutsideTimer) void this.runBackups(true);
      }),
    ];
    return this.runBackups(true);
  }

  stopWatching(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.cancelLocalTimer?.();
    this.cancelOutsideTimer?.();
  }

  /** Backs up pending edits if that is quick. It settles soon either way: a lock waits for it. */
  async flushEdits(): Promise<void> {
    const { database, services } = this.vault;
    // This timer is the later of the two, so it is set while either backup is pending.
    if (!this.cancelOutsideTimer) return;
    const recordCount = await countStoredRecords(database).catch(() => Infinity);
    if (recordCount > MAX_FLUSH_RECORD_COUNT) return;
    await new Promise<void>((resolve) => {
      const cancelTimeout = services.clock.startTimer(resolve, FLUSH_TIMEOUT_MS);
      void this.runBackups(true).then(cancelTimeout).then(resolve);
    });
  }

  private handleChange({ source, collection }: VaultChange): void {
    if (source === 'device' || !TRIGGERS.includes(collection)) return;
    const kitId = getCurrentKitId(this.vault);
    if (kitId !== this.kitId) {
      this.kitId = kitId;
      void this.runBackups(true);
      return;
    }
    const { clock } = this.vault.services;
    this.cancelLocalTimer ??= clock.startTimer(
      () => void this.runBackups(false),
      LOCAL_BACKUP_DELAY_MS,
    );
    this.cancelOutsideTimer?.();
    this.cancelOutsideTimer = clock.startTimer(
      () => void this.runBackups(true),
      OUTSIDE_COPY_DELAY_MS,
    );
  }

  private async runBackups(includesOutsideCopy: boolean): Promise<void> {
    this.cancelLocalTimer?.();
    this.cancelLocalTimer = null;
    if (includesOutsideCopy) {
      this.cancelOutsideTimer?.();
      this.cancelOutsideTimer = null;
    }
    // A failure is stored for the banners, and a lock leaves the work to the next opening.
    await runDueBackups(this.vault, { includesOutsideCopy }).catch(() => undefined);
  }
}
