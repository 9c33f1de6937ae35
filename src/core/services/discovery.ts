import type { Unsubscribe } from './subscription';
import type { PeerAddress } from './transport';

export interface DiscoveredService {
  name: string;
  addresses: PeerAddress[];
}

/** DNS-SD for the `_kinfolio._tcp` service type. */
export interface Discovery {
  /** Prompts if the user has not decided yet, and resolves false when access is denied. */
  requestLocalNetworkAccess(): Promise<boolean>;
  advertiseService(name: string, port: number): Promise<Unsubscribe>;
  /** Calls `listener` with all visible services on each change, without this device's own. */
  browseServices(listener: (services: DiscoveredService[]) => void): Unsubscribe;
}
