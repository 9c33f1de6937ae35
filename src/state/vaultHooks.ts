import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { getProfile, listProfiles, type Permission, type Profile } from '../core/profiles/profile';
import { hasPermission, type Session } from '../core/profiles/session';
import { listSummaries, type RecordScope } from '../core/records/readRecords';
import type { RecordSummary } from '../core/records/record';
import type { VaultChange } from '../core/storage/ChangeFeed';
import { getVaultSettings, type VaultSettings } from '../core/vault/vaultSettings';
import { useSession, useVault } from './hooks';
import { useQuery, type Query } from './useQuery';

type Collections = readonly VaultChange['collection'][];

/** Increases when one of `collections` changes, or by default when anything does. */
export function useVaultRevision(collections?: Collections): number {
  const { changeFeed } = useVault();
  const subscribe = useCallback(
    (listener: () => void) => changeFeed.addListener(listener),
    [changeFeed],
  );
  return useSyncExternalStore(subscribe, () => changeFeed.getRevision(collections));
}

/** Memoises a synchronous read, which must be a stable function, until the vault changes. */
export function useVaultValue<Value>(read: () => Value, collections?: Collections): Value {
  const revision = useVaultRevision(collections);
  return useMemo(() => ({ revision, value: read() }), [read, revision]).value;
}

/** Runs an asynchronous read, which must be a stable function, again when the vault changes. */
export function useVaultQuery<Data>(
  load: (session: Session) => Promise<Data>,
  collections?: Collections,
): Query<Data> {
  const session = useSession();
  const loadForSession = useCallback(() => load(session), [load, session]);
  return useQuery(loadForSession, useVaultRevision(collections));
}

/** The records outside Trash, unordered. */
export function useSummaries(scope: RecordScope = 'profile'): readonly RecordSummary[] {
  const session = useSession();
  const read = useCallback(() => listSummaries(session, scope), [session, scope]);
  return useVaultValue(read, ['record']);
}

export function useProfiles(): Profile[] {
  const vault = useVault();
  const read = useCallback(() => listProfiles(vault), [vault]);
  return useVaultValue(read, ['profile', 'keySlot']);
}

export function useOpenProfile(): Profile {
  const { vault, profileId } = useSession();
  const read = useCallback(() => getProfile(vault, profileId), [vault, profileId]);
  return useVaultValue(read, ['profile', 'keySlot']);
}

/** `canEdit` and `canShare` are also false in read-only mode. */
export function usePermission(permission: Permission): boolean {
  const session = useSession();
  const read = useCallback(() => hasPermission(session, permission), [session, permission]);
  return useVaultValue(read, ['profile']);
}

export function useVaultSettings(): VaultSettings {
  const vault = useVault();
  const read = useCallback(() => getVaultSettings(vault), [vault]);
  return useVaultValue(read, ['settings']);
}
