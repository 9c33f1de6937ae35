import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import type { SummarySectionId } from '../../core/summary/summarySections';

export interface SummaryTopic {
  label: string;
  sectionIds: readonly SummarySectionId[];
}

const TOPICS: readonly SummaryTopic[] = [
  { label: 'People', sectionIds: ['contacts', 'beneficiaries'] },
  { label: 'Papers', sectionIds: ['originals'] },
  { label: 'Policies', sectionIds: ['policies'] },
  { label: 'Accounts', sectionIds: ['accounts', 'onlineAccounts'] },
  { label: 'Payments', sectionIds: ['paymentsToStop', 'paymentsToKeep'] },
];

interface SummaryFilterProps {
  /** Null selects every section. */
  topic: SummaryTopic | null;
  onChange: (topic: SummaryTopic | null) => void;
}

export function SummaryFilter({ topic, onChange }: SummaryFilterProps): ReactNode {
  return (
    <ChipRow>
      <Chip label="All" isSelected={topic === null} onPress={() => onChange(null)} />
      {TOPICS.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option === topic}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
