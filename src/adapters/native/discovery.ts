import { AppState } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import type { DiscoveredService, Discovery } from '../../core/services/discovery';

/** Must match NSBonjourServices in app.config.ts. */
const SERVICE_TYPE = { type: 'kinfolio', protocol: 'tcp' };

/** On iOS, `checkLocalNetworkAccess` briefly advertises a service with this prefix. */
const PROBE_NAME_PREFIX = 'rnzeroconf-';

export function createDiscovery(): Discovery {
  const publisher = new Zeroconf();
  // Names stay after unpublishing, because caches keep reporting a service for a while.
  const ownNames = new Set<string>();

  return {
    async requestLocalNetworkAccess() {
      let status;
      // iOS reports "denied" after 5 seconds while its prompt is open, and the app is then inactive.
      do {
        status = await publisher.checkLocalNetworkAccess(SERVICE_TYPE);
      } while (status === 'denied' && AppState.currentState === 'inactive');
      // "unknown" means no Wi-Fi, and a typed address can still be reachable.
      return status !== 'denied';
    },

    async advertiseService(name, port) {
      ownNames.add(name);
      // The system renames the service when the name is taken.
      const published = await publisher.publishService({ ...SERVICE_TYPE, name, port });
      ownNames.add(published.name);
      return () => {
        // Rejects when the system has already withdrawn the service.
        publisher.unpublishService(published.name).catch(() => undefined);
      };
    },

    browseServices(listener) {
      // Each instance runs one scan.
      const browser = new Zeroconf();
      const services = new Map<string, DiscoveredService>();
      const reportServices = (): void =>
        listener([...services.values()].filter(({ name }) => !ownNames.has(name)));

      browser.on('resolved', ({ name, ipv4, port }) => {
        if (ipv4.length === 0 || name.startsWith(PROBE_NAME_PREFIX)) return;
        services.set(name, { name, addresses: ipv4.map((host) => ({ host, port })) });
        reportServices();
      });
      browser.on('remove', (name) => {
        if (services.delete(name)) reportServices();
      });
      browser.scan(SERVICE_TYPE);

      return () => {
        browser.stop();
        browser.removeDeviceListeners();
      };
    },
  };
}
