import type { Unsubscribe } from '../services/subscription';
import type { Collection } from './entity';

export interface VaultChange {
  /** `edit` and `sync` change data that syncs; `device` changes data that stays here. */
  source: 'edit' | 'sync' | 'device';
  collection: Collection | 'keySlot' | 'localSecret' | 'attachmentFile' | 'backup';
}

/** Announces committed changes. */
export class ChangeFeed {
  private readonly revisions = new Map<VaultChange['collection'], number>();
  private readonly listeners = new Set<(change: VaultChange) => void>();

  addListener(listener: (change: VaultChange) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Increases with every change to one of `collections`, or by default to any. */
  getRevision(collections: Iterable<VaultChange['collection']> = this.revisions.keys()): number {
    return [...collections].reduce((sum, name) => sum + (this.revisions.get(name) ?? 0), 0);
  }

  emitChange(change: VaultChange): void {
    this.revisions.set(change.collection, this.getRevision([change.collection]) + 1);
    for (const listener of [...this.listeners]) listener(change);
  }
}
