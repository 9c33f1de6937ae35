import type { ReactNode } from 'react';

import { useLocale } from '../../components/componentContext';
import { DateBlock } from '../../components/DateBlock';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatMoney } from '../../core/money/formatMoney';
import { formatRelativeDate } from '../../core/schedule/formatDate';
import type { TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useProfiles } from '../../state/vaultHooks';

const KIND_LABELS = { payment: 'Payment', deadline: 'Due', renewal: 'Renewal', expiry: 'Expires' };

interface TimelineRowProps {
  item: TimelineItem;
  today: CalendarDate;
  isAmountVisible?: boolean;
  /** A button, which moves the amount under the title. */
  control?: ReactNode;
}

export function TimelineRow({
  item,
  today,
  isAmountVisible = true,
  control,
}: TimelineRowProps): ReactNode {
  const { summary, date, kind, amount } = item;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { profileId } = useSession();
  const profile = useProfiles().find(({ id }) => id === summary.profileId && id !== profileId);
  const formattedAmount =
    amount && summary.currency && isAmountVisible
      ? formatMoney(amount, summary.currency, locale)
      : undefined;
  const isOverdue = date < today;
  const timing =
    isOverdue && kind === 'expiry'
      ? `Expired ${formatRelativeDate(date, today, 'ago')}`
      : formatRelativeDate(date, today);
  const suffix = [control && formattedAmount, profile?.name]
    .flatMap((detail) => (typeof detail === 'string' ? ` · ${detail}` : []))
    .join('');

  return (
    <Row
      leading={<DateBlock date={date} />}
      title={summary.title}
      maxLineCount={2}
      subtitle={
        isOverdue ? (
          <>
            <Text variant="secondary" color="danger">
              {timing}
            </Text>
            {suffix}
          </>
        ) : (
          `${KIND_LABELS[kind]} · ${timing}${suffix}`
        )
      }
      trailingText={control ? undefined : formattedAmount}
      trailing={
        amount !== undefined && !isAmountVisible ? (
          <Text aria-hidden variant="secondary" color="textMuted">
            • • • •
          </Text>
        ) : undefined
      }
      controls={control}
      onPress={() => navigation.navigate('RecordDetail', { recordId: summary.id })}
    />
  );
}
