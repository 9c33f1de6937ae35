import BadgeCheck from 'lucide-react-native/icons/badge-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { usePurchaseStatus } from '../../state/usePurchaseStatus';
import { FreeUsageSection } from './FreeUsageSection';

type StoreRequest = 'purchase' | 'restore';
type Failure = 'cancelled' | 'refused' | 'notFound' | 'unreachable';

const FAILURE_BANNERS: Record<Failure, ComponentProps<typeof Banner>> = {
  cancelled: { tone: 'neutral', title: 'Purchase cancelled.', message: 'Nothing has changed.' },
  refused: {
    tone: 'danger',
    title: 'The store refused the purchase.',
    message: 'Check your payment method there, then try again.',
  },
  notFound: {
    tone: 'warning',
    title: 'No earlier purchase found.',
    message: 'Sign in to the store with the account that bought Kinfolio.',
  },
  unreachable: {
    tone: 'danger',
    title: 'The store couldn’t be reached.',
    message: 'Check your connection and try again.',
  },
};

function BenefitsCard(): ReactNode {
  return (
    <Card>
      <Row leading={<IconTile icon={InfinityIcon} accent="indigo" />} title="Unlimited records" />
      <Row leading={<IconTile icon={Users} accent="teal" />} title="A profile for everyone" />
    </Card>
  );
}

export function PurchaseScreen(): ReactNode {
  const { entitlements, haptics } = useServices();
  const navigation = useAppNavigation();
  const query = usePurchaseStatus();
  const [pendingRequest, setPendingRequest] = useState<StoreRequest | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function callStore(request: StoreRequest): Promise<Failure | 'purchased'> {
    if (request === 'purchase') return entitlements.purchaseUnlock();
    return (await entitlements.restorePurchase()) ? 'purchased' : 'notFound';
  }

  async function sendRequest(request: StoreRequest): Promise<void> {
    setPendingRequest(request);
    setFailure(null);
    const result = await callStore(request).catch(() => 'unreachable' as const);
    if (result === 'purchased') haptics.playFeedback('success');
    else setFailure(result);
    query.refetch();
    setPendingRequest(null);
  }

  if (query.data?.isUnlocked) {
    return (
      // The key discards the offer's scroll offset.
      <FlowScreen
        key="unlocked"
        onBack={navigation.goBack}
        status={{ icon: BadgeCheck, tone: 'success' }}
        title="Kinfolio is unlocked"
        message="Thank you. There is nothing to renew."
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <BenefitsCard />
      </FlowScreen>
    );
  }
  return (
    <FlowScreen
      onBack={navigation.goBack}
      picture={<Logo />}
      title="Unlock Kinfolio"
      message="Pay once, with no subscription. The store shows the price before you confirm."
      footer={
        !query.isLoading && (
          <>
            {failure && <Banner {...FAILURE_BANNERS[failure]} />}
            <Button
              label="Buy once"
              isLoading={pendingRequest === 'purchase'}
              isDisabled={pendingRequest === 'restore'}
              onPress={() => sendRequest('purchase')}
            />
            <Button
              label="Restore purchase"
              variant="text"
              isLoading={pendingRequest === 'restore'}
              isDisabled={pendingRequest === 'purchase'}
              onPress={() => sendRequest('restore')}
            />
          </>
        )
      }
    >
      <BenefitsCard />
      <AsyncContent query={query}>{(status) => <FreeUsageSection status={status} />}</AsyncContent>
    </FlowScreen>
  );
}
