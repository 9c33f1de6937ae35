import { joinDevice } from '../../dev/sample/pairDevices';
import { getOwnerProfile } from '../../src/core/profiles/profile';
import type { Session } from '../../src/core/profiles/session';
import type { Vault } from '../../src/core/vault/vault';
import { openTestProfile } from './createFamilyVault';
import { createTestServices, type TestServices } from './createTestServices';
import { createTestVault, type TestVaultOptions } from './createTestVault';

export { syncVaults } from '../../dev/sample/pairDevices';

export interface TestDevice {
  services: TestServices;
  vault: Vault;
  session: Session;
}

interface JoinOptions {
  deviceName?: string;
  /** The profile to open; the owner's by default. */
  profileId?: string;
  profilePin?: string;
}

/** A new device on the same network that has joined the vault through pairing. */
export async function createJoinedDevice(
  ownerDevice: TestDevice,
  { deviceName, profileId = getOwnerProfile(ownerDevice.vault).id, profilePin }: JoinOptions = {},
): Promise<TestDevice> {
  const { network, clock } = ownerDevice.services;
  const services = createTestServices({ network, timeMs: clock.getTimeMs() });
  services.entitlements.setUnlocked(true);
  const vault = await joinDevice(ownerDevice.session, services, deviceName);
  return { services, vault, session: await openTestProfile(vault, profileId, profilePin) };
}

/** Two paired devices with the owner's profile open. They sync only through `syncVaults`. */
export async function createPairedVaults(options: TestVaultOptions = {}) {
  const first = await createTestVault(options);
  const second = await createJoinedDevice(first);
  return { first, second, recordIds: first.recordIds, network: first.services.network };
}
