import { nodeCryptoProvider } from '../../adapters/node/cryptoProvider';
import { generateRecoveryCode } from '../crypto/recoveryCode';
import { formatKitQrCode, parseKitQrCode } from './kitQrCode';

const kit = { kitId: '4F7A', code: generateRecoveryCode(nodeCryptoProvider) };

test('formats the kit id and the code after a fixed prefix', () => {
  expect(formatKitQrCode(kit)).toBe(`KINFOLIO-KIT:4F7A:${kit.code}`);
});

test('parses its own text in lower case with a trailing newline', () => {
  expect(parseKitQrCode(`${formatKitQrCode(kit).toLowerCase()}\n`)).toEqual(kit);
});

test.each([
  ['https://example.com', 'notAKitQrCode'],
  ['KINFOLIO-KIT:4F7A:ABCDE', 'recoveryCodeLength'],
])('refuses %s', (text, code) => {
  expect(() => parseKitQrCode(text)).toThrow(expect.objectContaining({ code }));
});
