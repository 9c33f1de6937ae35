import { VaultError } from '../errors';
import type { Vault } from '../vault/vault';

export type Relationship = 'owner' | 'partner' | 'child' | 'dependent' | 'household';

export const PERMISSIONS = ['canEdit', 'canShare', 'canExport'] as const;
export type Permission = (typeof PERMISSIONS)[number];

export interface ProfileValues extends Record<Permission, boolean> {
  name: string;
  /** A hex colour from the theme's avatar palette. */
  color: string;
  relationship: Relationship;
  showsRecordNamesInNotifications: boolean;
}

export interface StoredProfile extends ProfileValues {
  createdAt: number;
  /** Final: the profile's log and key slots are erased on every device. */
  deletedAt?: number;
}

export interface Profile extends StoredProfile {
  id: string;
  hasPin: boolean;
}

/** The owner first, then in order of creation. */
export function compareProfiles(left: StoredProfile, right: StoredProfile): number {
  const getRank = ({ relationship, createdAt }: StoredProfile): number =>
    relationship === 'owner' ? -1 : createdAt;
  return getRank(left) - getRank(right);
}

export function listProfiles(vault: Vault): Profile[] {
  return [...vault.log.index.getCollection<StoredProfile>('profile')]
    .filter(([id, { deletedAt }]) => !deletedAt && vault.keySlots.hasSlot(`member/${id}`))
    .map(([id, values]) => {
      const hasPin = vault.keySlots.getSlot(`member/${id}`).kdf !== null;
      return { ...values, id, hasPin };
    })
    .sort(compareProfiles);
}

export function getProfile(vault: Vault, profileId: string): Profile {
  const profile = listProfiles(vault).find(({ id }) => id === profileId);
  if (!profile) throw new VaultError('notFound', `profile ${profileId} does not exist`);
  return profile;
}

/** Also finds the name of a deleted profile, which audit events still refer to. */
export function findProfileName(vault: Vault, profileId: string): string | undefined {
  return vault.log.index.getCollection<StoredProfile>('profile').get(profileId)?.name;
}

export function getOwnerProfile(vault: Vault): Profile {
  const owner = listProfiles(vault).find(({ relationship }) => relationship === 'owner');
  if (!owner) throw new VaultError('notFound', 'the owner profile does not exist');
  return owner;
}

export function listDeletedProfileIds(vault: Vault): string[] {
  const profiles = [...vault.log.index.getCollection<StoredProfile>('profile')];
  return profiles.filter(([, { deletedAt }]) => deletedAt).map(([id]) => id);
}
