import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { describeError } from '../../../components/describeError';
import { EmptyState } from '../../../components/EmptyState';
import { useToast } from '../../../components/toast/useToast';
import { hasErrorCode } from '../../../core/errors';
import type { RecordSummary } from '../../../core/records/record';
import { repairRecord } from '../../../core/records/recordStore';
import { useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';
import { usePermission } from '../../../state/vaultHooks';
import { PurgeSheet } from '../trash/PurgeSheet';

export function DamagedRecord({
  summary,
  onPurged,
}: {
  summary: RecordSummary;
  onPurged: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const canEdit = usePermission('canEdit');
  const { showToast } = useToast();
  const [isHistoryDamaged, setIsHistoryDamaged] = useState(false);
  const [isPurgeSheetOpen, setIsPurgeSheetOpen] = useState(false);
  const title = summary.isUnreadable ? 'This record' : summary.title;

  async function repairFromHistory(): Promise<void> {
    try {
      await repairRecord(session, summary.id);
      showToast({ message: 'Record repaired', tone: 'success' });
    } catch (error) {
      if (hasErrorCode(error, 'unreadableRow')) setIsHistoryDamaged(true);
      else showToast({ message: describeError(error), tone: 'danger' });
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
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Its history is damaged too"
        message={`${session.isOwner ? 'Restore' : 'Ask the vault’s owner to restore'} a backup from before the damage to get this record back.`}
        action={
          session.isOwner
            ? { label: 'Open backups', onPress: () => navigation.navigate('Backups') }
            : undefined
        }
      />
      {canEdit && (
        <Button
          label="Delete for good"
          variant="dangerText"
          onPress={() => setIsPurgeSheetOpen(true)}
        />
      )}
      <PurgeSheet
        records={isPurgeSheetOpen ? [summary] : []}
        onClose={() => setIsPurgeSheetOpen(false)}
        onPurged={onPurged}
      />
    </>
  );
}
