import { DomainError } from '../errors';
import type { SyncProgress } from './syncProgress';

/** Plain data without secrets, for the store. */
export interface SyncStatus {
  /** Null while this device does not listen. */
  listenPort: number | null;
  /** Peers that have synced since the app came to the foreground and have not left since. */
  nearbyDeviceIds: string[];
  /** The running sync; `progress` is null until data moves. */
  activity: { deviceId: string; progress: SyncProgress | null } | null;
  /** The error code of the latest failure, until a sync succeeds. */
  failureCode: string | null;
}

export const IDLE_SYNC_STATUS: SyncStatus = {
  listenPort: null,
  nearbyDeviceIds: [],
  activity: null,
  failureCode: null,
};

export type SyncStatusListener = (changes: Partial<SyncStatus>) => void;

export function getFailureCode(error: unknown): string {
  return error instanceof DomainError ? (error as DomainError).code : 'unexpected';
}
