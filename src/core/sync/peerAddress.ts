import { ValidationError } from '../errors';
import type { PeerAddress, Transport } from '../services/transport';
import { normalizeDigits } from '../text/normalizeDigits';

/** Every device prefers this port, so that a host alone is usually a complete address. */
export const DEFAULT_SYNC_PORT = 47_821;

/** Private, shared, link-local and loopback IPv4 ranges, as the first two octets. */
const LOCAL_HOST_PATTERN =
  /^(10\.|127\.|192\.168\.|169\.254\.|172\.(1[6-9]|2\d|3[01])\.|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.)/;

/** False for an internet host, to which a forged pairing code could otherwise send the vault. */
export function isLocalHost(host: string): boolean {
  return LOCAL_HOST_PATTERN.test(host);
}

/** Why no peer can be reached: this Wi-Fi gives out public addresses, or the cause is unknown. */
export async function diagnoseNetwork(
  transport: Transport,
): Promise<'networkNotLocal' | 'unreachable'> {
  const hosts = await transport.getLocalHosts();
  const hasOnlyPublicHosts = hosts.length > 0 && !hosts.some(isLocalHost);
  return hasOnlyPublicHosts && (await transport.isOnWifi()) ? 'networkNotLocal' : 'unreachable';
}

export function formatPeerAddress({ host, port }: PeerAddress): string {
  return port === DEFAULT_SYNC_PORT ? host : `${host}:${port}`;
}

/** Reads `host` or `host:port` as typed; some numeric keypads offer a comma instead of a dot. */
export function parsePeerAddress(text: string): PeerAddress {
  const compactText = normalizeDigits(text).replace(/\s/g, '').replace(/,/g, '.');
  const [, hostText, portText] =
    /^(\d{1,3}(?:\.\d{1,3}){3})(?::(\d{1,5}))?$/.exec(compactText) ?? [];
  const octets = hostText?.split('.').map(Number);
  const port = portText === undefined ? DEFAULT_SYNC_PORT : Number(portText);
  if (!octets || octets.some((octet) => octet > 255) || port < 1 || port > 65_535) {
    throw new ValidationError('invalidAddress', 'text must be an IPv4 address and optional port');
  }
  const host = octets.join('.');
  if (!isLocalHost(host)) throw new ValidationError('addressNotLocal', `${host} is not local`);
  return { host, port };
}
