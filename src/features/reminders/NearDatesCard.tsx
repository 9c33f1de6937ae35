import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { DateBlock } from '../../components/DateBlock';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { findSummary } from '../../core/records/readRecords';
import { getFieldDefinition } from '../../core/records/templates';
import { addDays } from '../../core/schedule/calendarDate';
import { formatRelativeDate } from '../../core/schedule/formatDate';
import type { SlotProps } from '../../state/feature';
import { useSession } from '../../state/hooks';
import { useToday } from '../../state/useNow';
import { UPCOMING_DAY_COUNT } from './useTimeline';

/** The expiry and renewal dates that have passed, or that Home or a reminder already announces. */
export function NearDatesCard({ record }: SlotProps['RecordCards']): ReactNode {
  const today = useToday();
  const summary = findSummary(useSession(), record.id);
  const endDate = addDays(today, Math.max(UPCOMING_DAY_COUNT, ...record.reminderOffsetsDays));
  const nearDates = summary?.timelineDates?.filter(({ date }) => date <= endDate) ?? [];
  if (nearDates.length === 0) return null;

  return (
    <Card>
      {nearDates.map(({ date, fieldKey }) => (
        <Row
          key={fieldKey}
          leading={<DateBlock date={date} />}
          title={getFieldDefinition(record.category, fieldKey)?.label ?? fieldKey}
          subtitle={
            <Text variant="secondary" color={date < today ? 'danger' : 'textMuted'}>
              {formatRelativeDate(date, today, 'ago')}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
