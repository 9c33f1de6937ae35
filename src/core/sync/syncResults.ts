import { DAY_MS } from '../durations';
import type { PeerAddress } from '../services/transport';
import type { SqlReader } from '../storage/Database';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import type { Vault } from '../vault/vault';
import { listPeerDevices } from './devices';

const MAX_CLOCK_OFFSET_MS = DAY_MS;

/** The outcome of one successful sync. It stays on this device. */
export interface SyncResult {
  deviceId: string;
  syncedAt: number;
  /** Where the peer listens. */
  address: PeerAddress;
  /** Changes to records. */
  receivedCount: number;
  sentCount: number;
  /** Attachments that this device lacks and the peer could not supply. */
  missingFileCount: number;
  /** The peer's wall clock minus this device's. */
  clockOffsetMs: number;
}

export interface LastSync extends SyncResult {
  deviceName: string;
}

/** Newest first. The order is the order of writing, because the clock can be set back. */
async function readStoredResults(reader: SqlReader, vault: Vault): Promise<SyncResult[]> {
  return (await readLocalSecret<SyncResult[]>(reader, vault.log, 'syncResults')) ?? [];
}

/** The latest result for each device that is still paired, newest first. */
export async function readSyncResults(vault: Vault): Promise<LastSync[]> {
  const results = await readStoredResults(vault.database, vault);
  const names = new Map(listPeerDevices(vault).map(({ id, name }) => [id, name]));
  return results.flatMap((result) => {
    const deviceName = names.get(result.deviceId);
    return deviceName === undefined ? [] : { ...result, deviceName };
  });
}

/** The last successful sync with a device that is still paired, or null. */
export async function readLastSync(vault: Vault): Promise<LastSync | null> {
  return (await readSyncResults(vault))[0] ?? null;
}

export function storeSyncResult(vault: Vault, result: SyncResult): Promise<void> {
  return vault.database.runTransaction(async (transaction) => {
    const stored = await readStoredResults(transaction, vault);
    const results = [result, ...stored.filter(({ deviceId }) => deviceId !== result.deviceId)];
    await writeLocalSecret(transaction, vault.log, 'syncResults', results);
  });
}

export function hasClockWarning({ clockOffsetMs }: SyncResult): boolean {
  return Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS;
}
