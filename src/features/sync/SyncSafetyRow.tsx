import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import { formatCount } from '../../core/text/formatCount';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useSyncOverview, type SyncOverview } from './syncHooks';

function describeOverview({ isPaired, peerDevices, results }: SyncOverview, nowMs: number): string {
  if (peerDevices.length === 0) return 'Keep a copy on another device';
  if (!isPaired) return 'Pair this device again';
  const state = results[0]
    ? `synced ${formatTimeAgo(results[0].syncedAt, nowMs)}`
    : 'not synced yet';
  return `${formatCount(peerDevices.length, 'device')} · ${state}`;
}

export function SyncSafetyRow(): ReactNode {
  const navigation = useAppNavigation();
  const { data: overview } = useSyncOverview();
  const nowMs = useNow();
  return (
    <Row
      hasChevron
      title="Sync"
      subtitle={overview && describeOverview(overview, nowMs)}
      leading={<IconTile icon={RefreshCw} accent="teal" />}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
