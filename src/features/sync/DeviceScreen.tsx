import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useCallback, useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/componentContext';
import { EmptyState } from '../../components/EmptyState';
import { ValueField } from '../../components/fields/ValueField';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Section } from '../../components/Section';
import { ConfirmTaskSheet } from '../../components/sheets/ConfirmTaskSheet';
import { useToast } from '../../components/toast/useToast';
import { toCalendarDate } from '../../core/schedule/calendarDate';
import { formatLongDate } from '../../core/schedule/formatDate';
import { findDevice, removeDevice, renameDevice, type PairedDevice } from '../../core/sync/devices';
import { formatPeerAddress } from '../../core/sync/peerAddress';
import type { LastSync } from '../../core/sync/syncResults';
import { useAppSelector, useServices, useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useQuery } from '../../state/useQuery';
import { useVaultValue } from '../../state/vaultHooks';
import { AddressSheet } from './AddressSheet';
import { useSyncOverview } from './syncHooks';
import { describeCounts, formatSyncTime } from './syncText';
import { TextInputSheet } from './TextInputSheet';

function OwnAddressSection(): ReactNode {
  const { transport } = useServices();
  const port = useAppSelector((state) => state.sync.listenPort);
  const query = useQuery(useCallback(() => transport.getLocalHosts(), [transport]));
  return (
    <AsyncContent query={query} isEmpty={() => false}>
      {([host]) => (
        <Section footer="If another device can’t find this one, type this address on its Sync screen.">
          <ValueField
            label="Address on this Wi-Fi"
            isMono={Boolean(host && port)}
            value={host && port ? formatPeerAddress({ host, port }) : 'Not connected'}
          />
        </Section>
      )}
    </AsyncContent>
  );
}

function LastSyncCard({ result }: { result: LastSync | undefined }): ReactNode {
  const locale = useLocale();
  const nowMs = useNow();
  if (!result) {
    return (
      <Section footer="Its changes also arrive through your other devices.">
        <ValueField label="Last sync" value="Not synced directly yet" />
      </Section>
    );
  }
  return (
    <Card>
      <ValueField label="Last sync" value={formatSyncTime(result.syncedAt, nowMs, locale)} />
      <ValueField label="Changes" value={describeCounts(result)} />
      <ValueField label="Last address" isMono value={formatPeerAddress(result.address)} />
    </Card>
  );
}

function DeviceDetail({ device }: { device: PairedDevice }): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const locale = useLocale();
  const { showToast } = useToast();
  const query = useSyncOverview();
  const [openSheet, setOpenSheet] = useState<'rename' | 'remove' | 'address' | null>(null);
  const isOwnDevice = device.id === session.vault.deviceId;
  const canManage = session.isOwner && !session.vault.isReadOnly;
  const canSync = !isOwnDevice && !session.vault.isReadOnly && query.data?.isPaired === true;
  const pairedText = `paired ${formatLongDate(toCalendarDate(device.pairedAt), locale)}`;

  async function confirmRemoval(): Promise<void> {
    await removeDevice(session, device.id);
    navigation.goBack();
    showToast({ message: `Removed ${device.name}` });
  }

  return (
    <DetailScreen
      title={device.name}
      subtitle={`${isOwnDevice ? 'This device' : 'Holds every profile'} · ${pairedText}`}
      backLabel="Sync"
      onBack={navigation.goBack}
      actions={
        canManage && (
          <Button
            isCompact
            label="Rename"
            icon={Pencil}
            variant="outlined"
            onPress={() => setOpenSheet('rename')}
          />
        )
      }
      footer={
        canManage && !isOwnDevice ? (
          <Button
            label="Remove device"
            variant="dangerText"
            onPress={() => setOpenSheet('remove')}
          />
        ) : undefined
      }
    >
      {isOwnDevice ? (
        <OwnAddressSection />
      ) : (
        <AsyncContent query={query}>
          {({ results }) => (
            <LastSyncCard result={results.find((item) => item.deviceId === device.id)} />
          )}
        </AsyncContent>
      )}
      {canSync && (
        <Card>
          <Row
            hasChevron
            title="Type its address"
            subtitle="If it isn’t found on this Wi-Fi"
            leading={<IconTile icon={Network} accent="teal" />}
            onPress={() => setOpenSheet('address')}
          />
        </Card>
      )}
      <AddressSheet
        isOpen={openSheet === 'address'}
        onSyncStart={navigation.goBack}
        onClose={() => setOpenSheet(null)}
      />
      <TextInputSheet
        isOpen={openSheet === 'rename'}
        title="Rename device"
        label="Device name"
        initialText={device.name}
        confirmLabel="Save"
        onSubmit={(name) => renameDevice(session, device.id, name)}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmTaskSheet
        isDestructive
        isOpen={openSheet === 'remove'}
        title={`Remove ${device.name}?`}
        message="It stops syncing with this device now, and with the others after their next sync. It keeps what it already has, behind its own PIN."
        confirmLabel="Remove"
        runTask={confirmRemoval}
        onClose={() => setOpenSheet(null)}
      />
    </DetailScreen>
  );
}

export function DeviceScreen({ route }: ScreenProps<'SyncDevice'>): ReactNode {
  const navigation = useAppNavigation();
  const { vault } = useSession();
  const { deviceId } = route.params;
  const device = useVaultValue(
    useCallback(() => findDevice(vault, deviceId), [vault, deviceId]),
    ['device'],
  );
  if (device && !device.removedAt) return <DeviceDetail device={device} />;
  return (
    <DetailScreen backLabel="Sync" onBack={navigation.goBack}>
      <EmptyState icon={Unlink} tone="neutral" title="This device was removed" />
    </DetailScreen>
  );
}
