import type { Unsubscribe } from '../services/subscription';
import type { Collection } from './entity';

export interface VaultChange {
  /** `edit` and `sync` change data that syncs; `device` changes data that stays here. */
  source: 'edit' | 'sync' | 'device';
  collection: Collection | 'keySlot' | 'localSecret' | 'attachmentFile';
}

/** Announces committed changes. */
export class ChangeFeed {
  /** Increases with every change. */
  revision = 0;
  private readonly listeners = new Set<(change: VaultChange) => void>();

  addListener(listener: (change: VaultChange) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitChange(change: VaultChange): void {
    this.revision++;
    for (const listener of [...this.listeners]) listener(change);
  }
}
