import type { ReactNode } from 'react';

import type { SlotProps } from '../../state/feature';
import { NearDatesCard } from './NearDatesCard';
import { NextPaymentCard } from './NextPaymentCard';

export function ScheduleCards({ record }: SlotProps['RecordCards']): ReactNode {
  return (
    <>
      <NearDatesCard record={record} />
      <NextPaymentCard record={record} />
    </>
  );
}
