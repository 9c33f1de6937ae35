import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';

import { ChoiceMark } from '../../../components/ChoiceRow';
import { useLocale } from '../../../components/componentContext';
import { StatusIcon } from '../../../components/IconTile';
import { RecordRow } from '../../../components/RecordRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { ImportCandidate } from '../../../core/import/planImport';
import type { SkippedRow } from '../../../core/import/types';
import { formatMoney } from '../../../core/money/formatMoney';
import { formatLongDate } from '../../../core/schedule/formatDate';

function Notices({ candidate }: { candidate: ImportCandidate }): ReactNode {
  return candidate.notices.map((notice, index) => (
    <Text key={index} variant="secondary" color="warning">
      {notice}
    </Text>
  ));
}

/** Says what an amount means, since the user is checking that the file was read correctly. */
function describeAmount({ values }: ImportCandidate, locale: string): string | undefined {
  if (values.dueDate) return `Due ${formatLongDate(values.dueDate, locale)}`;
  return values.isLiability && values.value !== null ? 'Owed' : undefined;
}

export function NewRecordRow({ candidate }: { candidate: ImportCandidate }): ReactNode {
  const locale = useLocale();
  return (
    <RecordRow summary={candidate.summary} trailingSubtext={describeAmount(candidate, locale)}>
      <Notices candidate={candidate} />
    </RecordRow>
  );
}

interface DuplicateRowProps {
  candidate: ImportCandidate;
  isKept: boolean;
  onToggle: () => void;
}

export function DuplicateRow({ candidate, isKept, onToggle }: DuplicateRowProps): ReactNode {
  const locale = useLocale();
  const { duplicate, values } = candidate;
  const amount = values.value ?? values.paymentAmount;
  const match =
    duplicate?.reason === 'sameNumber'
      ? `Same number as “${duplicate.summary.title}”`
      : 'Same name';
  return (
    <RecordRow
      summary={candidate.summary}
      // The checkbox leaves no room for an amount beside the title on a narrow screen.
      isAmountHidden
      role="checkbox"
      aria-checked={isKept}
      trailing={<ChoiceMark role="checkbox" isChecked={isKept} />}
      onPress={onToggle}
    >
      <Text variant="secondary" color="textBody">
        {amount && values.currency && `${formatMoney(amount, values.currency, locale)} · `}
        {`${match} ${duplicate?.location === 'vault' ? 'in your vault' : 'earlier in this file'}`}
      </Text>
      <Notices candidate={candidate} />
    </RecordRow>
  );
}

export function LeftOutRow({ row: { rowNumber, title, reason } }: { row: SkippedRow }): ReactNode {
  return (
    <Row
      leading={<StatusIcon icon={CircleMinus} tone="neutral" size={36} />}
      title={title ? `Row ${rowNumber}: ${title}` : `Row ${rowNumber}`}
      maxLineCount={2}
    >
      <Text variant="secondary" color="textMuted">
        {reason}
      </Text>
    </Row>
  );
}
