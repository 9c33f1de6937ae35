import { deleteRemovedAttachmentFiles } from '../attachments/attachmentCleanup';
import { writeAuditEvent } from '../audit/auditLog';
import { KEY_LENGTH } from '../crypto/encryption';
import { createId } from '../crypto/identifiers';
import { createMemberSlot, createOwnerSlot } from '../crypto/keySlots';
import { ValidationError, VaultError } from '../errors';
import { listSavedAttachments } from '../storage/attachmentTable';
import type { Transaction } from '../storage/Database';
import { assertWritable, writeEntities } from '../storage/writeEntities';
import { parseName } from '../text/parseName';
import type { Vault } from '../vault/vault';
import { assertProfileWithinFreeLimit } from './freeLimits';
import {
  getOwnerProfile,
  getProfile,
  listProfiles,
  PERMISSIONS,
  type ProfileValues,
} from './profile';
import {
  assertOwner,
  assertSessionActive,
  getProfileLog,
  refreshProfileLogs,
  type Session,
} from './session';

export const MAX_PROFILE_NAME_LENGTH = 60;

export const DEFAULT_PROFILE_OPTIONS = {
  canEdit: true,
  canShare: true,
  canExport: true,
  showsRecordNamesInNotifications: false,
} as const;

export function parseProfileName(text: string): string {
  return parseName(text, {
    maxLength: MAX_PROFILE_NAME_LENGTH,
    missingCode: 'profileNameMissing',
    tooLongCode: 'profileNameTooLong',
  });
}

// The picker and the activity log tell profiles apart by name.
function parseUniqueName(vault: Vault, text: string, profileId?: string): string {
  const name = parseProfileName(text);
  const isTaken = listProfiles(vault).some(
    (profile) => profile.id !== profileId && profile.name.toLowerCase() === name.toLowerCase(),
  );
  if (isTaken) throw new ValidationError('profileNameTaken', 'name is used by another profile');
  return name;
}

function isRestricted(values: Partial<ProfileValues>): boolean {
  return PERMISSIONS.some((permission) => values[permission] === false);
}

// Without a PIN on the owner profile, anyone could open it and reach every other profile.
function assertOwnerHasPin(vault: Vault): void {
  if (!getOwnerProfile(vault).hasPin) {
    throw new VaultError('ownerPinRequired', 'the owner profile must have a PIN');
  }
}

/** Whether another profile's PIN or missing permission depends on the owner's PIN. */
export function isOwnerPinRequired(vault: Vault): boolean {
  return listProfiles(vault).some(
    (profile) => profile.relationship !== 'owner' && (profile.hasPin || isRestricted(profile)),
  );
}

export async function createProfile(
  session: Session,
  input: Pick<ProfileValues, 'name' | 'color' | 'relationship'> & Partial<ProfileValues>,
  pin: string | null = null,
): Promise<string> {
  const { vault } = session;
  const { crypto, clock } = vault.services;
  assertOwner(session);
  assertWritable(vault);
  if (input.relationship === 'owner') throw new RangeError('relationship must not be "owner"');
  if (pin !== null || isRestricted(input)) assertOwnerHasPin(vault);
  const name = parseUniqueName(vault, input.name);
  await assertProfileWithinFreeLimit(vault);

  const values = { ...DEFAULT_PROFILE_OPTIONS, ...input, name, createdAt: clock.getTimeMs() };
  const id = createId(crypto);
  const key = crypto.getRandomBytes(KEY_LENGTH);
  const memberSlot = await createMemberSlot(vault.log, { id, key }, pin);
  const ownerSlot = createOwnerSlot(getProfileLog(session), id, key);
  key.fill(0);
  await vault.database.runTransaction(async (transaction) => {
    await vault.keySlots.writeSlot(transaction, `member/${id}`, memberSlot);
    await vault.keySlots.writeSlot(transaction, `owner/${id}`, ownerSlot);
    await writeEntities(transaction, vault.log, 'profile', [{ id, values }]);
    await writeAuditEvent(transaction, vault, 'profileCreated', id);
  });
  await refreshProfileLogs(session);
  return id;
}

/** A member may change only its own `showsRecordNamesInNotifications`. */
export async function updateProfile(
  session: Session,
  profileId: string,
  changes: Partial<ProfileValues>,
): Promise<void> {
  const { vault } = session;
  const { showsRecordNamesInNotifications, ...ownerChanges } = changes;
  assertSessionActive(session);
  if (profileId !== session.profileId || Object.keys(ownerChanges).length > 0) assertOwner(session);
  const isOwnerProfile = getProfile(vault, profileId).relationship === 'owner';
  if (changes.relationship && (changes.relationship === 'owner') !== isOwnerProfile) {
    throw new RangeError('relationship must not change to or from "owner"');
  }
  if (isRestricted(changes)) {
    if (isOwnerProfile) throw new RangeError('the owner profile must keep every permission');
    assertOwnerHasPin(vault);
  }
  const values = { ...changes };
  if (values.name !== undefined) values.name = parseUniqueName(vault, values.name, profileId);
  await vault.database.runTransaction(async (transaction) => {
    await writeEntities(transaction, vault.log, 'profile', [{ id: profileId, values }]);
    if (PERMISSIONS.some((permission) => permission in changes)) {
      await writeAuditEvent(transaction, vault, 'profilePermissionsChanged', profileId);
    }
  });
}

/** Sets or, with null, removes a profile's PIN: the session's own, or any for the owner. */
export async function setProfilePin(
  session: Session,
  profileId: string,
  pin: string | null,
): Promise<void> {
  const { vault } = session;
  assertWritable(vault);
  const log = getProfileLog(session, profileId);
  const { relationship } = getProfile(vault, profileId);
  // Everyone shares a household profile, so one of its users must not lock the others out.
  if (relationship === 'household') assertOwner(session);
  if (relationship !== 'owner') {
    if (pin !== null) assertOwnerHasPin(vault);
  } else if (pin === null && isOwnerPinRequired(vault)) {
    throw new VaultError('ownerPinRequired', 'another profile has a PIN or lacks a permission');
  }
  const slot = await createMemberSlot(vault.log, log, pin);
  await vault.database.runTransaction(async (transaction) => {
    // Throws if the profile closed or was deleted during key derivation, which zeroes `log.key`.
    getProfileLog(session, profileId);
    await vault.keySlots.writeSlot(transaction, `member/${profileId}`, slot);
    const eventType = pin === null ? 'profilePinRemoved' : 'profilePinChanged';
    await writeAuditEvent(transaction, vault, eventType, profileId);
  });
}

/** Erases a deleted profile's rows and key slots. It needs no key. */
export async function eraseProfileData(
  transaction: Transaction,
  vault: Vault,
  profileId: string,
): Promise<void> {
  for (const table of ['change_sets', 'entities', 'summary_pages', 'local_secrets']) {
    await transaction.executeStatement(`DELETE FROM ${table} WHERE log_id = ?`, [[profileId]]);
  }
  await transaction.executeStatement('UPDATE attachments SET is_removed = 1 WHERE log_id = ?', [
    [profileId],
  ]);
  await vault.keySlots.deleteProfileSlots(transaction, profileId);
  transaction.eraseOverwrittenData();
}

/** What `deleteProfile` would erase. */
export async function countProfileContents(
  session: Session,
  profileId: string,
): Promise<{ recordCount: number; trashedCount: number; fileCount: number }> {
  const { index } = getProfileLog(session, profileId);
  const attachments = await listSavedAttachments(session.vault.database);
  return {
    recordCount: index.getActiveSummaries().length,
    trashedCount: index.getTrashedSummaries().length,
    fileCount: attachments.filter(({ logId }) => logId === profileId).length,
  };
}

export async function deleteProfile(session: Session, profileId: string): Promise<void> {
  const { vault } = session;
  assertOwner(session);
  if (getProfile(vault, profileId).relationship === 'owner') {
    throw new RangeError('profileId must not be the owner');
  }
  const values = { deletedAt: vault.services.clock.getTimeMs() };
  await vault.database.runTransaction(async (transaction) => {
    await writeEntities(transaction, vault.log, 'profile', [{ id: profileId, values }]);
    await eraseProfileData(transaction, vault, profileId);
    await writeAuditEvent(transaction, vault, 'profileDeleted', profileId);
  });
  await refreshProfileLogs(session);
  await deleteRemovedAttachmentFiles(vault);
}
