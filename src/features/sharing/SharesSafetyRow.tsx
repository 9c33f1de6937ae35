import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { getShareStatus } from '../../core/sharing/sentShares';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useReceivedShares, useSentShares } from './shareHooks';

export function SharesSafetyRow(): ReactNode {
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const sentShares = useSentShares().data ?? [];
  const receivedCount = useReceivedShares().data?.length ?? 0;
  const activeCount = sentShares.filter(
    (share) => getShareStatus(share, nowMs) === 'active',
  ).length;
  const parts = [
    ...(activeCount > 0 ? [`${activeCount} active`] : []),
    ...(receivedCount > 0 ? [`${receivedCount} shared with you`] : []),
  ];
  return (
    <Row
      hasChevron
      title="Shared records"
      subtitle={parts.join(' · ') || 'Share or receive, for a limited time'}
      leading={<IconTile icon={Send} accent="gold" />}
      onPress={() => navigation.navigate('Shares')}
    />
  );
}
