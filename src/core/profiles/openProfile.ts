import { assertValidPin, openMemberSlot } from '../crypto/keySlots';
import { VaultError } from '../errors';
import type { ProgressListener } from '../progress';
import { readLocalValue, writeLocalValue } from '../storage/localData';
import type { Version } from '../storage/version';
import type { Vault } from '../vault/vault';
import { startSession, type Session } from './session';

export const MAX_PROFILE_PIN_ATTEMPTS = 5;

export type ProfilePinFailure =
  { status: 'wrongPin'; failedAttemptCount: number } | { status: 'blocked' };

/** Counts against one version of the slot, so a PIN reset, here or through sync, clears it. */
interface AttemptCounter {
  slotVersion: Version;
  failedAttemptCount: number;
}

export async function readProfileAttemptCount(vault: Vault, profileId: string): Promise<number> {
  const counter = await readLocalValue<AttemptCounter>(vault.database, `attempts/${profileId}`);
  const { version } = vault.keySlots.getRow(`member/${profileId}`);
  return counter?.slotVersion === version ? counter.failedAttemptCount : 0;
}

function writeAttemptCount(vault: Vault, profileId: string, count: number): Promise<void> {
  const slotVersion = vault.keySlots.getRow(`member/${profileId}`).version;
  const counter: AttemptCounter = { slotVersion, failedAttemptCount: count };
  return vault.database.runTransaction((transaction) =>
    writeLocalValue(transaction, `attempts/${profileId}`, counter),
  );
}

function unwrapProfileKey(
  vault: Vault,
  profileId: string,
  pin: string,
): Promise<Uint8Array | ProfilePinFailure> {
  return vault.profilePinMutex.runExclusive(async () => {
    const slot = vault.keySlots.getSlot(`member/${profileId}`);
    if (!slot.kdf) {
      const profileKey = await openMemberSlot(vault.log, profileId, slot, pin);
      if (profileKey) return profileKey;
      throw new VaultError('decryptionFailed', `member slot ${profileId} is damaged`);
    }
    assertValidPin(pin);
    const failedAttemptCount = (await readProfileAttemptCount(vault, profileId)) + 1;
    if (failedAttemptCount > MAX_PROFILE_PIN_ATTEMPTS) return { status: 'blocked' };
    // Persist the count before deriving the key, so terminating the process cannot skip it.
    await writeAttemptCount(vault, profileId, failedAttemptCount);
    const profileKey = await openMemberSlot(vault.log, profileId, slot, pin).catch(
      async (error: unknown) => {
        // The slot was not tried, so restoring the count reveals nothing about `pin`.
        await writeAttemptCount(vault, profileId, failedAttemptCount - 1).catch(() => undefined);
        throw error;
      },
    );
    if (profileKey) {
      await writeAttemptCount(vault, profileId, 0);
      return profileKey;
    }
    return failedAttemptCount === MAX_PROFILE_PIN_ATTEMPTS
      ? { status: 'blocked' }
      : { status: 'wrongPin', failedAttemptCount };
  });
}

/**
 * `pin` is ignored for a profile that has none. Wrong PINs block the profile and wipe nothing.
 * `onProgress` follows a long merge of the changes that arrived while the profile was locked.
 */
export async function openProfile(
  vault: Vault,
  profileId: string,
  pin = '',
  onProgress?: ProgressListener,
): Promise<{ status: 'opened'; session: Session } | ProfilePinFailure> {
  const result = await unwrapProfileKey(vault, profileId, pin);
  if ('status' in result) return result;
  const session = await startSession(vault, profileId, result, undefined, onProgress);
  return { status: 'opened', session };
}

/** Checks a profile's PIN without opening it. It shares the counter, so it can block the profile. */
export async function verifyProfilePin(
  vault: Vault,
  profileId: string,
  pin: string,
): Promise<{ status: 'correct' } | ProfilePinFailure> {
  const result = await unwrapProfileKey(vault, profileId, pin);
  if ('status' in result) return result;
  result.fill(0);
  return { status: 'correct' };
}
