import { WRONG_PIN } from '../../../../tests/support/createFamilyVault';
import type { TestServices } from '../../../../tests/support/createTestServices';
import { createTestVault } from '../../../../tests/support/createTestVault';
import { storeBiometricKey } from '../unlockMethods';
import { unlockWithPin } from '../unlockVault';
import { lockVault } from '../vault';

type UnlockResult = Awaited<ReturnType<typeof unlockWithPin>>;

export async function createLockedVault({ usesBiometrics = false } = {}): Promise<TestServices> {
  const { services, vault } = await createTestVault();
  if (usesBiometrics) await storeBiometricKey(vault, 'prompt');
  await lockVault(vault);
  return services;
}

export async function enterWrongPins(
  services: TestServices,
  count: number,
): Promise<UnlockResult[]> {
  const results = [];
  while (results.length < count) results.push(await unlockWithPin(services, WRONG_PIN));
  return results;
}
