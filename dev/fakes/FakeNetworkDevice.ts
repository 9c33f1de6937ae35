import type { DiscoveredService, Discovery } from '../../src/core/services/discovery';
import type { Unsubscribe } from '../../src/core/services/subscription';
import type {
  Connection,
  ConnectionListener,
  PeerAddress,
  Transport,
} from '../../src/core/services/transport';
import type { FakeNetwork } from './FakeNetwork';
import { FakePermission } from './FakePermission';

const FIRST_EPHEMERAL_PORT = 49_152;

/** One device's interface to a `FakeNetwork`. */
export class FakeNetworkDevice implements Transport, Discovery {
  readonly localNetworkPermission = new FakePermission();
  readonly listenersByPort = new Map<number, (connection: Connection) => void>();
  readonly advertisedServices = new Set<DiscoveredService>();
  private readonly browsers = new Set<(services: DiscoveredService[]) => void>();
  private isWifiEnabled = true;
  private nextEphemeralPort = FIRST_EPHEMERAL_PORT;

  constructor(
    readonly network: FakeNetwork,
    readonly host: string,
  ) {}

  async listen(
    preferredPort: number,
    onConnection: (connection: Connection) => void,
  ): Promise<ConnectionListener> {
    let port = preferredPort;
    while (port === 0 || this.listenersByPort.has(port)) port = this.nextEphemeralPort++;
    this.listenersByPort.set(port, onConnection);
    return { port, close: async () => void this.listenersByPort.delete(port) };
  }

  async connect({ host, port }: PeerAddress): Promise<Connection> {
    const peerDevice = this.getReachableDevices().find((device) => device.host === host);
    const onConnection = peerDevice?.listenersByPort.get(port);
    if (!onConnection) throw new Error(`Cannot connect to ${host}:${port}`);
    const [client, server] = this.network.createConnectionPair(this.host, host);
    onConnection(server);
    return client;
  }

  async getLocalHosts(): Promise<string[]> {
    return this.isWifiEnabled ? [this.host] : [];
  }

  async isOnWifi(): Promise<boolean> {
    return this.isWifiEnabled;
  }

  requestLocalNetworkAccess(): Promise<boolean> {
    return this.localNetworkPermission.requestPermission();
  }

  async advertiseService(name: string, port: number): Promise<Unsubscribe> {
    const service = { name, addresses: [{ host: this.host, port }] };
    this.advertisedServices.add(service);
    this.network.notifyBrowsers();
    return () => {
      this.advertisedServices.delete(service);
      this.network.notifyBrowsers();
    };
  }

  browseServices(listener: (services: DiscoveredService[]) => void): Unsubscribe {
    this.browsers.add(listener);
    this.reportVisibleServices();
    return () => void this.browsers.delete(listener);
  }

  setWifiEnabled(isEnabled: boolean): void {
    this.isWifiEnabled = isEnabled;
    if (!isEnabled) this.network.dropConnections(this.host);
    this.network.notifyBrowsers();
  }

  /** Simulates the end of the process. */
  closeAllSockets(): void {
    this.listenersByPort.clear();
    this.advertisedServices.clear();
    this.browsers.clear();
    this.network.dropConnections(this.host);
    this.network.notifyBrowsers();
  }

  /** Reports asynchronously, as DNS-SD does. */
  reportVisibleServices(): void {
    void Promise.resolve().then(() => {
      const peerDevices = this.network.isDiscoveryBlocked ? [] : this.getReachableDevices();
      const services = peerDevices
        .filter((device) => device !== this)
        .flatMap((device) => [...device.advertisedServices]);
      for (const listener of this.browsers) listener(services);
    });
  }

  private isOnline(): boolean {
    return this.isWifiEnabled && this.localNetworkPermission.status !== 'denied';
  }

  private getReachableDevices(): FakeNetworkDevice[] {
    return this.isOnline() ? this.network.devices.filter((device) => device.isOnline()) : [];
  }
}
