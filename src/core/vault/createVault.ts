import { writeAuditEvent } from '../audit/auditLog';
import { KEY_LENGTH } from '../crypto/encryption';
import { createId } from '../crypto/identifiers';
import { createMemberSlot, createRecoverySlot } from '../crypto/keySlots';
import { DEFAULT_PROFILE_OPTIONS, parseProfileName } from '../profiles/manageProfiles';
import type { StoredProfile } from '../profiles/profile';
import { startSession, type Session } from '../profiles/session';
import type { Services } from '../services';
import { assertWritable, writeEntities } from '../storage/writeEntities';
import { generateKit, writePendingKit } from './emergencyKit';
import { installVault } from './installVault';
import { lockVault, type Vault } from './vault';
import { writeVaultSettings } from './vaultSettings';

export interface NewVault {
  pin: string;
  ownerName: string;
  ownerColor: string;
  preferredCurrency: string;
}

/** Creates the vault with its owner profile and a pending kit, and opens that profile. */
export async function createVault(services: Services, input: NewVault): Promise<Session> {
  const { crypto, clock, device } = services;
  assertWritable({ isReadOnly: device.isCompromised() });
  const profile: StoredProfile = {
    ...DEFAULT_PROFILE_OPTIONS,
    name: parseProfileName(input.ownerName),
    color: input.ownerColor,
    relationship: 'owner',
    createdAt: clock.getTimeMs(),
  };
  const masterKey = crypto.getRandomBytes(KEY_LENGTH);
  const owner = { id: createId(crypto), key: crypto.getRandomBytes(KEY_LENGTH) };
  const kit = generateKit(services);
  const recoverySlot = await createRecoverySlot(crypto, kit, { masterKey, ownerKey: owner.key });
  const memberSlot = await createMemberSlot({ crypto, key: masterKey }, owner, null);

  const populateVault = (vault: Vault): Promise<void> =>
    vault.database.runTransaction(async (transaction) => {
      await vault.keySlots.writeSlot(transaction, 'recovery', recoverySlot);
      await vault.keySlots.writeSlot(transaction, `member/${owner.id}`, memberSlot);
      const values = { ...profile };
      await writeEntities(transaction, vault.log, 'profile', [{ id: owner.id, values }]);
      await writeVaultSettings(transaction, vault, { preferredCurrency: input.preferredCurrency });
      await writePendingKit(transaction, { ...vault.log, ...owner }, kit);
      await writeAuditEvent(transaction, vault, 'vaultCreated');
    });

  const vaultId = createId(crypto);
  const vault = await installVault(services, { vaultId, masterKey, pin: input.pin, populateVault });
  masterKey.fill(0);
  return startSession(vault, owner.id, owner.key).catch(async (error: unknown) => {
    await lockVault(vault);
    throw error;
  });
}
