import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { StatusHeader } from '../../components/StatusHeader';
import { useAppDispatch, useAppSelector, useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { syncNow } from '../../state/syncThunks';
import { AddressSheet } from './AddressSheet';
import { ConflictList } from './ConflictList';
import { DeviceList } from './DeviceList';
import { useSyncOverview } from './syncHooks';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

function NoDevicesState(): ReactNode {
  return (
    <EmptyState
      icon={MonitorSmartphone}
      title="No other devices yet"
      message="Pair another phone or tablet, and each keeps a complete, up-to-date copy. Nothing passes through the internet."
    />
  );
}

function PairAgainCard(): ReactNode {
  return (
    <Card>
      <StatusHeader
        icon={QrCodeIcon}
        tone="warning"
        title="Pair this device again"
        message="This vault was restored here. Pair it with one of your devices, and the changes on both are merged."
      />
    </Card>
  );
}

export function SyncScreen(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { isReadOnly } = useVault();
  const query = useSyncOverview();
  const isManualSyncRunning = useAppSelector((state) => state.sync.isManualSyncRunning);
  const [isTypingAddress, setIsTypingAddress] = useState(false);
  const canSync = query.data?.isPaired === true && query.data.peerDevices.length > 0;

  const footer = (
    <>
      {canSync && (
        <Button
          label="Sync now"
          icon={RefreshCw}
          isLoading={isManualSyncRunning}
          onPress={() => dispatch(syncNow())}
        />
      )}
      <Button
        label="Pair new"
        icon={QrCodeIcon}
        variant={canSync ? 'tonal' : 'filled'}
        onPress={() => navigation.navigate('PairDevice')}
      />
    </>
  );

  return (
    <>
      <DetailScreen
        title="Sync"
        subtitle="Directly over your Wi-Fi, encrypted"
        backLabel="Safety"
        onBack={navigation.goBack}
        list={<ConflictList />}
        footer={query.data && !isReadOnly ? footer : undefined}
      >
        {isReadOnly && (
          <Banner tone="neutral" message="Sync and pairing are off while Kinfolio is read-only." />
        )}
        <AsyncContent
          query={query}
          isEmpty={({ peerDevices }) => peerDevices.length === 0}
          empty={<NoDevicesState />}
        >
          {(overview) => (
            <>
              {overview.isPaired ? (
                <SyncStatusCard
                  lastSync={overview.results[0]}
                  onTypeAddress={() => setIsTypingAddress(true)}
                />
              ) : (
                <PairAgainCard />
              )}
              <SyncNotices results={overview.results} />
              <DeviceList overview={overview} />
            </>
          )}
        </AsyncContent>
      </DetailScreen>
      <AddressSheet isOpen={isTypingAddress} onClose={() => setIsTypingAddress(false)} />
    </>
  );
}
