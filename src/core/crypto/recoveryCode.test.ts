import { CROCKFORD_ALPHABET } from './crockford';
import { generateRecoveryCode, parseRecoveryCode, splitRecoveryCode } from './recoveryCode';

let nextByte = 0;
const countingCrypto = {
  getRandomBytes: (length) => Uint8Array.from({ length }, () => nextByte++),
};
// The data characters are the 32 symbols of the alphabet, in order.
const code = generateRecoveryCode(countingCrypto);
const groups = splitRecoveryCode(code);

function getTypoGroupNumber(text) {
  try {
    parseRecoveryCode(text);
    return null;
  } catch (error) {
    return error.details.groupNumber;
  }
}

test('a code has 8 groups of 4 data characters and a check character', () => {
  expect(groups.map((group) => group.slice(0, 4)).join('')).toBe(CROCKFORD_ALPHABET);
  expect(code).toHaveLength(40);
});

test('ignores case, spaces and hyphens', () => {
  expect(parseRecoveryCode(` ${groups.join(' – ').toLowerCase()}\n`)).toBe(code);
});

test.each([
  ['O', '0'],
  ['I', '1'],
  ['l', '1'],
])('reads %s as %s', (lookAlike, digit) => {
  expect(parseRecoveryCode(code.replaceAll(digit, lookAlike))).toBe(code);
});

test('names the group of every single wrong character', () => {
  for (let index = 0; index < code.length; index++) {
    for (const character of `${CROCKFORD_ALPHABET}U`.replace(code[index], '')) {
      const mistypedCode = code.slice(0, index) + character + code.slice(index + 1);
      expect(getTypoGroupNumber(mistypedCode)).toBe(Math.floor(index / 5) + 1);
    }
  }
});

test('detects every pair of swapped groups', () => {
  for (let first = 0; first < 8; first++) {
    for (let second = first + 1; second < 8; second++) {
      const swapped = groups.with(first, groups[second]).with(second, groups[first]);
      expect(getTypoGroupNumber(swapped.join(''))).toBe(first + 1);
    }
  }
});

test('detects swapped neighbouring characters', () => {
  expect(getTypoGroupNumber(code[1] + code[0] + code.slice(2))).toBe(1);
});

test('refuses an incomplete code with its length', () => {
  expect(() => parseRecoveryCode(code.slice(1))).toThrow(
    expect.objectContaining({
      code: 'recoveryCodeLength',
      details: { expectedLength: 40, length: 39 },
    }),
  );
});
