import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import type { HistoryEntry } from '../../../core/records/history';
import type { VaultRecord } from '../../../core/records/record';
import { formatCount } from '../../../core/text/formatCount';
import { useAppNavigation } from '../../../state/navigation';
import { useRecordHistory } from './useRecordHistory';

function summarizeHistory(entries: readonly HistoryEntry[], { payments }: VaultRecord): string {
  const editCount = entries.filter(({ kind }) => kind === 'edit').length;
  const paymentCount = payments.filter(({ isPaid }) => isPaid).length;
  const parts = [];
  if (editCount > 0) parts.push(formatCount(editCount, 'change'));
  if (paymentCount > 0) parts.push(formatCount(paymentCount, 'payment'));
  return parts.join(' · ') || 'No changes yet';
}

export function HistoryLink({ record }: { record: VaultRecord }): ReactNode {
  const navigation = useAppNavigation();
  const entries = useRecordHistory(record.id).data;
  return (
    <Row
      leading={<IconTile icon={History} accent="gray" />}
      title="History"
      subtitle={entries && summarizeHistory(entries, record)}
      hasChevron
      onPress={() => navigation.navigate('RecordHistory', { recordId: record.id })}
    />
  );
}
