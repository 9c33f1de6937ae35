import type { Cipher } from '../crypto/encryption';
import type { Clock } from '../services/clock';
import type { ChangeFeed } from './ChangeFeed';
import type { Transaction } from './Database';
import type { Collection, Entity } from './entity';

export interface EntityUpdate {
  id: string;
  collection: Collection;
  /** Null when the entity is permanently deleted. */
  entity: Entity | null;
}

/** Data derived from a log's entities and kept current in the transaction that changes them. */
export interface EntityIndex {
  /** Called for each batch, so that a large write never holds every decrypted entity. */
  stageUpdates(transaction: Transaction, updates: readonly EntityUpdate[]): void;
  /** Called after the last batch, for an index that is stored. */
  writeStagedUpdates?(transaction: Transaction): Promise<void>;
}

/** The entities and change sets under one key: the vault's, or one profile's. */
export interface EntityLog<Index extends EntityIndex = EntityIndex> extends Cipher {
  /** `VAULT_LOG_ID` or a profile id. */
  id: string;
  index: Index;
  deviceId: string;
  clock: Clock;
  changeFeed: ChangeFeed;
  isReadOnly: boolean;
}
