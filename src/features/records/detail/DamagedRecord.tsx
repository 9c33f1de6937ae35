import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useErrorToast } from '../../../components/toast/useErrorToast';
import { useToast } from '../../../components/toast/useToast';
import { hasErrorCode } from '../../../core/errors';
import type { RecordSummary } from '../../../core/records/record';
import { repairRecord } from '../../../core/records/recordStore';
import { useSession } from '../../../state/hooks';
import { usePermission } from '../../../state/vaultHooks';
import { PurgeSheet } from '../trash/PurgeSheet';
import { RestoreFromBackup } from './RestoreFromBackup';

export function DamagedRecord({
  summary,
  onPurged,
}: {
  summary: RecordSummary;
  onPurged: () => void;
}): ReactNode {
  const session = useSession();
  const canEdit = usePermission('canEdit');
  const { showToast } = useToast();
  const showError = useErrorToast();
  const [isHistoryDamaged, setIsHistoryDamaged] = useState(false);
  const [isPurgeSheetOpen, setIsPurgeSheetOpen] = useState(false);
  const title = summary.isUnreadable ? 'This record' : summary.title;

  async function repairFromHistory(): Promise<void> {
    try {
      await repairRecord(session, summary.id);
      showToast({ message: 'Record repaired', tone: 'success' });
    } catch (error) {
      if (hasErrorCode(error, 'unreadableRow')) setIsHistoryDamaged(true);
      else showError(error);
    }
  }

  if (!isHistoryDamaged) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={`${title} is damaged`}
        message="Its saved copy can’t be read. Kinfolio can rebuild it from its history. Your other records aren’t affected."
        action={{ label: 'Repair record', onPress: repairFromHistory }}
      />
    );
  }

  return (
    <>
      <RestoreFromBackup title="Its history is damaged too" subject="record" />
      {canEdit && (
        <Button
          label="Delete for good"
          variant="dangerText"
          onPress={() => setIsPurgeSheetOpen(true)}
        />
      )}
      <PurgeSheet
        records={isPurgeSheetOpen ? [summary] : []}
        isDamaged
        onClose={() => setIsPurgeSheetOpen(false)}
        onPurged={onPurged}
      />
    </>
  );
}
