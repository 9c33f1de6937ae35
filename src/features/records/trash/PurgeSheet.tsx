import type { ReactNode } from 'react';

import { useToast } from '../../../components/toast/useToast';
import { purgeRecords } from '../../../core/records/recordStore';
import { useSession } from '../../../state/hooks';
import { ConfirmTaskSheet } from '../../../components/sheets/ConfirmTaskSheet';
import { useOtherProfileName } from '../recordHooks';
import { formatRecordNames, type NamedRecords } from './useTrashActions';

interface PurgeSheetProps {
  /** The sheet is open while this is not empty. */
  records: NamedRecords;
  onClose: () => void;
  onPurged?: () => void;
}

export function PurgeSheet({ records, onClose, onPurged }: PurgeSheetProps): ReactNode {
  const session = useSession();
  const { showToast } = useToast();
  const getOtherProfileName = useOtherProfileName();
  const profileNames = [...new Set(records.flatMap((record) => getOtherProfileName(record) ?? []))];
  const profileNote =
    profileNames.length > 0 ? `This erases records of ${profileNames.join(' and ')}. ` : '';
  const names = formatRecordNames(records);
  const subject =
    records.length === 1
      ? 'The record, its history and its files'
      : 'The records, their history and their files';

  async function purgeSelection(): Promise<void> {
    await purgeRecords(
      session,
      records.map(({ id }) => id),
    );
    showToast({ message: `${names} deleted for good` });
    onPurged?.();
  }

  return (
    <ConfirmTaskSheet
      isOpen={records.length > 0}
      onClose={onClose}
      title={`Delete ${names} for good?`}
      message={`${profileNote}${subject} are erased here and on paired devices. This can’t be undone. Backups that you already made keep their copies.`}
      confirmLabel="Delete for good"
      isDestructive
      runTask={purgeSelection}
    />
  );
}
