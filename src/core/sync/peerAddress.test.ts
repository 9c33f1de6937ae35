import { catchValidationError } from '../../../tests/support/catchValidationError';
import { DEFAULT_SYNC_PORT, isLocalHost, parsePeerAddress } from './peerAddress';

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

test.each([
  ['a home router', '192.168.0.2'],
  ['a mesh router', '10.0.0.14'],
  ['an iPhone hotspot', '172.20.10.2'],
  ['an Android hotspot', '192.168.43.120'],
  ['the start of 172.16/12', '172.16.0.1'],
  ['the end of 172.16/12', '172.31.255.254'],
  ['the start of the carrier-grade range', '100.64.0.1'],
  ['the end of the carrier-grade range', '100.127.255.254'],
  ['a network without DHCP', '169.254.10.7'],
])('accepts an address from %s', (_name, host) => {
  expect(isLocalHost(host)).toBe(true);
});

test.each(['172.15.255.254', '100.63.255.254', '203.0.113.9', '172.32.0.1', '100.128.0.1'])(
  'refuses the internet host %s',
  (text) => {
    expect(catchValidationError(() => parsePeerAddress(text)).code).toBe('addressNotLocal');
  },
);
