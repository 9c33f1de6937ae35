import { KEY_LENGTH } from '../crypto/encryption';
import { decodeBase64, encodeBase64 } from '../encoding';
import { VaultError } from '../errors';
import type { Services } from '../services';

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

export async function readFailedAttemptCount({ keystore }: Services): Promise<number> {
  return Number(await callKeystore(() => keystore.getItem('failedAttemptCount')));
}

export function writeFailedAttemptCount({ keystore }: Services, count: number): Promise<void> {
  return callKeystore(() => keystore.setItem('failedAttemptCount', String(count)));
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
