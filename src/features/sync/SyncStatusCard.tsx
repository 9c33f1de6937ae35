import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { useLocale } from '../../components/componentContext';
import { Row } from '../../components/Row';
import { StatusHeader } from '../../components/StatusHeader';
import type { LastSync } from '../../core/sync/syncResults';
import { useAppSelector, useServices, useVault } from '../../state/hooks';
import { useNow } from '../../state/useNow';
import { createStyles } from '../../theme/createStyles';
import { SyncProgressBar } from './SyncProgressBar';
import {
  describeCounts,
  describeFailure,
  describeProgress,
  formatSyncTime,
  getDeviceLabel,
} from './syncText';

interface SyncStatusCardProps {
  lastSync: LastSync | undefined;
  onTypeAddress: () => void;
}

function FailureCard({
  code,
  onTypeAddress,
}: {
  code: string;
  onTypeAddress: () => void;
}): ReactNode {
  const { device } = useServices();
  const isNetworkFailure = ['unreachable', 'networkNotLocal', 'localNetworkDenied'].includes(code);
  return (
    <Card>
      <StatusHeader
        icon={isNetworkFailure ? WifiOff : TriangleAlert}
        tone="warning"
        {...describeFailure(code, 'Sync didn’t finish')}
      />
      {code === 'unreachable' && (
        <Row
          hasChevron
          title="Type an address instead"
          titleColor="brand"
          onPress={onTypeAddress}
        />
      )}
      {code === 'localNetworkDenied' && (
        <Row
          hasChevron
          title="Open Settings"
          titleColor="brand"
          onPress={() => device.openSystemSettings()}
        />
      )}
    </Card>
  );
}

export function SyncStatusCard({ lastSync, onTypeAddress }: SyncStatusCardProps): ReactNode {
  const styles = useStyles();
  const vault = useVault();
  const locale = useLocale();
  const nowMs = useNow();
  const { activity, failureCode, isManualSyncRunning } = useAppSelector((state) => state.sync);

  if (activity ?? isManualSyncRunning) {
    const progress = activity?.progress;
    return (
      <Card>
        <View>
          <StatusHeader
            icon={RefreshCw}
            tone="brand"
            title={
              activity
                ? `Syncing with ${getDeviceLabel(vault, activity.deviceId)}`
                : 'Looking for your devices'
            }
            message={progress ? describeProgress(progress) : 'Keep Kinfolio open on both.'}
          />
          {progress && (
            <View style={styles.progress}>
              <SyncProgressBar progress={progress} />
            </View>
          )}
        </View>
      </Card>
    );
  }
  if (failureCode) return <FailureCard code={failureCode} onTypeAddress={onTypeAddress} />;
  return (
    <Card>
      {lastSync ? (
        <StatusHeader
          icon={Check}
          tone="success"
          title={`Synced with ${lastSync.deviceName}`}
          message={`${formatSyncTime(lastSync.syncedAt, nowMs, locale)} · ${describeCounts(lastSync)}`}
        />
      ) : (
        <StatusHeader
          icon={RefreshCw}
          tone="neutral"
          title="Not synced yet"
          message="Devices sync by themselves while Kinfolio is open on both."
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  progress: { paddingHorizontal: sizes.cardPadding, paddingBottom: sizes.cardPadding },
}));
