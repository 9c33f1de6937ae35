import { encodeHex } from '../encoding';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { Connection, ConnectionListener, PeerAddress } from '../services/transport';
import { DEFAULT_SYNC_PORT, formatPeerAddress, isLocalHost } from './peerAddress';
import { SyncError } from './SyncError';

interface PresenceHandlers {
  onConnection: (connection: Connection) => void;
  /** Called when a service appears or disappears, with the addresses of those that disappeared. */
  onServicesChange: (lostAddresses: PeerAddress[]) => void;
}

/** The listener, its advertisement under a random name, and the search for other devices. */
export class NetworkPresence {
  discoveredAddresses: PeerAddress[] = [];
  private readonly subscriptions: Unsubscribe[] = [];
  private isClosed = false;

  private constructor(private readonly listener: ConnectionListener) {}

  get port(): number {
    return this.listener.port;
  }

  static async open(services: Services, handlers: PresenceHandlers): Promise<NetworkPresence> {
    const { transport, discovery, crypto } = services;
    if (!(await discovery.requestLocalNetworkAccess())) {
      throw new SyncError('localNetworkDenied', 'local network access is denied');
    }
    const presence = new NetworkPresence(
      await transport.listen(DEFAULT_SYNC_PORT, handlers.onConnection),
    );
    presence.addSubscription(
      discovery.browseServices((found) => {
        const addresses = found.flatMap((service) => service.addresses);
        const keys = new Set(addresses.map(formatPeerAddress));
        const previousAddresses = presence.discoveredAddresses;
        presence.discoveredAddresses = addresses.filter(({ host }) => isLocalHost(host));
        handlers.onServicesChange(
          previousAddresses.filter((address) => !keys.has(formatPeerAddress(address))),
        );
      }),
    );
    // Known and typed addresses work without an advertisement, so it is neither awaited nor required.
    discovery.advertiseService(encodeHex(crypto.getRandomBytes(8)), presence.port).then(
      (unsubscribe) => presence.addSubscription(unsubscribe),
      () => undefined,
    );
    return presence;
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    return this.listener.close();
  }

  private addSubscription(unsubscribe: Unsubscribe): void {
    if (this.isClosed) unsubscribe();
    else this.subscriptions.push(unsubscribe);
  }
}
