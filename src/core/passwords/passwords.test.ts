import fc from 'fast-check';
import { createHash } from 'node:crypto';

import { catchValidationError } from '../../../tests/support/catchValidationError';
import { generatePassword } from './generatePassword';
import { getPasswordStrength } from './getPasswordStrength';
import { DEFAULT_PASSWORD_OPTIONS } from './passwordOptions';

const PATTERNS_BY_SET = {
  uppercase: /[A-Z]/,
  lowercase: /[a-z]/,
  digits: /\d/,
  symbols: /[^A-Za-z\d]/,
};

function createSeededRandomBytes(seed) {
  let counter = 0;
  return (outputLength) =>
    createHash('shake256', { outputLength }).update(`${seed}/${counter++}`).digest();
}

test('has the chosen length and exactly the chosen character sets', () => {
  const setIds = Object.keys(PATTERNS_BY_SET);
  fc.assert(
    fc.property(
      fc.integer({ min: 8, max: 64 }),
      fc.subarray(setIds, { minLength: 1 }),
      fc.nat(),
      (length, characterSets, seed) => {
        const password = generatePassword({ length, characterSets }, createSeededRandomBytes(seed));
        expect(password).toHaveLength(length);
        expect(setIds.filter((setId) => PATTERNS_BY_SET[setId].test(password))).toEqual(
          characterSets,
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('draws every character equally often', () => {
  const getRandomBytes = createSeededRandomBytes(1);
  const options = { length: 52, characterSets: ['uppercase', 'lowercase'] };
  const passwordCount = 2000;
  const counts = new Map();
  for (let index = 0; index < passwordCount; index++) {
    for (const character of generatePassword(options, getRandomBytes)) {
      counts.set(character, (counts.get(character) ?? 0) + 1);
    }
  }

  const chiSquared = [...counts.values()].reduce(
    (sum, count) => sum + (count - passwordCount) ** 2 / passwordCount,
    0,
  );
  expect(counts.size).toBe(52);
  // The critical value for 51 degrees of freedom at p = 0.001. Modulo bias scores about 300.
  expect(chiSquared).toBeLessThan(88);
});

test('leaves out ambiguous characters on request', () => {
  const getRandomBytes = createSeededRandomBytes(1);
  const options = { ...DEFAULT_PASSWORD_OPTIONS, excludesAmbiguous: true };
  expect(
    Array.from({ length: 50 }, () => generatePassword(options, getRandomBytes)).join(''),
  ).not.toMatch(/[0O1Il]/);
});

test.each([
  [{ length: 7 }, 'passwordLengthInvalid'],
  [{ length: 65 }, 'passwordLengthInvalid'],
  [{ characterSets: [] }, 'characterSetRequired'],
])('rejects the options %j', (overrides, expectedCode) => {
  const options = { ...DEFAULT_PASSWORD_OPTIONS, ...overrides };
  expect(
    catchValidationError(() => generatePassword(options, createSeededRandomBytes(1))).code,
  ).toBe(expectedCode);
});

test.each([
  [12, 'weak'],
  [13, 'fair'],
  [18, 'fair'],
  [19, 'good'],
  [24, 'good'],
  [25, 'strong'],
])('rates %d digits as %s', (length, level) => {
  expect(getPasswordStrength({ length, characterSets: ['digits'] })).toEqual({
    entropyBits: length * Math.log2(10),
    level,
  });
});
