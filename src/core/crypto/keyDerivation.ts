import { Type, type Static } from '@sinclair/typebox';

import { decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { ValidationError } from '../errors';
import type { CryptoProvider } from '../services/cryptoProvider';

const MIN_ITERATIONS = 100_000;
const MAX_ITERATIONS = 2_000_000;
const SALT_LENGTH = 16;

export const KdfParametersSchema = Type.Object({
  salt: Type.String({ pattern: '^[A-Za-z0-9+/]{21}[AQgw]==$' }),
  iterations: Type.Integer(),
});

/** PBKDF2-SHA256 parameters; `salt` is 16 bytes in base64. */
export type KdfParameters = Static<typeof KdfParametersSchema>;

export function createKdfParameters(crypto: CryptoProvider): KdfParameters {
  return { salt: encodeBase64(crypto.getRandomBytes(SALT_LENGTH)), iterations: MIN_ITERATIONS };
}

export function isIterationCountValid(iterations: number): boolean {
  return iterations >= MIN_ITERATIONS && iterations <= MAX_ITERATIONS;
}

/** Derives a key from a PIN, recovery code or passcode. */
export async function derivePasswordKey(
  crypto: CryptoProvider,
  password: string,
  { salt, iterations }: KdfParameters,
): Promise<Uint8Array> {
  if (!isIterationCountValid(iterations)) {
    throw new ValidationError(
      'iterationsOutOfRange',
      `iterations must be from ${MIN_ITERATIONS} to ${MAX_ITERATIONS}, received ${iterations}`,
    );
  }
  return crypto.derivePbkdf2Key(encodeUtf8(password), decodeBase64(salt), iterations);
}
