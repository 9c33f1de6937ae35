import { catchValidationError } from '../../../tests/support/catchValidationError';
import { DEFAULT_SYNC_PORT, parsePeerAddress } from './peerAddress';

test.each([
  ['192.168.1.20', '192.168.1.20', DEFAULT_SYNC_PORT],
  [' 10.0.0.7 : 5000\n', '10.0.0.7', 5000],
  ['192,168,001,020', '192.168.1.20', DEFAULT_SYNC_PORT],
  ['१७२.२०.१०.२', '172.20.10.2', DEFAULT_SYNC_PORT],
])('reads %j', (text, host, port) => {
  expect(parsePeerAddress(text)).toEqual({ host, port });
});

test.each(['', 'phone.local', '192.168.1', '192.168.1.256', '10.0.0.7:0', '10.0.0.7:65536'])(
  'refuses %j',
  (text) => {
    expect(catchValidationError(() => parsePeerAddress(text)).code).toBe('invalidAddress');
  },
);

test.each(['203.0.113.9', '172.32.0.1', '100.128.0.1'])('refuses the internet host %s', (text) => {
  expect(catchValidationError(() => parsePeerAddress(text)).code).toBe('addressNotLocal');
});
