import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { describeError, type MessagesByCode } from '../../components/describeError';
import { StatusIcon } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useToast } from '../../components/toast/useToast';
import { DomainError } from '../../core/errors';
import { isRateStale, refreshRates } from '../../core/money/rateStore';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import type { RateTable } from '../../core/services/rateSource';
import { useAppSelector, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';

const UNREACHABLE_MESSAGE = 'The source couldn’t be reached. Check your connection.';
const UNREADABLE_MESSAGE =
  'The source didn’t send a table of rates. Check its address in Settings.';

const REFRESH_MESSAGES: MessagesByCode = {
  rateRequestRefused:
    'The source refused the request. Try later, or check its address in Settings.',
  rateRequestTimedOut: 'The source took too long to answer. Try again later.',
  rateResponseInvalid: UNREADABLE_MESSAGE,
  rateResponseTooLarge: UNREADABLE_MESSAGE,
  rateSourceUnreachable: UNREACHABLE_MESSAGE,
  rateUrlInvalid: 'The source needs an address that starts with https://. Change it in Settings.',
};

export function RateSourceCard({ table }: { table: RateTable | null }): ReactNode {
  const { vault } = useSession();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { showToast } = useToast();
  const { isRateRefreshEnabled, rateUrlTemplate } = useAppSelector((state) => state.deviceSettings);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [error, setError] = useState<string>();

  if (!vault.services.rateSource.isConfigured(rateUrlTemplate)) {
    return (
      <Banner
        tone="brand"
        title="Rates are manual."
        message="Tap a currency to set its rate, or add a source to update them automatically."
        action={{ label: 'Settings', onPress: () => navigation.navigate('Settings') }}
      />
    );
  }

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    setError(undefined);
    try {
      await refreshRates(vault, rateUrlTemplate);
      showToast({ message: 'Rates updated', tone: 'success' });
    } catch (cause) {
      setError(
        cause instanceof DomainError ? describeError(cause, REFRESH_MESSAGES) : UNREACHABLE_MESSAGE,
      );
    } finally {
      setIsRefreshing(false);
    }
  }

  const isCurrent = table !== null && !isRateStale(table.fetchedAt, nowMs);
  return (
    <>
      <Card>
        <Row
          leading={
            <StatusIcon icon={ArrowRightLeft} tone={isCurrent ? 'success' : 'warning'} size={36} />
          }
          title={table ? `Updated ${formatTimeAgo(table.fetchedAt, nowMs)}` : 'No rates downloaded'}
          subtitle={isRateRefreshEnabled ? 'Checked once a day' : 'Automatic refresh is off'}
          controls={
            !vault.isReadOnly && (
              <Button
                label="Refresh"
                variant="tonal"
                isCompact
                isLoading={isRefreshing}
                onPress={runRefresh}
              />
            )
          }
        />
      </Card>
      {error && <Banner tone="danger" title="Your rates are unchanged." message={error} />}
    </>
  );
}
