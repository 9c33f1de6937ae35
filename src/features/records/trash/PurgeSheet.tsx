import type { ReactNode } from 'react';

import { ConfirmTaskSheet } from '../../../components/sheets/ConfirmTaskSheet';
import { useToast } from '../../../components/toast/useToast';
import { purgeRecords, purgeTrashedRecords } from '../../../core/records/recordStore';
import { useSession } from '../../../state/hooks';
import { useOtherProfileName } from '../recordHooks';
import { formatRecordNames, type NamedRecords } from './useTrashActions';

interface PurgeSheetProps {
  /** The sheet is open while this is not empty. */
  records: NamedRecords;
  /** A damaged record cannot be moved to Trash, so it is deleted from outside it. */
  isDamaged?: boolean;
  onClose: () => void;
  onPurged?: () => void;
}

export function PurgeSheet({ records, isDamaged, onClose, onPurged }: PurgeSheetProps): ReactNode {
  const session = useSession();
  const { showToast } = useToast();
  const getOtherProfileName = useOtherProfileName();
  const profileNames = [...new Set(records.flatMap((record) => getOtherProfileName(record) ?? []))];
  const profileNote =
    profileNames.length > 0 ? `This erases records of ${profileNames.join(' and ')}. ` : '';
  const subject =
    records.length === 1
      ? 'The record, its history and its files'
      : 'The records, their history and their files';

  async function purgeSelection(): Promise<void> {
    const deleteForGood = isDamaged ? purgeRecords : purgeTrashedRecords;
    const purgedIds = new Set(
      await deleteForGood(
        session,
        records.map(({ id }) => id),
      ),
    );
    const purgedRecords = records.filter(({ id }) => purgedIds.has(id));
    if (purgedRecords.length === 0) {
      return showToast({ message: 'Nothing was deleted. Trash changed on another device.' });
    }
    showToast({ message: `${formatRecordNames(purgedRecords)} deleted for good` });
    onPurged?.();
  }

  return (
    <ConfirmTaskSheet
      isOpen={records.length > 0}
      onClose={onClose}
      title={`Delete ${formatRecordNames(records)} for good?`}
      message={`${profileNote}${subject} are erased here and on paired devices. This can’t be undone. Backups that you already made keep their copies.`}
      confirmLabel="Delete for good"
      isDestructive
      runTask={purgeSelection}
    />
  );
}
