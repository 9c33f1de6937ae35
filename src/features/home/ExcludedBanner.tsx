import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import type { NetWorth } from '../../core/money/computeNetWorth';
import { formatCount } from '../../core/text/formatCount';
import { useAppNavigation } from '../../state/navigation';

export function ExcludedBanner({ netWorth }: { netWorth: NetWorth }): ReactNode {
  const { excludedRecords, missingCurrencies } = netWorth;
  const navigation = useAppNavigation();
  const [currency, ...otherCurrencies] = missingCurrencies;
  if (!currency) return null;

  const subject = formatCount(excludedRecords.length, 'record is', 'records are');
  const action =
    otherCurrencies.length === 0
      ? { label: 'Set rate', onPress: () => navigation.navigate('Rates', { currency }) }
      : { label: 'Set rates', onPress: () => navigation.navigate('Rates') };
  return (
    <Banner
      tone="warning"
      message={`${subject} left out: there is no rate for ${missingCurrencies.join(', ')}.`}
      action={action}
    />
  );
}
