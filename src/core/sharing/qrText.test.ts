import { parseShareQrText } from './qrText';

test.each([
  ['https://example.com', 'notAShareQrCode'],
  ['KINFOLIO-SHARE:???', 'shareDamaged'],
  [`KINFOLIO-SHARE:${'A'.repeat(2408)}`, 'shareDamaged'],
])('QR text %# is refused', (text, code) => {
  expect(() => parseShareQrText(text)).toThrow(expect.objectContaining({ code }));
});
