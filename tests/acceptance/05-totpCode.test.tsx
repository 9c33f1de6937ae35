import { createHmac } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { LOGIN, openLogin } from '../../src/features/records/testing/recordActions';
import { advanceTime } from '../support/appActions';
import { renderUnlockedApp } from '../support/renderApp';

/** The bytes that the base32 secret JBSWY3DPEHPK3PXP encodes. */
const KEY = Buffer.from('48656c6c6f21deadbeef', 'hex');

/** RFC 6238 on Node's HMAC. It shares no code with the app. */
function generateReferenceCode(timeMs: number) {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(timeMs / 30_000)));
  const digest = createHmac('sha1', KEY).update(counter).digest();
  const number = digest.readUInt32BE(digest[19]! & 0x0f) & 0x7fffffff;
  return String(number % 1_000_000)
    .padStart(6, '0')
    .replace(/^\d{3}/, '$& ');
}

test('acceptance 5: the one-time code matches a reference generator at the same time', async () => {
  const { services } = await renderUnlockedApp({
    records: [{ ...LOGIN, totpSecret: 'JBSWY3DPEHPK3PXP' }],
  });

  await openLogin();
  expect(screen.getByText(generateReferenceCode(services.clock.getTimeMs()))).toBeOnTheScreen();

  await advanceTime(services, 39_000);
  expect(screen.getByText(generateReferenceCode(services.clock.getTimeMs()))).toBeOnTheScreen();
  expect(screen.getByLabelText('Changes in 21 seconds')).toBeOnTheScreen();
});
