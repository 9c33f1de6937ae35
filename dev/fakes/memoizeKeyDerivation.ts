import type { CryptoProvider } from '../../src/core/services/cryptoProvider';

const derivedKeysByInput = new Map<string, Promise<Uint8Array>>();

/** Runs PBKDF2, with its production iterations, only once for each password and salt. */
export function memoizeKeyDerivation(crypto: CryptoProvider): CryptoProvider {
  return {
    ...crypto,
    async derivePbkdf2Key(password, salt, iterations) {
      const input = [password, salt, iterations].join('/');
      const key =
        derivedKeysByInput.get(input) ?? crypto.derivePbkdf2Key(password, salt, iterations);
      derivedKeysByInput.set(input, key);
      return (await key).slice();
    },
  };
}
