import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { AsyncContent } from '../../../components/AsyncContent';
import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import type { ReceivedShare } from '../../../core/sharing/receivedShares';
import { useAppNavigation } from '../../../state/navigation';
import { useReceivedShares } from '../shareHooks';

interface ReceivedShareLoaderProps {
  shareId: string;
  children: (share: ReceivedShare) => ReactNode;
}

/** Renders a screen of a received share, and replaces it when the share ends. */
export function ReceivedShareLoader({ shareId, children }: ReceivedShareLoaderProps): ReactNode {
  const navigation = useAppNavigation();
  const query = useReceivedShares();
  const share = query.data?.find(({ id }) => id === shareId);
  if (share) return children(share);

  return (
    <DetailScreen onBack={() => navigation.popTo('Shares')}>
      <AsyncContent query={query}>
        {() => (
          <EmptyState
            icon={Clock}
            title="This share has ended"
            message="Its records were deleted from this device. Ask the sender if you need them again."
          />
        )}
      </AsyncContent>
    </DetailScreen>
  );
}
