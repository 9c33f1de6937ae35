import type { ReactNode } from 'react';

import { RecordRow } from '../../../components/RecordRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { findSummary } from '../../../core/records/readRecords';
import { useSession } from '../../../state/hooks';

const MAX_ROW_COUNT = 3;

interface SelectedRecordsProps {
  recordIds: readonly string[];
  onChange: () => void;
}

export function SelectedRecords({ recordIds, onChange }: SelectedRecordsProps): ReactNode {
  const session = useSession();
  const shownCount = recordIds.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT;
  const summaries = recordIds.slice(0, shownCount).flatMap((id) => findSummary(session, id) ?? []);
  const otherCount = recordIds.length - shownCount;
  return (
    <Section label="Records" action={{ label: 'Change', onPress: onChange }}>
      {summaries.map((summary) => (
        <RecordRow key={summary.id} summary={summary} isAmountHidden />
      ))}
      {otherCount > 0 && <Row title={`And ${otherCount} more`} hasChevron onPress={onChange} />}
    </Section>
  );
}
