import { KEY_LENGTH } from '../crypto/encryption';
import { decodeBase64, encodeBase64 } from '../encoding';
import { VaultError } from '../errors';
import type { Services } from '../services';
import type { Keystore } from '../services/keystore';

export const MAX_PIN_ATTEMPTS = 5;

export async function callKeystore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new VaultError('keystoreUnavailable', 'a keystore call failed', {}, { cause });
  }
}

export async function readDeviceSecret({ keystore }: Services): Promise<Uint8Array | null> {
  const value = await callKeystore(() => keystore.getItem('deviceSecret'));
  return value === null ? null : decodeBase64(value);
}

/** An existing secret is kept, so that the current PIN slot works until it is replaced. */
export async function readOrCreateDeviceSecret(services: Services): Promise<Uint8Array> {
  const existingSecret = await readDeviceSecret(services);
  if (existingSecret) return existingSecret;
  const deviceSecret = services.crypto.getRandomBytes(KEY_LENGTH);
  await callKeystore(() => services.keystore.setItem('deviceSecret', encodeBase64(deviceSecret)));
  return deviceSecret;
}

/** The keystores whose count predates a successful unlock, because they refused the reset. */
const keystoresAwaitingReset = new WeakSet<Keystore>();

export async function readFailedAttemptCount(services: Services): Promise<number> {
  const { keystore } = services;
  if (keystoresAwaitingReset.has(keystore)) {
    await resetFailedAttemptCount(services);
    return 0;
  }
  return Number(await callKeystore(() => keystore.getItem('failedAttemptCount')));
}

export async function writeFailedAttemptCount(
  { keystore }: Services,
  count: number,
): Promise<void> {
  await callKeystore(() => keystore.setItem('failedAttemptCount', String(count)));
  keystoresAwaitingReset.delete(keystore);
}

/**
 * Never rejects, since a right fifth PIN would otherwise leave a count that wipes the vault. A full
 * disk can refuse the write and allow the deletion; if both fail, each later read tries again.
 */
export async function resetFailedAttemptCount(services: Services): Promise<void> {
  try {
    await writeFailedAttemptCount(services, 0).catch(() => deleteFailedAttemptCount(services));
    keystoresAwaitingReset.delete(services.keystore);
  } catch {
    keystoresAwaitingReset.add(services.keystore);
  }
}

export function deleteKeystoreKeys({ keystore }: Services): Promise<void> {
  return callKeystore(async () => {
    await keystore.deleteItem('deviceSecret');
    await keystore.deleteBiometricKey();
  });
}

export function deleteFailedAttemptCount({ keystore }: Services): Promise<void> {
  return callKeystore(() => keystore.deleteItem('failedAttemptCount'));
}
