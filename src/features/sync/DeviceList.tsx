import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import { findDevice } from '../../core/sync/devices';
import { useAppSelector, useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { DeviceIcon } from './DeviceIcon';
import type { SyncOverview } from './syncHooks';

export function DeviceList({ overview }: { overview: SyncOverview }): ReactNode {
  const navigation = useAppNavigation();
  const vault = useVault();
  const nowMs = useNow();
  const nearbyDeviceIds = useAppSelector((state) => state.sync.nearbyDeviceIds);
  const ownDevice = findDevice(vault, vault.deviceId);

  function describeDevice(deviceId: string): string {
    if (deviceId === vault.deviceId) return 'This device';
    const result = overview.results.find((item) => item.deviceId === deviceId);
    return result ? `Synced ${formatTimeAgo(result.syncedAt, nowMs)}` : 'Not synced directly yet';
  }

  return (
    <Section label="Devices">
      {[...overview.peerDevices, ...(ownDevice ? [ownDevice] : [])].map(({ id, name }) => {
        const isNearby = nearbyDeviceIds.includes(id);
        return (
          <Row
            key={id}
            hasChevron
            title={name}
            subtitle={describeDevice(id)}
            leading={<DeviceIcon name={name} isActive={isNearby} />}
            trailing={isNearby && <Badge label="Nearby" tone="success" />}
            onPress={() => navigation.navigate('SyncDevice', { deviceId: id })}
          />
        );
      })}
    </Section>
  );
}
