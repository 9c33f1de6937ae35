import fc from 'fast-check';

import { catchValidationError } from '../../../tests/support/catchValidationError';
import { nodeCryptoProvider as crypto } from '../../adapters/node/cryptoProvider';
import { DomainError } from '../errors';
import { formatPairingCode, parsePairingCode } from './pairingCode';

const CODE = {
  publicKey: new Uint8Array(32).fill(7),
  preSharedKey: new Uint8Array(32).fill(9),
  expiresAt: 1_800_000_000_000,
  port: 50_123,
  hosts: ['192.168.1.20', '10.0.0.7'],
};
const TEXT = formatPairingCode(crypto, CODE);

test.each([
  ['as shown', TEXT],
  ['in lower case', TEXT.toLowerCase()],
  ['wrapped onto lines', TEXT.replace(/.{30}/g, '$&\r\n')],
  ['inside a message', `Maya: here it is “${TEXT}” see you`],
  ['without its last colon', TEXT.slice(0, -1)],
])('reads a code %s', (_name, text) => {
  expect(parsePairingCode(crypto, text)).toEqual(CODE);
});

test.each([
  ['other text', 'https://example.com', 'notPairingCode'],
  ['a truncated code', TEXT.slice(0, -9), 'damagedPairingCode'],
  [
    'an internet host',
    formatPairingCode(crypto, { ...CODE, hosts: ['203.0.113.9'] }),
    'addressNotLocal',
  ],
])('refuses %s', (_name, text, expectedCode) => {
  expect(catchValidationError(() => parsePairingCode(crypto, text)).code).toBe(expectedCode);
});

test('names a newer protocol version whatever its data', () => {
  expect(() => parsePairingCode(crypto, 'KINFOLIO:PAIR:2:anything')).toThrow(
    expect.objectContaining({ code: 'newerVersion' }),
  );
});

test('never reads a mutated code as another code', () => {
  const mutations = fc.tuple(fc.nat(TEXT.length), fc.nat(3), fc.string({ maxLength: 3 }));
  fc.assert(
    fc.property(mutations, ([index, removedCount, insertedText]) => {
      const text = TEXT.slice(0, index) + insertedText + TEXT.slice(index + removedCount);
      let code = CODE;
      try {
        code = parsePairingCode(crypto, text);
      } catch (error) {
        expect(error).toBeInstanceOf(DomainError);
      }
      expect(code).toEqual(CODE);
    }),
    { seed: 7, numRuns: 1_000 },
  );
});

test('refuses random data', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z2-7]{0,200}$/), (data) => {
      const error = catchValidationError(() =>
        parsePairingCode(crypto, `KINFOLIO:PAIR:1:${data}:`),
      );
      expect(error.code).toBe('damagedPairingCode');
    }),
    { seed: 7, numRuns: 300 },
  );
});
